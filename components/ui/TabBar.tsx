import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import Zap from 'lucide-react-native/icons/zap';
import { Pressable, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TAB_BAR_HEIGHT, TAB_BAR_OVERHANG, useGutter } from './layout';
import { useThemeColors } from './theme';
import { useToastClearance } from './toastClearance';

const BUTTON_SIZE = 62;
const BUTTON_GRADIENT = ['#0A3D62', '#1A6FAE'] as const;
const NOTCH_WIDTH = 76;
const MAX_BADGE_COUNT = 99;

function TabBarBackground({ height }: { height: number }) {
  const colors = useThemeColors();
  const { width } = useWindowDimensions();
  const topEdge = `M-1,0.5H${width / 2 - 54}c10,0 14,4 16,11c5,18 20,29 38,29s33,-11 38,-29c2,-7 6,-11 16,-11H${width + 1}`;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Rect y={1} width={width} height={height} fill={colors.page} />
        <Path d={`${topEdge}V${height + 1}H-1Z`} fill={colors.card} stroke={colors.border} />
      </Svg>
    </View>
  );
}

interface TabButtonProps {
  label: string;
  options: BottomTabNavigationOptions;
  isFocused: boolean;
  onPress: () => void;
}

function TabButton({ label, options, isFocused, onPress }: TabButtonProps) {
  const colors = useThemeColors();
  const color = isFocused ? 'primary' : 'muted';
  const badge = options.tabBarBadge;
  return (
    <Pressable
      role="tab"
      aria-selected={isFocused}
      aria-label={options.tabBarAccessibilityLabel ?? (badge ? `${label}, ${badge}` : label)}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-[3px] active:opacity-60"
    >
      <View>
        {options.tabBarIcon?.({ focused: isFocused, color: colors[color], size: 24 })}
        {!!badge && (
          <View className="absolute -top-1.5 left-3.5 w-10 items-start">
            <View className="min-w-[18px] items-center rounded-full bg-red px-1 py-px">
              <AppText
                variant="caption"
                color="card"
                maxFontSizeMultiplier={1}
                className="text-[11px] font-bold"
              >
                {Number(badge) > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge}
              </AppText>
            </View>
          </View>
        )}
      </View>
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        className={`text-[11px] ${isFocused ? 'font-bold' : 'font-medium'}`}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

/** The `tabBar` of a bottom tab navigator. It overlays the screen: see `useListContentStyle`. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  onQuickLogPress,
}: BottomTabBarProps & { onQuickLogPress: () => void }) {
  const gutter = useGutter();
  const barHeight = TAB_BAR_HEIGHT + insets.bottom;
  useToastClearance(barHeight + TAB_BAR_OVERHANG);

  const tabs = state.routes.map((route, index) => ({
    route,
    isFocused: index === state.index,
    options: descriptors[route.key]?.options ?? {},
  }));
  const focusedStyle = StyleSheet.flatten(
    tabs[state.index]?.options.tabBarStyle as ViewStyle | undefined
  );
  if (focusedStyle?.display === 'none') return null;

  const buttons = tabs.map(({ route, isFocused, options }) => (
    <TabButton
      key={route.key}
      label={
        typeof options.tabBarLabel === 'string'
          ? options.tabBarLabel
          : (options.title ?? route.name)
      }
      options={options}
      isFocused={isFocused}
      onPress={() => {
        const event = navigation.emit({
          type: 'tabPress',
          target: route.key,
          canPreventDefault: true,
        });
        if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
      }}
    />
  ));
  const notchIndex = Math.ceil(buttons.length / 2);

  // The container includes the overhang, because Android ignores touches outside a parent's bounds.
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0 items-center"
      style={{ paddingTop: TAB_BAR_OVERHANG }}
    >
      <View
        role="tablist"
        className="w-full flex-row"
        style={{ height: barHeight, paddingBottom: insets.bottom, paddingHorizontal: gutter - 12 }}
      >
        <TabBarBackground height={barHeight} />
        {buttons.slice(0, notchIndex)}
        <View style={{ width: NOTCH_WIDTH }} />
        {buttons.slice(notchIndex)}
      </View>
      <Pressable
        role="button"
        aria-label="Quick log"
        onPress={() => onQuickLogPress()}
        className="absolute top-0 rounded-full active:opacity-80"
        style={{ boxShadow: '0 4px 10px rgba(6, 36, 59, 0.3)' }}
      >
        <LinearGradient
          colors={BUTTON_GRADIENT}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={{
            width: BUTTON_SIZE,
            height: BUTTON_SIZE,
            borderRadius: BUTTON_SIZE / 2,
            alignItems: 'center',
            justifyContent: 'center',
          }}
        >
          <AppIcon icon={Zap} color="onHeader" size={26} />
        </LinearGradient>
      </Pressable>
    </View>
  );
}
