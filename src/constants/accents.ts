import { brandGradient, palettes, type Palette } from './tokens';

type AccentColors = Pick<
  Palette,
  'primary' | 'onPrimary' | 'primaryContainer' | 'onPrimaryContainer' | 'inversePrimary'
>;

interface AccentPreset {
  light: AccentColors;
  dark: AccentColors;
  /** Lies behind onMedia text in both modes. */
  gradient: readonly [string, string];
}

/** The shades of one hue, from lightest to darkest. */
interface Shades {
  lightest: string;
  light: string;
  medium: string;
  dark: string;
  darker: string;
  darkest: string;
}

function createPreset({ lightest, light, medium, dark, darker, darkest }: Shades): AccentPreset {
  return {
    light: {
      primary: medium,
      onPrimary: palettes.light.onPrimary,
      primaryContainer: lightest,
      onPrimaryContainer: darker,
      inversePrimary: light,
    },
    dark: {
      primary: light,
      onPrimary: darkest,
      primaryContainer: darker,
      onPrimaryContainer: lightest,
      inversePrimary: dark,
    },
    gradient: [medium, dark],
  };
}

// prettier-ignore
export const accents = {
  violet: { ...palettes, gradient: brandGradient },
  cobalt: createPreset({ lightest: '#E0EAFF', light: '#8AB4FF', medium: '#1D5BD8', dark: '#1E40AF', darker: '#172F63', darkest: '#0B1B40' }),
  lagoon: createPreset({ lightest: '#D5F5F1', light: '#4FD1C5', medium: '#0B7069', dark: '#115560', darker: '#103D3B', darkest: '#042524' }),
  moss: createPreset({ lightest: '#E3F4D7', light: '#93D36B', medium: '#3B7217', dark: '#245A23', darker: '#223D15', darkest: '#11230A' }),
  ember: createPreset({ lightest: '#FFEAD9', light: '#FDA45F', medium: '#B4430B', dark: '#92291A', darker: '#55270F', darkest: '#341404' }),
  berry: createPreset({ lightest: '#FDE4EF', light: '#F78FBF', medium: '#BE185D', dark: '#8A1560', darker: '#571634', darkest: '#3A0720' }),
} satisfies Record<string, AccentPreset>;

export type Accent = keyof typeof accents;

export const ACCENT_NAMES = Object.keys(accents) as Accent[];
