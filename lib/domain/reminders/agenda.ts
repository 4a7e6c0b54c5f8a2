import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { Reminder } from '@/lib/domain/schemas';

import { iterateOccurrences } from './occurrences';
import { getEffectiveDueAt, isOverdue } from './selectors';

export interface AgendaItem {
  reminder: Reminder;
  dueAt: string;
  /** A `repetition` follows an occurrence that is still open, so it cannot be completed yet. */
  status: 'overdue' | 'today' | 'upcoming' | 'repetition';
}

export interface AgendaDay {
  /** Local midnight. */
  date: Date;
  items: AgendaItem[];
}

/** The open occurrence of each reminder, in the order of `reminders`. */
export function listOpenOccurrences(reminders: readonly Reminder[], now: Date): AgendaItem[] {
  const tomorrow = addDays(startOfDay(now), 1).toISOString();
  return reminders.map((reminder) => {
    const dueAt = getEffectiveDueAt(reminder);
    const status = isOverdue(reminder, now) ? 'overdue' : dueAt < tomorrow ? 'today' : 'upcoming';
    return { reminder, dueAt, status };
  });
}

/** `dayCount` days from tomorrow, each with its occurrences in time order, repetitions included. */
export function listFutureDays(
  reminders: readonly Reminder[],
  today: Date,
  dayCount: number
): AgendaDay[] {
  const tomorrow = addDays(startOfDay(today), 1);
  const end = addDays(tomorrow, dayCount);
  const occurrences: { time: number; item: AgendaItem }[] = [];
  for (const reminder of reminders) {
    for (const date of iterateOccurrences(reminder, new Date(tomorrow.getTime() - 1))) {
      if (date >= end) break;
      const dueAt = date.toISOString();
      const status = dueAt === getEffectiveDueAt(reminder) ? 'upcoming' : 'repetition';
      occurrences.push({ time: date.getTime(), item: { reminder, dueAt, status } });
    }
  }
  occurrences.sort((left, right) => left.time - right.time);

  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(tomorrow, index);
    const startTime = date.getTime();
    const endTime = addDays(date, 1).getTime();
    const items = occurrences
      .filter(({ time }) => time >= startTime && time < endTime)
      .map(({ item }) => item);
    return { date, items };
  });
}
