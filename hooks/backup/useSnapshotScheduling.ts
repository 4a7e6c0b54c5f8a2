import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';

import { useSnapshotStore } from './useSnapshotStore';

/** Keeps the snapshot off launch's critical path, yet within a short visit to the app. */
export const SNAPSHOT_DELAY_MS = 8000;

/** Writes the day's snapshot shortly after a launch, a return to the foreground or a commit. */
export function useSnapshotScheduling(): void {
  const { recordStore } = useRuntime();
  const snapshotStore = useSnapshotStore();

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function writeDailySnapshot(): void {
      timeout = undefined;
      // The next trigger retries a failure, and a commit reports a full disk to the keeper.
      recordStore
        .readAllRecords()
        .then(snapshotStore.writeDailySnapshot)
        .catch(() => undefined);
    }

    function scheduleSnapshot(): void {
      timeout ??= setTimeout(writeDailySnapshot, SNAPSHOT_DELAY_MS);
    }

    scheduleSnapshot();
    const unsubscribe = recordStore.subscribeToCommits(scheduleSnapshot);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') scheduleSnapshot();
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
      subscription.remove();
    };
  }, [recordStore, snapshotStore]);
}
