import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useIsLargeText } from '@/components/ui/layout';

/** The longest value with which four figures fit one row of a 360 pt screen. */
const MAX_SHORT_VALUE_LENGTH = 4;

/** Labelled figures side by side, or in two columns for long values and large text. */
export function FigureRow({ figures }: { figures: readonly { label: string; value: string }[] }) {
  const hasLongValue = figures.some(({ value }) => value.length > MAX_SHORT_VALUE_LENGTH);
  const singleRowClass = figures.length <= 3 ? 'basis-0' : '';
  const widthClass = useIsLargeText() || hasLongValue ? 'min-w-[48%]' : singleRowClass;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {figures.map(({ label, value }) => (
        <View key={label} accessible className={`grow rounded-xl bg-fill px-2 py-2 ${widthClass}`}>
          <AppText variant="count" className="text-[18px]" maxFontSizeMultiplier={1.5}>
            {value}
          </AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}
