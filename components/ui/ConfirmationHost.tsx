import { useEffect } from 'react';
import { Keyboard, Modal, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useConfirmationStore } from '@/lib/store/feedback';

import { AppText } from './AppText';
import { Button } from './Button';
import { GUTTER, HEADING_MAX_FONT_SCALE } from './layout';
import { OverflowScrollView } from './OverflowScrollView';
import { ThemeScope } from './ThemeProvider';

/** Shows the dialog of `requestConfirmation`. */
export function ConfirmationHost() {
  const request = useConfirmationStore((state) => state.request);
  const { top, bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (request) Keyboard.dismiss();
  }, [request]);

  if (!request) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, resolve } = request;
  const cancelRequest = () => resolve(false);

  const dialog = (
    <ThemeScope>
      <View
        className="flex-1 items-center justify-center px-6"
        style={{ paddingVertical: Math.max(top, bottom) + GUTTER }}
        onAccessibilityEscape={cancelRequest}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="absolute inset-0 bg-black/55"
          onPress={cancelRequest}
        />
        <View
          role="alertdialog"
          aria-label={title}
          className="w-full max-w-sm shrink gap-5 rounded-3xl border border-border bg-card p-5"
        >
          <OverflowScrollView>
            <AppText
              role="heading"
              variant="detailTitle"
              maxFontSizeMultiplier={HEADING_MAX_FONT_SCALE}
            >
              {title}
            </AppText>
            <AppText color="muted" className="mt-2">
              {message}
            </AppText>
          </OverflowScrollView>
          <View className="gap-2.5">
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => resolve(true)}
            />
            <Button variant="secondary" label={cancelLabel} onPress={cancelRequest} />
          </View>
        </View>
      </View>
    </ThemeScope>
  );

  // On iOS a root-level `Modal` cannot be presented while a modal screen is.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{dialog}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancelRequest}
    >
      {dialog}
    </Modal>
  );
}
