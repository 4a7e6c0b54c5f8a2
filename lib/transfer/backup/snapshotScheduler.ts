/** Keeps the snapshot off launch's critical path, yet within a short visit to the app. */
export const SNAPSHOT_DELAY_MS = 8000;
/** A write is followed by a pause of this many times its duration, which bounds its CPU share. */
export const COOLDOWN_FACTOR = 30;
/** A write that the OS suspended reports a duration that says nothing about its cost. */
const MAX_COOLDOWN_MS = 5 * 60_000;

export interface SnapshotScheduler {
  /** Call it after a commit and on a return to the foreground. */
  scheduleWrite(): void;
  /** Starts a scheduled write at once, unless the previous write's cooldown is still running. */
  handleBackground(): void;
  stop(): void;
}

/** Calls `write` shortly after launch and after each event. `write` must not reject. */
export function startSnapshotScheduler(write: () => Promise<void>): SnapshotScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRequested = false;
  let isWriting = false;
  let cooldownEnd = 0;

  async function runWrite(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    isRequested = false;
    isWriting = true;
    const startTime = Date.now();
    await write();
    isWriting = false;
    cooldownEnd = Date.now() + (Date.now() - startTime) * COOLDOWN_FACTOR;
    if (isRequested) scheduleWrite();
  }

  function scheduleWrite(): void {
    isRequested = true;
    if (isWriting) return;
    cooldownEnd = Math.min(cooldownEnd, Date.now() + MAX_COOLDOWN_MS);
    timer ??= setTimeout(runWrite, Math.max(SNAPSHOT_DELAY_MS, cooldownEnd - Date.now()));
  }

  scheduleWrite();
  return {
    scheduleWrite,
    handleBackground() {
      if (timer !== undefined && Date.now() >= cooldownEnd) void runWrite();
    },
    stop() {
      isRequested = false;
      clearTimeout(timer);
    },
  };
}
