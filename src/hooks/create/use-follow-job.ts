import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { followJob } from '@/state/create/jobs';

import { useIsOnline } from '../use-online';

/** Follows the job's events while the screen is visible and the server is reachable. */
export function useFollowJob(id: string) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isFocused || !isOnline) return undefined;
    const controller = new AbortController();
    // If the stream breaks, polling still delivers the result.
    followJob(queryClient, id, controller.signal).catch(() => undefined);
    return () => controller.abort();
  }, [queryClient, id, isFocused, isOnline]);
}
