import type { LiveEvent } from '@/lib/api/types';
import { GROUP_SOURCE_TYPES } from '@/lib/domain/stock/selectors';
import type { CommitResult } from '@/lib/domain/undo';
import type { Runtime } from '@/lib/store/runtime';
import { subscribeToArrivals } from '@/lib/sync/photoFilesArrivals';
import { PHOTO_RETENTION_MS } from '@/lib/sync/photoFilesCleanup';

import type { ListingSync } from './listingSync';

export const DEBOUNCE_MS = 1000;

const LISTING_SOURCE_TYPES = [...GROUP_SOURCE_TYPES, 'photo'] as const;

/** A timeout that restarting replaces. */
function createTimer(callback: () => unknown) {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  return {
    restart(delayMs: number): void {
      clearTimeout(timeout);
      timeout = setTimeout(callback, delayMs);
    },
    cancel: () => clearTimeout(timeout),
  };
}

/** Triggers `sync` for a connected account. It assumes the foreground, and syncs at once. */
export function startListingScheduler(sync: ListingSync, runtime: Runtime) {
  const { recordStore, settingsStore, services } = runtime;
  const editTimer = createTimer(sync.sendEdits);
  const photoExpiryTimer = createTimer(sync.sendEdits);
  const refreshTimer = createTimer(sync.refreshFromServer);
  const retryTimer = createTimer(retryWhenDue);
  let closeLiveConnection: (() => void) | undefined;
  let wasOnline = true;

  function scheduleRetryTimer(): void {
    const { nextRetryAt } = sync.state.getState().accountState;
    if (nextRetryAt === null) retryTimer.cancel();
    else retryTimer.restart(Date.parse(nextRetryAt) - Date.now());
  }

  /** A timer can fire early, and a failure before `nextRetryAt` would not schedule another. */
  function retryWhenDue(): void {
    const { nextRetryAt } = sync.state.getState().accountState;
    if (nextRetryAt !== null && Date.parse(nextRetryAt) > Date.now()) scheduleRetryTimer();
    else void sync.resumeSync();
  }

  function handleCommit({ changes }: CommitResult): void {
    if (LISTING_SOURCE_TYPES.some((type) => changes[type]?.length)) editTimer.restart(DEBOUNCE_MS);
    if (changes.photo?.some((photo) => photo.deleted)) {
      photoExpiryTimer.restart(PHOTO_RETENTION_MS + DEBOUNCE_MS);
    }
  }

  function handleLiveEvent(event: LiveEvent): void {
    if (event.type === 'connected' && sync.state.getState().failure) void sync.resumeSync();
    else if (sync.requiresRefresh(event)) refreshTimer.restart(DEBOUNCE_MS);
  }

  function handleForeground(): void {
    if (closeLiveConnection) return;
    closeLiveConnection = services.backend.subscribeToLiveUpdates(handleLiveEvent);
    void sync.resumeSync();
  }

  function stopLiveUpdates(): void {
    closeLiveConnection?.();
    closeLiveConnection = undefined;
    refreshTimer.cancel();
  }

  const unsubscribeFunctions = [
    recordStore.subscribeToCommits(handleCommit),
    subscribeToArrivals(() => editTimer.restart(DEBOUNCE_MS)),
    settingsStore.state.subscribe((settings, previous) => {
      if (settings.currency !== previous.currency) editTimer.restart(DEBOUNCE_MS);
    }),
    sync.state.subscribe(({ accountState }, previous) => {
      if (accountState.nextRetryAt !== previous.accountState.nextRetryAt) scheduleRetryTimer();
    }),
    services.network.subscribe((isOnline) => {
      if (isOnline && !wasOnline) void sync.resumeSync();
      wasOnline = isOnline;
    }),
  ];
  const { nextRetryAt } = sync.state.getState().accountState;
  // An overdue retry is the attempt that `handleForeground` makes.
  if (nextRetryAt !== null && Date.parse(nextRetryAt) > Date.now()) scheduleRetryTimer();
  handleForeground();

  return {
    handleForeground,
    /** The OS is about to suspend timers, so debounced edits are sent now. */
    handleBackground(): void {
      stopLiveUpdates();
      void sync.sendEdits();
    },
    stop(): void {
      stopLiveUpdates();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      [editTimer, photoExpiryTimer, retryTimer].forEach((timer) => timer.cancel());
    },
  };
}
