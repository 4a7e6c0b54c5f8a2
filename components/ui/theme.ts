import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { createContext, useContext, useMemo } from 'react';

import palette from './palette.json';

export const TONES = [
  'blue',
  'pink',
  'green',
  'amber',
  'red',
  'violet',
  'cyan',
  'orange',
  'gray',
] as const;

/** A pair of tokens: `blue` for text and icons, `blueSoft` for the background. */
export type Tone = (typeof TONES)[number];
export type ColorScheme = keyof typeof palette;
export type ThemeColors = typeof palette.light;
export type ColorToken = keyof ThemeColors;

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useThemeColors(): ThemeColors {
  return palette[useThemeScheme()];
}

export function useToneColors(tone: Tone): { color: string; backgroundColor: string } {
  const colors = useThemeColors();
  return { color: colors[tone], backgroundColor: colors[`${tone}Soft`] };
}

export function useNavigationTheme(): Theme {
  const scheme = useThemeScheme();
  return useMemo(() => {
    const { primary, page, card, foreground, border, red } = palette[scheme];
    return {
      ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
      colors: { primary, background: page, card, text: foreground, border, notification: red },
    };
  }, [scheme]);
}
