import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { EmptyState } from '@/components/common/EmptyState';
import { navigateBack, StackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { useDescribeFailure } from '@/hooks/use-failure';
import { useVerifyEmailMutation } from '@/hooks/use-sign-in';
import { isTransientFailure } from '@/services/api/failure';

/** Opened by the link in a sign-in email. */
export function LinkScreen() {
  const { t } = useTranslation();
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const describeFailure = useDescribeFailure();
  const { mutate, error, isSuccess } = useVerifyEmailMutation();

  const verifyOnOpen = useEffectEvent((linkToken: string) => mutate({ linkToken }));
  useEffect(() => verifyOnOpen(token), [token]);
  useEffect(() => {
    if (isSuccess) router.dismissTo('/');
  }, [isSuccess]);

  if (!error) {
    return (
      <Screen>
        <ActivityIndicator aria-label={t('signIn.signingIn')} size="large" style={styles.spinner} />
      </Screen>
    );
  }
  const canRetry = isTransientFailure(error);
  return (
    <Screen header={<StackHeader isModal />}>
      <EmptyState
        isError
        icon="link-variant-off"
        title={t('signIn.linkFailed')}
        message={canRetry ? describeFailure(error) : t('signIn.linkInvalid')}
        action={
          canRetry
            ? { label: t('common.retry'), onPress: () => mutate({ linkToken: token }) }
            : { label: t('common.goBack'), onPress: navigateBack }
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
