import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { max } from 'date-fns/max';
import { startOfMinute } from 'date-fns/startOfMinute';

import type { Reminder } from '@/lib/domain/schemas';

import { addScheduleDays } from './schedule';
import { getEffectiveDueAt } from './selectors';

export type SnoozeDuration = { hours: number } | { days: number };

/**
 * Counts from now, or from the due time if that is still ahead. A duration in days ends at the
 * reminder's own time of day.
 */
export function getSnoozeEnd(reminder: Reminder, duration: SnoozeDuration, now: Date): string {
  const start = startOfMinute(max([now, getEffectiveDueAt(reminder)]));
  if ('hours' in duration) return addHours(start, duration.hours).toISOString();
  const dueDate = new Date(reminder.dueAt);
  const dayCount = differenceInCalendarDays(start, dueDate) + duration.days;
  return startOfMinute(addScheduleDays(dueDate, dayCount)).toISOString();
}
