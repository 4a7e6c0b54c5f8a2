import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { BAR_MAX_FONT_SCALE, useGutter } from './layout';

interface TabStripProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function TabStrip<Value extends string>({ tabs, value, onChange }: TabStripProps<Value>) {
  const gutter = useGutter();
  return (
    <View
      role="tablist"
      className="flex-row border-b border-border bg-card"
      style={{ paddingHorizontal: gutter - 4 }}
    >
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Pressable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            className="min-h-12 shrink grow items-center justify-center px-1.5 active:opacity-60"
          >
            <AppText
              color={isSelected ? 'primary' : 'muted'}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              className="text-[15px] font-semibold"
            >
              {tab.label}
            </AppText>
            {isSelected && (
              <View className="absolute inset-x-1 bottom-0 h-[3px] rounded-t-full bg-primary" />
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
