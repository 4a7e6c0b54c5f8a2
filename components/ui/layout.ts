import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const GUTTER = 16;
export const GAP = 12;
export const CONTENT_MAX_WIDTH = 720;
export const TAB_BAR_HEIGHT = 60;
/** The height by which the Quick log button extends above the tab bar. */
export const TAB_BAR_OVERHANG = 30;
/** The font scale limit of headers and bars, which do not scroll. */
export const BAR_MAX_FONT_SCALE = 1.3;
/** The font scale limit of a message's heading, at which it matches body text at a scale of 2. */
export const HEADING_MAX_FONT_SCALE = 1.6;
const MIN_TALL_WINDOW_HEIGHT = 780;

export type RowPosition = 'first' | 'middle' | 'last' | 'only';

export const ROW_CORNER_CLASSES: Record<RowPosition, string> = {
  first: 'rounded-t-2xl',
  middle: '',
  last: 'rounded-b-2xl',
  only: 'rounded-2xl',
};

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}

/** The horizontal padding that clears the safe area and limits content to `CONTENT_MAX_WIDTH`. */
export function useGutter(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.max(left, right, (width - CONTENT_MAX_WIDTH) / 2) + GUTTER;
}

/** True when the font scale is too large for side-by-side controls. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > BAR_MAX_FONT_SCALE;
}

/** True when the window is too short for a full-size illustration above a screen's actions. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}

/** The `contentContainerStyle` of a screen's list. Pass `gap: 0` for grouped rows. */
export function useListContentStyle({ gap = GAP }: { gap?: number } = {}): ViewStyle {
  const gutter = useGutter();
  const { bottom } = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = bottom + GUTTER + (isInTabs ? TAB_BAR_HEIGHT + TAB_BAR_OVERHANG : 0);
  return useMemo(
    () => ({ paddingHorizontal: gutter, paddingTop: GUTTER, paddingBottom, gap }),
    [gutter, paddingBottom, gap]
  );
}
