import { useQuery } from '@tanstack/react-query';

import { useSnapshotStore } from './useSnapshotStore';

export const SNAPSHOTS_QUERY_KEY = ['snapshots'];

/** The snapshots on this device, newest first, read again whenever a caller mounts. */
export function useSnapshots() {
  const { listSnapshots } = useSnapshotStore();
  return useQuery({ queryKey: SNAPSHOTS_QUERY_KEY, queryFn: listSnapshots });
}
