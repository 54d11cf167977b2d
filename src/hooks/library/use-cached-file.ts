import { skipToken, useQuery } from '@tanstack/react-query';

import { getStoredFileName } from '@/utils/media';

import { useServices } from '../use-services';

/** Keeps the URI of a tile that scrolls out of view and back. */
const URI_LIFETIME_MS = 60_000;

/**
 * Loads the local URI of a stored file, or of its poster if it is a video. It works offline for a cached
 * file, and a new signature for the same file does not interrupt it.
 */
export function useCachedFile(url: string | undefined, variant: 'original' | 'poster' = 'original') {
  const { mediaFiles } = useServices();
  const fileName = url && getStoredFileName(url);
  const cacheFile = variant === 'poster' ? mediaFiles.cacheVideoPoster : mediaFiles.cacheFile;
  return useQuery<string>({
    queryKey: ['cached-file', fileName, variant, url],
    queryFn: url ? () => cacheFile(url) : skipToken,
    placeholderData: (uri, previousQuery) => (previousQuery?.queryKey[1] === fileName ? uri : undefined),
    networkMode: 'always',
    refetchOnReconnect: true,
    // On iOS, replaceAsync can resolve before the player has its item, and the poster then has no frame.
    ...(variant === 'poster' && { retry: 2 }),
    meta: { isTransient: true },
    staleTime: Infinity,
    gcTime: URI_LIFETIME_MS,
  });
}
