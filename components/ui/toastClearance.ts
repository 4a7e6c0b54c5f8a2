import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId } from 'react';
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

/** Keeps toasts `height` above the window's bottom edge while the caller's screen is focused. */
export function useToastClearance(height: number) {
  const id = useId();
  // Undefined on the recovery screen, which is outside the navigator.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (navigation?.isFocused() ?? true) setClearance(id, height);
    const removeFocusListener = navigation?.addListener('focus', () => setClearance(id, height));
    const removeBlurListener = navigation?.addListener('blur', () => setClearance(id, null));
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
      setClearance(id, null);
    };
  }, [id, height, navigation]);
}

export function useMaxToastClearance(): number {
  return useClearanceStore(({ heights }) => Math.max(0, ...heights.values()));
}
