import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useCloudSync } from '@/hooks/cloud/useCloudSync';
import { useRuntime } from '@/hooks/useRuntime';
import { startListingScheduler } from '@/lib/sync/listings/scheduler';

import { useListingSync, useOnlineState } from './useListingSync';

/** Subscribes to nothing until an account is connected. */
export function useListingSyncScheduling(): void {
  const runtime = useRuntime();
  const sync = useListingSync();
  const cloudSync = useCloudSync();
  const isConnected = useOnlineState(({ phase }) => phase === 'connected');

  useEffect(() => sync.setMergeBarrier(cloudSync.waitForMerge), [cloudSync, sync]);
  useEffect(() => {
    if (!isConnected) return;
    const scheduler = startListingScheduler(sync, runtime);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') scheduler.handleForeground();
      if (appState === 'background') scheduler.handleBackground();
    });
    return () => {
      subscription.remove();
      scheduler.stop();
    };
  }, [isConnected, runtime, sync]);
}
