import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';

import { useThemeColors, type ColorToken } from './theme';

interface AppIconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
}

export const AppIcon = memo(function AppIcon({
  icon: Glyph,
  color = 'muted',
  size = 20,
  strokeWidth,
}: AppIconProps) {
  return <Glyph color={useThemeColors()[color]} size={size} strokeWidth={strokeWidth} />;
});
