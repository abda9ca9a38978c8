import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { palettes, type ThemeName } from './palettes';
import { fonts } from './typography';

export function toPaperTheme(name: ThemeName): MD3Theme {
  const base = name === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const palette = palettes[name];

  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: fonts.regular, fontWeight: undefined, letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: palette.accentMark,
      onPrimary: palette.onFill,
      background: palette.page,
      surface: palette.card,
      onSurface: palette.text,
      onSurfaceVariant: palette.quiet,
      outline: palette.fieldLine,
      outlineVariant: palette.line,
      error: palette.danger,
      backdrop: palette.backdrop,
    },
  };
}

export function toNavigationTheme(name: ThemeName): NavigationTheme {
  const palette = palettes[name];

  return {
    ...DefaultTheme,
    dark: name === 'dark',
    colors: {
      primary: palette.accent,
      background: palette.page,
      card: palette.page,
      text: palette.text,
      border: palette.line,
      notification: palette.dangerFill,
    },
  };
}
