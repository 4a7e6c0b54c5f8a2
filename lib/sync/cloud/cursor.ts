import type { RecordType } from '@/lib/domain/schemas';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';
import type { Services } from '@/lib/services/services';
import { createDeviceStore, type DeviceStore } from '@/lib/store/deviceStore';

export const DEVICES_DIRECTORY = 'devices';

const DEVICE_ID_KEY = 'cloudDeviceId';

/** How far this device has synced. It is stored with the records, so that both are lost together. */
export interface SyncCursor {
  /** Names this device's directory; null until that has been created. */
  deviceId: string | null;
  /** By path, the version of each other device's file that has been merged. */
  mergedVersions: Record<string, string>;
  /** The revision of each table as this device last wrote it. */
  writtenRevisions: Partial<Record<RecordType, string>>;
}

export const INITIAL_CURSOR: SyncCursor = {
  deviceId: null,
  mergedVersions: {},
  writtenRevisions: {},
};

export function createCursorStore(storage: KeyValueStorage): DeviceStore<SyncCursor> {
  return createDeviceStore(storage, 'cloudCursor', INITIAL_CURSOR);
}

export function getDeviceDirectory(deviceId: string): string {
  return `${DEVICES_DIRECTORY}/${deviceId}`;
}

/** False when the database was copied from another device, whose keychain has not come with it. */
export async function isOwnDeviceId(
  { secureStorage }: Pick<Services, 'secureStorage'>,
  deviceId: string
): Promise<boolean> {
  return (await secureStorage.getItem(DEVICE_ID_KEY)) === deviceId;
}

/** Starts over under a new id: every existing file is merged again, and none is overwritten. */
export async function registerDevice(
  services: Pick<Services, 'cloudFiles' | 'secureStorage' | 'generateId'>,
  cursorStore: DeviceStore<SyncCursor>
): Promise<string> {
  const deviceId = services.generateId();
  await services.cloudFiles.createDirectory(getDeviceDirectory(deviceId));
  await services.secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  await cursorStore.update({ ...INITIAL_CURSOR, deviceId });
  return deviceId;
}

/**
 * Makes the next sync register a new id. Call it before replacing the stored records other than by
 * a commit: this device's files may hold records that the replacement lacks.
 */
export function discardCloudDeviceId(services: Pick<Services, 'secureStorage'>): Promise<void> {
  return services.secureStorage.removeItem(DEVICE_ID_KEY);
}
