import { Text, type TextProps, type TextStyle } from 'react-native';

import { useThemeColors, type ColorToken } from './theme';

const VARIANT_CLASSES = {
  title: 'type-title',
  detailTitle: 'type-detail-title',
  cardTitle: 'type-card-title',
  rowTitle: 'type-row-title',
  body: 'type-body',
  label: 'type-label',
  meta: 'type-meta',
  caption: 'type-caption',
  overline: 'type-overline',
  count: 'type-count',
};

export const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
}

export function AppText({
  variant = 'body',
  color,
  className = '',
  style,
  ...props
}: AppTextProps) {
  const colors = useThemeColors();
  return (
    <Text
      maxFontSizeMultiplier={2}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[variant === 'count' && TABULAR_FIGURES, color && { color: colors[color] }, style]}
      {...props}
    />
  );
}
