import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import type { useToolForm } from '@/hooks/tools/use-tool-form';
import { useAppDispatch } from '@/hooks/use-store';
import type { ToolOperation } from '@/services/api/generated';
import { toolActions } from '@/state/tools/slice';

import { Notice } from '../Notice';
import { OptionRows } from './OptionRows';

interface ToolFormProps {
  operation: ToolOperation;
  form: ReturnType<typeof useToolForm>;
}

export function ToolForm({ operation, form: { control, model, problem } }: ToolFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canSummarizeInstead = problem === 'tooLong' && operation !== 'summarize' && operation !== 'find';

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
      {problem && (
        <Notice
          isError
          icon="alert-circle-outline"
          message={t(canSummarizeInstead ? 'tools.problems.tooLongToTransform' : `tools.problems.${problem}`)}
        >
          {canSummarizeInstead && (
            <Button
              isCompact
              variant="outlined"
              label={t('tools.problems.summarizeInstead')}
              onPress={() => dispatch(toolActions.operationSelected('summarize'))}
            />
          )}
        </Notice>
      )}
    </>
  );
}
