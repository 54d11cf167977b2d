import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDescribeFailure } from '@/hooks/use-failure';
import { useIsOnline } from '@/hooks/use-online';

import { EmptyState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };
  skeleton?: ReactNode;
}

/** Stands in for a query that has no data: offline, failed with a retry, or loading. */
export function QueryFallback({ query, skeleton = <ListSkeleton /> }: QueryFallbackProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const describeFailure = useDescribeFailure();

  if (!isOnline) {
    return <EmptyState icon="wifi-off" title={t('common.notSavedTitle')} message={t('common.notSavedMessage')} />;
  }
  if (!query.error || query.isFetching) return skeleton;
  return (
    <EmptyState
      isError
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={describeFailure(query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}
