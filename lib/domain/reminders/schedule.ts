import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameMinute } from 'date-fns/isSameMinute';

import { updateRecord, type CommandContext } from '@/lib/domain/command';
import type { Reminder } from '@/lib/domain/schemas';

type Schedule = Pick<Reminder, 'dueAt' | 'repeat' | 'everyN'>;

const MINUTES_PER_DAY = 24 * 60;

/** Null for a reminder that does not repeat. */
export function getPeriodDays({ repeat, everyN }: Omit<Schedule, 'dueAt'>): number | null {
  return { none: null, daily: 1, weekly: 7, everyNDays: everyN }[repeat];
}

function getMinuteOfDay(date: Date): number {
  return date.getHours() * 60 + date.getMinutes();
}

/** A local time that a DST change skips resolves to a later one: 02:30 becomes 03:30. */
function createLocalDate(day: Date, dayOffset: number, minuteOfDay: number): Date {
  return new Date(day.getFullYear(), day.getMonth(), day.getDate() + dayOffset, 0, minuteOfDay);
}

/** The shift that `addScheduleDays` recorded, or 0 when no DST change explains the milliseconds. */
function getShiftMinutes(dueDate: Date): number {
  const shiftMinutes = dueDate.getMilliseconds();
  const scheduledDate = createLocalDate(dueDate, 0, getMinuteOfDay(dueDate) - shiftMinutes);
  return isSameMinute(scheduledDate, dueDate) ? shiftMinutes : 0;
}

/**
 * Adds calendar days and keeps the scheduled local time. When a DST change skips that time, the
 * result's milliseconds hold the shift in minutes (03:30:00.060 for 02:30), because `dueAt` is the
 * only stored anchor and later occurrences must return to the scheduled time.
 */
export function addScheduleDays(dueDate: Date, dayCount: number): Date {
  const previousShiftMinutes = getShiftMinutes(dueDate);
  const minuteOfDay = getMinuteOfDay(dueDate) - previousShiftMinutes;
  const date = createLocalDate(dueDate, dayCount, minuteOfDay);
  const shiftMinutes = (getMinuteOfDay(date) - minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const milliseconds = shiftMinutes || dueDate.getMilliseconds() - previousShiftMinutes;
  return addMilliseconds(date, dueDate.getSeconds() * 1000 + milliseconds);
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
  while (addScheduleDays(dueDate, periodCount * periodDays) <= now) periodCount += 1;
  return addScheduleDays(dueDate, periodCount * periodDays).toISOString();
}

/** Ends the current occurrence: schedules the next one, or marks a one-time reminder done. */
export function advanceReminder(reminder: Reminder, context: CommandContext): Reminder {
  const dueAt = getNextDueAt(reminder, context.now);
  const fields = dueAt === null ? { done: true } : { dueAt };
  return updateRecord('reminder', reminder, { ...fields, snoozedUntil: null }, context);
}
