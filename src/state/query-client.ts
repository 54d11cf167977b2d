import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

import { getFailureCode } from '@/services/api/failure';

/** Android cannot read back an AsyncStorage value above 2 MB, and a CJK character takes three bytes. */
const MAX_CACHE_LENGTH = 650_000;
const MAX_PERSISTED_PAGES = 3;
const STALE_TIME_MS = 10_000;
const ESSENTIAL_QUERY_KEYS: unknown[] = ['account', 'settings', 'models', 'voices', 'conversations', 'library'];

type PersistedQuery = PersistedClient['clientState']['queries'][number];

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A collected query would also leave the offline cache, which has its own size limit.
        gcTime: Infinity,
        // A retry waits while the server is unreachable. Other failures show their Retry button at once.
        retry: (failureCount, error) => failureCount < 2 && getFailureCode(error) === 'network',
      },
      // A write fails at once while offline, instead of running later unannounced.
      mutations: { networkMode: 'always' },
    },
  });
}

export function createQueryPersister(): Persister {
  return createAsyncStoragePersister({ storage: AsyncStorage, key: 'queries', serialize: serializeWithinLimit });
}

/** Serializes the essential queries, then the most recently updated ones that still fit. */
export function serializeWithinLimit(client: PersistedClient): string {
  const queries = [...client.clientState.queries].sort(
    (left, right) =>
      Number(isEssential(right)) - Number(isEssential(left)) || right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  let remainingLength = MAX_CACHE_LENGTH;
  const keptQueries = queries.map(keepFirstPages).filter((query) => {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) return false;
    remainingLength -= length;
    return true;
  });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries: keptQueries } });
}

function isEssential(query: PersistedQuery): boolean {
  return ESSENTIAL_QUERY_KEYS.includes(query.queryKey[0]);
}

function keepFirstPages(query: PersistedQuery): PersistedQuery {
  const { pages, pageParams } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return query;
  const data = { pages: pages.slice(0, MAX_PERSISTED_PAGES), pageParams: pageParams.slice(0, MAX_PERSISTED_PAGES) };
  return { ...query, state: { ...query.state, data } };
}
