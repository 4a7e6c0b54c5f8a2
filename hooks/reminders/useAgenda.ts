import { startOfDay } from 'date-fns/startOfDay';
import { useMemo } from 'react';

import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import {
  FUTURE_DAY_COUNT,
  listFutureDays,
  listOpenOccurrences,
  listRecentlyDone,
} from '@/lib/domain/reminders/agenda';
import { selectDoneReminders, selectOpenReminders } from '@/lib/domain/reminders/selectors';

/** `days` starts with today, whose items are what is overdue or due by midnight. */
export function useAgenda() {
  const now = useNow();
  const reminders = useRecords(selectOpenReminders);
  const doneReminders = useRecords(selectDoneReminders);
  const todayTime = startOfDay(now).getTime();
  const today = useMemo(() => new Date(todayTime), [todayTime]);

  const openItems = useMemo(() => listOpenOccurrences(reminders, now), [reminders, now]);
  const futureDays = useMemo(
    () => listFutureDays(reminders, today, FUTURE_DAY_COUNT),
    [reminders, today]
  );
  const doneItems = useMemo(() => listRecentlyDone(doneReminders, today), [doneReminders, today]);
  const todayItems = openItems.filter((item) => item.status !== 'upcoming');
  return {
    today,
    openItems,
    doneItems,
    futureDays,
    days: [{ date: today, items: todayItems }, ...futureDays],
  };
}
