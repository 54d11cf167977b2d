import { getLocales } from 'expo-localization';

import { i18n } from '@/services/i18n';
import { getSpeechLocale } from '@/utils/speech/locale';
import type { SpeechNotices } from '@/utils/speech/speech-text';

import type { AppThunk } from '../store';
import { voiceActions, type MicrophoneAccess } from './slice';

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
