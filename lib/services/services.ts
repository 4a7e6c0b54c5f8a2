import type { BackendClient } from '@/lib/api/backendClient';

import type { CloudFiles } from './cloudFiles';
import type { FilePicker, FileStore } from './files';
import type { ImageService } from './images';
import type { DatePickerComponent, SheetTextInputComponent } from './inputComponents';
import type { KeyValueStorage } from './keyValueStorage';
import type { LinkSource } from './links';
import type { DeviceLocale } from './locale';
import type { NetworkMonitor } from './network';
import type { NotificationService } from './notifications';
import type { Printing } from './printing';
import type { Scanner } from './scanner';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';

/** Everything that the app needs from the device, handed in by the entry point. */
export interface Services {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  /** The document directory, which the OS backs up. */
  documents: FileStore;
  /** The cache directory, which the OS may clear. */
  cache: FileStore;
  filePicker: FilePicker;
  cloudFiles: CloudFiles;
  images: ImageService;
  scanner: Scanner;
  notifications: NotificationService;
  sharing: Sharing;
  printing: Printing;
  links: LinkSource;
  network: NetworkMonitor;
  backend: BackendClient;
  locale: DeviceLocale;
  generateId: () => string;
  openSystemSettings: () => Promise<void>;
  DatePicker: DatePickerComponent;
  SheetTextInput: SheetTextInputComponent;
}
