import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { Button } from '@/components/common/Button';
import { RowCard } from '@/components/common/Card';
import { Dialog } from '@/components/common/Dialog';
import { ListRow } from '@/components/common/ListRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { sizes } from '@/constants/tokens';
import { useExportAccountMutation, useSignOutMutation } from '@/hooks/settings/use-account-actions';
import { openStore } from '@/hooks/use-paywall';
import type { User } from '@/services/api/generated';

export function AccountSection({ user }: { user: User }) {
  const { t } = useTranslation();
  const exportAccount = useExportAccountMutation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <>
      <SectionLabel>{t('settings.sections.account')}</SectionLabel>
      <RowCard>
        <ListRow
          icon="star-four-points"
          tint="amber"
          title={t('settings.store.title')}
          description={t('settings.store.description')}
          onPress={() => openStore()}
        />
        <ListRow
          icon="devices"
          tint="violet"
          title={t('settings.devices.title')}
          description={t('settings.devices.description')}
          onPress={() => router.navigate('/settings/devices')}
        />
        <ListRow
          icon="watch"
          tint="pink"
          title={t('watch.phone.title')}
          description={t('watch.phone.description')}
          onPress={() => router.navigate('/settings/pair-watch')}
        />
        <ListRow
          icon="tray-arrow-down"
          tint="sky"
          title={t('settings.export.title')}
          description={t('settings.export.description')}
          isDisabled={exportAccount.isPending}
          trailing={exportAccount.isPending ? <ActivityIndicator aria-hidden size={sizes.icon} /> : null}
          onPress={() => exportAccount.mutate()}
        />
      </RowCard>
      <RowCard>
        <ListRow
          icon="logout"
          tint="slate"
          title={t('settings.signOut.action')}
          trailing={null}
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t('settings.deletion.title')}
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </RowCard>
      {isSigningOut && <SignOutDialog user={user} onClose={() => setIsSigningOut(false)} />}
    </>
  );
}

function SignOutDialog({ user, onClose }: { user: User; onClose: () => void }) {
  const { t } = useTranslation();
  const signOut = useSignOutMutation();
  const { isAnonymous, email, creditBalance: count } = user;

  function addEmail() {
    onClose();
    router.navigate('/settings/email');
  }

  return (
    <Dialog
      icon="logout"
      isDestructive={isAnonymous}
      title={t(isAnonymous ? 'settings.signOut.guestTitle' : 'settings.signOut.title')}
      message={isAnonymous ? t('settings.signOut.guestMessage', { count }) : t('settings.signOut.message', { email })}
      onClose={onClose}
    >
      {isAnonymous && <Button label={t('settings.signOut.addEmailFirst')} onPress={addEmail} />}
      <Button
        label={t(isAnonymous ? 'settings.signOut.guestConfirm' : 'settings.signOut.action')}
        variant={isAnonymous ? 'outlinedDestructive' : 'primary'}
        isLoading={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
      <Button label={t('common.cancel')} variant="outlined" onPress={onClose} />
    </Dialog>
  );
}
