// The queries that every feature reads.
import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { getAccount, getSettings, listModels } from '@/services/api/generated';

const MODELS_STALE_TIME_MS = 5 * 60_000;

export const accountQuery = queryOptions({
  queryKey: ['account'],
  queryFn: async ({ signal }) => (await getAccount({ signal })).data,
});

export const settingsQuery = queryOptions({
  queryKey: ['settings'],
  queryFn: async ({ signal }) => (await getSettings({ signal })).data,
});

export const modelsQuery = queryOptions({
  queryKey: ['models'],
  queryFn: async ({ signal }) => (await listModels({ signal })).data.items,
  staleTime: MODELS_STALE_TIME_MS,
});

export function setCreditBalance(queryClient: QueryClient, creditBalance: number) {
  queryClient.setQueryData(accountQuery.queryKey, (user) => user && { ...user, creditBalance });
}
