import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { CreditBalance } from '@/components/common/CreditBalance';
import { EmptyState } from '@/components/common/EmptyState';
import { TabHeader } from '@/components/common/Header';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { MEDIA_ICONS } from '@/constants/media';
import { useModels } from '@/hooks/use-models';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { creationActions } from '@/state/create/slice';
import { modelsQuery } from '@/state/queries';

import { CreateForm } from './CreateForm';
import { CreateSkeleton } from './CreateSkeleton';
import { KindSwitcher } from './KindSwitcher';
import { RecentJobs } from './RecentJobs';

export function CreateScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const kind = useAppSelector((state) => state.creation.kind);
  const loadCount = useAppSelector((state) => state.creation.loadCount);
  const catalog = useQuery(modelsQuery);
  const [firstModel, ...otherModels] = useModels(kind);

  return (
    <Screen
      isTab
      header={
        <TabHeader title={t('common.tabs.create')}>
          <CreditBalance />
        </TabHeader>
      }
    >
      {catalog.data ? (
        <ScrollContent key={loadCount}>
          <KindSwitcher value={kind} onChange={(newKind) => dispatch(creationActions.kindSelected(newKind))} />
          {firstModel ? (
            <CreateForm key={kind} kind={kind} models={[firstModel, ...otherModels]} />
          ) : (
            <EmptyState
              icon={MEDIA_ICONS[kind].icon}
              title={t('create.unavailableTitle')}
              message={t('create.unavailableMessage')}
            />
          )}
          <RecentJobs />
        </ScrollContent>
      ) : (
        <QueryFallback query={catalog} skeleton={<CreateSkeleton />} />
      )}
    </Screen>
  );
}
