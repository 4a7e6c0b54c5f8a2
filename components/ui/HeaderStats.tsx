import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';

import { AppText } from './AppText';
import { BAR_MAX_FONT_SCALE } from './layout';

/** Values that total more characters than this are set smaller, to fit a 360 pt screen. */
const MAX_FULL_SIZE_LENGTH = 14;

export interface HeaderStat {
  label: string;
  value: string | number;
}

export function HeaderStats({ stats }: { stats: readonly HeaderStat[] }) {
  const { formatNumber } = useFormat();
  const texts = stats.map(({ value }) => (typeof value === 'number' ? formatNumber(value) : value));
  const isCompact = texts.join('').length > MAX_FULL_SIZE_LENGTH;

  return (
    <View className="flex-row flex-wrap gap-2">
      {stats.map(({ label }, index) => (
        // A long value widens its tile, and tiles that do not fit wrap: no figure is truncated.
        <View
          key={label}
          accessible
          className={`max-w-full grow rounded-2xl bg-white/[0.12] px-3 py-2 ${isCompact || stats.length > 3 ? '' : 'min-w-[28%]'}`}
        >
          <AppText
            variant="count"
            color="onHeader"
            maxFontSizeMultiplier={1.15}
            className={isCompact ? 'text-[18px]' : ''}
          >
            {texts[index]}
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
