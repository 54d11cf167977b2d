import { fonts, palettes, typography } from '@/constants/tokens';

/** The phone's dark palette on black, which an OLED screen does not light. */
export const colors = { ...palettes.dark, background: palettes.dark.mediaBackground };

export const textStyles = {
  title: { ...typography.bodyStrong, lineHeight: 20 },
  body: { ...typography.body, lineHeight: 20 },
  label: { ...typography.label, fontSize: 14 },
  caption: { ...typography.caption, lineHeight: 17 },
  detail: { ...typography.caption, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: fonts.monospace, fontSize: 28, lineHeight: 36 },
} as const;
