import { useTranslation } from 'react-i18next';

import { CreditBalance } from '@/components/common/CreditBalance';
import { TabHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

export function ToolsScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      isTab
      header={
        <TabHeader title={t('common.tabs.tools')}>
          <CreditBalance />
        </TabHeader>
      }
    >
      {null}
    </Screen>
  );
}
