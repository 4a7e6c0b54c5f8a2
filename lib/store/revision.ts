import type { RecordTable, Shard } from '@/lib/domain/recordTable';
import type { BaseRecord } from '@/lib/domain/schemas';
import { memoizeByIdentity } from '@/lib/domain/selectors';
import { createBackgroundSlicer } from '@/lib/utils/scheduling';

/** Keeps sums of milliseconds exact in a double. */
const MODULUS = 2 ** 50;

const sumUpdateTimes = memoizeByIdentity((shard: Shard<BaseRecord>) => {
  let sum = 0;
  for (const record of shard.values()) sum = (sum + Date.parse(record.updatedAt)) % MODULUS;
  return sum;
});

/**
 * A value that changes with the table, also between launches: records are never removed, and an
 * edit advances `updatedAt`. Only a merged tie keeps it, and the winner is in its writer's file.
 */
export const computeRevision = memoizeByIdentity(async (table: RecordTable<BaseRecord>) => {
  const yieldIfDue = createBackgroundSlicer();
  let sum = 0;
  for (const shard of table.shards) {
    if (shard.size === 0) continue;
    sum = (sum + sumUpdateTimes(shard)) % MODULUS;
    await yieldIfDue();
  }
  return `${table.size}:${sum}`;
});
