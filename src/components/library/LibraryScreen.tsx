import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/Chips';
import { CreditBalance } from '@/components/common/CreditBalance';
import { EmptyState } from '@/components/common/EmptyState';
import { TabHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { spacing } from '@/constants/tokens';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useAppDispatch } from '@/hooks/use-store';
import type { LibraryFilter } from '@/services/api/generated';
import { creationActions } from '@/state/create/slice';
import { createLibraryQuery } from '@/state/library/queries';

import { EmptyLibrary } from './EmptyLibrary';
import { GridSkeleton, LibraryGrid } from './LibraryGrid';

const FILTERS = ['all', 'image', 'video', 'audio', 'text'] as const;
const SEARCH_DELAY_MS = 250;

export function LibraryScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [filter, setFilter] = useState<LibraryFilter>('all');
  // The search field is hidden while this is undefined.
  const [typedText, setTypedText] = useState<string>();
  const searchText = useDebouncedValue(typedText?.trim() ?? '', SEARCH_DELAY_MS);
  const isSearching = typedText !== undefined;
  useBackHandler(isSearching && isFocused, () => setTypedText(undefined));

  useEffect(() => {
    if (isFocused) dispatch(creationActions.libraryOpened());
  }, [isFocused, dispatch]);

  return (
    <Screen
      isTab
      header={
        <TabHeader title={t('common.tabs.library')}>
          <IconButton
            icon={isSearching ? 'close' : 'magnify'}
            label={t(isSearching ? 'library.closeSearch' : 'library.openSearch')}
            color="onSurface"
            size={24}
            onPress={() => setTypedText(isSearching ? undefined : '')}
          />
          <CreditBalance />
        </TabHeader>
      }
    >
      <View style={styles.controls}>
        {isSearching && (
          <SearchField autoFocus label={t('library.search')} value={typedText} onChangeText={setTypedText} />
        )}
        <ChipGroup
          label={t('library.filter')}
          options={FILTERS.map((value) => ({ value, label: t(`library.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <LibraryResults key={`${filter} ${searchText}`} filter={filter} searchText={searchText} />
    </Screen>
  );
}

function LibraryResults({ filter, searchText }: { filter: LibraryFilter; searchText: string }) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(createLibraryQuery(filter, searchText));
  const items = query.data?.pages.flatMap((page) => page.items);

  function loadNextPage() {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  if (!items) return <QueryFallback query={query} skeleton={<GridSkeleton />} />;
  if (items.length === 0) {
    if (searchText === '') return <EmptyLibrary filter={filter} />;
    return <EmptyState icon="magnify" title={t('library.noMatchesTitle')} message={t('library.noMatchesMessage')} />;
  }
  return (
    <LibraryGrid
      items={items}
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
      footer={
        query.hasNextPage ? (
          <Button
            variant="text"
            label={t('library.loadMore')}
            isLoading={query.isFetchingNextPage}
            onPress={loadNextPage}
          />
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.xs, paddingHorizontal: spacing.lg } });
