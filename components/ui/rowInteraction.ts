import { createContext, useContext } from 'react';
import type { AccessibilityProps, PressableProps } from 'react-native';

import { useAsyncPress, type PressHandler } from './useAsyncPress';

/** SwipeRow provides its actions here, because a screen reader focuses the row and not its wrapper. */
export const RowActionsContext = createContext<Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> | null>(null);

export interface RowInteractionProps {
  onPress?: PressHandler;
  onLongPress?: () => void;
  /** A boolean makes the row a checkbox. Leave it undefined outside selection mode. */
  isSelected?: boolean;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
  testID?: string;
}

/** Returns the `Pressable` props of a card or row, or null if it is not interactive. */
export function useRowInteraction({
  onPress,
  onLongPress,
  isSelected,
  accessibilityLabel,
  testID,
}: RowInteractionProps): PressableProps | null {
  const rowActions = useContext(RowActionsContext);
  const { handlePress } = useAsyncPress(() => onPress?.());
  if (!onPress && !onLongPress && !rowActions) return null;
  return {
    role: isSelected === undefined ? 'button' : 'checkbox',
    'aria-checked': isSelected,
    'aria-label': accessibilityLabel,
    onPress: handlePress,
    onLongPress,
    testID,
    ...rowActions,
  };
}
