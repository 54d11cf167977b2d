import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/tokens';

import { colors } from '../theme';
import { BackButton, ButtonRow, RoundButton, type Action } from './Buttons';
import { Icon } from './Icon';
import { WatchText } from './WatchText';

interface NoticeProps {
  icon: IconName;
  /** Replaces the icon. */
  header?: ReactNode;
  title: string;
  message: string;
  isError?: boolean;
  action?: Action;
  onBack?(): void;
}

/** Fills the screen with one message and what to do about it. */
export function Notice({ icon, header, title, message, isError, action, onBack }: NoticeProps) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {header ?? <Icon name={icon} size={24} color={isError ? colors.error : colors.primary} />}
      <WatchText role="heading" aria-live="polite" variant="title">
        {title}
      </WatchText>
      <WatchText variant="caption" color="onSurfaceVariant">
        {message}
      </WatchText>
      <View style={styles.actions}>
        <ButtonRow>
          {onBack && <BackButton onPress={onBack} />}
          {action && <RoundButton isPrimary {...action} />}
        </ButtonRow>
      </View>
    </ScrollView>
  );
}

export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} style={styles.spinner} />
  );
}

export function OfflineNotice({ onBack }: Pick<NoticeProps, 'onBack'>) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="cloud-off-outline"
      title={t('watch.offline.title')}
      message={t('watch.offline.message')}
      onBack={onBack}
    />
  );
}

interface QueryFallbackProps extends Pick<NoticeProps, 'onBack'> {
  query: Pick<UseQueryResult, 'isPaused' | 'isError' | 'isFetching'> & { refetch(): unknown };
}

/** Stands in for a screen whose query has no data yet. */
export function QueryFallback({ query, onBack }: QueryFallbackProps) {
  const { t } = useTranslation();
  if (query.isPaused) return <OfflineNotice onBack={onBack} />;
  if (!query.isError || query.isFetching) return <Spinner />;
  return (
    <Notice
      isError
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={t('watch.loadFailed')}
      action={{ icon: 'refresh', label: t('common.retry'), onPress: () => query.refetch() }}
      onBack={onBack}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: '9%',
    paddingVertical: '6%',
  },
  actions: { marginTop: '4%' },
  spinner: { flex: 1 },
});
