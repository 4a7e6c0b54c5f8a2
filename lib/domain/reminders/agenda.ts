import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { Reminder } from '@/lib/domain/schemas';

import { iterateOccurrences } from './occurrences';
import { getEffectiveDueAt, isOverdue } from './selectors';

const DONE_DAY_COUNT = 14;
export const FUTURE_DAY_COUNT = 13;

export interface AgendaItem {
  reminder: Reminder;
  dueDate: Date;
  /** A `repetition` follows an occurrence that is still open, so it cannot be completed yet. */
  status: 'overdue' | 'today' | 'upcoming' | 'repetition' | 'done';
}

export interface AgendaDay {
  /** Local midnight. */
  date: Date;
  items: AgendaItem[];
}

/** The open occurrence of each reminder, in the order of `reminders`. */
export function listOpenOccurrences(reminders: readonly Reminder[], now: Date): AgendaItem[] {
  const tomorrow = addDays(startOfDay(now), 1);
  return reminders.map((reminder) => {
    const dueDate = new Date(getEffectiveDueAt(reminder));
    const status = isOverdue(reminder, now) ? 'overdue' : dueDate < tomorrow ? 'today' : 'upcoming';
    return { reminder, dueDate, status };
  });
}

/** Those of `doneReminders` that were finished within the last `DONE_DAY_COUNT` days. */
export function listRecentlyDone(doneReminders: readonly Reminder[], today: Date): AgendaItem[] {
  const start = subDays(today, DONE_DAY_COUNT).toISOString();
  return doneReminders
    .filter((reminder) => reminder.updatedAt >= start)
    .map((reminder) => ({ reminder, dueDate: new Date(reminder.dueAt), status: 'done' }));
}

const cachedOccurrences = new WeakMap<Reminder, { rangeKey: string; items: AgendaItem[] }>();

/** From `start` to before `end`. Cached, because calendar arithmetic is slow for a long list. */
function listOccurrencesInRange(reminder: Reminder, start: Date, end: Date): AgendaItem[] {
  const rangeKey = `${start.getTime()}/${end.getTime()}`;
  const cached = cachedOccurrences.get(reminder);
  if (cached?.rangeKey === rangeKey) return cached.items;

  const openTime = Date.parse(getEffectiveDueAt(reminder));
  const items: AgendaItem[] = [];
  for (const dueDate of iterateOccurrences(reminder, new Date(start.getTime() - 1))) {
    if (dueDate >= end) break;
    const status = dueDate.getTime() === openTime ? 'upcoming' : 'repetition';
    items.push({ reminder, dueDate, status });
  }
  cachedOccurrences.set(reminder, { rangeKey, items });
  return items;
}

/** `dayCount` days from tomorrow, each with its occurrences in time order, repetitions included. */
export function listFutureDays(
  reminders: readonly Reminder[],
  today: Date,
  dayCount: number
): AgendaDay[] {
  const tomorrow = addDays(startOfDay(today), 1);
  const days = Array.from({ length: dayCount }, (_, index): AgendaDay => ({
    date: addDays(tomorrow, index),
    items: [],
  }));
  const endTimes = days.map(({ date }) => addDays(date, 1).getTime());
  const end = addDays(tomorrow, dayCount);

  for (const reminder of reminders) {
    for (const item of listOccurrencesInRange(reminder, tomorrow, end)) {
      const time = item.dueDate.getTime();
      days[endTimes.findIndex((endTime) => time < endTime)]?.items.push(item);
    }
  }
  for (const { items } of days) {
    items.sort((left, right) => left.dueDate.getTime() - right.dueDate.getTime());
  }
  return days;
}
