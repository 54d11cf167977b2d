import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Logo } from '@/components/common/Logo';
import { spacing } from '@/constants/tokens';
import type { User } from '@/services/api/generated';

const LOGO_SIZE = 44;

export function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Logo size={LOGO_SIZE} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{user.email ?? t('settings.profile.guest')}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t(`settings.profile.plans.${user.plan}`)} · {t('common.credits', { count: user.creditBalance })}
        </AppText>
      </View>
      {user.isAnonymous && (
        <Button
          isCompact
          variant="tonal"
          label={t('settings.email.add')}
          onPress={() => router.navigate('/settings/email')}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  // The text takes nearly all free width, unless the button has wrapped to its own line.
  text: { flex: 100, minWidth: '35%' },
  button: { flexGrow: 1 },
});
