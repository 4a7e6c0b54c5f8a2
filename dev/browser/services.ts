import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { TextInput } from 'react-native';

import { createFakeLinks } from '@/dev/fakes/links';
import { createFakeNotifications } from '@/dev/fakes/notifications';
import { createFakeScanner } from '@/dev/fakes/scanner';
import { createFakeSecureStorage } from '@/dev/fakes/secureStorage';
import { createBackendClient } from '@/lib/api/backendClient';
import { readDeviceLocale } from '@/lib/services/expo/locale';
import { networkMonitor } from '@/lib/services/expo/network';
import type { Services } from '@/lib/services/services';

import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserCloudFiles } from './cloudFiles';
import { browserFilePicker, openBrowserFileStore } from './files';
import { createBrowserImages } from './images';
import { createBrowserPrinting } from './printing';

/** A browser reports no currency or units, so the preview derives them from the region. */
const REGION_CURRENCIES: Record<string, string> = { US: 'USD', GB: 'GBP', DE: 'EUR', JP: 'JPY' };

function downloadFile({ uri, name }: { uri: string; name: string }): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** Stand-ins for a phone. Each `deviceName` has its own storage, and all share the fake iCloud. */
export async function createBrowserServices(apiUrl: string, deviceName: string) {
  const storage = createAsyncStorage(`shoalbook-${deviceName}`);
  const secureStorage = createFakeSecureStorage(storage);
  const documents = await openBrowserFileStore(`shoalbook-${deviceName}-documents`);
  const locale = readDeviceLocale();
  const region = new Intl.Locale(locale.languageTag).region ?? 'US';
  return {
    storage,
    secureStorage,
    documents,
    cache: await openBrowserFileStore(`shoalbook-${deviceName}-cache`),
    filePicker: browserFilePicker,
    cloudFiles: createBrowserCloudFiles(documents, deviceName),
    images: createBrowserImages(),
    scanner: createFakeScanner(),
    notifications: createFakeNotifications(),
    sharing: {
      shareFile: async (file) => downloadFile(file),
      shareLink: async (url) => void window.open(url),
    },
    printing: createBrowserPrinting(),
    links: createFakeLinks(),
    network: networkMonitor,
    backend: createBackendClient({
      apiUrl,
      secureStorage,
      createFilePart: async (fileUri) => (await fetch(fileUri)).blob(),
    }),
    locale: { ...locale, currency: REGION_CURRENCIES[region] ?? locale.currency },
    generateId: randomUUID,
    openSystemSettings: async () => window.alert('A phone opens its system settings here.'),
    DatePicker: BrowserDatePicker,
    SheetTextInput: TextInput,
  } satisfies Services;
}
