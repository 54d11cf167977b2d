import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { approvePairing, listSessions, revokeSession } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';

import { useShowFailure } from '../use-failure';

const sessionsQuery = queryOptions({
  queryKey: ['sessions'],
  queryFn: async ({ signal }) => (await listSessions({ signal })).data.items,
  staleTime: 0,
});

export function useSessionsQuery() {
  return useQuery(sessionsQuery);
}

export function useRevokeSessionMutation(onRevoked: () => void) {
  const queryClient = useQueryClient();
  const showFailure = useShowFailure();
  return useMutation({
    mutationFn: (id: string) => revokeSession({ path: { id } }),
    onSuccess: onRevoked,
    onError: showFailure,
    onSettled: () => queryClient.invalidateQueries({ queryKey: sessionsQuery.queryKey }),
  });
}

export function useApprovePairingMutation() {
  return useMutation({
    mutationFn: async (userCode: string) => (await approvePairing({ body: { userCode } })).data,
    onSuccess: () => playHaptic('success'),
  });
}
