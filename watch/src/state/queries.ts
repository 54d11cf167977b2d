import { queryOptions } from '@tanstack/react-query';

import { listVoices } from '@/services/api/generated';

export const voicesQuery = queryOptions({
  queryKey: ['voices'],
  queryFn: async ({ signal }) => (await listVoices({ signal })).data.items,
});
