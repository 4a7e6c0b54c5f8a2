import { useQuery } from '@tanstack/react-query';

import { useSnapshotStore } from './useSnapshotStore';

/** The snapshots on this device, newest first, read again whenever a caller mounts. */
export function useSnapshots() {
  const { listSnapshots } = useSnapshotStore();
  return useQuery({ queryKey: ['snapshots'], queryFn: listSnapshots });
}
