import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { IconBadge } from '@/components/common/IconBadge';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { fonts, spacing } from '@/constants/tokens';
import { useApprovePairingMutation } from '@/hooks/settings/use-devices';
import { useDescribeFailure } from '@/hooks/use-failure';
import { ApiFailure } from '@/services/api/failure';
import { zPairingApproval } from '@/services/api/generated/zod.gen';
import { extractPairingCode, formatPairingCode } from '@/utils/pairing-code';

export function PairWatchScreen() {
  const { t } = useTranslation();
  const describeFailure = useDescribeFailure();
  const approvePairing = useApprovePairingMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(zPairingApproval),
    defaultValues: { userCode: '' },
  });

  function showError(error: Error) {
    const waitSeconds = error instanceof ApiFailure && error.retryAfterSeconds;
    const message = waitSeconds
      ? t('watch.phone.rateLimited', { count: Math.ceil(waitSeconds / 60) })
      : describeFailure(error);
    setError('userCode', { type: 'server', message });
  }

  const submitCode = handleSubmit(({ userCode }) => {
    if (!approvePairing.isPending) approvePairing.mutate(userCode, { onError: showError });
  });

  return (
    <Screen header={<StackHeader title={t('watch.phone.title')} />}>
      {approvePairing.data ? (
        <EmptyState
          icon="check"
          title={t('watch.phone.pairedTitle', {
            device: approvePairing.data.deviceName || t('settings.devices.kinds.watch'),
          })}
          message={t('watch.phone.pairedMessage')}
          action={{ label: t('watch.phone.done'), onPress: () => router.dismissTo('/settings') }}
        />
      ) : (
        <ScrollContent>
          <View style={styles.form}>
            <IconBadge icon="watch" />
            <AppText role="heading" variant="heading" align="center">
              {t('watch.phone.heading')}
            </AppText>
            <AppText color="onSurfaceVariant" align="center">
              {t('watch.phone.instruction')}
            </AppText>
            <Controller
              control={control}
              name="userCode"
              render={({ field, fieldState: { error } }) => (
                <TextField
                  label={t('watch.phone.code')}
                  placeholder="XXXX-XXXX"
                  value={formatPairingCode(field.value)}
                  onChangeText={(text) => field.onChange(extractPairingCode(text))}
                  onSubmitEditing={() => void submitCode()}
                  error={error && (error.type === 'server' ? error.message : t('watch.phone.incomplete'))}
                  autoCapitalize="characters"
                  autoComplete="off"
                  autoCorrect={false}
                  enterKeyHint="done"
                  maxFontSizeMultiplier={1.3}
                  style={styles.code}
                />
              )}
            />
            <Button
              label={t('watch.phone.pair')}
              isLoading={approvePairing.isPending}
              onPress={() => void submitCode()}
            />
            <AppText variant="caption" color="onSurfaceVariant" align="center">
              {t('watch.phone.warning')}
            </AppText>
          </View>
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, padding: spacing.sm },
  code: { fontFamily: fonts.monospace, fontSize: 28, letterSpacing: 3, textAlign: 'center' },
});
