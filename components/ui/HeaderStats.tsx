import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';

import { AppText } from './AppText';
import { BAR_MAX_FONT_SCALE } from './layout';

/** Chosen by the total character count of the values, so that they fit a 360 pt screen. */
function selectSize(characterCount: number) {
  if (characterCount <= 12) return { tileClass: 'px-3', valueClass: '' };
  if (characterCount <= 20) return { tileClass: 'px-3', valueClass: 'text-[18px]' };
  return { tileClass: 'px-2', valueClass: 'text-[15px] leading-[20px]' };
}

export interface HeaderStat {
  label: string;
  value: string | number;
}

/** A tile shrinks only if its widest text can wrap at a space, so that no number is split. */
function canShrink(valueText: string, label: string): boolean {
  return (label.length > 2 * valueText.length ? label : valueText).includes(' ');
}

export function HeaderStats({ stats }: { stats: readonly HeaderStat[] }) {
  const { formatNumber } = useFormat();
  const texts = stats.map(({ value }) => (typeof value === 'number' ? formatNumber(value) : value));
  const size = selectSize(texts.join('').length);
  const hasEqualWidths = stats.length <= 3 && texts.every((text) => text.length <= 5);

  return (
    <View className="flex-row gap-2">
      {stats.map(({ label }, index) => (
        <View
          key={label}
          accessible
          className={`grow justify-between rounded-2xl bg-white/[0.12] py-2 ${size.tileClass} ${hasEqualWidths ? 'basis-0' : ''}`}
          style={{ flexShrink: canShrink(texts[index] ?? '', label) ? 1 : 0 }}
        >
          <AppText
            variant="count"
            color="onHeader"
            maxFontSizeMultiplier={1.15}
            className={size.valueClass}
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
