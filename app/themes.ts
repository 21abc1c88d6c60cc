import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { PALETTES, type Palette } from '@/constants/palette';
import { FONTS } from '@/constants/tokens';

export function paperTheme(palette: Palette): typeof MD3LightTheme {
  const base = palette === PALETTES.dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONTS[600], letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: palette.accent,
      background: palette.background,
      surface: palette.surface,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      outlineVariant: palette.divider,
      error: palette.again,
    },
  };
}

export function navigationTheme(palette: Palette): Theme {
  return {
    ...(palette === PALETTES.dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.background,
      text: palette.text,
      border: palette.outline,
      notification: palette.red,
    },
  };
}
