import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useClearanceStore = create<{ heights: ReadonlyMap<string, number> }>(() => ({
  heights: new Map(),
}));

function setClearance(id: string, height: number | null) {
  const heights = new Map(useClearanceStore.getState().heights);
  if (height === null) heights.delete(id);
  else heights.set(id, height);
  useClearanceStore.setState({ heights });
}

/** Keeps toasts at least `height` above the window's bottom edge while the caller is mounted. */
export function useToastClearance(height: number) {
  const id = useId();
  useEffect(() => {
    setClearance(id, height);
    return () => setClearance(id, null);
  }, [id, height]);
}

export function useMaxToastClearance(): number {
  return useClearanceStore(({ heights }) => Math.max(0, ...heights.values()));
}
