import { TextInput } from 'react-native';

import { createFakeCloudFiles } from '@/dev/fakes/cloudFiles';
import { createFakeImages } from '@/dev/fakes/images';
import { createFakeLinks } from '@/dev/fakes/links';
import { createMemoryFileStore } from '@/dev/fakes/memoryFiles';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { createFakeNotifications } from '@/dev/fakes/notifications';
import { createFakePrinting } from '@/dev/fakes/printing';
import { createFakeScanner } from '@/dev/fakes/scanner';
import { createFakeSecureStorage } from '@/dev/fakes/secureStorage';
import { createRandom } from '@/dev/sampleData/random';
import type { BackendClient } from '@/lib/api/backendClient';
import type { Services } from '@/lib/services/services';

import { createOfflineBackend } from './offlineBackend';
import { US_LOCALE } from './locales';

/** In-memory services for component tests. Backend calls fail unless `backend` replaces them. */
export function createTestServices(backend: Partial<BackendClient> = {}) {
  const documents = createMemoryFileStore();
  return {
    storage: createMemoryStorage(),
    secureStorage: createFakeSecureStorage(createMemoryStorage()),
    documents,
    cache: createMemoryFileStore(),
    filePicker: { pickFile: jest.fn(async () => null) },
    cloudFiles: createFakeCloudFiles(documents),
    images: createFakeImages(),
    scanner: createFakeScanner(),
    notifications: createFakeNotifications(),
    sharing: { shareFile: jest.fn(async () => {}), shareLink: jest.fn(async () => {}) },
    printing: createFakePrinting(),
    links: createFakeLinks(),
    network: { isOnline: async () => true, subscribe: () => () => {} },
    backend: { ...createOfflineBackend(), ...backend },
    locale: US_LOCALE,
    generateId: createRandom(99).generateId,
    openSystemSettings: jest.fn(async () => {}),
    DatePicker: () => null,
    SheetTextInput: TextInput,
  } satisfies Services;
}
