import { createSlicedCommand, getTimestampAfter } from './command';
import { DomainError } from './errors';
import {
  applyChanges,
  mapRecordTypes,
  visitChanges,
  type RecordChanges,
  type Records,
} from './records';
import { RECORD_TYPES, type BaseRecord, type RecordOf, type RecordType } from './schemas';
import { assertConsistentHistory } from './stock/history';

/** What a commit did: the records before it, and what it changed. */
export interface CommitResult {
  previousRecords: Records;
  changes: RecordChanges;
}

const REFERENCE_GETTERS: { [Type in RecordType]: (record: RecordOf<Type>) => (string | null)[] } = {
  room: () => [],
  tank: (tank) => [tank.roomId],
  stockGroup: (group) => [group.tankId, group.broodId],
  stockAdjustment: (adjustment) => [adjustment.stockGroupId],
  sale: (sale) => [sale.stockGroupId],
  logEntry: (entry) => [entry.tankId, entry.breedingGroupId, entry.broodId],
  photo: (photo) => [photo.ownerId],
  reminder: (reminder) => [reminder.tankId, reminder.roomId],
  brood: (brood) => [brood.tankId, ...brood.parentGroupIds],
};

function createConflictError(reason: string): DomainError {
  return new DomainError({ code: 'undoConflict' }, `cannot undo: ${reason}`);
}

/** Rejects the undo when a record written after the commit refers to one that it would delete. */
function assertNoDependents<Type extends RecordType>(
  type: Type,
  undoneRecords: Records,
  previousRecords: Records,
  deletedIds: ReadonlySet<string | null>
): void {
  for (const record of undoneRecords[type].listDifferences(previousRecords[type])) {
    if (!record.deleted && REFERENCE_GETTERS[type](record).some((id) => deletedIds.has(id))) {
      throw createConflictError(`${type} ${record.id} refers to a record of the commit`);
    }
  }
}

/** Writes the values from before a commit, or tombstones, as new changes, so that undo syncs. */
export const undoCommit = createSlicedCommand<CommitResult>(function* (records, commit, context) {
  const deletedIds = new Set<string>();
  const inverses = mapRecordTypes<Record<RecordType, BaseRecord[]>>(() => []);
  yield* visitChanges(commit.changes, (type, record) => {
    if (records[type].get(record.id)?.updatedAt !== record.updatedAt) {
      throw createConflictError(`${type} ${record.id} has changed since the commit`);
    }
    const previous = commit.previousRecords[type].get(record.id);
    if (!previous || (previous.deleted && !record.deleted)) deletedIds.add(record.id);
    const updatedAt = getTimestampAfter(record.updatedAt, context.now);
    inverses[type].push({ ...(previous ?? { ...record, deleted: true }), updatedAt });
  });
  const inverseChanges = mapRecordTypes<RecordChanges>((type) => inverses[type]);

  const undoneRecords = applyChanges(records, inverseChanges);
  for (const type of RECORD_TYPES) {
    assertNoDependents(type, undoneRecords, commit.previousRecords, deletedIds);
  }
  assertConsistentHistory(records, inverseChanges);
  return inverseChanges;
});
