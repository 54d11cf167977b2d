import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Logo } from '@/components/common/Logo';
import { ModelAvatar } from '@/components/common/ModelAvatar';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { SIGNUP_CREDITS } from '@/constants/limits';
import { spacing } from '@/constants/tokens';
import { useShowFailure } from '@/hooks/use-failure';
import { useCreateGuestMutation } from '@/hooks/use-sign-in';
import { useAppTheme } from '@/hooks/use-theme';

import { EmailForm } from './EmailForm';

const AVATARS = ['bolt', 'brain', 'eye', 'globe', 'feather'] as const;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const createGuest = useCreateGuestMutation();
  const showFailure = useShowFailure();
  const glow = (
    <LinearGradient
      colors={[colors.primaryContainer, colors.background]}
      start={{ x: 0.8, y: 0 }}
      end={{ x: 0.45, y: 0.5 }}
      style={StyleSheet.absoluteFill}
    />
  );

  return (
    <Screen backdrop={glow}>
      <ScrollContent>
        <View style={styles.introduction}>
          <Logo size={72} />
          <AppText role="heading" variant="display" maxFontSizeMultiplier={1.3} style={styles.headline}>
            {t('signIn.headline')}
          </AppText>
          <AppText color="onSurfaceVariant">{t('signIn.pitch', { credits: SIGNUP_CREDITS })}</AppText>
          <View style={styles.avatars}>
            {AVATARS.map((avatar) => (
              <ModelAvatar key={avatar} avatar={avatar} size={40} />
            ))}
          </View>
        </View>
        <View style={styles.actions}>
          <EmailForm onSent={(params) => router.push({ pathname: '/sign-in/code', params })} />
          <Button
            label={t('signIn.continueAsGuest')}
            variant="outlined"
            isLoading={createGuest.isPending}
            onPress={() => createGuest.mutate(undefined, { onError: showFailure })}
          />
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {t('signIn.guestNote')}
          </AppText>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  headline: { marginTop: spacing.lg },
  avatars: { flexDirection: 'row', gap: spacing.sm },
  actions: { gap: spacing.md, padding: spacing.sm },
});
