import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Logo } from '@/components/common/Logo';
import { ModelAvatar } from '@/components/common/ModelAvatar';
import { NoticeCard } from '@/components/common/NoticeCard';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { SIGNUP_CREDITS } from '@/constants/limits';
import { sizes, spacing } from '@/constants/tokens';
import { useShowFailure } from '@/hooks/use-failure';
import { useIsNarrowWindow } from '@/hooks/use-narrow-window';
import { useCreateGuestMutation } from '@/hooks/use-sign-in';
import { useAppSelector } from '@/hooks/use-store';
import { useAppTheme } from '@/hooks/use-theme';
import { selectWasRevoked } from '@/state/session';

import { EmailForm } from './EmailForm';

const AVATARS = ['bolt', 'brain', 'eye', 'globe', 'feather'] as const;
/** In a taller window the page is centred, so that the form stays near the introduction. */
const MAX_STRETCHED_HEIGHT = 1000;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const createGuest = useCreateGuestMutation();
  const showFailure = useShowFailure();
  const wasRevoked = useAppSelector(selectWasRevoked);
  const isNarrow = useIsNarrowWindow();
  const isStretched = useWindowDimensions().height <= MAX_STRETCHED_HEIGHT;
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
        <View style={[styles.page, isStretched && styles.stretched]}>
          {wasRevoked && (
            <View style={styles.actions}>
              <NoticeCard icon="logout" title={t('signIn.revokedTitle')} message={t('signIn.revokedMessage')} />
            </View>
          )}
          <View style={styles.introduction}>
            <Logo size={72} />
            <AppText role="heading" variant={isNarrow ? 'title' : 'display'} style={styles.headline}>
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
            <EmailForm onSent={(params) => router.navigate({ pathname: '/sign-in/code', params })} />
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
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: sizes.maxFormWidth, alignSelf: 'center', marginVertical: 'auto' },
  stretched: { flexGrow: 1, marginVertical: 0 },
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  headline: { marginTop: spacing.lg },
  avatars: { flexDirection: 'row', gap: spacing.sm },
  actions: { gap: spacing.md, padding: spacing.sm },
});
