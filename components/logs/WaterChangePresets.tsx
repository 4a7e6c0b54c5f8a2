import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useIsLargeText } from '@/components/ui/layout';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useAreLogsLoaded, useRecords } from '@/hooks/useRecords';
import { selectWaterChangePresets } from '@/lib/domain/logs/presets';
import { formatDaysAgo, formatPercentage } from '@/lib/domain/logs/readingText';
import { getLastWaterChangeDate } from '@/lib/domain/logs/selectors';

interface WaterChangePresetsProps {
  /** Adds the day of this tank's last water change. */
  tankId?: string;
  onSelect: (waterChangePct: number) => Promise<unknown>;
}

export function WaterChangePresets({ tankId, onSelect }: WaterChangePresetsProps) {
  const format = useFormat();
  const now = useNow();
  const areLogsLoaded = useAreLogsLoaded();
  const isLargeText = useIsLargeText();
  const presets = useRecords(selectWaterChangePresets);
  const lastDate = useRecords((records) => tankId && getLastWaterChangeDate(records, tankId));

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="label">Water change, one tap</AppText>
        {!!lastDate && (
          <AppText variant="meta">Last: {formatDaysAgo(format, lastDate, now)}</AppText>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {presets.map((percentage) => (
          <Button
            key={percentage}
            variant="water"
            label={formatPercentage(format, percentage)}
            accessibilityLabel={`${formatPercentage(format, percentage)} water change`}
            // The presets depend on the log, and must not change under the keeper's finger.
            isDisabled={!areLogsLoaded}
            className={isLargeText ? 'grow basis-[40%]' : 'grow'}
            onPress={() => onSelect(percentage)}
          />
        ))}
      </View>
    </View>
  );
}
