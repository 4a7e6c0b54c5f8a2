import type { Reminder } from '@/lib/domain/schemas';

import { addScheduleDays, getNextDueAt, getPeriodDays } from './schedule';
import { getEffectiveDueAt } from './selectors';

/** The times after `start` at which an open reminder is due if it is never completed. */
export function* iterateOccurrences(reminder: Reminder, start: Date): Generator<Date, void> {
  const current = new Date(getEffectiveDueAt(reminder));
  if (current > start) yield current;

  const periodDays = getPeriodDays(reminder);
  const nextDueAt = getNextDueAt(reminder, current > start ? current : start);
  if (periodDays === null || nextDueAt === null) return;
  for (let date = new Date(nextDueAt); ; date = addScheduleDays(date, periodDays)) yield date;
}
