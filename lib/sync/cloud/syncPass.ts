import { validate as isUuid } from 'uuid';

import { isEmpty } from '@/lib/domain/records';
import { CloudWriteError } from '@/lib/services/cloudFiles';
import type { Services } from '@/lib/services/services';

import { DEVICES_DIRECTORY, isOwnDeviceId, registerDevice } from './cursor';
import { downloadPhoto, planPhotoTransfers, removeCloudPhoto, uploadPhoto } from './photoSync';
import {
  listChangedFiles,
  mergeFiles,
  writeChangedFiles,
  type RecordSyncContext,
} from './recordSync';

export type CloudServices = Pick<
  Services,
  'cloudFiles' | 'documents' | 'storage' | 'secureStorage' | 'network' | 'generateId'
>;

export type SyncOutcome =
  | 'upToDate'
  | 'waitingForFiles'
  | 'interrupted'
  | 'offline'
  | 'signedOut'
  | 'unsupported'
  | 'accountChanged'
  | 'storageFull'
  | 'newerVersion'
  | 'damagedFile';

export interface SyncPassContext extends RecordSyncContext, CloudServices {
  now: Date;
  isAccountConfirmed: boolean;
  /** Asked between photos, so that a long transfer gives way to new edits and to the switch. */
  shouldStop(): boolean;
  onTransfer(): void;
  /** An empty device has found other devices' records. */
  onFirstDownload(): Promise<void>;
  onMerged(): void;
}

/** Resolves with false when iCloud has no space for the write. */
async function attemptWrite(write: Promise<void>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (error instanceof CloudWriteError) return false;
    throw error;
  }
}

async function syncPhotos(context: SyncPassContext): Promise<SyncOutcome> {
  const photos = (await context.recordStore.readAllRecords()).photo.listAll();
  const { removals, uploads, downloads } = await planPhotoTransfers(context, photos, context.now);
  let outcome: SyncOutcome = 'upToDate';
  for (const photo of removals) await removeCloudPhoto(context, photo);
  for (const photo of uploads) {
    if (context.shouldStop()) return 'interrupted';
    context.onTransfer();
    if (await attemptWrite(uploadPhoto(context, photo))) continue;
    outcome = 'storageFull';
    break;
  }
  for (const photo of downloads) {
    if (context.shouldStop()) return 'interrupted';
    if (await downloadPhoto(context, photo)) context.onTransfer();
    else if (outcome === 'upToDate') outcome = 'waitingForFiles';
  }
  return outcome;
}

/** One sync: checks the account, merges, writes this device's files, then transfers photos. */
export async function runSyncPass(context: SyncPassContext): Promise<SyncOutcome> {
  const { cloudFiles, recordStore, cursorStore } = context;
  const availability = await cloudFiles.getAvailability();
  if (availability !== 'available') return availability;

  const hasRecords = !isEmpty(await recordStore.readAllRecords());
  const deviceIds = (await cloudFiles.listNames(DEVICES_DIRECTORY)).filter(isUuid);
  let { deviceId } = cursorStore.state.getState();
  // The library does not expose the account, so this device's directory stands for it.
  const isSameAccount = deviceId !== null && deviceIds.includes(deviceId);
  if (deviceId && !isSameAccount && hasRecords && !context.isAccountConfirmed) {
    return 'accountChanged';
  }
  if (!deviceId || !isSameAccount || !(await isOwnDeviceId(context, deviceId))) {
    deviceId = await registerDevice(context, cursorStore);
  }

  const otherDeviceIds = deviceIds.filter((id) => id !== deviceId);
  const files = await listChangedFiles(context, otherDeviceIds);
  if (files.length > 0 && !hasRecords) await context.onFirstDownload();
  if (files.some((file) => file.version !== null)) context.onTransfer();
  const skipReasons = await mergeFiles(context, files);
  context.onMerged();

  const isWritten = await attemptWrite(writeChangedFiles(context, deviceId, context.onTransfer));
  const photoOutcome = await syncPhotos(context);

  if (!isWritten || photoOutcome === 'storageFull') return 'storageFull';
  if (skipReasons.includes('newerVersion')) return 'newerVersion';
  if (skipReasons.includes('invalid')) return 'damagedFile';
  if (!(await context.network.isOnline())) return 'offline';
  return skipReasons.length > 0 ? 'waitingForFiles' : photoOutcome;
}
