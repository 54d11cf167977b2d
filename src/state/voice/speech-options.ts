// The watch app imports this file, so it must not import Redux.
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';

import { listVoices } from '@/services/api/generated';
import { i18n } from '@/services/i18n';
import type { SpeechOptions } from '@/services/speech/synthesizer';
import { getSpeechLocale } from '@/utils/speech/locale';

import { settingsQuery } from '../queries';
import type { Reading } from './slice';

const VOICES_STALE_TIME_MS = 60 * 60_000;

export const voicesQuery = queryOptions({
  queryKey: ['voices'],
  queryFn: async ({ signal }) => (await listVoices({ signal })).data.items,
  staleTime: VOICES_STALE_TIME_MS,
});

/** Returns the user's voice and rate from the cache, so that speech also works offline. */
export function getSpeechOptions(queryClient: QueryClient, overrides: Omit<Reading, 'markdown'> = {}): SpeechOptions {
  const settings = queryClient.getQueryData(settingsQuery.queryKey);
  const { voiceId = settings?.voiceId, rate = settings?.speechRate ?? 1, language } = overrides;
  const voice = queryClient.getQueryData(voicesQuery.queryKey)?.find(({ id }) => id === voiceId);
  return { voice, rate, locale: getSpeechLocale(language ?? i18n.language, getLocales()), isLocaleFixed: !!language };
}
