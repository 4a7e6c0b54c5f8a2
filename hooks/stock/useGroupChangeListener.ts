import { useEffect } from 'react';

import { useRuntime } from '@/hooks/useRuntime';

/** Calls `listener` after each commit that changes one of the groups or its counts. */
export function useGroupChangeListener(groupIds: readonly string[], listener: () => void): void {
  const { recordStore } = useRuntime();
  useEffect(
    () =>
      recordStore.subscribeToCommits(
        ({ changes: { stockGroup = [], stockAdjustment = [], sale = [] } }) => {
          const changedIds = new Set([
            ...stockGroup.map((group) => group.id),
            ...[...stockAdjustment, ...sale].map((event) => event.stockGroupId),
          ]);
          if (groupIds.some((groupId) => changedIds.has(groupId))) listener();
        }
      ),
    [groupIds, listener, recordStore]
  );
}
