export const LAUNCH_DELAY_MS = 1500;
export const EDIT_DEBOUNCE_MS = 3000;
export const MAX_EDIT_DELAY_MS = 20_000;
const MIN_POLL_INTERVAL_MS = 2000;
export const MAX_POLL_INTERVAL_MS = 60_000;

export interface SyncScheduler {
  handleEdit(): void;
  handleForeground(): void;
  handleBackground(): void;
  handleReconnection(): void;
  stop(): void;
}

/**
 * Calls `sync` shortly after launch and on each event. iCloud announces no changes, so it also
 * polls in the foreground, at an interval that doubles from the last event on.
 */
export function startSyncScheduler(sync: () => Promise<void>): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let pollInterval = MIN_POLL_INTERVAL_MS;
  let editDeadline: number | undefined;
  let isPolling = true;

  function scheduleSync(delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(runSync, delay);
  }

  async function runSync(): Promise<void> {
    clearTimeout(timer);
    timer = editDeadline = undefined;
    await sync();
    if (!isPolling || timer !== undefined) return;
    scheduleSync(pollInterval);
    pollInterval = Math.min(pollInterval * 2, MAX_POLL_INTERVAL_MS);
  }

  function restartPolling(): void {
    pollInterval = MIN_POLL_INTERVAL_MS;
    void runSync();
  }

  scheduleSync(LAUNCH_DELAY_MS);
  return {
    handleEdit() {
      pollInterval = MIN_POLL_INTERVAL_MS;
      editDeadline ??= Date.now() + MAX_EDIT_DELAY_MS;
      scheduleSync(Math.min(EDIT_DEBOUNCE_MS, editDeadline - Date.now()));
    },
    handleForeground() {
      isPolling = true;
      restartPolling();
    },
    handleBackground() {
      isPolling = false;
      void runSync();
    },
    handleReconnection: restartPolling,
    stop() {
      isPolling = false;
      clearTimeout(timer);
    },
  };
}
