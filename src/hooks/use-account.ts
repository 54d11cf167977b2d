import { useQuery } from '@tanstack/react-query';

import type { User } from '@/services/api/generated';
import { accountQuery } from '@/state/queries';

/** Returns the signed-in user, or undefined until it has loaded. */
export function useAccount(): User | undefined {
  return useQuery(accountQuery).data;
}
