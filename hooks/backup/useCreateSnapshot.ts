import { useCallback } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import type { ProgressListener } from '@/lib/domain/slicedTask';
import type { SnapshotReason } from '@/lib/transfer/backup/snapshots';

import { useSnapshotStore } from './useSnapshotStore';

/**
 * Returns a function to await before a large change. It does nothing on an empty database, and
 * rejects with `StorageWriteError` when the snapshot cannot be written.
 */
export function useCreateSnapshot(): (
  reason?: SnapshotReason,
  onProgress?: ProgressListener
) => Promise<void> {
  const { recordStore } = useRuntime();
  const snapshotStore = useSnapshotStore();
  return useCallback(
    async (reason = 'import', onProgress) =>
      snapshotStore.writeSnapshot(await recordStore.readAllRecords(), reason, { onProgress }),
    [recordStore, snapshotStore]
  );
}
