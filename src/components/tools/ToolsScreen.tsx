import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RowCard } from '@/components/common/Card';
import { CreditBalance } from '@/components/common/CreditBalance';
import { TabHeader } from '@/components/common/Header';
import { ListRow } from '@/components/common/ListRow';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { useToolForm } from '@/hooks/tools/use-tool-form';
import { useAppSelector } from '@/hooks/use-store';
import { selectOperation, selectUnseenRunIds } from '@/state/tools/slice';

import { ToolForm } from './form/ToolForm';
import { InputCard } from './input/InputCard';
import { InputProblemNotice } from './input/InputProblemNotice';
import { OperationPicker } from './OperationPicker';
import { UnseenRunCard } from './UnseenRunCard';

export function ToolsScreen() {
  const { t } = useTranslation();
  const operation = useAppSelector(selectOperation);
  const unseenRunIds = useAppSelector(selectUnseenRunIds);
  const form = useToolForm(operation);
  return (
    <Screen
      isTab
      header={
        <TabHeader title={t('common.tabs.tools')}>
          <CreditBalance />
        </TabHeader>
      }
      footer={
        <Button
          label={form.price === undefined ? t('tools.run.action') : t('tools.run.pricedAction', { count: form.price })}
          isDisabled={!form.canRun}
          isLoading={form.isStarting}
          onPress={() => void form.submitForm()}
        />
      }
    >
      <ScrollContent>
        <OperationPicker operation={operation} />
        {form.problem && <InputProblemNotice operation={operation} problem={form.problem} />}
        {unseenRunIds.map((runId) => (
          <UnseenRunCard key={runId} runId={runId} />
        ))}
        <InputCard operation={operation} />
        <ToolForm operation={operation} form={form} />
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
