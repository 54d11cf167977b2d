import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PlainInput } from '@/components/common/TextField';
import { SIGN_IN_CODE_LENGTH } from '@/constants/limits';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/hooks/use-theme';

const CELL_HEIGHT = 60;

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** Six cells over one invisible input, so that autofill and paste work as in any field. */
export function CodeField({ code, isInvalid, onChangeText }: CodeFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.cell, isInvalid && styles.invalid, index === code.length && styles.active]}>
            <AppText variant="title" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <PlainInput
        label={t('signIn.code')}
        placeholder=""
        value={code}
        onChangeText={onChangeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  active: { borderColor: colors.primary },
  invalid: { borderColor: colors.errorContainer, backgroundColor: colors.errorContainer },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, color: 'transparent', opacity: 0.02 },
}));
