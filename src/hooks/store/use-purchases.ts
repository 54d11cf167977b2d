import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode, isTransientFailure } from '@/services/api/failure';
import { playHaptic } from '@/services/haptics';
import { deliverReceipt } from '@/state/purchases';
import type { Offer } from '@/state/store-queries';

import { useShowFailure } from '../use-failure';
import { useFeedback } from '../use-feedback';
import { useIsOnline } from '../use-online';
import { useServices } from '../use-services';
import { useAppDispatch, useAppSelector } from '../use-store';

type PurchaseOutcome = 'delivered' | 'delayed' | 'cancelled' | 'rejected';

/** Buys an offer and tells the user how it went. */
export function usePurchaseMutation() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const { showSnackbar } = useFeedback();
  const showFailure = useShowFailure();

  async function purchaseOffer(offer: Offer): Promise<PurchaseOutcome> {
    const result = await billing.purchase(offer.id);
    if (result.status !== 'completed') return result.status;
    return dispatch(deliverReceipt({ receipt: result.receipt })).then(
      () => 'delivered',
      (error: unknown) => (isTransientFailure(error) ? 'delayed' : Promise.reject(error)),
    );
  }

  function showOutcome(outcome: PurchaseOutcome, { plan, credits: count }: Offer) {
    if (outcome === 'cancelled') return;
    playHaptic(outcome === 'delivered' ? 'success' : 'error');
    if (outcome !== 'delivered') showSnackbar({ message: t(`store.purchase.${outcome}`) });
    else if (plan) showSnackbar({ message: t('store.purchase.subscribed', { plan: t(`common.plans.${plan}`) }) });
    else showSnackbar({ message: t('store.purchase.creditsAdded', { count }) });
  }

  return useMutation({ mutationFn: purchaseOffer, onSuccess: showOutcome, onError: showFailure });
}

export function useRestoreMutation() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const { showSnackbar } = useFeedback();
  const showFailure = useShowFailure();

  /** Resolves to false for a receipt that belongs to another user of this device. */
  function restoreReceipt(receipt: string): Promise<boolean> {
    return dispatch(deliverReceipt({ receipt, isRestore: true })).then(
      () => true,
      (error: unknown) => (getFailureCode(error) === 'invalid_receipt' ? false : Promise.reject(error)),
    );
  }

  async function restorePurchases(): Promise<boolean> {
    let isAnyRestored = false;
    for (const receipt of await billing.restore()) {
      if (await restoreReceipt(receipt)) isAnyRestored = true;
    }
    return isAnyRestored;
  }

  return useMutation({
    mutationFn: restorePurchases,
    onSuccess: (isAnyRestored) =>
      showSnackbar({ message: t(isAnyRestored ? 'store.restored' : 'store.nothingToRestore') }),
    onError: showFailure,
  });
}

/** Delivers renewals and interrupted purchases: at launch, after a sign-in and when the connection returns. */
export function useReceiptDelivery() {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const userId = useAppSelector((state) => state.session.credentials?.userId);

  useEffect(() => {
    if (!isOnline || !userId) return;
    // After a failure the transaction stays unfinished, and the store offers it again.
    return billing.onEntitlementChange((receipt) => void dispatch(deliverReceipt({ receipt })).catch(() => undefined));
  }, [billing, dispatch, isOnline, userId]);
}
