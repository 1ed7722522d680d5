import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { use, useEffect, type ReactElement } from 'react';

import { ColorSchemeContext } from '@/context/color-scheme';
import { useColors } from '@/hooks/use-colors';

/** The app's navigator. It mounts once the theme, session and lock are known. */
export function RootStack(): ReactElement {
  const colors = useColors();
  const isDark = use(ColorSchemeContext) === 'dark';
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => void SystemUI.setBackgroundColorAsync(colors.page), [colors.page]);

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="sign-in" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
    </ThemeProvider>
  );
}
