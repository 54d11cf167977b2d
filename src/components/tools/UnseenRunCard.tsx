import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { RowCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { sizes } from '@/constants/tokens';
import { OPERATION_ICONS } from '@/constants/tools';
import { openResult } from '@/hooks/library/navigation';
import { useAppDispatch } from '@/hooks/use-store';
import { getFailureCode } from '@/services/api/failure';
import { createToolRunQuery } from '@/state/tools/queries';
import { toolActions } from '@/state/tools/slice';

/** Leads back to a run that the user left before it ended. */
export function UnseenRunCard({ runId }: { runId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data: run, error } = useQuery(createToolRunQuery(runId));
  const isDeleted = getFailureCode(error) === 'not_found';

  useEffect(() => {
    if (isDeleted) dispatch(toolActions.runSeen(runId));
  }, [isDeleted, runId, dispatch]);

  if (!run) return null;
  return (
    <RowCard>
      <ListRow
        icon={OPERATION_ICONS[run.operation]}
        title={t(`tools.result.names.${run.operation}`)}
        description={t(`tools.run.statuses.${run.status}`)}
        trailing={run.status === 'running' ? <ActivityIndicator aria-hidden size={sizes.smallIcon} /> : undefined}
        onPress={() => openResult(runId)}
      />
    </RowCard>
  );
}
