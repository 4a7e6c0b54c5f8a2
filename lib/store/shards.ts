import { RecordTable, type Shard } from '@/lib/domain/recordTable';
import { getShardCount, type Records } from '@/lib/domain/records';
import { RECORD_TYPES, type BaseRecord, type RecordType } from '@/lib/domain/schemas';
import { ignoreProgress } from '@/lib/domain/slicedTask';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';
import { createTimeSlicer } from '@/lib/utils/scheduling';

import { StorageOpenError } from './errors';

export const SCHEMA_VERSION_KEY = 'schemaVersion';

export function getShardKey(type: RecordType, shardIndex: number): string {
  return `records/${type}/${shardIndex}`;
}

export function listShardKeys(type: RecordType): string[] {
  return Array.from({ length: getShardCount(type) }, (_, index) => getShardKey(type, index));
}

export function parseShard(key: string, value: string | null | undefined): BaseRecord[] {
  if (value === null || value === undefined) return [];
  const items: unknown = JSON.parse(value);
  if (Array.isArray(items) && items.every((item) => typeof item?.id === 'string')) return items;
  throw new StorageOpenError('unreadable', `shard ${key} is not an array of records`);
}

export async function readTable(
  storage: KeyValueStorage,
  type: RecordType
): Promise<RecordTable<BaseRecord>> {
  const keys = listShardKeys(type);
  const values = await storage.getMany(keys);
  const yieldIfDue = createTimeSlicer();
  const shards = [];
  for (const key of keys) {
    shards.push(parseShard(key, values[key]));
    // Only log entries load behind a visible screen; launch waits for the other types anyway.
    if (type === 'logEntry') await yieldIfDue();
  }
  return RecordTable.fromShards(shards);
}

/** The storage entries of the shards that differ from `previous`, or of all shards without it. */
export async function serializeShards(
  records: Records,
  previous?: Records,
  onProgress = ignoreProgress
): Promise<Record<string, string>> {
  const shardsByKey = new Map<string, Shard<BaseRecord>>();
  let totalCount = 0;
  for (const type of RECORD_TYPES) {
    if (records[type] === previous?.[type]) continue;
    for (const [index, shard] of records[type].shards.entries()) {
      if (shard === previous?.[type].shards[index]) continue;
      shardsByKey.set(getShardKey(type, index), shard);
      totalCount += shard.size;
    }
  }

  const entries: Record<string, string> = {};
  const yieldIfDue = createTimeSlicer();
  let serializedCount = 0;
  for (const [key, shard] of shardsByKey) {
    entries[key] = JSON.stringify([...shard.values()]);
    serializedCount += shard.size;
    onProgress(serializedCount / Math.max(1, totalCount));
    await yieldIfDue();
  }
  return entries;
}
