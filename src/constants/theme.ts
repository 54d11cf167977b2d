import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { accents, type Accent } from './accents';
import { fonts, palettes, typography, type Palette } from './tokens';

export type TextVariant = keyof typeof typography;
export type ColorScheme = 'light' | 'dark';

/** The factor on top of the device's own text size. */
export const TEXT_SCALE_RANGE = { minimum: 0.9, maximum: 1.3, step: 0.1 } as const;

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Palette;
  gradient: readonly [string, string];
  typography: Record<TextVariant, { fontFamily: string; fontSize: number; lineHeight: number; letterSpacing: number }>;
}

export function createTheme(colorScheme: ColorScheme, accent: Accent = 'violet', textScale = 1): AppTheme {
  return {
    // Paper's Babel plugin can import only this theme on its own; the others bring the whole library.
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, ...palettes[colorScheme], ...accents[accent][colorScheme] },
    gradient: accents[accent].gradient,
    // Each Inter weight is its own family, so Paper's weights must not add to it.
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    typography: scaleTypography(textScale),
  };
}

function scaleTypography(textScale: number): AppTheme['typography'] {
  const entries = Object.entries(typography).map(([variant, style]) => [
    variant,
    { ...style, fontSize: style.fontSize * textScale, lineHeight: Math.round(style.lineHeight * textScale) },
  ]);
  return Object.fromEntries(entries);
}
