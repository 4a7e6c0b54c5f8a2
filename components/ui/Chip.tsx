import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { useGutter } from './layout';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A boolean makes the chip a radio button. Without it the chip is a button. */
  isSelected?: boolean;
  /** Makes a chip with `isSelected` a checkbox. */
  isToggle?: boolean;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isToggle,
  icon,
  accessibilityLabel = label,
}: ChipProps) {
  const color = isSelected ? 'onPrimary' : 'foreground';
  const selectionRole = isToggle ? 'checkbox' : 'radio';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-11 max-w-[280px] justify-center py-[3px] active:opacity-70"
    >
      <View
        className={`min-h-[38px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-[19px] border px-3.5 py-1 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-card'}`}
      >
        {icon && <AppIcon icon={icon} color={color} size={16} />}
        <AppText variant="label" color={color} numberOfLines={2} className="shrink font-medium">
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines. By default the row scrolls, extending over its parent's gutter. */
  isWrapping?: boolean;
}

export function ChipRow({ children, isWrapping = false }: ChipRowProps) {
  const gutter = useGutter();
  if (isWrapping) return <View className="flex-row flex-wrap gap-x-2 gap-y-0.5">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter, marginVertical: -3 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: gutter }}
    >
      {children}
    </ScrollView>
  );
}
