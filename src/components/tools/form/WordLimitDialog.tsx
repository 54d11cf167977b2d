import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/Chips';
import { Dialog } from '@/components/common/Dialog';
import { TextField } from '@/components/common/TextField';
import { WORD_LIMIT_RANGE } from '@/constants/tools';

const PRESETS = ['50', '100', '250', '500'].map((value) => ({ value, label: value }));

interface WordLimitDialogProps {
  /** 0 is no limit. */
  wordLimit: number;
  onSave: (wordLimit: number) => void;
  onClose: () => void;
}

function isValidLimit(text: string): boolean {
  return (
    text === '' || (/^\d+$/.test(text) && Number(text) >= WORD_LIMIT_RANGE.min && Number(text) <= WORD_LIMIT_RANGE.max)
  );
}

export function WordLimitDialog({ wordLimit, onSave, onClose }: WordLimitDialogProps) {
  const { t } = useTranslation();
  const schema = z.object({
    text: z.string().trim().refine(isValidLimit, t('tools.options.wordLimitRange', WORD_LIMIT_RANGE)),
  });
  const { control, handleSubmit } = useForm({
    defaultValues: { text: wordLimit ? String(wordLimit) : '' },
    resolver: standardSchemaResolver(schema),
  });
  const { field, fieldState } = useController({ control, name: 'text' });

  function saveLimit(limit: number) {
    onClose();
    onSave(limit);
  }
  const submitLimit = () => void handleSubmit(({ text }) => saveLimit(Number(text)))();

  return (
    <Dialog title={t('tools.options.wordLimit')} message={t('tools.options.wordLimitHelp')} onClose={onClose}>
      <TextField
        label={t('tools.options.wordCount')}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submitLimit}
        error={fieldState.error?.message}
        inputMode="numeric"
      />
      <ChipGroup
        isWrapping
        label={t('tools.options.commonLimits')}
        options={PRESETS}
        value={field.value}
        onChange={field.onChange}
      />
      <Button label={t('common.save')} onPress={submitLimit} />
      <Button variant="text" label={t('tools.options.noLimit')} onPress={() => saveLimit(0)} />
    </Dialog>
  );
}
