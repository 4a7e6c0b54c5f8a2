import { useMemo } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { createStoreTarget, type RestoreTarget } from '@/lib/transfer/backup/restoreTarget';

import { useSnapshotStore } from './useSnapshotStore';

export function useRestoreTarget(): RestoreTarget {
  const { recordStore, services } = useRuntime();
  const snapshotStore = useSnapshotStore();
  return useMemo(
    () => createStoreTarget(services, recordStore, snapshotStore),
    [recordStore, services, snapshotStore]
  );
}
