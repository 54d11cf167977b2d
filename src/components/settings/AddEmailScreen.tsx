import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { StackHeader } from '@/components/common/Header';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { EmailForm } from '@/components/sign-in/EmailForm';
import { spacing } from '@/constants/tokens';

export function AddEmailScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader />}>
      <ScrollContent>
        <View style={styles.form}>
          <AppText role="heading" variant="title">
            {t('settings.email.title')}
          </AppText>
          <AppText color="onSurfaceVariant" style={styles.message}>
            {t('settings.email.message')}
          </AppText>
          <EmailForm onSent={(params) => router.navigate({ pathname: '/settings/code', params })} />
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {t('settings.email.mergeNote')}
          </AppText>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, padding: spacing.sm },
  message: { marginBottom: spacing.md },
});
