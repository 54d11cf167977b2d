import { infiniteQueryOptions, type InfiniteData, type QueryClient } from '@tanstack/react-query';

import { listLibraryItems, type LibraryFilter, type LibraryPage } from '@/services/api/generated';

/** A signed URL is valid for at least an hour. */
const URL_REFRESH_INTERVAL_MS = 45 * 60_000;
const ITEMS_KEY = ['library', 'items'];

export function createLibraryQuery(filter: LibraryFilter, searchText: string) {
  return infiniteQueryOptions({
    queryKey: [...ITEMS_KEY, filter, searchText],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listLibraryItems({ query: { cursor, filter, query: searchText || undefined }, signal })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: URL_REFRESH_INTERVAL_MS,
    ...(searchText !== '' && { meta: { isTransient: true }, gcTime: 0 }),
  });
}

export function invalidateLibrary(queryClient: QueryClient) {
  return queryClient.invalidateQueries({ queryKey: ['library'] });
}

export function removeLibraryItem(queryClient: QueryClient, id: string) {
  queryClient.setQueriesData<InfiniteData<LibraryPage>>(
    { queryKey: ITEMS_KEY },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.filter((item) => item.id !== id) })),
      },
  );
}
