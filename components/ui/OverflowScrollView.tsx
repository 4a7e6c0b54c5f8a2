import { LinearGradient } from 'expo-linear-gradient';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppIcon } from './AppIcon';
import { useThemeColors } from './theme';

/** Scroll offsets and heights are fractional, so the end is reached within this distance. */
const END_TOLERANCE = 4;

/** Content on a card that scrolls if it must. A fade and a chevron mark content below the edge. */
export function OverflowScrollView({ children }: { children: ReactNode }) {
  const { card } = useThemeColors();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hasContentBelow = contentHeight - viewportHeight - scrollOffset > END_TOLERANCE;

  return (
    <View className="shrink">
      <ScrollView
        testID="overflow-scroll-view"
        alwaysBounceVertical={false}
        persistentScrollbar
        // Above 16, Android drops scroll events, including the last one.
        scrollEventThrottle={16}
        style={{ flexGrow: 0 }}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={(event) => setScrollOffset(event.nativeEvent.contentOffset.y)}
      >
        {children}
      </ScrollView>
      {hasContentBelow && (
        <View
          aria-hidden
          testID="overflow-indicator"
          pointerEvents="none"
          className="absolute inset-x-0 bottom-0 h-16 items-center justify-end"
        >
          <LinearGradient
            colors={[`${card}00`, card]}
            locations={[0, 0.7]}
            style={StyleSheet.absoluteFill}
          />
          <View>
            <AppIcon icon={ChevronDown} color="primary" size={24} />
          </View>
        </View>
      )}
    </View>
  );
}
