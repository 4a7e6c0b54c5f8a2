import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Records } from '@/lib/domain/records';

import { useRuntime } from './useRuntime';

/**
 * Reads from the records, and renders again when the result's identity changes. `selector` must
 * return a primitive, a record or a memoized value; to build a list, take the whole records with
 * `useAllRecords` and derive it in `useMemo`.
 *
 * A screen that is not focused catches up when it regains focus, so that a save renders only what
 * the keeper can see.
 */
export function useRecords<Result>(selector: (records: Records) => Result): Result {
  const { state } = useRuntime().recordStore;
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', notify);
      const unsubscribeFromStore = state.subscribe(() => {
        if (navigation?.isFocused() ?? true) notify();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [navigation, state]
  );
  return useSyncExternalStore(subscribe, () => selector(state.getState().records));
}

export function useAllRecords(): Records {
  return useRecords((records) => records);
}

/** False for a moment after launch, while `records.logEntry` is still empty. */
export function useAreLogsLoaded(): boolean {
  return useStore(useRuntime().recordStore.state, (state) => state.areLogsLoaded);
}
