import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';

import { AppText } from './AppText';
import { BAR_MAX_FONT_SCALE } from './layout';

export interface HeaderStat {
  label: string;
  value: string | number;
}

export function HeaderStats({ stats }: { stats: readonly HeaderStat[] }) {
  const { formatNumber } = useFormat();
  return (
    <View className="flex-row gap-2">
      {stats.map(({ label, value }) => (
        // A long value widens its tile at the expense of the others instead of being truncated.
        <View
          key={label}
          accessible
          className="min-w-[26%] shrink grow rounded-2xl bg-white/[0.12] px-3 py-2"
        >
          <AppText
            variant="count"
            color="onHeader"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {typeof value === 'number' ? formatNumber(value) : value}
          </AppText>
          <AppText
            variant="caption"
            color="onHeaderMuted"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
