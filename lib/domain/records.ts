import { RecordTable } from './recordTable';
import { RECORD_TYPES, type RecordOf, type RecordType } from './schemas';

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

/** True when there is no record at all, not even a tombstone. */
export function isEmpty(records: Records): boolean {
  return RECORD_TYPES.every((type) => records[type].size === 0);
}
