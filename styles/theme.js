import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { fontFamilies } from './typography';

function createPaperTheme(baseTheme, colors, inverseColors) {
  const surfaceLevels = [1, 2, 3, 4, 5].map((level) => [`level${level}`, colors.card]);
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.card,
      primaryContainer: colors.primaryTint,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: colors.border,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.high,
      backdrop: colors.backdrop,
      inverseSurface: colors.text,
      inverseOnSurface: colors.card,
      inversePrimary: inverseColors.primary,
      elevation: { level0: 'transparent', ...Object.fromEntries(surfaceLevels) },
    },
  };
}

function createNavigationTheme(baseTheme, { primary, background, card, text, border, high }) {
  return { ...baseTheme, colors: { primary, background, card, text, border, notification: high } };
}

export const themes = {
  light: {
    scheme: 'light',
    colors: lightColors,
    paper: createPaperTheme(MD3LightTheme, lightColors, darkColors),
    navigation: createNavigationTheme(DefaultTheme, lightColors),
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    paper: createPaperTheme(MD3DarkTheme, darkColors, lightColors),
    navigation: createNavigationTheme(DarkTheme, darkColors),
  },
};
