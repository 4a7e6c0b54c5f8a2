import stringifyCanonically from 'fast-json-stable-stringify';

import { createSlicedCommand } from './command';
import { mapRecordTypes, visitChanges, type RecordChanges } from './records';
import type { BaseRecord, RecordType } from './schemas';

/**
 * A total order on the versions of one record, so that every device picks the same one: the latest
 * `updatedAt` wins, and a tie goes to the greater canonical JSON.
 */
export function isNewerRecord(candidate: BaseRecord, current: BaseRecord | undefined): boolean {
  if (current === undefined) return true;
  if (candidate === current) return false;
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  return stringifyCanonically(candidate) > stringifyCanonically(current);
}

/**
 * Takes each incoming record that is newer than the stored one, with its own timestamps. The input
 * must be validated, and may hold several versions of a record.
 */
export const mergeRecords = createSlicedCommand<RecordChanges>(function* (records, incoming) {
  const winners = mapRecordTypes<Record<RecordType, Map<string, BaseRecord>>>(() => new Map());
  yield* visitChanges(incoming, (type, record) => {
    const current = winners[type].get(record.id) ?? records[type].get(record.id);
    if (isNewerRecord(record, current)) winners[type].set(record.id, record);
  });
  return mapRecordTypes<RecordChanges>((type) => [...winners[type].values()]);
});
