import { ColorsContext, darkColors, lightColors, type Colors } from '@salon/ui/theme/colors';
import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

const lightNavigationTheme = createNavigationTheme(DefaultTheme, lightColors);
const darkNavigationTheme = createNavigationTheme(DarkTheme, darkColors);

export function SystemThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const isDark = useColorScheme() === 'dark';
  return (
    <ColorsContext value={isDark ? darkColors : lightColors}>
      <ThemeProvider value={isDark ? darkNavigationTheme : lightNavigationTheme}>
        <StatusBar style="auto" />
        {children}
      </ThemeProvider>
    </ColorsContext>
  );
}

function createNavigationTheme(baseTheme: Theme, { primary, background, text, separator, danger }: Colors): Theme {
  return {
    ...baseTheme,
    colors: { primary, background, card: background, text, border: separator, notification: danger },
  };
}
