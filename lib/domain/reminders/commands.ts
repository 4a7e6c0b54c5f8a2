import { min } from 'date-fns/min';
import { startOfSecond } from 'date-fns/startOfSecond';
import { v5 as createUuidV5 } from 'uuid';

import {
  combineChanges,
  createNotFoundError,
  createRecord,
  deleteRecord,
  getTimestampAfter,
  requireRecord,
  updateRecord,
  type Command,
  type CommandContext,
} from '@/lib/domain/command';
import { DomainError } from '@/lib/domain/errors';
import { listLogEntriesByTank } from '@/lib/domain/indexes';
import { DEFAULT_LOG_FIELDS } from '@/lib/domain/logs/entryFields';
import type { Records } from '@/lib/domain/records';
import type { FieldsOf, LogEntry, Reminder } from '@/lib/domain/schemas';
import { requireTank } from '@/lib/domain/tanks/selectors';

import { advanceReminder } from './schedule';
import { findReminder, isWaterChangeReminder, listReminderTanks } from './selectors';
import { completeWaterChangeReminders, createOccurrenceMatcher } from './waterChanges';

export type ReminderFields = Omit<FieldsOf<'reminder'>, 'snoozedUntil' | 'done'>;
export type NewReminder = Pick<ReminderFields, 'title' | 'dueAt'> &
  Partial<ReminderFields> & { id?: string };

/** `dueAt` is the value that the caller saw, so that a repeated call cannot end the next one. */
export interface ReminderOccurrence {
  reminderId: string;
  dueAt: string;
}

/** Checks the references and the repeat rule, and clears the fields that do not apply. */
function finalizeReminder(records: Records, reminder: Reminder): Reminder {
  const { tankId, repeat, everyN } = reminder;
  const roomId = tankId === null ? reminder.roomId : null;
  if (tankId !== null) requireTank(records, tankId);
  if (roomId !== null) requireRecord(records, 'room', roomId);
  if (repeat === 'everyNDays' && everyN === null) {
    throw new DomainError(
      { code: 'invalidField', field: 'everyN' },
      'everyN must not be null when repeat is everyNDays'
    );
  }
  const createsMaintenance = reminder.createsMaintenance && (tankId ?? roomId) !== null;
  return {
    ...reminder,
    roomId,
    everyN: repeat === 'everyNDays' ? everyN : null,
    createsMaintenance,
    waterChangePct: createsMaintenance ? reminder.waterChangePct : null,
  };
}

/** `tankId` takes precedence over `roomId`. */
export const createReminder: Command<NewReminder> = (records, input, context) => {
  const fields = {
    ...input,
    tankId: input.tankId ?? null,
    roomId: input.roomId ?? null,
    repeat: input.repeat ?? 'none',
    everyN: input.everyN ?? null,
    createsMaintenance: input.createsMaintenance ?? typeof input.waterChangePct === 'number',
    waterChangePct: input.waterChangePct ?? null,
    snoozedUntil: null,
    done: false,
  };
  return { reminder: [finalizeReminder(records, createRecord('reminder', fields, context))] };
};

/** A new `dueAt` ends a snooze and reopens a reminder that was done. */
export const updateReminder: Command<{ reminderId: string } & Partial<ReminderFields>> = (
  records,
  { reminderId, ...fields },
  context
) => {
  const previous = requireRecord(records, 'reminder', reminderId);
  const { dueAt = previous.dueAt } = fields;
  // A date picker keeps the previous milliseconds, which `addScheduleDays` would read as a shift.
  const changedFields =
    dueAt === previous.dueAt
      ? fields
      : { ...fields, dueAt: startOfSecond(dueAt).toISOString(), snoozedUntil: null, done: false };
  const reminder = updateRecord('reminder', previous, changedFields, context);
  return { reminder: [finalizeReminder(records, reminder)] };
};

export const deleteReminder: Command<{ reminderId: string }> = (
  records,
  { reminderId },
  context
) => ({
  reminder: [deleteRecord('reminder', requireRecord(records, 'reminder', reminderId), context)],
});

function requireOpenReminder(records: Records, reminderId: string, expectedDueAt?: string) {
  const reminder = findReminder(records, reminderId);
  if (!reminder) throw createNotFoundError('reminder', reminderId);
  if (reminder.done || (expectedDueAt !== undefined && reminder.dueAt !== expectedDueAt)) {
    throw new DomainError(
      { code: 'alreadyDone' },
      `reminder ${reminderId} has no open occurrence at ${expectedDueAt ?? reminder.dueAt}`
    );
  }
  return reminder;
}

/**
 * The id depends only on the occurrence and the tank, so two devices write one entry. The first
 * `updatedAt` is no later than `dueAt`, so it cannot overwrite an edit made on the other device.
 */
function createOccurrenceEntries(
  records: Records,
  reminder: Reminder,
  context: CommandContext
): LogEntry[] {
  const { now } = context;
  const skipsChangedTanks = reminder.tankId === null && isWaterChangeReminder(reminder);
  const isForOccurrence = createOccurrenceMatcher(reminder, now);

  return listReminderTanks(records, reminder).flatMap(({ id: tankId }) => {
    const id = createUuidV5(`${tankId}/${reminder.dueAt}`, reminder.id);
    const existing = records.logEntry.get(id);
    if (existing && !existing.deleted) return [];
    if (skipsChangedTanks && listLogEntriesByTank(records, tankId).some(isForOccurrence)) return [];

    const fields = {
      ...DEFAULT_LOG_FIELDS,
      id,
      tankId,
      date: now.toISOString(),
      text: reminder.title,
      waterChangePct: reminder.waterChangePct,
      createdAt: min([reminder.dueAt, now]).toISOString(),
    };
    const entry = createRecord('logEntry', fields, context);
    // After an undo, the entry must be newer than its tombstone to survive a merge.
    return existing ? { ...entry, updatedAt: getTimestampAfter(existing.updatedAt, now) } : entry;
  });
}

/**
 * Logs the maintenance, if any, in each of the reminder's tanks, and ends the occurrence. Other due
 * reminders that the logged water changes satisfy end too, so that no change is logged twice.
 */
export const completeReminder: Command<ReminderOccurrence> = (
  records,
  { reminderId, dueAt },
  context
) => {
  const reminder = requireOpenReminder(records, reminderId, dueAt);
  const entries = reminder.createsMaintenance
    ? createOccurrenceEntries(records, reminder, context)
    : [];
  return combineChanges(
    { logEntry: entries, reminder: completeWaterChangeReminders(records, entries, context) },
    { reminder: [advanceReminder(reminder, context)] }
  );
};

/** Ends the occurrence and logs nothing. */
export const skipReminder: Command<ReminderOccurrence> = (
  records,
  { reminderId, dueAt },
  context
) => ({ reminder: [advanceReminder(requireOpenReminder(records, reminderId, dueAt), context)] });

/** Reopens a one-time reminder. The entries that it logged stay, and are not logged again. */
export const reopenReminder: Command<{ reminderId: string }> = (
  records,
  { reminderId },
  context
) => {
  const reminder = requireRecord(records, 'reminder', reminderId);
  return { reminder: [updateRecord('reminder', reminder, { done: false }, context)] };
};

/** Defers the current occurrence; later ones keep their schedule. */
export const snoozeReminder: Command<{ reminderId: string; snoozedUntil: string }> = (
  records,
  { reminderId, snoozedUntil },
  context
) => {
  const reminder = requireOpenReminder(records, reminderId);
  return { reminder: [updateRecord('reminder', reminder, { snoozedUntil }, context)] };
};
