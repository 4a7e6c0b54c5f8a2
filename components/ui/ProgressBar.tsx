import { View } from 'react-native';

import { useThemeColors, type ColorToken } from './theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessibility label. It is not displayed. */
  label: string;
  color?: ColorToken;
}

export function ProgressBar({ progress, label, color = 'primary' }: ProgressBarProps) {
  const colors = useThemeColors();
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
