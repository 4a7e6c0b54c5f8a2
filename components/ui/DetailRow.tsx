import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

/** A label and its value. A value that does not fit beside the label wraps below it. */
export function DetailRow({ label, value }: { label: string; value: ReactNode }) {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-0.5 px-3.5 py-3"
    >
      <AppText color="muted">{label}</AppText>
      {typeof value === 'string' || typeof value === 'number' ? (
        <AppText className="max-w-full font-medium">{value}</AppText>
      ) : (
        value
      )}
    </View>
  );
}
