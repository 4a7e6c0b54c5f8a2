import { createStore, del, get, keys, set } from 'idb-keyval';

import { createFakeCloudFiles, type FakeCloudFiles } from '@/dev/fakes/cloudFiles';
import type { FileStore } from '@/lib/services/files';

const LATENCY_MS = 500;

/** The default device has an account of its own; all named devices share another. */
export function createBrowserCloudFiles(documents: FileStore, deviceName: string): FakeCloudFiles {
  const database = createStore('shoalbook-icloud', 'values');
  const cloudFiles = createFakeCloudFiles(
    documents,
    {
      listKeys: () => keys<string>(database),
      getValue: (key) => get(key, database),
      setValue: (key, value) => set(key, value, database),
      removeValue: (key) => del(key, database),
    },
    deviceName
  );
  cloudFiles.accountName = deviceName === 'main' ? 'main' : 'shared';
  cloudFiles.latencyMs = LATENCY_MS;
  return cloudFiles;
}
