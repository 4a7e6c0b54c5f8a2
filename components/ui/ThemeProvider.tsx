import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { colorScheme, cssInterop, vars } from 'nativewind';
import { useEffect, type ReactNode } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';

import palette from './palette.json';
import { ColorSchemeContext, useThemeScheme, type ColorScheme, type ThemeColors } from './theme';

cssInterop(Image, { className: 'style' });
cssInterop(LinearGradient, { className: 'style' });

function createVariables(colors: ThemeColors) {
  const entries = Object.entries(colors).map(([token, value]) => [
    `--color-${token.toLowerCase()}`,
    value,
  ]);
  return vars(Object.fromEntries(entries));
}

const VARIABLES = { light: createVariables(palette.light), dark: createVariables(palette.dark) };

/** Assigns the color variables. The content of a `Modal` is a separate root and needs its own. */
export function ThemeScope({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1" style={VARIABLES[useThemeScheme()]}>
      {children}
    </View>
  );
}

interface ThemeProviderProps {
  appearance: ColorScheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // Applies the appearance to native controls: keyboard, date picker, share sheet.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>
      <StatusBar barStyle="light-content" />
      <ThemeScope>{children}</ThemeScope>
    </ColorSchemeContext>
  );
}
