import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Touchable } from '@/components/common/Touchable';
import { sizes, spacing } from '@/constants/tokens';

import type { OffersProps } from './PlanOffers';

export function PackOffers({ offers, pendingOfferId, isDisabled, onBuy }: OffersProps) {
  const { t } = useTranslation();
  const packs = offers.filter(({ kind }) => kind === 'consumable');
  if (packs.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('store.packs.title')}</SectionLabel>
      <View style={styles.row}>
        {packs.map((pack) => (
          <Touchable
            key={pack.id}
            aria-label={t('store.packs.buy', { count: pack.credits, price: pack.price })}
            disabled={isDisabled}
            onPress={() => onBuy(pack)}
            style={styles.target}
          >
            <Card style={styles.pack}>
              {pack.id === pendingOfferId ? (
                <ActivityIndicator aria-hidden size={sizes.smallIcon} />
              ) : (
                <Icon name="star-four-points" size={sizes.smallIcon} color="primary" />
              )}
              <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
                {t('common.number', { value: pack.credits })}
              </AppText>
              <AppText variant="caption" color="onSurfaceVariant">
                {pack.price}
              </AppText>
            </Card>
          </Touchable>
        ))}
      </View>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('store.packs.terms')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  target: { flexGrow: 1, flexBasis: '30%' },
  pack: { alignItems: 'center', gap: spacing.xxs, padding: spacing.md },
});
