import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getFailureCode } from '@/services/api/failure';
import { pollPairing, startPairing } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';

import { useRuntime } from './use-runtime';

/** Codes and tokens stay out of the offline cache, and are never fetched again unasked. */
const TRANSIENT_OPTIONS = { meta: { isTransient: true }, gcTime: 0, staleTime: Infinity };

/** Requests a code, polls until a phone approves it, and then starts the session. */
export function usePairing() {
  const { services, sessionStore } = useRuntime();
  const pairingQuery = useQuery({
    ...TRANSIENT_OPTIONS,
    queryKey: ['pairing'],
    queryFn: async () => (await startPairing({ body: { deviceName: services.deviceName } })).data,
  });
  const pairing = pairingQuery.data;
  const { data: result, error } = useQuery({
    ...TRANSIENT_OPTIONS,
    queryKey: ['pairing', pairing?.deviceCode],
    queryFn: pairing ? async () => (await pollPairing({ body: { deviceCode: pairing.deviceCode } })).data : skipToken,
    refetchInterval: ({ state }) => !!pairing && !isExpiryError(state.error) && pairing.pollIntervalSeconds * 1000,
  });

  const token = result?.token;
  useEffect(() => {
    if (!token) return;
    playHaptic('success');
    sessionStore.setSession({ token });
  }, [token, sessionStore]);

  return { pairingQuery, isExpired: isExpiryError(error) };
}

function isExpiryError(error: unknown): boolean {
  return getFailureCode(error) === 'invalid_code';
}
