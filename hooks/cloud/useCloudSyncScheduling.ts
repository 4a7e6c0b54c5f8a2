import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import { startSyncScheduler } from '@/lib/sync/cloud/scheduler';

import { useCloudSync } from './useCloudSync';

export function useCloudSyncScheduling(): void {
  const { recordStore, services } = useRuntime();
  const cloudSync = useCloudSync();

  useEffect(() => {
    const scheduler = startSyncScheduler(cloudSync.syncNow);
    const unsubscribeFromCommits = recordStore.subscribeToCommits(scheduler.handleEdit);
    // The monitor also reports its current state, which must not bring the launch sync forward.
    let wasOnline = true;
    const unsubscribeFromNetwork = services.network.subscribe((isOnline) => {
      if (isOnline && !wasOnline) scheduler.handleReconnection();
      wasOnline = isOnline;
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') scheduler.handleForeground();
      if (appState === 'background') scheduler.handleBackground();
    });
    return () => {
      scheduler.stop();
      unsubscribeFromCommits();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [cloudSync, recordStore, services]);
}
