import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';

import { listVoices } from '@/services/api/generated';
import { i18n } from '@/services/i18n';
import type { SpeechOptions } from '@/services/speech/synthesizer';
import { getSpeechLocale } from '@/utils/speech/locale';
import type { SpeechNotices } from '@/utils/speech/speech-text';

import { settingsQuery } from '../queries';
import type { AppThunk } from '../store';
import { voiceActions, type MicrophoneAccess, type Reading } from './slice';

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

export function getSpeechNotices(): SpeechNotices {
  return { code: i18n.t('voice.spoken.code'), formula: i18n.t('voice.spoken.formula') };
}

/** Reads the permission and the recognition mode for the app's language, and stores them. */
export function checkMicrophoneAccess({ shouldPrompt = false } = {}): AppThunk<Promise<MicrophoneAccess>> {
  return async (dispatch, _getState, { services: { recognizer } }) => {
    let permission = await recognizer.getPermission();
    if (shouldPrompt && permission === 'undetermined') permission = await recognizer.requestPermission();
    const access = { permission, mode: await recognizer.getMode(getSpeechLocale(i18n.language, getLocales())) };
    dispatch(voiceActions.conditionsChanged({ access }));
    return access;
  };
}
