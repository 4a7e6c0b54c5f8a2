import { createStore, type StoreApi } from 'zustand/vanilla';

import { CloudWriteError } from '@/lib/services/cloudFiles';
import { createDeviceStore } from '@/lib/store/deviceStore';
import type { RecordStore } from '@/lib/store/recordStore';
import { createTaskQueue } from '@/lib/utils/scheduling';

import { createCursorStore } from './cursor';
import { runSyncPass, type CloudServices, type SyncOutcome } from './syncPass';

/** Reading a file that the OS is still fetching can block for as long as the download takes. */
const MERGE_TIMEOUT_MS = 30_000;

export type CloudSyncStatus =
  Exclude<SyncOutcome, 'interrupted'> | 'checking' | 'syncing' | 'off' | 'failed';

export interface CloudSyncState {
  status: CloudSyncStatus;
  isEnabled: boolean;
  /** When a sync last ended with nothing left to do. */
  lastSyncedAt: string | null;
  /** This device was empty, and other devices' records and photos are still arriving. It is stored. */
  isFirstDownload: boolean;
}

export interface CloudSync {
  state: StoreApi<CloudSyncState>;
  /** Resolves after a sync that started after this call. Never rejects: `status` has the result. */
  syncNow(): Promise<void>;
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Agrees to merge this device's records with the iCloud account that is now signed in. */
  confirmAccount(): Promise<void>;
  /**
   * Resolves once the running and queued syncs, or else the first since launch, have merged what
   * has arrived, and after 30 seconds at the latest. It does not wait for writes or photos.
   */
  waitForMerge(): Promise<void>;
}

export interface CloudSyncOptions {
  services: CloudServices;
  recordStore: RecordStore;
  getNow?: () => Date;
}

export function createCloudSync(options: CloudSyncOptions): CloudSync {
  const { services, recordStore, getNow = () => new Date() } = options;
  const defaults = { isEnabled: true, lastSyncedAt: null as string | null, isFirstDownload: false };
  const preferenceStore = createDeviceStore(services.storage, 'cloudSync', defaults);
  const cursorStore = createCursorStore(services.storage);
  const state = createStore<CloudSyncState>(() => ({
    ...defaults,
    status: 'checking',
  }));
  preferenceStore.state.subscribe((preferences) => state.setState(preferences));
  const loading = Promise.all([preferenceStore.load(), cursorStore.load()]);
  const enqueue = createTaskQueue();

  let queuedSync: Promise<void> | undefined;
  let latestMerge: Promise<void> | undefined;
  let isAccountConfirmed = false;

  const isEnabled = () => preferenceStore.state.getState().isEnabled;

  async function runPass(onMerged: () => void): Promise<CloudSyncStatus> {
    if (!isEnabled()) return 'off';
    const wasAccountConfirmed = isAccountConfirmed;
    isAccountConfirmed = false;
    try {
      const outcome = await runSyncPass({
        ...services,
        recordStore,
        cursorStore,
        now: getNow(),
        isAccountConfirmed: wasAccountConfirmed,
        shouldStop: () => queuedSync !== undefined,
        onTransfer() {
          // A retry that fails again must not make the warning flicker.
          if (!isEnabled() || state.getState().status === 'storageFull') return;
          state.setState({ status: 'syncing' });
        },
        onFirstDownload: () => preferenceStore.update({ isFirstDownload: true }),
        onMerged,
      });
      if (outcome === 'upToDate') {
        await preferenceStore.update({ lastSyncedAt: getNow().toISOString() });
      }
      return outcome === 'interrupted' ? 'syncing' : outcome;
    } catch (error) {
      return error instanceof CloudWriteError ? 'storageFull' : 'failed';
    }
  }

  function syncNow(): Promise<void> {
    if (queuedSync) return queuedSync;
    let resolveMerge = () => {};
    latestMerge = new Promise((resolve) => (resolveMerge = resolve));
    queuedSync = enqueue(async () => {
      await loading;
      queuedSync = undefined;
      const result = await runPass(resolveMerge);
      const status = isEnabled() ? result : 'off';
      const isUnfinished = status === 'syncing' || status === 'waitingForFiles';
      if (!isUnfinished && state.getState().isFirstDownload) {
        // The next sync repeats a write that fails.
        await preferenceStore.update({ isFirstDownload: false }).catch(() => undefined);
      }
      state.setState({ status });
      resolveMerge();
    });
    return queuedSync;
  }

  return {
    state,
    syncNow,
    async setEnabled(value) {
      await preferenceStore.update({ isEnabled: value });
      state.setState({ status: value ? 'checking' : 'off' });
      await syncNow();
    },
    confirmAccount() {
      isAccountConfirmed = true;
      return syncNow();
    },
    waitForMerge() {
      if (!latestMerge) void syncNow();
      return new Promise((resolve) => {
        const timer = setTimeout(resolve, MERGE_TIMEOUT_MS);
        void latestMerge?.then(() => {
          clearTimeout(timer);
          resolve();
        });
      });
    },
  };
}
