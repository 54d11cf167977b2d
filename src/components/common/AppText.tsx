import { Text, type TextProps } from 'react-native';

import type { TextVariant } from '@/constants/theme';
import type { Palette } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/use-theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Palette;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'onSurface', align, style, ...props }: AppTextProps) {
  const theme = useAppTheme();
  return (
    <Text {...props} style={[theme.typography[variant], { color: theme.colors[color], textAlign: align }, style]} />
  );
}
