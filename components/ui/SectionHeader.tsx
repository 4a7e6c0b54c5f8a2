import { View } from 'react-native';

import { AppText } from './AppText';
import { useIsLargeText } from './layout';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  /** Use `pb-3 pt-4` in a list whose `gap` is 0. */
  className?: string;
}

export function SectionHeader({ title, detail, className = '' }: SectionHeaderProps) {
  const wrapClass = useIsLargeText() ? 'flex-wrap' : '';
  return (
    <View
      className={`-mb-1 mt-1 flex-row items-end justify-between gap-x-3 px-0.5 ${wrapClass} ${className}`}
    >
      <AppText role="heading" variant="overline" className="shrink font-bold">
        {title}
      </AppText>
      {!!detail && (
        <AppText variant="overline" className="max-w-full shrink-0 font-bold">
          {detail}
        </AppText>
      )}
    </View>
  );
}
