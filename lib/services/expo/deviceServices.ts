import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';

import { createBackendClient } from '@/lib/api/backendClient';
import { createNativeFilePart } from '@/lib/api/nativeFilePart';
import type { SheetTextInputComponent } from '@/lib/services/inputComponents';
import type { Services } from '@/lib/services/services';

import { createFileStore, filePicker } from './files';
import { createImageService } from './images';
import { linkSource } from './links';
import { readDeviceLocale } from './locale';
import { NativeDatePicker } from './NativeDatePicker';
import { networkMonitor } from './network';
import { createNotificationService } from './notifications';
import { createPrinting } from './printing';
import { createScanner } from './scanner';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

/** The services that Expo's modules provide. Storage and iCloud need a native build of the app. */
export function createDeviceServices(apiUrl: string): Omit<Services, 'storage' | 'cloudFiles'> {
  return {
    secureStorage,
    documents: createFileStore(Paths.document),
    cache: createFileStore(Paths.cache),
    filePicker,
    images: createImageService(),
    scanner: createScanner(),
    notifications: createNotificationService(),
    sharing,
    printing: createPrinting(),
    links: linkSource,
    network: networkMonitor,
    backend: createBackendClient({ apiUrl, secureStorage, createFilePart: createNativeFilePart }),
    locale: readDeviceLocale(),
    generateId: randomUUID,
    openSystemSettings: openSettings,
    DatePicker: NativeDatePicker,
    SheetTextInput: BottomSheetTextInput as SheetTextInputComponent,
  };
}
