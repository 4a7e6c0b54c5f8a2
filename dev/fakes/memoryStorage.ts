import type { KeyValueStorage } from '@/lib/services/keyValueStorage';

/** Android's SQLite cursor window, and SQLite's bound-parameter limit. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_BATCH_KEYS = 999;

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** While true, every write fails and stores nothing, as on a full disk. */
  isFull: boolean;
}

function assertBatchSize(keyCount: number): void {
  if (keyCount > MAX_BATCH_KEYS) {
    throw new Error(`batch of ${keyCount} keys exceeds ${MAX_BATCH_KEYS}`);
  }
}

/** In-memory storage with AsyncStorage's limits on a phone. */
export function createMemoryStorage(entries: Record<string, string> = {}): MemoryStorage {
  const storage: MemoryStorage = {
    values: new Map(Object.entries(entries)),
    isFull: false,
    getItem: async (key) => storage.values.get(key) ?? null,
    async getMany(keys) {
      assertBatchSize(keys.length);
      return Object.fromEntries(keys.map((key) => [key, storage.values.get(key) ?? null]));
    },
    async setMany(newEntries) {
      const batch = Object.entries(newEntries);
      assertBatchSize(batch.length);
      if (storage.isFull) throw new Error('database or disk is full');
      for (const [key, value] of batch) {
        // A UTF-16 code unit takes at most 3 bytes in UTF-8, so most values need no encoding.
        const mayBeTooLarge = value.length * 3 > MAX_VALUE_BYTES;
        if (mayBeTooLarge && new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
          throw new Error(`value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
        }
      }
      for (const [key, value] of batch) storage.values.set(key, value);
    },
  };
  return storage;
}
