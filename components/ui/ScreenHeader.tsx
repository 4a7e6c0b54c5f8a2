import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { AppText } from './AppText';
import { IconButton, type IconButtonProps } from './IconButton';
import { BAR_MAX_FONT_SCALE, useGutter, useIsLargeText } from './layout';
import { drawTetra } from './sceneShapes';
import { useThemeColors } from './theme';

const SHOAL_PATH = [
  drawTetra(70, 46, 1.9),
  drawTetra(118, 22, 1.15),
  drawTetra(178, 30, 0.85),
  drawTetra(104, 88, 0.95),
  drawTetra(22, 24, 0.7),
].join('');

/** A longer title uses a smaller font, so that more of it fits two lines. */
const MAX_REGULAR_TITLE_LENGTH = 28;

export function HeaderButton(props: Omit<IconButtonProps, 'variant'>) {
  return <IconButton variant="header" {...props} />;
}

function BackButton({ type }: { type: 'back' | 'close' }) {
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon={type === 'back' ? ChevronLeft : X}
      label={type === 'back' ? 'Back' : 'Close'}
      onPress={() => navigation.goBack()}
    />
  );
}

export interface ScreenHeaderProps {
  title: string;
  eyebrow?: string;
  /** `back` and `close` call `navigation.goBack`. A header without `leading` has the large title. */
  leading?: 'back' | 'close' | ReactElement;
  actions?: ReactNode;
  children?: ReactNode;
}

export function ScreenHeader({ title, eyebrow, leading, actions, children }: ScreenHeaderProps) {
  const colors = useThemeColors();
  const { top } = useSafeAreaInsets();
  const gutter = useGutter();
  const isLargeText = useIsLargeText();
  const detailVariant = title.length > MAX_REGULAR_TITLE_LENGTH ? 'cardTitle' : 'detailTitle';

  return (
    <View
      className="gap-3 overflow-hidden pb-4"
      style={{ paddingTop: Math.max(top, 8) + 8, paddingHorizontal: gutter }}
    >
      <LinearGradient
        colors={[colors.headerStart, colors.headerEnd]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden className="absolute right-10" style={{ top: Math.max(top - 32, -8) }}>
        <Svg width={210} height={110}>
          <Path d={SHOAL_PATH} fill={colors.onHeader} fillOpacity={0.07} />
        </Svg>
      </View>
      <View className="min-h-12 flex-row items-center gap-3">
        {typeof leading === 'string' ? <BackButton type={leading} /> : leading}
        <View className="flex-1">
          {!!eyebrow && (
            <AppText
              // Uppercase text is about a quarter wider.
              variant={isLargeText ? 'caption' : 'overline'}
              className="font-semibold"
              color="onHeaderMuted"
              numberOfLines={2}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {eyebrow}
            </AppText>
          )}
          <AppText
            role="heading"
            variant={leading ? detailVariant : 'title'}
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        </View>
        {actions && <View className="flex-row gap-2">{actions}</View>}
      </View>
      {children}
    </View>
  );
}
