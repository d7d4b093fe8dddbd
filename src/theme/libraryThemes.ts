import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { fontFamilies } from './typography';

export function createPaperTheme(isDarkMode: boolean, reducesMotion: boolean): MD3Theme {
  const baseTheme = isDarkMode ? MD3DarkTheme : MD3LightTheme;
  const colors = isDarkMode ? darkColors : lightColors;
  return {
    ...baseTheme,
    animation: { scale: reducesMotion ? 0 : 1 },
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.outline,
      onSurfaceVariant: colors.textMuted,
      outline: colors.outlineStrong,
      outlineVariant: colors.outline,
      error: colors.danger,
      errorContainer: colors.dangerContainer,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme(isDarkMode: boolean): NavigationTheme {
  const colors = isDarkMode ? darkColors : lightColors;
  return {
    ...DefaultTheme,
    dark: isDarkMode,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
      notification: colors.danger,
    },
  };
}
