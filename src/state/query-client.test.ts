import { dehydrate, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { serializeWithinLimit } from './query-client';

function persistQueries(queryClient: QueryClient) {
  const serialized = serializeWithinLimit({ timestamp: 0, buster: '', clientState: dehydrate(queryClient) });
  queryClient.clear();
  return (JSON.parse(serialized) as PersistedClient).clientState.queries;
}

it('keeps the account and the newest threads when the cache is too large', () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['account'], {}, { updatedAt: 1 });
  for (const updatedAt of [2, 3, 4])
    queryClient.setQueryData(['thread', updatedAt], 'a'.repeat(300_000), { updatedAt });

  expect(persistQueries(queryClient).map(({ queryKey }) => queryKey)).toEqual([
    ['account'],
    ['thread', 4],
    ['thread', 3],
  ]);
});

it('keeps the first three pages of a list', () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['thread'], { pages: [1, 2, 3, 4], pageParams: [null, 'b', 'c', 'd'] });

  expect(persistQueries(queryClient)[0]?.state.data).toEqual({ pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });
});
