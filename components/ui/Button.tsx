import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { useThemeColors, type ColorToken } from './theme';
import { useAsyncPress, type PressHandler } from './useAsyncPress';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'bg-gray-soft', color: 'foreground' },
  destructive: { className: 'bg-red-soft', color: 'red' },
  water: { className: 'bg-cyan-soft', color: 'cyan' },
  text: { className: 'bg-transparent', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorToken }>;

const SIZE_CLASSES = {
  regular: 'min-h-[52px] rounded-2xl px-4 py-2',
  compact: 'min-h-11 min-w-11 rounded-xl px-3 py-1',
};

export interface ButtonAction {
  label: string;
  onPress: PressHandler;
  icon?: LucideIcon;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  /** Layout classes only, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const colors = useThemeColors();
  const { isPending, handlePress } = useAsyncPress(onPress);
  const { className: variantClass, color } = VARIANTS[variant];
  const isBusy = isLoading || isPending;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      className={`flex-row items-center justify-center gap-2 active:opacity-70 ${SIZE_CLASSES[size]} ${variantClass} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <AppIcon icon={icon} color={color} size={size === 'compact' ? 17 : 20} />}
      <AppText
        variant={size === 'compact' ? 'label' : 'rowTitle'}
        color={color}
        maxFontSizeMultiplier={1.6}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
