import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { Pressable, View } from 'react-native';

import type { ToastContent } from '@/lib/store/feedback';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { BAR_MAX_FONT_SCALE } from './layout';

const TONE_ICONS = { success: CircleCheck, error: CircleAlert, info: Info };

export interface VisibleToast {
  content: ToastContent;
  onHide: () => void;
}

export function ToastCard({ content, onHide }: VisibleToast) {
  const { message, tone = 'success', action } = content;
  const isError = tone === 'error';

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
