import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { radius, sizes, spacing } from '@/constants/tokens';
import { useNow } from '@/hooks/use-now';
import { useAppTheme } from '@/hooks/use-theme';
import type { User } from '@/services/api/generated';
import { DAILY_CREDITS, getNextDailyGrant, MAX_DAILY_BALANCE } from '@/utils/daily-grant';
import { formatDate } from '@/utils/dates';

export function BalanceCard({ user }: { user: User }) {
  const { t, i18n } = useTranslation();
  const { gradient } = useAppTheme();
  const nextGrant = getNextDailyGrant(user.creditBalance, useNow());
  const planSummary = user.subscriptionExpiresAt
    ? t('store.paidSummary', {
        plan: t(`common.plans.${user.plan}`),
        date: formatDate(user.subscriptionExpiresAt, 'll', i18n.language),
      })
    : t('store.freeSummary', { dailyCredits: DAILY_CREDITS, maxBalance: MAX_DAILY_BALANCE });

  return (
    <LinearGradient colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
      <View style={styles.top}>
        <AppText color="onMedia">{t('store.yourBalance')}</AppText>
        <Touchable onPress={() => router.navigate('/credit-history')} style={styles.history}>
          <AppText variant="label" color="onMedia">
            {t('store.history.open')}
          </AppText>
          <Icon name="chevron-right" size={sizes.smallIcon} color="onMedia" />
        </Touchable>
      </View>
      <View testID="store-balance" accessible style={styles.balance}>
        <AppText variant="display" color="onMedia">
          {t('common.number', { value: user.creditBalance })}
        </AppText>
        <AppText variant="bodyStrong" color="onMedia">
          {t('store.creditUnit', { count: user.creditBalance })}
        </AppText>
      </View>
      <AppText variant="caption" color="onMedia">
        {planSummary}
      </AppText>
      {user.plan === 'free' && nextGrant.credits > 0 && (
        <AppText variant="label" color="onMedia">
          {t('store.nextGrant', { count: nextGrant.credits, time: formatDate(nextGrant.dueAt, 'LT', i18n.language) })}
        </AppText>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, padding: spacing.lg, paddingTop: spacing.xs, borderRadius: radius.card },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  history: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  balance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
  },
});
