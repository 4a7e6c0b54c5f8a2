import { Children, cloneElement, isValidElement, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, useGutter, useIsLargeText } from './layout';
import { useToastClearance } from './toastClearance';

interface FooterBarProps {
  /** Stacked vertically. Use `ButtonRow` for buttons side by side. */
  children: ReactNode;
  /** Moves the bar up with the keyboard. */
  isSticky?: boolean;
  onHeightChange?: (height: number) => void;
}

export function FooterBar({ children, isSticky = false, onHeightChange }: FooterBarProps) {
  const { bottom } = useSafeAreaInsets();
  const gutter = useGutter();
  const [height, setHeight] = useState(0);
  useToastClearance(height);

  const bar = (
    <View
      className="gap-3 border-t border-border bg-card pt-3"
      style={{ paddingHorizontal: gutter, paddingBottom: bottom + GAP }}
      onLayout={({ nativeEvent: { layout } }) => {
        setHeight(layout.height);
        onHeightChange?.(layout.height);
      }}
    >
      {children}
    </View>
  );
  return isSticky ? (
    <KeyboardStickyView offset={{ opened: bottom }}>{bar}</KeyboardStickyView>
  ) : (
    bar
  );
}

/**
 * Give the main button `className="flex-1"`. At large text sizes the labels determine the widths
 * instead, and buttons that do not fit side by side stack.
 */
export function ButtonRow({ children }: { children: ReactNode }) {
  const isLargeText = useIsLargeText();
  if (!isLargeText) return <View className="flex-row gap-3">{children}</View>;
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (child) =>
        isValidElement<{ className?: string }>(child)
          ? cloneElement(child, { className: 'max-w-full grow' })
          : child
      )}
    </View>
  );
}
