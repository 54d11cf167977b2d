import { Text, type TextProps } from 'react-native';

import type { Palette } from '@/constants/tokens';

import { colors, textStyles } from '../theme';

interface WatchTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: keyof Palette;
  align?: 'center' | 'left';
}

export function WatchText({
  variant = 'body',
  color = 'onSurface',
  align = 'center',
  style,
  ...props
}: WatchTextProps) {
  return <Text {...props} style={[textStyles[variant], { color: colors[color], textAlign: align }, style]} />;
}
