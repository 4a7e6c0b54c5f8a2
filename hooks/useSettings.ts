import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '@/lib/store/settings';

import { showError } from './errorMessages';
import { useRuntime } from './useRuntime';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settingsStore.state, (settings) => settings[key]);
}

export function useUpdateSettings(): (change: Partial<Settings>) => Promise<void> {
  const { settingsStore } = useRuntime();
  return useCallback((change) => settingsStore.update(change).catch(showError), [settingsStore]);
}
