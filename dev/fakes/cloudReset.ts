import type { KeyValueStorage } from '@/lib/services/keyValueStorage';
import { createCursorStore, INITIAL_CURSOR } from '@/lib/sync/cloud/cursor';

import type { FakeCloudFiles } from './cloudFiles';

/** Empties the fake iCloud and forgets every sync, so that no old record joins a new data set. */
export async function resetFakeCloud(services: {
  cloudFiles: FakeCloudFiles;
  storage: KeyValueStorage;
}): Promise<void> {
  await services.cloudFiles.eraseAccount();
  await createCursorStore(services.storage).update(INITIAL_CURSOR);
}
