import { useIsFocused } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { useHardwareBack } from './useHardwareBack';

export interface Selection {
  isActive: boolean;
  /** In the order of the `ids` argument. */
  selectedIds: readonly string[];
  isAllSelected: boolean;
  /** Undefined outside selection mode, as the `isSelected` prop of a row expects. */
  getIsSelected: (id: string) => boolean | undefined;
  /** Enters selection mode if necessary. `toggleId`, `enterSelection` and `exitSelection` are stable. */
  toggleId: (id: string) => void;
  toggleAll: () => void;
  enterSelection: () => void;
  exitSelection: () => void;
}

/**
 * @param ids Every selectable id, memoized. An id that leaves this list is no longer selected.
 * @param visibleIds The ids that match the current search, to which Select all applies.
 */
export function useSelection(
  ids: readonly string[],
  visibleIds: readonly string[] = ids
): Selection {
  const [idSet, setIdSet] = useState<ReadonlySet<string> | null>(null);

  const enterSelection = useCallback(() => setIdSet((current) => current ?? new Set()), []);
  const exitSelection = useCallback(() => setIdSet(null), []);
  const toggleId = useCallback((id: string) => {
    selectionAsync().catch(() => undefined);
    setIdSet((current) => {
      const next = new Set(current);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);

  const isActive = idSet !== null;
  useHardwareBack(useIsFocused() && isActive, exitSelection);
  // The search field's keyboard would cover the selection bar.
  useEffect(() => {
    if (isActive) Keyboard.dismiss();
  }, [isActive]);

  return useMemo(() => {
    const isAllSelected =
      idSet !== null && visibleIds.length > 0 && visibleIds.every((id) => idSet.has(id));
    return {
      isActive: idSet !== null,
      selectedIds: idSet ? ids.filter((id) => idSet.has(id)) : [],
      isAllSelected,
      getIsSelected: (id) => idSet?.has(id),
      toggleId,
      toggleAll: () => setIdSet(new Set(isAllSelected ? [] : [...(idSet ?? []), ...visibleIds])),
      enterSelection,
      exitSelection,
    };
  }, [ids, visibleIds, idSet, toggleId, enterSelection, exitSelection]);
}
