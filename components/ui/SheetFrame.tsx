import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { SheetInputContext } from './AppTextInput';
import { confirmDiscard } from './confirmDiscard';
import { IconButton } from './IconButton';
import { BAR_MAX_FONT_SCALE, CONTENT_MAX_WIDTH, GAP } from './layout';
import { SheetBodyContext, SheetScrollBody } from './SheetBody';
import { SheetToast } from './SheetToast';

const OPEN_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };
const CLOSE_ANIMATION = { duration: 160 };
const BACKDROP_OPACITY = 0.55;

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Stays below the scrolling body and above the keyboard. */
  footer?: ReactNode;
  /** Closing asks first, and dragging does not close. */
  isDirty?: boolean;
  /** `children` contains a `SheetList` or `OptionList`, and is not wrapped in a scroll view. */
  isList?: boolean;
  /** False for content with its own vertical gesture. It must not change after mount. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

export interface SheetHandle {
  requestClose: () => void;
}

interface SheetFrameProps extends SheetProps {
  /** False while another route covers the sheet. */
  isFocused?: boolean;
  onClose: () => void;
  ref: Ref<SheetHandle>;
}

// The default background is an "adjustable" screen reader element that has no actions.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View className="pointer-events-none rounded-t-3xl bg-card" style={style} />;
}

/**
 * The layout and closing behavior of SheetScreen and ModalSheet. It computes its own snap point,
 * because the library's dynamic sizing cannot include a header or footer outside the scroll view.
 */
export function SheetFrame({
  title,
  subtitle,
  footer,
  isDirty = false,
  isList = false,
  isContentDraggable = true,
  isFocused = true,
  onClose,
  ref,
  children,
}: SheetFrameProps) {
  const insets = useSafeAreaInsets();
  const [frame, setFrame] = useState(useSafeAreaFrame());
  const sheetRef = useRef<BottomSheet>(null);
  const hasClosed = useRef(false);
  const closeTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  // It never decreases, so that the controls do not move under a finger when a toast expires.
  const [toastHeight, setToastHeight] = useState(0);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  // Above the keyboard, a small window has no room for both the toast and the focused input.
  const topInset = insets.top + (isKeyboardVisible ? 0 : toastHeight) + GAP;
  // After a window resize the library ignores a target position of 0, so the maximum is 1 less.
  const maxHeight = frame.height - topInset - 1;
  const naturalHeight = headerHeight + contentHeight + footerHeight + 1;
  const sheetHeight = Math.max(1, Math.floor(Math.min(naturalHeight, maxHeight)));
  const isScrollable = naturalHeight > maxHeight;

  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(
    () => ({ opacity: interpolate(animatedIndex.get(), [-1, 0], [0, BACKDROP_OPACITY], 'clamp') }),
    [animatedIndex]
  );

  function finishClose() {
    if (hasClosed.current) return;
    hasClosed.current = true;
    Keyboard.dismiss();
    onClose();
  }

  async function closeSheet() {
    if (isDirty && !(await confirmDiscard())) return;
    sheetRef.current?.forceClose(CLOSE_ANIMATION);
    // The library omits `onClose` when a layout change interrupts the animation.
    closeTimeout.current ??= setTimeout(finishClose, CLOSE_ANIMATION.duration);
  }

  const requestClose = () => void closeSheet();
  useImperativeHandle(ref, () => ({ requestClose }));
  useEffect(() => () => clearTimeout(closeTimeout.current), []);
  // The library avoids only the keyboard of its own inputs, not one that is already open.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <View
      className="flex-1"
      accessibilityViewIsModal
      onAccessibilityEscape={requestClose}
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="sheet-backdrop"
          className="flex-1 bg-black"
          onPress={requestClose}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={[sheetHeight]}
        enableDynamicSizing={false}
        enablePanDownToClose={!isDirty}
        enableContentPanningGesture={isContentDraggable}
        enableBlurKeyboardOnGesture
        // Over-drag adds padding below the window, into which focusing a control can scroll.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        topInset={topInset}
        animatedIndex={animatedIndex}
        animationConfigs={OPEN_ANIMATION}
        // An edge-to-edge Android window is not resized for the keyboard. With `adjustResize` the
        // library would assume that it is, and leave the sheet behind the keyboard.
        android_keyboardInputMode="adjustPan"
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        handleComponent={null}
        backgroundComponent={SheetBackground}
        containerStyle={{
          marginHorizontal: Math.max(
            insets.left,
            insets.right,
            (frame.width - CONTENT_MAX_WIDTH) / 2
          ),
        }}
        onClose={finishClose}
      >
        <SheetInputContext value>
          <View role="dialog" aria-label={title} className="flex-1">
            <View
              className="pb-2 pl-4 pr-2 pt-2"
              onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
            >
              <View className="mr-2 h-[5px] w-10 self-center rounded-full bg-border" />
              <View className="flex-row items-start gap-2">
                <View className="flex-1 pt-2.5">
                  <AppText
                    role="heading"
                    variant="detailTitle"
                    numberOfLines={2}
                    maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                  >
                    {title}
                  </AppText>
                  {!!subtitle && (
                    <AppText
                      variant="meta"
                      numberOfLines={2}
                      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                    >
                      {subtitle}
                    </AppText>
                  )}
                </View>
                <IconButton icon={X} label="Close" onPress={requestClose} />
              </View>
            </View>
            <View
              className={`flex-1 overflow-hidden ${isScrollable && footer ? 'border-b border-border' : ''}`}
            >
              <SheetBodyContext value={setContentHeight}>
                {isList ? children : <SheetScrollBody>{children}</SheetScrollBody>}
              </SheetBodyContext>
            </View>
            <View
              className={`gap-3 px-4 ${footer ? 'pt-3' : ''}`}
              style={{ paddingBottom: insets.bottom + GAP }}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </SheetInputContext>
      </BottomSheet>
      {isFocused && (
        <SheetToast onHeightChange={(height) => setToastHeight(Math.max(toastHeight, height))} />
      )}
    </View>
  );
}
