import stringifyCanonically from 'fast-json-stable-stringify';

import { createSlicedCommand, getTimestampAfter, type SlicedCommand } from './command';
import { mergeRecords } from './merge';
import { isEmpty, mapRecordTypes, visitChanges, type RecordChanges, type Records } from './records';
import type { BaseRecord, RecordType } from './schemas';
import { scaleTask, type SlicedTask } from './slicedTask';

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

/** The records of `source` that are not the same objects in `other`. */
function listDifferences(source: Records, other: Records): RecordChanges {
  return mapRecordTypes<RecordChanges>((type) => source[type].listDifferences(other[type]));
}

/** The sync merge: takes the backup's records that are missing or newer, with their timestamps. */
export const mergeBackup = createSlicedCommand<Records>((records, backup, context) =>
  mergeRecords.createTask(records, listDifferences(backup, records), context)
);

/**
 * Makes the records equal to the backup's, and tombstones those that it lacks. Each change gets a
 * new `updatedAt`, so that it wins on other devices too. An empty database keeps the timestamps.
 */
export const revertToBackup = createSlicedCommand<Records>(function* (records, backup, context) {
  if (isEmpty(records)) return yield* mergeBackup.createTask(records, backup, context);

  function supersede(record: BaseRecord, current: BaseRecord = record): BaseRecord {
    const latest = current.updatedAt > record.updatedAt ? current.updatedAt : record.updatedAt;
    return { ...record, updatedAt: getTimestampAfter(latest, context.now) };
  }

  const changes = mapRecordTypes<Record<RecordType, BaseRecord[]>>(() => []);
  const restoreRecords = visitChanges(listDifferences(backup, records), (type, record) => {
    const current = records[type].get(record.id);
    if (!current || !hasSameContent(record, current))
      changes[type].push(supersede(record, current));
  });
  yield* scaleTask(restoreRecords, 0, 0.5);
  const deleteRecords = visitChanges(listDifferences(records, backup), (type, record) => {
    if (record.deleted || backup[type].get(record.id)) return;
    changes[type].push(supersede({ ...record, deleted: true }));
  });
  yield* scaleTask(deleteRecords, 0.5, 1);
  return mapRecordTypes<RecordChanges>((type) => changes[type]);
});

export const RESTORE_COMMANDS: Record<RestoreMode, SlicedCommand<Records>> = {
  merge: mergeBackup,
  revert: revertToBackup,
};

export type ChangeCounts = Record<'addedCount' | 'changedCount' | 'removedCount', number>;

/** Counts what the keeper would notice: a tombstone or a timestamp alone is no change. */
export function* summarizeChanges(
  records: Records,
  changes: RecordChanges
): SlicedTask<Record<RecordType, ChangeCounts>> {
  const summary = mapRecordTypes<Record<RecordType, ChangeCounts>>(() => ({
    addedCount: 0,
    changedCount: 0,
    removedCount: 0,
  }));
  yield* visitChanges(changes, (type, record) => {
    const counts = summary[type];
    const current = records[type].get(record.id);
    if (!current || current.deleted) counts.addedCount += record.deleted ? 0 : 1;
    else if (record.deleted) counts.removedCount += 1;
    else if (!hasSameContent(record, current)) counts.changedCount += 1;
  });
  return summary;
}
