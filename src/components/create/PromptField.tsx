import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CharacterCounter } from '@/components/common/CharacterCounter';
import { FieldError, PlainInput } from '@/components/common/TextField';
import { sizes, spacing } from '@/constants/tokens';
import { createStyles } from '@/hooks/use-theme';
import type { JobType } from '@/services/api/generated';
import type { CreateFormValues } from '@/state/create/slice';
import { countCharacters } from '@/utils/text';

const IDEA_KEYS = ['first', 'second', 'third'] as const;

interface PromptFieldProps {
  control: Control<CreateFormValues>;
  jobType: JobType;
  maxLength: number;
  /** The attached photo or sample, above the text. */
  preview?: ReactNode;
  /** The button that attaches one. */
  action?: ReactNode;
}

/** The prompt's card, with ideas below it while it is empty. */
export function PromptField({ control, jobType, maxLength, preview, action }: PromptFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'prompt' });
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <Card style={[styles.card, isFocused && styles.focused, fieldState.invalid && styles.invalid]}>
        {preview}
        <PlainInput
          multiline
          label={t(`create.prompt.${jobType}`)}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        <View style={styles.footer}>
          <View style={styles.action}>{action}</View>
          <CharacterCounter count={countCharacters(field.value)} limit={maxLength} />
        </View>
      </Card>
      {fieldState.invalid && <FieldError message={t('common.tooLong', { limit: maxLength })} />}
      {field.value === '' && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.ideas}
          contentContainerStyle={styles.ideaRow}
        >
          {IDEA_KEYS.map((key) => (
            <Button
              key={key}
              isCompact
              variant="tonal"
              icon="lightbulb-on-outline"
              label={t(`create.ideas.${jobType}.${key}.label`)}
              onPress={() => field.onChange(t(`create.ideas.${jobType}.${key}.prompt`))}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  card: { gap: spacing.md, paddingBottom: spacing.md },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: { minHeight: sizes.touchTarget + spacing.sm, maxHeight: 4 * sizes.touchTarget },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  action: { flexGrow: 1, alignItems: 'flex-start' },
  ideas: { flexGrow: 0, marginHorizontal: -spacing.lg },
  ideaRow: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
