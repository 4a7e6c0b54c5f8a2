import { useMemo } from 'react';

import { useAllRecords } from '@/hooks/useRecords';
import { findGroup, type StockGroup } from '@/lib/domain/stock/selectors';

/** The groups of `groupIds` that still hold fish, in the same order. */
export function useActiveGroups(groupIds: readonly string[]): StockGroup[] {
  const records = useAllRecords();
  return useMemo(
    () =>
      groupIds
        .flatMap((groupId) => findGroup(records, groupId) ?? [])
        .filter((group) => group.status === 'active'),
    [groupIds, records]
  );
}
