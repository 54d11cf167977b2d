import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { spacing } from '@/constants/tokens';
import { useAccount } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';
import { createStyles } from '@/hooks/use-theme';

const ADS = [
  { name: 'plus', icon: 'star-four-points', tint: 'violet', href: '/store' },
  { name: 'create', icon: 'palette-outline', tint: 'pink', href: '/create' },
  { name: 'packs', icon: 'lightning-bolt', tint: 'amber', href: '/store' },
  { name: 'tools', icon: 'file-document-outline', tint: 'sky', href: '/tools' },
] as const;

/** One of Medley's own ads, a different one each hour. Renders nothing unless the user has adsEnabled. */
export function AdCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useAccount();
  const ad = ADS[new Date(useNow()).getHours() % ADS.length];
  if (!user?.adsEnabled || !ad) return null;
  return (
    <Card testID="ad" onPress={() => router.navigate(ad.href)} style={[styles.card, style]}>
      <IconTile icon={ad.icon} tint={ad.tint} size={40} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t(`store.ads.${ad.name}.title`)}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          <AppText variant="label">{t('store.ads.label')}</AppText> · {t(`store.ads.${ad.name}.message`)}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 0,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1 },
}));
