import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, Pressable, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { ToastContent } from '@/lib/store/feedback';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { BAR_MAX_FONT_SCALE, GAP } from './layout';
import { useMaxToastClearance } from './toastClearance';

const TONE_ICONS = { success: CircleCheck, error: CircleAlert, info: Info };
/** The space reserved for a toast at the top of the window, at a font scale of 1. */
const TOP_SLOT_HEIGHT = 76;

function ToastCard({ content, onHide }: { content: ToastContent; onHide: () => void }) {
  const { message, tone = 'success', action } = content;
  const isError = tone === 'error';

  useEffect(() => AccessibilityInfo.announceForAccessibility(content.message), [content]);

  return (
    <View pointerEvents="box-none" className="w-full max-w-[520px] px-4">
      <View
        role={isError ? 'alert' : 'status'}
        className={`min-h-[52px] flex-row items-center gap-2.5 rounded-2xl border pl-3.5 pr-1.5 ${isError ? 'border-red bg-red-soft' : 'border-white/15 bg-inverse'}`}
        style={{ boxShadow: '0 6px 16px rgba(0, 0, 0, 0.22)' }}
      >
        <AppIcon icon={TONE_ICONS[tone]} color={isError ? 'red' : 'inverseAccent'} />
        <AppText
          variant="label"
          color={isError ? 'red' : 'onInverse'}
          maxFontSizeMultiplier={1.6}
          className="flex-1 py-2.5 pr-2 font-medium"
        >
          {message}
        </AppText>
        {action && (
          <Pressable
            role="button"
            onPress={() => {
              onHide();
              action.onPress();
            }}
            className="min-h-11 min-w-11 justify-center px-2.5 active:opacity-60"
          >
            <AppText
              variant="rowTitle"
              color={isError ? 'red' : 'inverseAccent'}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader could still press its action.
const TOAST_CONFIG: ToastConfig = {
  app: ({ isVisible, props, hide }) => isVisible && <ToastCard content={props} onHide={hide} />,
  success: () => null,
};

/** Shows toasts above the tab bar, footer and keyboard, or at the top while a sheet is open. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const clearance = Math.max(useMaxToastClearance(), insets.bottom) + keyboardHeight + GAP;
  const bottom = Math.min(clearance, height - insets.top - TOP_SLOT_HEIGHT * fontScale);

  const host = (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0" style={{ bottom }}>
      <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={0} avoidKeyboard={false} />
    </View>
  );
  // An iOS modal screen is presented above the root view.
  if (Platform.OS !== 'ios') return host;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{host}</FullWindowOverlay>
  );
}
