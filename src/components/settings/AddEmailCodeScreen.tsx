import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CodeScreen } from '@/components/sign-in/CodeScreen';
import { useFeedback } from '@/hooks/use-feedback';

export function AddEmailCodeScreen() {
  const { t } = useTranslation();
  const { showSnackbar } = useFeedback();

  function returnToSettings() {
    showSnackbar({ message: t('settings.email.added') });
    router.dismissTo('/settings');
  }

  return <CodeScreen onVerified={returnToSettings} />;
}
