import { useTranslation } from 'react-i18next';

import type { ModelInfo } from '@/services/api/generated';

import { useAccount } from '../use-account';
import { useFeedback } from '../use-feedback';
import { isModelLocked, useModels } from '../use-models';
import { openStore } from '../use-paywall';

/** Returns a function that resolves to `model` if it sees images, or else to the one that the user switches to. */
export function useRequireVision(): (model: ModelInfo) => Promise<ModelInfo | undefined> {
  const { t } = useTranslation();
  const { askConfirmation, showSnackbar } = useFeedback();
  const user = useAccount();
  const visionModels = useModels('chat').filter((model) => model.supportsVision);

  return async (model) => {
    if (model.supportsVision) return model;
    const offeredModel = visionModels.find((candidate) => !isModelLocked(candidate, user));
    if (!offeredModel) {
      if (visionModels.length > 0) openStore('plan_required');
      else showSnackbar({ message: t('chat.vision.unavailable') });
      return undefined;
    }
    const isConfirmed = await askConfirmation({
      icon: 'image-search-outline',
      title: t('chat.vision.title', { model: model.displayName }),
      message: t('chat.vision.message', { model: offeredModel.displayName }),
      confirmLabel: t('chat.switchTo', { model: offeredModel.displayName }),
      cancelLabel: t('common.notNow'),
    });
    return isConfirmed ? offeredModel : undefined;
  };
}
