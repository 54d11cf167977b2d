import { QueryClient } from '@tanstack/react-query';

import { createThreadQuery, trimThread } from './queries';

it('keeps the three newest pages of a trimmed thread, and its update time', () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const { queryKey } = createThreadQuery('id');
  const pages = ['b', 'c', 'd', 'e'].map((nextCursor) => ({ items: [], nextCursor }));
  queryClient.setQueryData(queryKey, { pages, pageParams: [undefined, 'b', 'c', 'd'] }, { updatedAt: 1000 });

  trimThread(queryClient, 'id');

  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    data: { pages: pages.slice(0, 3), pageParams: [undefined, 'b', 'c'] },
    dataUpdatedAt: 1000,
  });
});
