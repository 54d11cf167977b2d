import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { ModelInfo } from '@/services/api/generated';
import { accountQuery } from '@/state/queries';

import { isModelLocked } from './use-models';

export type StoreReason = 'insufficient_credits' | 'plan_required';

export function openStore(reason?: StoreReason) {
  router.navigate({ pathname: '/store', params: reason && { reason } });
}

/**
 * Returns the check that precedes every paid request. If the user's plan lacks one of `models`, or the
 * balance is below `cost`, the check opens the Store with the reason and returns false.
 */
export function useCheckAccess(): (models: ModelInfo[], cost: number) => boolean {
  const queryClient = useQueryClient();

  return (models, cost) => {
    const user = queryClient.getQueryData(accountQuery.queryKey);
    if (models.some((model) => isModelLocked(model, user))) {
      openStore('plan_required');
      return false;
    }
    if (user && user.creditBalance < cost) {
      openStore('insufficient_credits');
      return false;
    }
    return true;
  };
}
