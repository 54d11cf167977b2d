import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/tokens';
import { useCountdown } from '@/hooks/use-countdown';
import { useIsOnline } from '@/hooks/use-online';
import type { Pairing } from '@/services/api/generated';
import { formatPairingCode } from '@/utils/pairing-code';

import { Icon } from '../components/Icon';
import { Notice, OfflineNotice, QueryFallback } from '../components/Notice';
import { WatchText } from '../components/WatchText';
import { usePairing } from '../hooks/use-pairing';
import { useKeepScreenOn } from '../hooks/use-runtime';
import { colors } from '../theme';

export function PairingScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { pairingQuery, isExpired } = usePairing();

  if (!isOnline) return <OfflineNotice />;
  if (!pairingQuery.isSuccess || pairingQuery.isFetching) return <QueryFallback query={pairingQuery} />;
  if (isExpired) {
    return (
      <Notice
        icon="timer-sand-complete"
        title={t('watch.pairing.expiredTitle')}
        message={t('watch.pairing.expiredMessage')}
        action={{ icon: 'refresh', label: t('watch.pairing.newCode'), onPress: () => void pairingQuery.refetch() }}
      />
    );
  }
  return (
    <PairingCode key={pairingQuery.dataUpdatedAt} pairing={pairingQuery.data} issuedAt={pairingQuery.dataUpdatedAt} />
  );
}

function countRemainingSeconds({ expiresInSeconds }: Pairing, issuedAt: number): number {
  return Math.max(expiresInSeconds - Math.floor((Date.now() - issuedAt) / 1000), 0);
}

function PairingCode({ pairing, issuedAt }: { pairing: Pairing; issuedAt: number }) {
  const { t } = useTranslation();
  const [remainingSeconds] = useCountdown(countRemainingSeconds(pairing, issuedAt));
  useKeepScreenOn(true);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name="cellphone" size={24} color={colors.primary} />
      <WatchText role="heading" variant="title" allowFontScaling={false}>
        {t('watch.pairing.title')}
      </WatchText>
      <WatchText
        testID="pairing-code"
        variant="code"
        color="primary"
        numberOfLines={1}
        allowFontScaling={false}
        adjustsFontSizeToFit
      >
        {formatPairingCode(pairing.userCode)}
      </WatchText>
      <WatchText variant="caption" maxFontSizeMultiplier={1.1}>
        {t('watch.pairing.instruction')}
      </WatchText>
      <WatchText variant="detail" color="onSurfaceVariant">
        {t('watch.pairing.expiresIn', { minutes: Math.max(Math.ceil(remainingSeconds / 60), 1) })}
      </WatchText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: '8%' },
});
