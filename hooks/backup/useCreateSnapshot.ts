import { useCallback } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import type { SnapshotReason } from '@/lib/transfer/backup/snapshots';

import { useSnapshotStore } from './useSnapshotStore';

/**
 * Returns a function to await before a large change. It does nothing on an empty database, and
 * rejects with `StorageWriteError` when the snapshot cannot be written.
 */
export function useCreateSnapshot(): (reason?: SnapshotReason) => Promise<void> {
  const { recordStore } = useRuntime();
  const snapshotStore = useSnapshotStore();
  return useCallback(
    async (reason = 'import') =>
      snapshotStore.writeSnapshot(await recordStore.readAllRecords(), reason),
    [recordStore, snapshotStore]
  );
}
