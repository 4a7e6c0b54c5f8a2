import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { GAP } from './layout';
import { setVisibleToast, useHasOpenSheet } from './sheetToastStore';
import { ToastCard, type VisibleToast } from './ToastCard';
import { useMaxToastClearance } from './toastClearance';

function RootToast({ content, onHide }: VisibleToast) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(content.message), [content]);
  useEffect(() => {
    setVisibleToast({ content, onHide });
    return () => setVisibleToast(null);
  }, [content, onHide]);
  return useHasOpenSheet() ? null : <ToastCard content={content} onHide={onHide} />;
}

// The library keeps a hidden toast mounted, where a screen reader could still press its action.
const TOAST_CONFIG: ToastConfig = {
  app: ({ isVisible, props, hide }) => isVisible && <RootToast content={props} onHide={hide} />,
  success: () => null,
};

/** Shows toasts above the tab bar, footer and keyboard. An open sheet shows them in `SheetToast`. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottom = Math.max(useMaxToastClearance(), insets.bottom) + keyboardHeight + GAP;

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
