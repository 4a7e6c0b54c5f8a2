import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { useToneColors, type Tone } from './theme';

const BANNER_CLASS = 'min-h-12 flex-row items-center gap-3 rounded-2xl px-3.5 py-3';

interface BannerProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  onPress?: () => void;
  /** Limits the text size in a bar that does not scroll. */
  maxFontSizeMultiplier?: number;
}

export function Banner({
  title,
  message,
  icon,
  tone = 'amber',
  onPress,
  ...textProps
}: BannerProps) {
  const { backgroundColor } = useToneColors(tone);
  const content = (
    <>
      {icon && <AppIcon icon={icon} color={tone} size={22} />}
      <View className="flex-1">
        <AppText variant="rowTitle" color={tone} {...textProps}>
          {title}
        </AppText>
        {!!message && (
          <AppText variant="meta" color={tone} {...textProps}>
            {message}
          </AppText>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View
        accessible
        role={tone === 'red' ? 'alert' : undefined}
        aria-live="polite"
        className={BANNER_CLASS}
        style={{ backgroundColor }}
      >
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${BANNER_CLASS} active:opacity-70`}
      style={{ backgroundColor }}
    >
      {content}
      <AppIcon icon={ChevronRight} color={tone} />
    </Pressable>
  );
}
