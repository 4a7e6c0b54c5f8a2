import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useIsLargeText } from '@/components/ui/layout';

/** Labelled figures side by side. Those that do not fit wrap. */
export function FigureRow({ figures }: { figures: readonly { label: string; value: string }[] }) {
  const widthClass = useIsLargeText() ? 'min-w-[48%]' : '';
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
