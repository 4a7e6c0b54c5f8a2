import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import { AppIcon } from './AppIcon';
import type { ColorToken } from './theme';
import { useAsyncPress, type PressHandler } from './useAsyncPress';

const VARIANTS = {
  plain: { className: 'size-11 rounded-full', color: 'muted' },
  filled: { className: 'size-11 rounded-full border border-border bg-fill', color: 'primary' },
  primary: { className: 'size-11 rounded-full bg-primary', color: 'onPrimary' },
  field: { className: 'size-12 rounded-2xl border border-border bg-fill', color: 'foreground' },
  header: { className: 'size-11 rounded-full bg-white/15', color: 'onHeader' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps) {
  const { handlePress } = useAsyncPress(onPress);
  const { className, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      className={`items-center justify-center active:opacity-60 ${className} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <AppIcon icon={icon} color={color} size={22} />
    </Pressable>
  );
}
