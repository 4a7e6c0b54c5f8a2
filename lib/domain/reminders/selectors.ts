import type { Records } from '@/lib/domain/records';
import type { Reminder, Tank } from '@/lib/domain/schemas';
import { groupBy, memoizeSelector } from '@/lib/domain/selectors';
import { createSortedList } from '@/lib/domain/sortedList';
import { findTank, listTanksInRoom, TANK_SOURCE_TYPES } from '@/lib/domain/tanks/selectors';
import { compareNames, compareStrings } from '@/lib/utils/text';

const REMINDER_SOURCE_TYPES = ['reminder', ...TANK_SOURCE_TYPES] as const;
const NO_REMINDERS: readonly Reminder[] = [];

/** When the reminder asks for attention: `snoozedUntil` if that is later than `dueAt`. */
export function getEffectiveDueAt({ dueAt, snoozedUntil }: Reminder): string {
  return snoozedUntil !== null && snoozedUntil > dueAt ? snoozedUntil : dueAt;
}

export function isOverdue(reminder: Reminder, now: Date): boolean {
  return !reminder.done && Date.parse(getEffectiveDueAt(reminder)) <= now.getTime();
}

export function isWaterChangeReminder(reminder: Reminder): boolean {
  return reminder.createsMaintenance && reminder.waterChangePct !== null;
}

/** A reminder of a deleted tank or room is hidden, and returns when that is restored. */
function isReminderVisible(records: Records, { deleted, tankId, roomId }: Reminder): boolean {
  if (deleted) return false;
  if (tankId !== null) return findTank(records, tankId) !== undefined;
  return roomId === null || records.room.get(roomId)?.deleted === false;
}

/** A visible reminder, open or done. */
export function findReminder(records: Records, reminderId: string): Reminder | undefined {
  const reminder = records.reminder.get(reminderId);
  return reminder && isReminderVisible(records, reminder) ? reminder : undefined;
}

const selectSortedReminders = createSortedList(
  'reminder',
  (left, right) =>
    compareStrings(getEffectiveDueAt(left), getEffectiveDueAt(right)) ||
    compareNames(left.title, right.title) ||
    compareStrings(left.id, right.id)
);

/** Visible reminders that are not done, by effective due time. */
export const selectOpenReminders = memoizeSelector(REMINDER_SOURCE_TYPES, (records) =>
  selectSortedReminders(records).filter(
    (reminder) => !reminder.done && isReminderVisible(records, reminder)
  )
);

/** Visible one-time reminders that were completed or skipped, the latest first. */
export const selectDoneReminders = memoizeSelector(REMINDER_SOURCE_TYPES, (records) =>
  selectSortedReminders(records)
    .filter((reminder) => reminder.done && isReminderVisible(records, reminder))
    .sort((left, right) => compareStrings(right.updatedAt, left.updatedAt))
);

/** Returns a new list on each call. */
export function listOverdueReminders(records: Records, now: Date): Reminder[] {
  return selectOpenReminders(records).filter((reminder) => isOverdue(reminder, now));
}

const selectOpenRemindersByTank = memoizeSelector(REMINDER_SOURCE_TYPES, (records) =>
  groupBy(selectOpenReminders(records), (reminder) => reminder.tankId)
);

/** The tank's own open reminders, by effective due time; those of its room are not included. */
export function listOpenRemindersOfTank(records: Records, tankId: string): readonly Reminder[] {
  return selectOpenRemindersByTank(records).get(tankId) ?? NO_REMINDERS;
}

/** The reminder's tank, or every tank of its room. */
export function listReminderTanks(records: Records, reminder: Reminder): readonly Tank[] {
  if (reminder.tankId === null) {
    return reminder.roomId === null ? [] : listTanksInRoom(records, reminder.roomId);
  }
  const tank = findTank(records, reminder.tankId);
  return tank ? [tank] : [];
}
