import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { CreditBalance } from '@/components/common/CreditBalance';
import { TabHeader } from '@/components/common/Header';
import { ListRow } from '@/components/common/ListRow';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { useAppSelector } from '@/hooks/use-store';
import { selectOperation, selectUnseenRunId } from '@/state/tools/slice';

import { ToolForm } from './form/ToolForm';
import { InputCard } from './input/InputCard';
import { OperationPicker } from './OperationPicker';
import { UnseenRunCard } from './UnseenRunCard';

export function ToolsScreen() {
  const { t } = useTranslation();
  const operation = useAppSelector(selectOperation);
  const unseenRunId = useAppSelector(selectUnseenRunId);
  return (
    <Screen
      isTab
      header={
        <TabHeader title={t('common.tabs.tools')}>
          <CreditBalance />
        </TabHeader>
      }
    >
      <ScrollContent>
        <OperationPicker operation={operation} />
        {unseenRunId && <UnseenRunCard runId={unseenRunId} />}
        <InputCard operation={operation} />
        <ToolForm key={operation} operation={operation} />
        <RowCard>
          <ListRow
            icon="image-search-outline"
            tint="green"
            title={t('tools.analysis.title')}
            description={t('tools.analysis.description')}
            onPress={() => router.navigate('/analyze')}
          />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
