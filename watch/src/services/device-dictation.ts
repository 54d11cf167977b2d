import { startActivityAsync } from 'expo-intent-launcher';
import { ExpoSpeechRecognitionModule as Recognizer } from 'expo-speech-recognition';
import { AppState } from 'react-native';

import { createDictationResult, type Dictation, type DictationRequest, type DictationResult } from './dictation';

const UTTERANCE_TIMEOUT_MS = 60_000;
const VOLUME_INTERVAL_MS = 100;
/** The recognizer reports volume in [-2, 10], and anything below 0 is inaudible. */
const MAX_VOLUME = 10;

/** Uses Android's SpeechRecognizer, or the system's speech screen on a watch that has none. */
export const deviceDictation: Dictation = {
  async listen(request) {
    try {
      if (!Recognizer.isRecognitionAvailable()) return await listenOnSystemScreen(request.locale);
      if (!(await Recognizer.requestPermissionsAsync()).granted) return { failure: 'denied' };
      if (request.signal.aborted) return { failure: 'noSpeech' };
      return await listenInApp(request);
    } catch {
      return { failure: 'unavailable' };
    }
  },
  finish: () => Recognizer.stop(),
};

function listenInApp({ locale, signal, onTranscript, onVolume }: DictationRequest): Promise<DictationResult> {
  return new Promise((resolve) => {
    let transcript = '';
    let hasStarted = false;
    const timer = setTimeout(() => Recognizer.stop(), UTTERANCE_TIMEOUT_MS);
    const subscriptions = [
      Recognizer.addListener('start', () => (hasStarted = true)),
      Recognizer.addListener('result', ({ results }) => {
        // Android can end without a final result, or with an empty one.
        transcript = results[0]?.transcript || transcript;
        onTranscript(transcript);
      }),
      Recognizer.addListener('volumechange', ({ value }) => onVolume(Math.max(value, 0) / MAX_VOLUME)),
      // An `aborted` error, and an `end` before `start`, belong to the previous utterance.
      Recognizer.addListener('error', ({ error }) => {
        if (error === 'aborted') return;
        const isSilence = error === 'no-speech' || error === 'speech-timeout';
        settle(createDictationResult(transcript, isSilence ? 'noSpeech' : 'unavailable'));
      }),
      Recognizer.addListener('end', () => hasStarted && settle(createDictationResult(transcript))),
      AppState.addEventListener('change', (state) => state === 'background' && cancel()),
    ];

    function settle(result: DictationResult) {
      clearTimeout(timer);
      signal.removeEventListener('abort', cancel);
      for (const subscription of subscriptions) subscription.remove();
      resolve(result);
    }

    function cancel() {
      settle({ failure: 'noSpeech' });
      Recognizer.abort();
    }

    signal.addEventListener('abort', cancel);
    Recognizer.start({
      lang: locale,
      interimResults: true,
      volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
    });
  });
}

async function listenOnSystemScreen(locale: string): Promise<DictationResult> {
  const { extra } = await startActivityAsync('android.speech.action.RECOGNIZE_SPEECH', {
    extra: { 'android.speech.extra.LANGUAGE_MODEL': 'free_form', 'android.speech.extra.LANGUAGE': locale },
  });
  const transcripts = (extra as Record<string, string[]> | undefined)?.['android.speech.extra.RESULTS'];
  return createDictationResult(transcripts?.[0] ?? '');
}
