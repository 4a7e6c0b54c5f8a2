import { deleteEmptiedBrood } from '@/lib/domain/breeding/cleanup';
import {
  createRecord,
  deleteRecord,
  requireRecord,
  updateRecord,
  type Command,
  type CommandContext,
} from '@/lib/domain/command';
import { DomainError } from '@/lib/domain/errors';
import { deletePhotosOfOwner } from '@/lib/domain/photos/commands';
import type { Records } from '@/lib/domain/records';
import { completeWaterChangeReminders } from '@/lib/domain/reminders/waterChanges';
import type { LogEntry } from '@/lib/domain/schemas';
import { requireGroup } from '@/lib/domain/stock/selectors';
import { requireTank } from '@/lib/domain/tanks/selectors';
import { roundTemperature } from '@/lib/utils/units';

import { DEFAULT_LOG_FIELDS, isEntryEmpty, type LogEntryFields } from './entryFields';

/** `type` defaults to maintenance and `date` to now. */
export type NewLogEntry = Pick<LogEntryFields, 'tankId'> &
  Partial<LogEntryFields> & { id?: string };

/** Rejects an entry that records nothing, and rounds the temperature. */
function finalizeEntry(entry: LogEntry): LogEntry {
  if (isEntryEmpty(entry)) {
    throw new DomainError({ code: 'emptyEntry' }, `logEntry ${entry.id} has no value and no text`);
  }
  return {
    ...entry,
    text: entry.text.trim(),
    tempC: entry.tempC === null ? null : roundTemperature(entry.tempC),
  };
}

function createEntry(records: Records, input: NewLogEntry, context: CommandContext): LogEntry {
  requireTank(records, input.tankId);
  if (input.breedingGroupId) requireGroup(records, input.breedingGroupId);
  if (input.broodId) requireRecord(records, 'brood', input.broodId);
  if (input.id && records.logEntry.get(input.id)) {
    throw new DomainError({ code: 'alreadyDone' }, `logEntry ${input.id} already exists`);
  }
  const definedEntries = Object.entries(input).filter(([, value]) => value !== undefined);
  const fields = {
    ...DEFAULT_LOG_FIELDS,
    date: context.now.toISOString(),
    ...Object.fromEntries(definedEntries),
    tankId: input.tankId,
  };
  return finalizeEntry(createRecord('logEntry', fields, context));
}

/** A longer run would make the shards uneven, and their size is limited. */
const ENTRIES_PER_SHARD = 10;

/** Ids that share their first byte in runs, so that logging in a whole room rewrites few shards. */
function generateEntryIds(idCount: number, { generateId }: CommandContext): string[] {
  let firstByte = '';
  return Array.from({ length: idCount }, (_, index) => {
    const id = generateId();
    if (index % ENTRIES_PER_SHARD === 0) firstByte = id.slice(0, 2);
    return firstByte + id.slice(2);
  });
}

/** Adds all entries or none. A water change also completes the due reminders that it satisfies. */
export const addLogEntries: Command<readonly NewLogEntry[]> = (records, inputs, context) => {
  const ids = generateEntryIds(inputs.length, context);
  const entries = inputs.map((input, index) =>
    createEntry(records, { ...input, id: input.id ?? ids[index] }, context)
  );
  return { logEntry: entries, reminder: completeWaterChangeReminders(records, entries, context) };
};

export const addLogEntry: Command<NewLogEntry> = (records, input, context) =>
  addLogEntries(records, [input], context);

export type LogEntryUpdate = { entryId: string } & Partial<LogEntryFields>;

export const updateLogEntry: Command<LogEntryUpdate> = (
  records,
  { entryId, ...fields },
  context
) => {
  const previous = requireRecord(records, 'logEntry', entryId);
  if (fields.tankId && fields.tankId !== previous.tankId) requireTank(records, fields.tankId);
  const entry = finalizeEntry(updateRecord('logEntry', previous, fields, context));
  const newWaterChanges = previous.waterChangePct === null ? [entry] : [];
  return {
    logEntry: [entry],
    brood: entry.broodId === previous.broodId ? [] : deleteEmptiedBrood(records, previous, context),
    reminder: completeWaterChangeReminders(records, newWaterChanges, context),
  };
};

/** Tombstones the entry, its photos, and a brood that it leaves empty. */
export const deleteLogEntry: Command<{ entryId: string }> = (records, { entryId }, context) => {
  const entry = requireRecord(records, 'logEntry', entryId);
  return {
    logEntry: [deleteRecord('logEntry', entry, context)],
    brood: deleteEmptiedBrood(records, entry, context),
    ...deletePhotosOfOwner(records, { ownerId: entryId }, context),
  };
};
