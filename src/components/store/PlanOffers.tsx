import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Tag } from '@/components/common/Chips';
import { Icon } from '@/components/common/Icon';
import { SectionLabel } from '@/components/common/SectionLabel';
import { spacing } from '@/constants/tokens';
import { useShowFailure } from '@/hooks/use-failure';
import { useServices } from '@/hooks/use-services';
import type { Plan } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import type { Offer } from '@/state/store-queries';

const PLAN_RANKS: Record<Plan, number> = { free: 0, plus: 1, pro: 2 };

type PlanOffer = Offer & { plan: Plan };

export interface OffersProps {
  offers: Offer[];
  pendingOfferId?: string;
  isDisabled: boolean;
  onBuy: (offer: Offer) => void;
}

/** The subscriptions. The device's store handles downgrades and cancellations. */
export function PlanOffers({
  offers,
  currentPlan,
  pendingOfferId,
  isDisabled,
  onBuy,
}: OffersProps & { currentPlan: Plan }) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const showFailure = useShowFailure();
  const [chosenId, setChosenId] = useState<string>();
  const plans = offers.filter((offer): offer is PlanOffer => offer.plan !== undefined);
  const isUpgrade = ({ plan }: PlanOffer) => PLAN_RANKS[plan] > PLAN_RANKS[currentPlan];
  const selected =
    plans.find(({ id }) => id === chosenId) ?? plans.find(({ plan }) => plan === currentPlan) ?? plans[0];
  if (!selected) return null;

  function selectPlan(offer: PlanOffer) {
    playHaptic('select');
    setChosenId(offer.id);
  }

  return (
    <>
      <SectionLabel>{t('store.plans.title')}</SectionLabel>
      <View role="radiogroup" aria-label={t('store.plans.title')} style={styles.group}>
        {plans.map((offer) => (
          <PlanCard
            key={offer.id}
            offer={offer}
            isSelected={offer === selected}
            isCurrent={offer.plan === currentPlan}
            onPress={() => selectPlan(offer)}
          />
        ))}
      </View>
      {isUpgrade(selected) && (
        <Button
          label={t(currentPlan === 'free' ? 'store.plans.subscribe' : 'store.plans.upgrade', {
            plan: t(`common.plans.${selected.plan}`),
          })}
          isLoading={pendingOfferId === selected.id}
          isDisabled={isDisabled && pendingOfferId !== selected.id}
          onPress={() => onBuy(selected)}
        />
      )}
      {currentPlan !== 'free' && (
        <Button
          label={t('store.plans.manage')}
          variant="outlined"
          onPress={() => void billing.manageSubscription().catch(showFailure)}
        />
      )}
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('store.plans.terms')}
      </AppText>
    </>
  );
}

interface PlanCardProps {
  offer: PlanOffer;
  isSelected: boolean;
  isCurrent: boolean;
  onPress: () => void;
}

function PlanCard({ offer, isSelected, isCurrent, onPress }: PlanCardProps) {
  const { t } = useTranslation();
  return (
    <Card role="radio" aria-checked={isSelected} isSelected={isSelected} onPress={onPress} style={styles.card}>
      <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={isSelected ? 'primary' : 'outline'} />
      <View style={styles.text}>
        <View style={styles.name}>
          <AppText variant="subheading">{t(`common.plans.${offer.plan}`)}</AppText>
          {isCurrent && <Tag label={t('store.plans.current')} icon="check" isAccented />}
          <AppText variant="subheading" style={styles.price}>
            {offer.price}{' '}
            <AppText variant="caption" color="onSurfaceVariant">
              {t('store.plans.perMonth')}
            </AppText>
          </AppText>
        </View>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('store.plans.monthlyCredits', { count: offer.credits })}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('store.plans.benefits')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  price: { marginLeft: 'auto' },
});
