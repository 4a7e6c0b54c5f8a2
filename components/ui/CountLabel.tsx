import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';

import { AppText } from './AppText';
import { useIsLargeText } from './layout';

export function CountLabel({ count, unit = 'fish' }: { count: number; unit?: string }) {
  const { formatNumber } = useFormat();
  return (
    <View className={useIsLargeText() ? 'flex-row items-baseline gap-1.5' : 'items-end'}>
      <AppText variant="count" maxFontSizeMultiplier={1.5}>
        {formatNumber(count)}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={1.5}>
        {unit}
      </AppText>
    </View>
  );
}

/** A row's text with its fish count beside it, or below it at large text sizes. */
export function CountedContent({ count, children }: { count: number; children: ReactNode }) {
  const isLargeText = useIsLargeText();
  return (
    <View className={`flex-1 ${isLargeText ? 'gap-1' : 'flex-row items-center gap-3'}`}>
      <View className={isLargeText ? '' : 'flex-1'}>{children}</View>
      <CountLabel count={count} />
    </View>
  );
}
