import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RowCard } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { ListRow } from '@/components/common/ListRow';
import { Logo } from '@/components/common/Logo';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { spacing } from '@/constants/tokens';

const PRIVACY_TOPICS = [
  { name: 'storage', icon: 'database-outline', tint: 'indigo' },
  { name: 'providers', icon: 'robot-outline', tint: 'pink' },
  { name: 'ads', icon: 'eye-off-outline', tint: 'green' },
  { name: 'crashes', icon: 'bug-outline', tint: 'orange' },
  { name: 'control', icon: 'account-check-outline', tint: 'sky' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('settings.about.title')} />}>
      <ScrollContent>
        <View style={styles.identity}>
          <Logo size={64} />
          <AppText variant="heading">{Constants.expoConfig?.name}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {t('settings.about.version', { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
        <SectionLabel>{t('settings.about.privacy')}</SectionLabel>
        <RowCard>
          {PRIVACY_TOPICS.map(({ name, icon, tint }) => (
            <ListRow
              key={name}
              icon={icon}
              tint={tint}
              title={t(`settings.about.${name}.title`)}
              description={t(`settings.about.${name}.message`)}
            />
          ))}
        </RowCard>
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t('settings.about.disclaimer')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm } });
