import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { isSafeLink } from '@/utils/links';

import { useFeedback } from './use-feedback';

export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { showSnackbar } = useFeedback();
  const showLinkFailure = () => showSnackbar({ message: t('common.linkFailed') });
  return (url) => {
    if (isSafeLink(url)) Linking.openURL(url).catch(showLinkFailure);
    else showLinkFailure();
  };
}
