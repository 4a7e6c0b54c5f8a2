import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';

import { AppText } from './AppText';
import { useIsLargeText } from './layout';

/** From this count on, the label is too wide to stand beside a row's text. */
const MIN_STACKED_COUNT = 10_000;

interface CountProps {
  count: number;
  unit?: string;
}

export function CountLabel({
  count,
  unit = 'fish',
  isInline,
}: CountProps & { isInline?: boolean }) {
  const { formatNumber } = useFormat();
  const isLargeText = useIsLargeText();
  return (
    <View className={isInline || isLargeText ? 'flex-row items-baseline gap-1.5' : 'items-end'}>
      <AppText variant="count" maxFontSizeMultiplier={1.5}>
        {formatNumber(count)}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={1.5}>
        {unit}
      </AppText>
    </View>
  );
}

/** A row's text with its count beside it, or below it for large text and long counts. */
export function CountedContent({ count, unit, children }: CountProps & { children: ReactNode }) {
  const isStacked = useIsLargeText() || count >= MIN_STACKED_COUNT;
  return (
    <View className={`flex-1 ${isStacked ? 'gap-1' : 'flex-row items-center gap-3'}`}>
      <View className={isStacked ? '' : 'flex-1'}>{children}</View>
      <CountLabel count={count} unit={unit} isInline={isStacked} />
    </View>
  );
}
