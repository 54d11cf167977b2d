import { Text, type TextProps } from 'react-native';

import type { TextVariant } from '@/constants/theme';
import type { Palette } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/use-theme';

/** Headings start large, so the device's text size enlarges them less. They stay larger than body text at 200%. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.4, heading: 1.6 };

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Palette;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'onSurface', align, style, ...props }: AppTextProps) {
  const theme = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[theme.typography[variant], { color: theme.colors[color], textAlign: align }, style]}
    />
  );
}
