import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useListContentStyle } from './layout';

export function Screen({ children }: { children: ReactNode }) {
  return <View className="flex-1 bg-page">{children}</View>;
}

/** The scrolling body of a screen whose content is short enough to render at once. */
export function ScreenScrollView({ children }: { children: ReactNode }) {
  return (
    <ScrollView contentContainerStyle={useListContentStyle()} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}
