import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';

import { AppText } from './AppText';

export function CountLabel({ count, unit = 'fish' }: { count: number; unit?: string }) {
  const { formatNumber } = useFormat();
  return (
    <View className="items-end">
      <AppText variant="count" maxFontSizeMultiplier={1.5}>
        {formatNumber(count)}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={1.5}>
        {unit}
      </AppText>
    </View>
  );
}
