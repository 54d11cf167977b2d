import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { AdCard } from '@/components/store/AdCard';
import { radius, sizes, spacing } from '@/constants/tokens';
import { useNow } from '@/hooks/use-now';
import { useIsOnline } from '@/hooks/use-online';
import type { LibraryItem } from '@/services/api/generated';

import { LibraryTile, TILE_PADDING } from './LibraryTile';

const MIN_TILE_WIDTH = 190;
const SKELETON_ROW_COUNT = 3;

interface LibraryGridProps {
  items: LibraryItem[];
  footer?: ReactElement;
  onRefresh: () => Promise<unknown>;
  onEndReached: () => void;
}

function useGridLayout() {
  const gridWidth = Math.min(useWindowDimensions().width, sizes.maxContentWidth) - 2 * (spacing.lg - TILE_PADDING);
  const columnCount = Math.max(Math.floor(gridWidth / MIN_TILE_WIDTH), 2);
  return { columnCount, coverSize: gridWidth / columnCount - 2 * TILE_PADDING };
}

export function LibraryGrid({ items, footer, onRefresh, onEndReached }: LibraryGridProps) {
  const now = useNow();
  const isOnline = useIsOnline();
  const { columnCount } = useGridLayout();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshGrid() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      data={items}
      numColumns={columnCount}
      renderItem={({ item }) => <LibraryTile item={item} now={now} />}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      ListHeaderComponent={<AdCard style={styles.ad} />}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // Offline, the request waits for the connection.
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshGrid}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

export function GridSkeleton() {
  const { t } = useTranslation();
  const { columnCount, coverSize } = useGridLayout();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={[styles.content, styles.skeleton]}>
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={[styles.skeletonTile, { width: `${100 / columnCount}%` }]}>
          <Skeleton height={coverSize} borderRadius={radius.card} />
          <Skeleton width="80%" height={14} />
          <Skeleton width="45%" height={12} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - TILE_PADDING, paddingBottom: spacing.lg },
  ad: { margin: TILE_PADDING },
  skeleton: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  skeletonTile: { gap: spacing.sm, padding: TILE_PADDING },
});
