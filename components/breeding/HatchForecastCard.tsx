import { useNavigation } from '@react-navigation/native';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useAllRecords } from '@/hooks/useRecords';
import { forecastHatch } from '@/lib/domain/breeding/statistics';
import { countDaysBetween } from '@/lib/domain/breeding/timeline';
import { selectOpenReminders } from '@/lib/domain/reminders/selectors';
import type { Brood } from '@/lib/domain/schemas';
import type { Formatter } from '@/lib/utils/formatter';

const REMINDER_TITLE = 'Check for hatching';
const REMINDER_HOUR = 9;

function describeHatchDate(date: Date, now: Date, format: Formatter): string {
  const dayCount = countDaysBetween(now, date);
  const day = format.formatDay(date, now);
  const dayText = Math.abs(dayCount) <= 1 ? day.toLowerCase() : day;
  return `${dayCount < 0 ? 'Hatch was expected' : 'Hatch expected'} ${dayText}`;
}

/** The expected hatch date, with the offer of a reminder. */
export function HatchForecastCard({ brood }: { brood: Brood }) {
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const records = useAllRecords();
  const forecast = useMemo(() => forecastHatch(records, brood), [brood, records]);
  if (!forecast) return null;

  const { date, incubationDays, sampleCount } = forecast;
  const { tankId } = brood;
  const dueAt = setHours(startOfDay(date), REMINDER_HOUR);
  const reminder = selectOpenReminders(records).find(
    (item) =>
      item.tankId === tankId &&
      item.title === REMINDER_TITLE &&
      Math.abs(countDaysBetween(item.dueAt, date)) <= 1
  );
  const duration = format.formatCount(incubationDays, 'day');
  const openReminderForm = () =>
    navigation.navigate(
      'ReminderForm',
      reminder
        ? { reminderId: reminder.id }
        : { tankId, title: REMINDER_TITLE, dueAt: dueAt.toISOString() }
    );

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <RowContent
          icon={CalendarClock}
          tone="amber"
          title={describeHatchDate(date, now, format)}
          subtitle={
            sampleCount === 1
              ? `Your last hatch took ${duration}`
              : `Your ${format.formatNumber(sampleCount)} hatches took about ${duration}`
          }
        />
      </View>
      {(reminder || dueAt > now) && (
        <Button
          variant="secondary"
          size="compact"
          icon={reminder ? BellRing : BellPlus}
          label={reminder ? 'Reminder set' : 'Remind me'}
          onPress={openReminderForm}
        />
      )}
    </Card>
  );
}
