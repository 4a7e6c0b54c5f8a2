import stringifyCanonically from 'fast-json-stable-stringify';

import { getTimestampAfter, type Command } from './command';
import { mergeRecords } from './merge';
import { isEmpty, mapRecordTypes, type RecordChanges, type Records } from './records';
import type { BaseRecord, RecordType } from './schemas';

export type RestoreMode = 'merge' | 'revert';

/** Compares two versions of a record in every field but `updatedAt`. */
export function hasSameContent(left: BaseRecord, right: BaseRecord): boolean {
  if (left === right) return true;
  return (Object.keys(left) as (keyof BaseRecord)[]).every(
    (key) =>
      key === 'updatedAt' ||
      left[key] === right[key] ||
      stringifyCanonically(left[key]) === stringifyCanonically(right[key])
  );
}

/** The sync merge: takes the backup's records that are missing or newer, with their timestamps. */
export const mergeBackup: Command<Records> = (records, backup, context) =>
  mergeRecords(
    records,
    mapRecordTypes<RecordChanges>((type) => backup[type].listDifferences(records[type])),
    context
  );

/**
 * Makes the records equal to the backup's, and tombstones those that it lacks. Each change gets a
 * new `updatedAt`, so that it wins on other devices too. An empty database keeps the timestamps.
 */
export const revertToBackup: Command<Records> = (records, backup, context) => {
  if (isEmpty(records)) return mergeBackup(records, backup, context);

  function supersede(record: BaseRecord, current: BaseRecord = record): BaseRecord {
    const latest = current.updatedAt > record.updatedAt ? current.updatedAt : record.updatedAt;
    return { ...record, updatedAt: getTimestampAfter(latest, context.now) };
  }

  return mapRecordTypes<RecordChanges>((type) => {
    const restored = backup[type].listDifferences(records[type]).flatMap((record) => {
      const current = records[type].get(record.id);
      return current && hasSameContent(record, current) ? [] : [supersede(record, current)];
    });
    const tombstones = records[type]
      .listUndeleted()
      .filter((record) => !backup[type].get(record.id))
      .map((record) => supersede({ ...record, deleted: true }));
    return restored.concat(tombstones);
  });
};

export const RESTORE_COMMANDS: Record<RestoreMode, Command<Records>> = {
  merge: mergeBackup,
  revert: revertToBackup,
};

export type ChangeCounts = Record<'addedCount' | 'changedCount' | 'removedCount', number>;

/** Counts what the keeper would notice: a tombstone or a timestamp alone is no change. */
export function summarizeChanges(
  records: Records,
  changes: RecordChanges
): Record<RecordType, ChangeCounts> {
  return mapRecordTypes<Record<RecordType, ChangeCounts>>((type) => {
    const counts = { addedCount: 0, changedCount: 0, removedCount: 0 };
    for (const record of changes[type] ?? []) {
      const current = records[type].get(record.id);
      if (!current || current.deleted) counts.addedCount += record.deleted ? 0 : 1;
      else if (record.deleted) counts.removedCount += 1;
      else if (!hasSameContent(record, current)) counts.changedCount += 1;
    }
    return counts;
  });
}
