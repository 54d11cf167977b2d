import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/services/haptics';

import { useFeedback } from './use-feedback';

export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { showSnackbar } = useFeedback();
  return async (text) => {
    await Clipboard.setStringAsync(text);
    playHaptic('success');
    showSnackbar({ message: t('common.copied') });
  };
}
