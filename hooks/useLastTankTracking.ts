import { useEffect } from 'react';

import type { RecordChanges } from '@/lib/domain/records';

import { useRuntime } from './useRuntime';

function listChangedTankIds({ logEntry = [], sale = [], stockAdjustment = [] }: RecordChanges) {
  return [...new Set([...logEntry, ...sale, ...stockAdjustment].map((record) => record.tankId))];
}

/** Keeps the `lastTankId` setting on the tank of the latest change that concerned one tank. */
export function useLastTankTracking(): void {
  const { recordStore, settingsStore } = useRuntime();
  useEffect(
    () =>
      recordStore.subscribeToCommits(({ changes }) => {
        const [lastTankId, ...otherTankIds] = listChangedTankIds(changes);
        if (!lastTankId || otherTankIds.length > 0) return;
        // A preference that fails to save is not worth an error message.
        settingsStore.update({ lastTankId }).catch(() => undefined);
      }),
    [recordStore, settingsStore]
  );
}
