import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import type { InputProblem } from '@/hooks/tools/use-tool-form';
import { useAppDispatch } from '@/hooks/use-store';
import type { ToolOperation } from '@/services/api/generated';
import { toolActions } from '@/state/tools/slice';

import { Notice } from '../Notice';

/** Explains why the input disables Run. */
export function InputProblemNotice({ operation, problem }: { operation: ToolOperation; problem: InputProblem }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canSummarizeInstead = problem === 'tooLong' && operation !== 'summarize' && operation !== 'find';
  return (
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
  );
}
