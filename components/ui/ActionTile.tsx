import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { IconCircle } from './IconCircle';
import { BAR_MAX_FONT_SCALE, useIsLargeText } from './layout';
import type { Tone } from './theme';
import { useAsyncPress, type PressHandler } from './useAsyncPress';

const DEFAULT_COLUMN_COUNT = 4;
const ColumnCountContext = createContext(DEFAULT_COLUMN_COUNT);

export interface ActionTileProps {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onPress: PressHandler;
  isDisabled?: boolean;
}

export function ActionTile({ label, icon, tone, onPress, isDisabled = false }: ActionTileProps) {
  const columnCount = useContext(ColumnCountContext);
  const { handlePress } = useAsyncPress(onPress);
  const labelSpacingClass = useIsLargeText() ? 'px-1' : 'tracking-[-0.15px]';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      className={`items-center gap-1.5 active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
      // Rounded down, so that floating-point error cannot wrap the last column.
      style={{ width: `${Math.floor(999 / columnCount) / 10}%` }}
    >
      <IconCircle icon={icon} tone={tone} size={48} />
      <AppText
        variant="caption"
        color="foreground"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className={`text-center font-semibold ${labelSpacingClass}`}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

export function ActionGrid({
  children,
  columnCount = DEFAULT_COLUMN_COUNT,
}: {
  children: ReactNode;
  columnCount?: number;
}) {
  return (
    <ColumnCountContext value={columnCount}>
      <View className="-mx-2 flex-row flex-wrap gap-y-3.5">{children}</View>
    </ColumnCountContext>
  );
}
