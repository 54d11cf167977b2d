import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { IconName } from '@/constants/icons';
import { radius, sizes, spacing, type Palette } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { content: 'onPrimary', background: 'primary' },
  tonal: { content: 'onPrimaryContainer', background: 'primaryContainer' },
  destructive: { content: 'onError', background: 'error' },
  outlined: { content: 'onSurface', background: 'surface', border: 'outlineVariant' },
  outlinedDestructive: { content: 'error', background: 'surface', border: 'outlineVariant' },
  text: { content: 'primary' },
} satisfies Record<string, VariantColors>;

interface VariantColors {
  content: keyof Palette;
  background?: keyof Palette;
  border?: keyof Palette;
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A pill button. Unlike Paper's, its label wraps at large text sizes. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  style,
}: ButtonProps) {
  const { colors } = useAppTheme();
  const { content, background, border }: VariantColors = VARIANTS[variant];
  const appearance = {
    backgroundColor: background && colors[background],
    borderColor: border ? colors[border] : 'transparent',
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      hitSlop={isCompact ? spacing.xs : undefined}
      style={[styles.button, isCompact && styles.compact, appearance, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={sizes.smallIcon} color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={sizes.smallIcon} color={content} />}
      <AppText variant={isCompact ? 'label' : 'bodyStrong'} color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  compact: {
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.xs,
    gap: 6,
  },
  label: { flexShrink: 1 },
});
