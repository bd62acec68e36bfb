import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';

/** Colours what shows around screens: the status bar, transitions and the native root view. */
export function NavigationTheme({ children }) {
  const { accent, background, border, surface, text } = useThemeColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, primary: accent, card: surface, background, border, text };

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeProvider value={{ ...baseTheme, colors }}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
