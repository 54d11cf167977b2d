import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/common/TextField';
import type { useToolForm } from '@/hooks/tools/use-tool-form';
import type { ToolOperation } from '@/services/api/generated';

import { OptionRows } from './OptionRows';

interface ToolFormProps {
  operation: ToolOperation;
  form: ReturnType<typeof useToolForm>;
}

export function ToolForm({ operation, form: { control, model } }: ToolFormProps) {
  const { t } = useTranslation();

  return (
    <>
      {operation === 'find' && (
        <Controller
          control={control}
          name="query"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              icon="magnify"
              label={t('tools.options.query')}
              value={field.value}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              error={fieldState.error?.message}
              returnKeyType="done"
            />
          )}
        />
      )}
      <OptionRows operation={operation} control={control} model={model} />
    </>
  );
}
