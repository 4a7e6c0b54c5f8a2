import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

import type { VisibleToast } from './ToastCard';

interface SheetToastState {
  toast: VisibleToast | null;
  /** The open sheets, the topmost last. */
  sheetIds: readonly string[];
}

const useSheetToastStore = create<SheetToastState>(() => ({ toast: null, sheetIds: [] }));

export function setVisibleToast(toast: VisibleToast | null): void {
  useSheetToastStore.setState({ toast });
}

export function useHasOpenSheet(): boolean {
  return useSheetToastStore(({ sheetIds }) => sheetIds.length > 0);
}

/** Registers the caller as an open sheet. Returns the visible toast while it is the topmost one. */
export function useSheetToast(): VisibleToast | null {
  const sheetId = useId();
  useLayoutEffect(() => {
    useSheetToastStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      useSheetToastStore.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
      }));
  }, [sheetId]);
  return useSheetToastStore(({ toast, sheetIds }) => (sheetIds.at(-1) === sheetId ? toast : null));
}
