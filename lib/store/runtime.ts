import type { Services } from '@/lib/services/services';

import type { DeviceStore } from './deviceStore';
import { createRecordStore, type RecordStore } from './recordStore';
import { createSettingsStore, type Settings } from './settings';

/** The services and stores of one running app. */
export interface Runtime {
  services: Services;
  recordStore: RecordStore;
  settingsStore: DeviceStore<Settings>;
}

export function createRuntime(services: Services): Runtime {
  return {
    services,
    recordStore: createRecordStore(services),
    settingsStore: createSettingsStore(services.storage, services.locale),
  };
}
