import stringifyCanonically from 'fast-json-stable-stringify';

import type { Command } from './command';
import { mapRecordTypes, type RecordChanges } from './records';
import type { BaseRecord } from './schemas';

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
 * must be validated, and may hold several versions of a record. A tie is the slow comparison, so
 * filter a large input with `isNewerRecord` in time slices first.
 */
export const mergeRecords: Command<RecordChanges> = (records, incoming) =>
  mapRecordTypes<RecordChanges>((type) => {
    const winners = new Map<string, BaseRecord>();
    for (const record of incoming[type] ?? []) {
      const current = winners.get(record.id) ?? records[type].get(record.id);
      if (isNewerRecord(record, current)) winners.set(record.id, record);
    }
    return [...winners.values()];
  });
