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
  const layoutClass = useIsLargeText() ? '' : 'flex-row items-end justify-between gap-3';
  return (
    <View className={`-mb-1 mt-1 ${layoutClass} px-0.5 ${className}`}>
      <AppText role="heading" variant="overline" className="shrink font-bold">
        {title}
      </AppText>
      {!!detail && (
        <AppText variant="overline" className="shrink-0 font-bold">
          {detail}
        </AppText>
      )}
    </View>
  );
}
