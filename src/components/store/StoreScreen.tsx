import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { navigateBack, StackHeader } from '@/components/common/Header';
import { NoticeCard } from '@/components/common/NoticeCard';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { radius, spacing } from '@/constants/tokens';
import { usePurchaseMutation, useRestoreMutation } from '@/hooks/store/use-purchases';
import { useIsOnline } from '@/hooks/use-online';
import type { StoreReason } from '@/hooks/use-paywall';
import { useServices } from '@/hooks/use-services';
import { accountQuery } from '@/state/queries';
import { createOffersQuery, type Offer } from '@/state/store-queries';

import { BalanceCard } from './BalanceCard';
import { PackOffers } from './PackOffers';
import { PlanOffers } from './PlanOffers';

const REASON_ICONS = { insufficient_credits: 'star-four-points-outline', plan_required: 'lock-outline' } as const;
const SKELETON_HEIGHTS = [88, 88, 52, 92];

export function StoreScreen() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const reason = useStoreReason();
  const account = useQuery({ ...accountQuery, staleTime: 0 });
  const offersQuery = useQuery(createOffersQuery(billing));
  const purchase = usePurchaseMutation();
  const restore = useRestoreMutation();
  const { data: user } = account;
  const { data: offers } = offersQuery;
  const isUnavailable = offers?.length === 0;
  const isDisabled = !isOnline || purchase.isPending || restore.isPending;

  function buyOffer(offer: Offer) {
    // When the purchase removes what blocked the user, the Store returns to the blocked screen.
    const resolvesReason = reason === 'insufficient_credits' || (reason === 'plan_required' && !!offer.plan);
    purchase.mutate(offer, { onSuccess: (outcome) => outcome === 'delivered' && resolvesReason && navigateBack() });
  }

  const offerProps = {
    isDisabled,
    pendingOfferId: purchase.isPending ? purchase.variables.id : undefined,
    onBuy: buyOffer,
  };
  const header = (
    <StackHeader isModal title={t('store.title')}>
      {!!offers?.length && (
        <Button
          isCompact
          variant="text"
          label={t('store.restore')}
          isLoading={restore.isPending}
          isDisabled={isDisabled}
          onPress={() => restore.mutate()}
        />
      )}
    </StackHeader>
  );

  if (!user) {
    return (
      <Screen header={header}>
        <QueryFallback query={account} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <ScrollContent>
        {reason && (
          <NoticeCard
            icon={REASON_ICONS[reason]}
            title={t(`store.reasons.${reason}.title`)}
            message={isUnavailable ? undefined : t(`store.reasons.${reason}.message`)}
          />
        )}
        <BalanceCard user={user} />
        {!offers && <QueryFallback query={offersQuery} skeleton={<OffersSkeleton />} />}
        {isUnavailable && (
          <EmptyState
            icon="storefront-outline"
            title={t('store.unavailable.title')}
            message={t('store.unavailable.message')}
          />
        )}
        {offers && <PlanOffers offers={offers} currentPlan={user.plan} {...offerProps} />}
        {offers && <PackOffers offers={offers} {...offerProps} />}
      </ScrollContent>
    </Screen>
  );
}

/** A link can carry any value, and an unknown one is ignored. */
function useStoreReason(): StoreReason | undefined {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  return reason === 'insufficient_credits' || reason === 'plan_required' ? reason : undefined;
}

function OffersSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {SKELETON_HEIGHTS.map((height, index) => (
        <Skeleton key={index} height={height} borderRadius={radius.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md, paddingTop: spacing.xxl } });
