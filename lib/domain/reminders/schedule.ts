import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { updateRecord, type CommandContext } from '@/lib/domain/command';
import type { Reminder } from '@/lib/domain/schemas';

type Schedule = Pick<Reminder, 'dueAt' | 'repeat' | 'everyN'>;

/** Null for a reminder that does not repeat. */
export function getPeriodDays({ repeat, everyN }: Omit<Schedule, 'dueAt'>): number | null {
  return { none: null, daily: 1, weekly: 7, everyNDays: everyN }[repeat];
}

/**
 * `dueAt` plus whole periods, at least one, up to the first time after `now`; null without a
 * repeat. Periods are calendar days, so the local time of day survives a DST change.
 */
export function getNextDueAt(schedule: Schedule, now: Date): string | null {
  const periodDays = getPeriodDays(schedule);
  if (periodDays === null) return null;
  const dueDate = new Date(schedule.dueAt);
  let periodCount = Math.max(1, Math.floor(differenceInCalendarDays(now, dueDate) / periodDays));
  while (addDays(dueDate, periodCount * periodDays) <= now) periodCount += 1;
  return addDays(dueDate, periodCount * periodDays).toISOString();
}

/** Ends the current occurrence: schedules the next one, or marks a one-time reminder done. */
export function advanceReminder(reminder: Reminder, context: CommandContext): Reminder {
  const dueAt = getNextDueAt(reminder, context.now);
  const fields = dueAt === null ? { done: true } : { dueAt };
  return updateRecord('reminder', reminder, { ...fields, snoozedUntil: null }, context);
}
