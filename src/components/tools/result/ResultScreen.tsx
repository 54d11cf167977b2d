import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { navigateBack, StackHeader } from '@/components/common/Header';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen } from '@/components/common/Screen';
import { DeletedItemScreen } from '@/components/library/DeletedItemScreen';
import { useAppDispatch } from '@/hooks/use-store';
import { getFailureCode } from '@/services/api/failure';
import type { ToolRun } from '@/services/api/generated';
import { createToolRunQuery } from '@/state/tools/queries';
import { toolActions } from '@/state/tools/slice';

import { FinishedRun } from './FinishedRun';
import { RunningRun, TextSkeleton } from './RunningRun';

export function ResultScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dispatch = useAppDispatch();
  const query = useQuery(createToolRunQuery(id));
  const run = query.data;
  const hasEnded = run !== undefined && run.status !== 'running';

  useEffect(() => {
    if (hasEnded) dispatch(toolActions.runSeen(id));
  }, [hasEnded, id, dispatch]);

  if (getFailureCode(query.error) === 'not_found') return <DeletedItemScreen />;
  if (!run) {
    return (
      <Screen header={<StackHeader />}>
        <QueryFallback query={query} skeleton={<TextSkeleton />} />
      </Screen>
    );
  }
  if (run.status === 'running') return <RunningRun run={run} />;
  if (run.status === 'failed') return <FailedRun run={run} />;
  return <FinishedRun run={run} />;
}

function FailedRun({ run }: { run: ToolRun }) {
  const { t } = useTranslation();
  const isProviderFailure = run.errorCode?.startsWith('provider_');
  const explanation =
    run.errorCode && isProviderFailure ? t(`common.errors.${run.errorCode}`) : t('tools.run.interrupted');
  return (
    <Screen header={<StackHeader title={t(`tools.operations.${run.operation}`)} />}>
      <EmptyState
        isError
        icon="alert-circle-outline"
        title={t('tools.run.statuses.failed')}
        message={[explanation, run.refusalReason].filter(Boolean).join('\n\n')}
        action={{ label: t('tools.run.backToText'), onPress: navigateBack }}
      />
    </Screen>
  );
}
