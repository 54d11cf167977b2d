import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Tag } from '@/components/common/Chips';
import { IconTile } from '@/components/common/IconTile';
import { spacing } from '@/constants/tokens';
import { useAccount } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';

const ADS = [
  { name: 'plus', icon: 'star-four-points', tint: 'violet', href: '/store' },
  { name: 'create', icon: 'palette-outline', tint: 'pink', href: '/create' },
  { name: 'packs', icon: 'lightning-bolt', tint: 'amber', href: '/store' },
  { name: 'tools', icon: 'file-document-outline', tint: 'sky', href: '/tools' },
] as const;

/** One of Medley's own ads, a different one each hour. Renders nothing unless the user has adsEnabled. */
export function AdCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const user = useAccount();
  const ad = ADS[new Date(useNow()).getHours() % ADS.length];
  if (!user?.adsEnabled || !ad) return null;
  return (
    <Card testID="ad" onPress={() => router.navigate(ad.href)} style={[styles.card, style]}>
      <IconTile icon={ad.icon} tint={ad.tint} size={40} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t(`store.ads.${ad.name}.title`)}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t(`store.ads.${ad.name}.message`)}
        </AppText>
      </View>
      <Tag label={t('store.ads.label')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
