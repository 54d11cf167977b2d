import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { RowCard } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen, ScrollContent } from '@/components/common/Screen';
import { useRevokeSessionMutation, useSessionsQuery } from '@/hooks/settings/use-devices';
import { useFeedback } from '@/hooks/use-feedback';
import type { DeviceSession } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';

export function DevicesScreen() {
  const { t } = useTranslation();
  const query = useSessionsQuery();
  return (
    <Screen header={<StackHeader title={t('settings.devices.title')} />}>
      {query.data ? (
        <ScrollContent>
          <AppText color="onSurfaceVariant">
            {t(query.data.length > 1 ? 'settings.devices.advice' : 'settings.devices.onlyThisDevice')}
          </AppText>
          <RowCard>
            {query.data.map((session) => (
              <DeviceRow key={session.id} session={session} />
            ))}
          </RowCard>
        </ScrollContent>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

function DeviceRow({ session }: { session: DeviceSession }) {
  const { t, i18n } = useTranslation();
  const { askConfirmation, showSnackbar } = useFeedback();
  const revokeSession = useRevokeSessionMutation(() => showSnackbar({ message: t('settings.devices.revoked') }));
  const device = session.deviceName || t(`settings.devices.kinds.${session.kind}`);

  async function confirmRevocation() {
    const isConfirmed = await askConfirmation({
      icon: 'logout',
      title: t('settings.devices.revokeTitle', { device }),
      message: t('settings.devices.revokeMessage'),
      confirmLabel: t('settings.devices.revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) revokeSession.mutate(session.id);
  }

  return (
    <ListRow
      icon={session.kind === 'watch' ? 'watch' : 'cellphone'}
      tint={session.isCurrent ? 'green' : 'slate'}
      title={device}
      description={
        session.isCurrent
          ? t('settings.devices.current')
          : t('settings.devices.lastUsed', { date: formatDate(session.lastUsedAt, 'll', i18n.language) })
      }
      trailing={
        !session.isCurrent && (
          <IconButton
            icon="logout"
            color="error"
            label={t('settings.signOut.action')}
            isDisabled={revokeSession.isPending}
            onPress={() => void confirmRevocation()}
          />
        )
      }
    />
  );
}
