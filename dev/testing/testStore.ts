import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { createRandom } from '@/dev/sampleData/random';
import { EMPTY_RECORDS, type Records } from '@/lib/domain/records';
import { createRecordStore, type RecordStoreOptions } from '@/lib/store/recordStore';
import { serializeShards } from '@/lib/store/shards';

let storeCount = 0;

export async function createStorageWithRecords(records: Records) {
  return createMemoryStorage(await serializeShards(records, EMPTY_RECORDS));
}

/** Opens a store whose ids differ from those of every other store in the test file. */
export async function openTestStore(options: Partial<RecordStoreOptions> = {}) {
  const { generateId } = createRandom(1000 + ++storeCount);
  const store = createRecordStore({ storage: createMemoryStorage(), generateId, ...options });
  await store.open();
  return store;
}
