// Design tokens as plain values, shared by the phone app, its widgets and the watch app.

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tag: 6, control: 12, card: 16, composer: 20, sheet: 24, dialog: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  button: 52,
  header: 56,
  icon: 22,
  smallIcon: 18,
  maxFormWidth: 440,
  maxContentWidth: 680,
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  boldItalic: 'Inter_700Bold_Italic',
  monospace: 'JetBrainsMono_400Regular',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 42, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 24, letterSpacing: 0 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, letterSpacing: 0 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22, letterSpacing: 0 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  tag: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 16, letterSpacing: 0 },
  code: { fontFamily: fonts.monospace, fontSize: 13, lineHeight: 20, letterSpacing: 0 },
} as const;

export const brandGradient = ['#9333EA', '#5B34B8'] as const;

const lightPalette = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceVariant: '#F5F5F5',
  replyBubble: '#F5F5F5',
  onSurface: '#11181C',
  onSurfaceVariant: '#5F6670',
  outline: '#8B9099',
  outlineVariant: '#E7E5EB',
  inverseSurface: '#11181C',
  inverseOnSurface: '#FFFFFF',
  primary: '#9333EA',
  onPrimary: '#FFFFFF',
  primaryContainer: '#F3E8FF',
  onPrimaryContainer: '#4A148C',
  inversePrimary: '#C084FC',
  error: '#C62828',
  onError: '#FFFFFF',
  errorContainer: '#FEF2F2',
  success: '#047857',
  highlight: '#FDE68A',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  pressed: 'rgba(17, 24, 28, 0.06)',
  shadow: 'rgba(17, 24, 28, 0.08)',
  /** Behind and on top of photos, video and the brand gradient, in both modes. */
  mediaBackground: '#000000',
  onMedia: '#FFFFFF',
};

export type Palette = typeof lightPalette;

const darkPalette: Palette = {
  ...lightPalette,
  background: '#121212',
  surface: '#1E1E1E',
  surfaceVariant: '#2A2A2A',
  replyBubble: '#1E1E1E',
  onSurface: '#ECEDEE',
  onSurfaceVariant: '#A5A9B1',
  outline: '#7A7E86',
  outlineVariant: '#343238',
  inverseSurface: '#ECEDEE',
  inverseOnSurface: '#11181C',
  primary: '#C084FC',
  onPrimary: '#2E1065',
  primaryContainer: '#3B1F5C',
  onPrimaryContainer: '#F3E8FF',
  inversePrimary: '#7E22CE',
  error: '#F87171',
  onError: '#3A1A1A',
  errorContainer: '#3A1A1A',
  success: '#34D399',
  highlight: '#5C4A0A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  pressed: 'rgba(255, 255, 255, 0.08)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

export const palettes = { light: lightPalette, dark: darkPalette };

/** Icon colours. Text never uses them. */
export const tints = {
  sky: '#0EA5E9',
  blue: '#3B82F6',
  indigo: '#6366F1',
  violet: '#8B5CF6',
  pink: '#EC4899',
  red: '#EF4444',
  orange: '#F97316',
  amber: '#F59E0B',
  green: '#10B981',
  slate: '#7C8AA0',
} as const;

export type Tint = keyof typeof tints;

/** Returns the translucent background for an icon in `tint`. */
export function getTintBackground(tint: Tint): string {
  return `${tints[tint]}22`;
}
