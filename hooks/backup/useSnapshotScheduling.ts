import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import { startSnapshotScheduler } from '@/lib/transfer/backup/snapshotScheduler';

import { SNAPSHOTS_QUERY_KEY } from './useSnapshots';
import { useSnapshotStore } from './useSnapshotStore';

/** Keeps the latest snapshot current, because it is all that the OS backs up of the records. */
export function useSnapshotScheduling(): void {
  const { recordStore } = useRuntime();
  const snapshotStore = useSnapshotStore();
  const queryClient = useQueryClient();

  useEffect(() => {
    async function writeSnapshots(): Promise<void> {
      const records = await recordStore.readAllRecords();
      await snapshotStore.writeDailySnapshot(records);
      await snapshotStore.writeChangeSnapshot(records);
      void queryClient.invalidateQueries({ queryKey: SNAPSHOTS_QUERY_KEY });
    }

    // The next event retries a failure, and a commit reports a full disk to the keeper.
    const scheduler = startSnapshotScheduler(() => writeSnapshots().catch(() => undefined));
    const unsubscribe = recordStore.subscribeToCommits(scheduler.scheduleWrite);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') scheduler.scheduleWrite();
      if (state === 'background') scheduler.handleBackground();
    });
    return () => {
      scheduler.stop();
      unsubscribe();
      subscription.remove();
    };
  }, [queryClient, recordStore, snapshotStore]);
}
