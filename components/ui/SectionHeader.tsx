import { View } from 'react-native';

import { AppText } from './AppText';
import { BAR_MAX_FONT_SCALE } from './layout';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  /** Use `pb-3 pt-4` in a list whose `gap` is 0. */
  className?: string;
}

export function SectionHeader({ title, detail, className = '' }: SectionHeaderProps) {
  return (
    <View
      className={`-mb-1 mt-1 flex-row items-baseline justify-between gap-3 px-0.5 ${className}`}
    >
      <AppText role="heading" variant="overline" className="shrink font-bold">
        {title}
      </AppText>
      {!!detail && (
        <AppText
          variant="overline"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          className="max-w-[60%] shrink-0 text-right font-bold"
        >
          {detail}
        </AppText>
      )}
    </View>
  );
}
