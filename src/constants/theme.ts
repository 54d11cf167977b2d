import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { fonts, palettes, typography, type Palette } from './tokens';

export type TextVariant = keyof typeof typography;

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Palette;
  typography: Record<TextVariant, { fontFamily: string; fontSize: number; lineHeight: number; letterSpacing: number }>;
}

export function createTheme(colorScheme: 'light' | 'dark'): AppTheme {
  const base = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: { ...base.colors, ...palettes[colorScheme] },
    // Each Inter weight is its own family, so Paper's weights must not add to it.
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    typography,
  };
}
