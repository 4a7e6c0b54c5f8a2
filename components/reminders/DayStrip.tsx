import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useGutter } from '@/components/ui/layout';
import { useThemeColors } from '@/components/ui/theme';
import { formatLongDay } from '@/hooks/reminders/reminderText';
import { useFormat } from '@/hooks/useFormat';
import type { AgendaDay } from '@/lib/domain/reminders/agenda';

const VISIBLE_DAY_COUNT = 7;
const MAX_DAY_GAP = 6;
const MIN_DAY_GAP = 2;
const MIN_DAY_WIDTH = 44;
const MAX_DOT_COUNT = 3;
const MAX_FONT_SCALE = 1.2;

interface DayButtonProps {
  day: AgendaDay;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

function DayButton({ day: { date, items }, width, isSelected, onPress }: DayButtonProps) {
  const format = useFormat();
  const color = isSelected ? 'headerStart' : 'onHeader';
  const backgroundColor = useThemeColors()[color];
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatLongDay(format, date)}, ${format.formatCount(items.length, 'reminder')}`}
      onPress={onPress}
      className={`items-center rounded-2xl py-2 active:opacity-70 ${isSelected ? 'bg-white' : 'bg-white/[0.12]'}`}
      style={{ width }}
    >
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {format.formatDate(date, { weekday: 'short' })}
      </AppText>
      <AppText variant="cardTitle" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {date.getDate()}
      </AppText>
      <View className="mt-0.5 h-[5px] flex-row gap-[3px]">
        {items.slice(0, MAX_DOT_COUNT).map((_, index) => (
          <View key={index} className="size-[5px] rounded-full" style={{ backgroundColor }} />
        ))}
      </View>
    </Pressable>
  );
}

interface DayStripProps {
  days: readonly AgendaDay[];
  selectedDate: Date;
  onSelect: (date: Date) => void;
}

export function DayStrip({ days, selectedDate, onSelect }: DayStripProps) {
  const gutter = useGutter();
  const stripWidth = useWindowDimensions().width - 2 * gutter;
  // On a narrow screen the gap shrinks, so that a whole week of 44 pt targets is visible.
  const availableGap = (stripWidth - VISIBLE_DAY_COUNT * MIN_DAY_WIDTH) / (VISIBLE_DAY_COUNT - 1);
  const gap = Math.min(MAX_DAY_GAP, Math.max(MIN_DAY_GAP, availableGap));
  const dayWidth = Math.max(MIN_DAY_WIDTH, (stripWidth + gap) / VISIBLE_DAY_COUNT - gap);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Day"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -gutter }}
      contentContainerStyle={{ gap, paddingHorizontal: gutter }}
    >
      {days.map((day) => (
        <DayButton
          key={day.date.getTime()}
          day={day}
          width={dayWidth}
          isSelected={day.date.getTime() === selectedDate.getTime()}
          onPress={() => onSelect(day.date)}
        />
      ))}
    </ScrollView>
  );
}
