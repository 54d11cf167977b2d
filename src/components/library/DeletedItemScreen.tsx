import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { navigateBack, StackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';

/** Replaces the detail screen of a Library item that the server no longer has. */
export function DeletedItemScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon="file-hidden"
        title={t('common.notFoundTitle')}
        message={t('library.media.gone')}
        action={{ label: t('common.goBack'), onPress: navigateBack }}
      />
    </Screen>
  );
}
