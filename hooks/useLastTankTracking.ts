import { useEffect } from 'react';

import type { RecordChanges } from '@/lib/domain/records';
import type { Runtime } from '@/lib/store/runtime';

import { useRuntime } from './useRuntime';

function listChangedTankIds({ logEntry = [], sale = [], stockAdjustment = [] }: RecordChanges) {
  return [...new Set([...logEntry, ...sale, ...stockAdjustment].map((record) => record.tankId))];
}

function saveLastTank(settingsStore: Runtime['settingsStore'], lastTankId: string | undefined) {
  if (!lastTankId || lastTankId === settingsStore.state.getState().lastTankId) return;
  // A preference that fails to save is not worth an error message.
  settingsStore.update({ lastTankId }).catch(() => undefined);
}

/** Makes the tank that a screen shows the last used one. */
export function useRememberTank(tankId: string | undefined): void {
  const { settingsStore } = useRuntime();
  useEffect(() => saveLastTank(settingsStore, tankId), [settingsStore, tankId]);
}

/** Keeps the `lastTankId` setting on the tank of the latest change that concerned one tank. */
export function useLastTankTracking(): void {
  const { recordStore, settingsStore } = useRuntime();
  useEffect(
    () =>
      recordStore.subscribeToCommits(({ changes }) => {
        const [lastTankId, ...otherTankIds] = listChangedTankIds(changes);
        if (otherTankIds.length === 0) saveLastTank(settingsStore, lastTankId);
      }),
    [recordStore, settingsStore]
  );
}
