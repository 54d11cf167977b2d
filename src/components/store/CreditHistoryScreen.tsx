import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { ListSkeleton } from '@/components/common/Skeleton';
import { spacing } from '@/constants/tokens';
import type { CreditLedger } from '@/services/api/generated';
import { ledgerQuery } from '@/state/store-queries';
import { formatDate } from '@/utils/dates';

import { LedgerRow } from './LedgerRow';

export function CreditHistoryScreen() {
  const { t, i18n } = useTranslation();
  const query = useInfiniteQuery(ledgerQuery);
  const entries = query.data?.pages.flatMap((page) => page.items);
  const loadNextPage = () => void query.fetchNextPage({ cancelRefetch: false });

  function renderItem({ item }: { item: CreditLedger | string }) {
    if (typeof item !== 'string') return <LedgerRow entry={item} />;
    return (
      <View style={styles.label}>
        <SectionLabel>{item}</SectionLabel>
      </View>
    );
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <ListSkeleton rowCount={2} />;
    return query.isFetchNextPageError ? (
      <Button variant="text" label={t('common.retry')} onPress={loadNextPage} />
    ) : null;
  }

  return (
    <Screen header={<StackHeader title={t('store.history.title')} />}>
      {!entries && <QueryFallback query={query} />}
      {entries?.length === 0 && (
        <EmptyState icon="history" title={t('store.history.emptyTitle')} message={t('store.history.emptyMessage')} />
      )}
      {!!entries?.length && (
        <FlashList
          data={insertDayLabels(entries, i18n.language)}
          renderItem={renderItem}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => typeof item}
          onEndReached={loadNextPage}
          maintainVisibleContentPosition={{ disabled: true }}
          ListFooterComponent={renderFooter()}
        />
      )}
    </Screen>
  );
}

function insertDayLabels(entries: CreditLedger[], language: string): (CreditLedger | string)[] {
  const labels = entries.map(({ createdAt }) => formatDate(createdAt, 'LL', language));
  return entries.flatMap((entry, index) => {
    const label = labels[index];
    return label && label !== labels[index - 1] ? [label, entry] : [entry];
  });
}

const styles = StyleSheet.create({ label: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs } });
