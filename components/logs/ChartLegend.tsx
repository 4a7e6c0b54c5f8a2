import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { useFormat } from '@/hooks/useFormat';
import { isToxin, type Reading } from '@/lib/domain/logs/readings';
import { formatTarget } from '@/lib/domain/logs/readingText';
import type { Tank } from '@/lib/domain/schemas';

/** Explains the marks and the band, and links to the tank's target ranges. */
export function ChartLegend({ tank, reading }: { tank: Tank; reading: Reading }) {
  const navigation = useNavigation();
  const format = useFormat();
  const targetText = formatTarget(format, tank, reading);
  const isEditable = !isToxin(reading);

  const target = (
    <>
      {!!targetText && <View className="size-3 rounded border border-green bg-green-soft" />}
      <AppText
        variant="caption"
        color={isEditable ? 'primary' : 'muted'}
        className={isEditable ? 'font-semibold' : ''}
      >
        {targetText ?? 'Set a target'}
      </AppText>
    </>
  );

  return (
    <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="min-h-11 flex-row items-center gap-1.5">
        <View className="h-2.5 w-0.5 rounded-full bg-cyan" />
        <AppText variant="caption">Water change</AppText>
      </View>
      {isEditable ? (
        <Pressable
          role="button"
          onPress={() => navigation.navigate('TargetRanges', { tankId: tank.id })}
          className="min-h-11 flex-row items-center gap-1.5 active:opacity-60"
        >
          {target}
          <AppIcon icon={ChevronRight} color="primary" size={14} />
        </Pressable>
      ) : (
        <View className="flex-row items-center gap-1.5">{target}</View>
      )}
    </View>
  );
}
