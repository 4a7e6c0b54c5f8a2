import { createInstanceHook } from '@/hooks/useRuntime';
import { createSnapshotStore } from '@/lib/transfer/backup/snapshots';

export const useSnapshotStore = createInstanceHook(({ services }) =>
  createSnapshotStore(services.documents)
);
