import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, sizes, spacing } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStyles, useAppTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface PlainInputProps extends TextInputProps {
  /** Names the field for screen readers, and is its default placeholder. */
  label: string;
  ref?: Ref<TextInput>;
}

/** A themed input without a frame, for use inside a card. */
export function PlainInput({ label, style, ...props }: PlainInputProps) {
  const styles = useStyles();
  const { colors, dark } = useAppTheme();
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      // iOS colours the cursor with it and lightens the highlight; Android draws the highlight as given.
      selectionColor={Platform.OS === 'ios' ? colors.primary : `${colors.primary}55`}
      keyboardAppearance={dark ? 'dark' : 'light'}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
      style={[styles.input, style]}
    />
  );
}

interface TextFieldProps extends PlainInputProps {
  icon?: IconName;
  error?: string;
  trailing?: ReactNode;
  /** Draws a grey pill, as for a search field. */
  isFilled?: boolean;
}

export function TextField({ icon, error, trailing, isFilled, onFocus, onBlur, style, ...props }: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View style={[styles.frame, isFilled && styles.filled, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} size={20} />}
        <PlainInput
          {...props}
          style={[styles.framedInput, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="error">
      {message}
    </AppText>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.onSurface,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingLeft: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  filled: {
    minHeight: sizes.touchTarget + 2,
    borderRadius: radius.pill,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  framedInput: { flex: 1, minWidth: 0, alignSelf: 'stretch', paddingVertical: spacing.md, paddingRight: spacing.lg },
}));
