import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { useToneColors, type Tone } from './theme';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Replaces `label` for screen readers when the icon carries meaning: "8 males" for "8". */
  accessibilityLabel?: string;
}

export const Pill = memo(function Pill({
  label,
  tone = 'gray',
  icon,
  accessibilityLabel,
}: PillProps) {
  const { backgroundColor } = useToneColors(tone);
  return (
    <View
      role={accessibilityLabel ? 'img' : undefined}
      aria-label={accessibilityLabel}
      className="max-w-full flex-row items-center gap-1 rounded-xl px-2 py-[3px]"
      style={{ backgroundColor }}
    >
      {icon && (
        <View>
          <AppIcon icon={icon} color={tone} size={13} />
        </View>
      )}
      <AppText
        variant="caption"
        color={tone}
        maxFontSizeMultiplier={1.6}
        className="shrink font-semibold"
      >
        {label}
      </AppText>
    </View>
  );
});

export function PillRow({ children, className = '' }: { children: ReactNode; className?: string }) {
  return <View className={`flex-row flex-wrap gap-1.5 ${className}`}>{children}</View>;
}
