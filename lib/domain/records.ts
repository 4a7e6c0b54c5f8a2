import { RecordTable } from './recordTable';
import { RECORD_TYPES, type BaseRecord, type RecordOf, type RecordType } from './schemas';
import { scaleTask, visitItems, type SlicedTask } from './slicedTask';

export type Records = { readonly [Type in RecordType]: RecordTable<RecordOf<Type>> };

/** The new value of each record that a command created, updated or tombstoned. */
export type RecordChanges = { [Type in RecordType]?: readonly RecordOf<Type>[] };

/** Part of the storage format: 736 shards in all, so any commit fits one batch of 999 keys. */
export function getShardCount(type: RecordType): number {
  return type === 'logEntry' || type === 'stockAdjustment' ? 256 : 32;
}

/** Builds an object with one entry per record type. */
export function mapRecordTypes<Result extends Partial<Record<RecordType, unknown>>>(
  getValue: <Type extends RecordType>(type: Type) => unknown
): Result {
  return Object.fromEntries(RECORD_TYPES.map((type) => [type, getValue(type)])) as Result;
}

export const EMPTY_RECORDS = mapRecordTypes<Records>((type) =>
  RecordTable.createEmpty(getShardCount(type))
);

export function applyChanges(records: Records, changes: RecordChanges): Records {
  return mapRecordTypes<Records>((type) => records[type].withRecords(changes[type] ?? []));
}

export function countChanges(changes: RecordChanges): number {
  return RECORD_TYPES.reduce((count, type) => count + (changes[type]?.length ?? 0), 0);
}

/** `applyChanges` with a pause before each record type. */
export function* applyChangesByType(records: Records, changes: RecordChanges): SlicedTask<Records> {
  let result = records;
  for (const [index, type] of RECORD_TYPES.entries()) {
    yield index / RECORD_TYPES.length;
    result = applyChanges(result, { [type]: changes[type] });
  }
  return result;
}

export function* visitChanges(
  changes: RecordChanges,
  visit: (type: RecordType, record: BaseRecord) => void
): SlicedTask<void> {
  const totalCount = countChanges(changes);
  let visitedCount = 0;
  for (const type of RECORD_TYPES) {
    const items: readonly BaseRecord[] = changes[type] ?? [];
    const task = visitItems(items, (record) => visit(type, record));
    yield* scaleTask(task, visitedCount / totalCount, (visitedCount + items.length) / totalCount);
    visitedCount += items.length;
  }
}

/** True when there is no record at all, not even a tombstone. */
export function isEmpty(records: Records): boolean {
  return RECORD_TYPES.every((type) => records[type].size === 0);
}
