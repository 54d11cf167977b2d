import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '../use-services';

/** These queries read the device's cache, so they run offline and are not persisted. */
const LOCAL_QUERY_OPTIONS = {
  networkMode: 'always',
  refetchOnReconnect: true,
  meta: { isTransient: true },
  staleTime: Infinity,
  gcTime: 0,
} as const;

/** Loads the local URI of a stored file. A new signature for the same file does not interrupt it. */
export function useCachedFile(url: string | undefined) {
  const { mediaFiles } = useServices();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['cached-file', url],
    queryFn: url ? () => mediaFiles.cacheFile(url) : skipToken,
    placeholderData: keepPreviousData,
  });
}

/** Returns the local URI of a video's first frame, or undefined until there is one. */
export function useVideoPoster(url: string | undefined): string | undefined {
  const { mediaFiles } = useServices();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['video-poster', url],
    queryFn: url ? () => mediaFiles.cacheVideoPoster(url) : skipToken,
  }).data;
}
