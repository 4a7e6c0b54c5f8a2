import { endOfDay } from 'date-fns/endOfDay';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { CommandContext } from '@/lib/domain/command';
import { listLogEntriesByTank } from '@/lib/domain/indexes';
import type { Records } from '@/lib/domain/records';
import type { LogEntry, Reminder, Tank } from '@/lib/domain/schemas';
import { groupBy } from '@/lib/domain/selectors';

import { advanceReminder, getPeriodDays } from './schedule';
import { isWaterChangeReminder, listReminderTanks, selectOpenReminders } from './selectors';

/**
 * Returns a test of whether an entry is a water change for the reminder's current occurrence: one
 * dated from the due day (today, if that is earlier) through today, and within the last period.
 */
export function createOccurrenceMatcher(reminder: Reminder, now: Date) {
  const periodDays = getPeriodDays(reminder);
  const firstDay = min([reminder.dueAt, now]);
  const start = startOfDay(
    periodDays === null ? firstDay : max([firstDay, subDays(now, periodDays - 1)])
  ).toISOString();
  const end = endOfDay(now).toISOString();
  return (entry: LogEntry) =>
    entry.waterChangePct !== null && entry.date >= start && entry.date <= end;
}

/**
 * Advances the water-change reminders, due today or earlier, that `newEntries` satisfy. A room's
 * reminder is satisfied once every tank of the room has a water change for the occurrence.
 */
export function completeWaterChangeReminders(
  records: Records,
  newEntries: readonly LogEntry[],
  context: CommandContext
): Reminder[] {
  const waterChanges = newEntries.filter((entry) => entry.waterChangePct !== null);
  if (waterChanges.length === 0) return [];
  const waterChangesByTank = groupBy(waterChanges, (entry) => entry.tankId);
  const endOfToday = endOfDay(context.now).toISOString();

  function isSatisfied(reminder: Reminder): boolean {
    const tanks = listReminderTanks(records, reminder);
    if (!tanks.some(({ id }) => waterChangesByTank.has(id))) return false;
    const isForOccurrence = createOccurrenceMatcher(reminder, context.now);
    const isChangedNow = ({ id }: Tank) => waterChangesByTank.get(id)?.some(isForOccurrence);
    return (
      tanks.some(isChangedNow) &&
      tanks.every(
        (tank) => isChangedNow(tank) || listLogEntriesByTank(records, tank.id).some(isForOccurrence)
      )
    );
  }

  return selectOpenReminders(records)
    .filter((reminder) => isWaterChangeReminder(reminder) && reminder.dueAt <= endOfToday)
    .filter(isSatisfied)
    .map((reminder) => advanceReminder(reminder, context));
}
