import * as Clipboard from 'expo-clipboard';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { StackHeader } from '@/components/common/Header';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { FieldError } from '@/components/common/TextField';
import { SIGN_IN_CODE_LENGTH } from '@/constants/limits';
import { spacing } from '@/constants/tokens';
import { useCountdown } from '@/hooks/use-countdown';
import { useDescribeFailure, useShowFailure } from '@/hooks/use-failure';
import { useFeedback } from '@/hooks/use-feedback';
import { useSendSignInEmailMutation, useVerifyEmailMutation } from '@/hooks/use-sign-in';
import { getFailureCode } from '@/services/api/failure';
import { extractSignInCode } from '@/utils/sign-in-code';

import { CodeField } from './CodeField';
import type { CodeScreenParams } from './EmailForm';

/** onVerified is for a guest adding an email. A first sign-in leaves this screen by itself. */
export function CodeScreen({ onVerified }: { onVerified?: () => void }) {
  const { t } = useTranslation();
  const { email, resendDelaySeconds } = useLocalSearchParams<CodeScreenParams>();
  const { showSnackbar } = useFeedback();
  const describeFailure = useDescribeFailure();
  const showFailure = useShowFailure();
  const verifyEmail = useVerifyEmailMutation();
  const sendEmail = useSendSignInEmailMutation();
  const [code, setCode] = useState('');
  const [remainingSeconds, restartCountdown] = useCountdown(Number(resendDelaySeconds) || 0);

  function submitCode(completeCode: string) {
    verifyEmail.mutate(
      { email, code: completeCode },
      { onSuccess: onVerified, onError: (error) => getFailureCode(error) === 'invalid_code' && setCode('') },
    );
  }

  function changeCode(text: string) {
    if (verifyEmail.isPending) return;
    const nextCode = extractSignInCode(text);
    setCode(nextCode);
    verifyEmail.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
  }

  async function pasteCode() {
    const pastedCode = extractSignInCode(await Clipboard.getStringAsync());
    if (pastedCode.length === SIGN_IN_CODE_LENGTH) changeCode(pastedCode);
    else showSnackbar({ message: t('signIn.nothingToPaste') });
  }

  function resendCode() {
    sendEmail.mutate(email, {
      onError: showFailure,
      onSuccess(result) {
        restartCountdown(result.resendDelaySeconds);
        changeCode('');
        showSnackbar({ message: t('signIn.codeResent') });
      },
    });
  }

  return (
    <Screen header={<StackHeader />}>
      <ScrollContent>
        <View style={styles.form}>
          <AppText role="heading" variant="title">
            {t('signIn.checkEmail')}
          </AppText>
          <View style={styles.instruction}>
            <AppText color="onSurfaceVariant">{t('signIn.codeInstruction')}</AppText>
            <AppText variant="bodyStrong">{email}</AppText>
          </View>
          <CodeField code={code} isInvalid={verifyEmail.isError} onChangeText={changeCode} />
          <FieldError message={verifyEmail.error ? describeFailure(verifyEmail.error) : undefined} />
          <Button
            label={t('common.continue')}
            isLoading={verifyEmail.isPending}
            isDisabled={code.length < SIGN_IN_CODE_LENGTH}
            onPress={() => submitCode(code)}
          />
          <Button
            label={t('signIn.pasteCode')}
            icon="content-paste"
            variant="outlined"
            onPress={() => void pasteCode()}
          />
          {remainingSeconds > 0 ? (
            <AppText color="onSurfaceVariant" align="center" style={styles.countdown}>
              {t('signIn.resendIn', { seconds: remainingSeconds })}
            </AppText>
          ) : (
            <Button label={t('signIn.resend')} variant="text" isLoading={sendEmail.isPending} onPress={resendCode} />
          )}
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {t('signIn.linkHint')}
          </AppText>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, padding: spacing.sm },
  instruction: { marginBottom: spacing.md },
  countdown: { paddingVertical: spacing.lg },
});
