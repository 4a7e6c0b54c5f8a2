import { z } from 'zod';

import type { Records } from '@/lib/domain/records';
import { RECORD_TYPES, type BaseRecord, type RecordType } from '@/lib/domain/schemas';
import { computeRevision } from '@/lib/store/revision';
import { createBackgroundSlicer } from '@/lib/utils/scheduling';

export type RecordCounts = Partial<Record<RecordType, number>>;

export const summarySchema = z.object({
  /** By type, without tombstones. */
  recordCounts: z.record(z.string(), z.int()),
  /** By type, the record with the latest `updatedAt`. */
  newestRecords: z.record(z.string(), z.object({ id: z.string(), updatedAt: z.string() })),
  revision: z.string(),
});

/** The part of a manifest that compares a snapshot with a database, without unpacking it. */
export type SnapshotSummary = z.infer<typeof summarySchema>;

export async function computeRecordsRevision(records: Records): Promise<string> {
  const revisions = [];
  for (const type of RECORD_TYPES) revisions.push(await computeRevision(records[type]));
  return revisions.join();
}

export async function summarizeRecords(records: Records): Promise<SnapshotSummary> {
  const yieldIfDue = createBackgroundSlicer();
  const recordCounts: SnapshotSummary['recordCounts'] = {};
  const newestRecords: SnapshotSummary['newestRecords'] = {};
  for (const type of RECORD_TYPES) {
    let count = 0;
    let newest: BaseRecord | undefined;
    for (const shard of records[type].shards) {
      for (const record of shard.values()) {
        if (!record.deleted) count += 1;
        if (!newest || record.updatedAt > newest.updatedAt) newest = record;
      }
      await yieldIfDue();
    }
    recordCounts[type] = count;
    if (newest) newestRecords[type] = { id: newest.id, updatedAt: newest.updatedAt };
  }
  return { recordCounts, newestRecords, revision: await computeRecordsRevision(records) };
}

/**
 * True when the snapshot provably holds a record or an edit that `records` lacks. A database never
 * drops a record or lowers an `updatedAt`, so such a snapshot is from before a new phone or a
 * recovery, and may be the only copy.
 */
export function isAheadOfRecords(summary: SnapshotSummary, records: Records): boolean {
  return RECORD_TYPES.some((type) => {
    if ((summary.recordCounts[type] ?? 0) > records[type].size) return true;
    const newest = summary.newestRecords[type];
    return !!newest && newest.updatedAt > (records[type].get(newest.id)?.updatedAt ?? '');
  });
}
