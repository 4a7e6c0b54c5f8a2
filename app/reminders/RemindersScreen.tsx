import { useNavigation, useNavigationState } from '@react-navigation/native';
import { setHours } from 'date-fns/setHours';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { DayStrip } from '@/components/reminders/DayStrip';
import { NotificationBanner } from '@/components/reminders/NotificationBanner';
import { ReminderList } from '@/components/reminders/ReminderList';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { HeaderButton, ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatLongDay } from '@/hooks/reminders/reminderText';
import { useAgenda } from '@/hooks/reminders/useAgenda';
import { useFormat } from '@/hooks/useFormat';

const DEFAULT_DUE_HOUR = 9;
const SECTION_TITLES = {
  overdue: 'Overdue',
  today: 'Today',
  upcoming: 'Upcoming',
  done: 'Recently done',
};

export function RemindersScreen() {
  const navigation = useNavigation();
  const format = useFormat();
  const { today, openItems, doneItems, futureDays, days } = useAgenda();
  const [selectedDate, setSelectedDate] = useState<Date | null>(null);
  const futureDay = futureDays.find((day) => day.date.getTime() === selectedDate?.getTime());
  const date = futureDay?.date ?? today;

  // Leaving the tab resets the day, so that the badge and the overdue banner lead to today.
  const shouldResetDate = useNavigationState(
    (state) => selectedDate !== null && state.routes[state.index]?.name !== 'Reminders'
  );
  if (shouldResetDate) setSelectedDate(null);

  const sections = futureDay
    ? [{ title: formatLongDay(format, date), items: futureDay.items }]
    : Object.entries(SECTION_TITLES).map(([status, title]) => ({
        title,
        items: [...openItems, ...doneItems].filter((item) => item.status === status),
      }));

  const openNewReminder = () =>
    navigation.navigate('ReminderForm', {
      dueAt: futureDay && setHours(date, DEFAULT_DUE_HOUR).toISOString(),
    });
  const addAction = { label: 'Add a reminder', icon: Plus, onPress: openNewReminder };

  return (
    <Screen>
      <ScreenHeader
        eyebrow={formatLongDay(format, today)}
        title="Reminders"
        actions={<HeaderButton icon={Plus} label="Add reminder" onPress={openNewReminder} />}
      >
        <DayStrip days={days} selectedDate={date} onSelect={setSelectedDate} />
      </ScreenHeader>
      <ReminderList
        key={date.getTime()}
        sections={sections}
        date={date}
        header={openItems.length > 0 ? <NotificationBanner className="pb-3" /> : undefined}
        emptyView={
          futureDay ? (
            <MessageView
              icon={CalendarCheck}
              tone="green"
              title="Nothing due"
              message={`No reminders on ${formatLongDay(format, date)}.`}
              action={addAction}
            />
          ) : (
            <MessageView
              icon={BellPlus}
              tone="amber"
              title="Nothing to do"
              message="Set reminders for water changes, feeding or filters, and tick them off to log the work."
              action={addAction}
            />
          )
        }
      />
    </Screen>
  );
}
