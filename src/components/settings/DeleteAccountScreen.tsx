import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { RowCard } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { IconBadge } from '@/components/common/IconBadge';
import { ListRow } from '@/components/common/ListRow';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { spacing } from '@/constants/tokens';
import { useDeleteAccountMutation, useExportAccountMutation } from '@/hooks/settings/use-account-actions';
import { useAccount } from '@/hooks/use-account';
import { useShowFailure } from '@/hooks/use-failure';
import { useFeedback } from '@/hooks/use-feedback';
import { useServices } from '@/hooks/use-services';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const user = useAccount();
  const { billing } = useServices();
  const { askConfirmation, showSnackbar } = useFeedback();
  const showFailure = useShowFailure();
  const exportAccount = useExportAccountMutation();
  const deleteAccount = useDeleteAccountMutation(() => showSnackbar({ message: t('settings.deletion.done') }));

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      icon: 'trash-can-outline',
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  return (
    <Screen header={<StackHeader title={t('settings.deletion.title')} />}>
      <ScrollContent>
        <IconBadge icon="account-remove-outline" isError />
        <AppText role="heading" variant="heading" align="center">
          {t('settings.deletion.headline')}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {t('settings.deletion.message')}
        </AppText>
        <RowCard>
          <ListRow icon="message-text-outline" tint="slate" title={t('settings.deletion.chats')} />
          <ListRow icon="image-multiple-outline" tint="slate" title={t('settings.deletion.library')} />
          {user && (
            <ListRow
              icon="star-four-points"
              tint="slate"
              title={t('settings.deletion.credits', { count: user.creditBalance })}
            />
          )}
        </RowCard>
        {user?.subscriptionExpiresAt !== undefined && (
          <RowCard>
            <ListRow
              icon="alert-outline"
              tint="amber"
              title={t('settings.deletion.subscriptionTitle')}
              description={t('settings.deletion.subscriptionMessage')}
              onPress={() => void billing.manageSubscription().catch(showFailure)}
            />
          </RowCard>
        )}
        <View style={styles.actions}>
          <Button
            variant="outlined"
            label={t('settings.deletion.exportFirst')}
            isLoading={exportAccount.isPending}
            onPress={() => exportAccount.mutate()}
          />
          <Button
            variant="destructive"
            label={t('settings.deletion.action')}
            isLoading={deleteAccount.isPending}
            onPress={() => void confirmDeletion()}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, marginTop: 'auto', paddingTop: spacing.sm } });
