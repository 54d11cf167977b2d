import { useTranslation } from 'react-i18next';

import { useFeedback, type ConfirmOptions } from './use-feedback';
import { useServices } from './use-services';

type Explanation = Pick<ConfirmOptions, 'icon' | 'title' | 'message'>;

/** Returns a function that explains a denied permission, and offers the app's page in the system's settings. */
export function useExplainDeniedPermission(): (explanation: Explanation) => Promise<void> {
  const { t } = useTranslation();
  const { system } = useServices();
  const { askConfirmation } = useFeedback();

  return async (explanation) => {
    const labels = { confirmLabel: t('common.openSettings'), cancelLabel: t('common.notNow') };
    if (await askConfirmation({ ...explanation, ...labels })) await system.openAppSettings();
  };
}
