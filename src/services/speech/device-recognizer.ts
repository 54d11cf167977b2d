import {
  ExpoSpeechRecognitionModule as nativeRecognizer,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { CHINESE_WAKE_PHRASE, WAKE_PHRASE } from '@/constants/voice';
import type { RecognitionFailure } from '@/utils/speech/hands-free-machine';
import { getLanguageCode, getSpeechLocale } from '@/utils/speech/locale';
import {
  EMPTY_TRANSCRIPT,
  getTranscriptText,
  joinSpeech,
  removeLeadingWords,
  type Transcript,
} from '@/utils/speech/transcript';

import type { MicrophonePermission, RecognitionListener, RecognitionMode, Recognizer } from './recognizer';

/** Below this API level, Android ignores requiresOnDeviceRecognition. */
const MIN_ON_DEVICE_API_LEVEL = 33;
/** Lets duplicate `end` events pass before the next start. It doubles with each consecutive failure. */
const RESTART_DELAY_MS = 150;
const MAX_FAILURE_COUNT = 5;
/** A run that ends sooner without a result counts as a failure. */
const MIN_RUN_MS = 1000;
const ABORT_TIMEOUT_MS = 1000;
const MAX_VOLUME = 10;

const FATAL_ERRORS: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionFailure>> = {
  'not-allowed': 'permission',
  'language-not-supported': 'language',
  network: 'network',
};

const OPTIONS: ExpoSpeechRecognitionOptions = {
  continuous: true,
  interimResults: true,
  maxAlternatives: 1,
  addsPunctuation: true,
  contextualStrings: [WAKE_PHRASE, CHINESE_WAKE_PHRASE],
  volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
};

/** Echo cancellation lowers the volume of other apps, and a Bluetooth microphone reduces them to call quality. */
function getIosAudioOptions(isPassive = false): ExpoSpeechRecognitionOptions {
  return {
    iosVoiceProcessingEnabled: !isPassive,
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'mixWithOthers', isPassive ? 'allowBluetoothA2DP' : 'allowBluetooth'],
      // The library's default mode, `measurement`, makes playback quiet.
      mode: 'default',
    },
  };
}

/** One call of `listen`. It spans several native runs, because the system ends a run at will. */
interface Session {
  mode: RecognitionMode;
  listener: RecognitionListener;
  /** The text of the earlier runs. */
  previousText: string;
  runTranscript: Transcript;
  runStartTime: number;
  failureCount: number;
}

export function createDeviceRecognizer(): Recognizer {
  /** iOS reports a missing on-device model only when recognition starts. */
  const localesWithoutModel = new Set<string>();
  let session: Session | undefined;
  let runState: 'inactive' | 'running' | 'aborting' | 'delaying' = 'inactive';
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startRun() {
    runState = session ? 'running' : 'inactive';
    if (!session) return;
    session.runStartTime = Date.now();
    const { locale, isOnDevice, isPassive } = session.mode;
    nativeRecognizer.start({
      ...OPTIONS,
      ...getIosAudioOptions(isPassive),
      lang: locale,
      requiresOnDeviceRecognition: isOnDevice,
    });
  }

  function scheduleRun(delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(startRun, delayMs);
  }

  function endSession() {
    session = undefined;
    if (runState !== 'running') return;
    runState = 'aborting';
    scheduleRun(ABORT_TIMEOUT_MS);
    nativeRecognizer.abort();
  }

  function failSession({ listener, mode }: Session, failure: RecognitionFailure) {
    if (failure === 'language' && mode.isOnDevice) localesWithoutModel.add(mode.locale);
    endSession();
    listener.onFailure(failure);
  }

  nativeRecognizer.addListener('result', (event) => {
    if (!session || runState !== 'running') return;
    session.runTranscript = applyResult(session.runTranscript, event);
    const { finalText, interimText } = session.runTranscript;
    session.listener.onTranscript({ finalText: joinSpeech(session.previousText, finalText), interimText });
  });

  // Every other error is followed by `end`, which restarts.
  nativeRecognizer.addListener('error', ({ error }) => {
    const failure = FATAL_ERRORS[error];
    if (session && runState === 'running' && failure) failSession(session, failure);
  });

  nativeRecognizer.addListener('end', () => {
    if (runState !== 'running' && runState !== 'aborting') return;
    if (session && runState === 'running') completeRun(session);
    runState = 'delaying';
    const failureCount = session?.failureCount ?? 0;
    const hasFailed = failureCount >= MAX_FAILURE_COUNT;
    scheduleRun(RESTART_DELAY_MS * 2 ** (hasFailed ? 0 : failureCount));
    if (session && hasFailed) failSession(session, 'unavailable');
  });

  return {
    getPermission: async () => convertPermission(await nativeRecognizer.getPermissionsAsync()),
    requestPermission: async () => convertPermission(await nativeRecognizer.requestPermissionsAsync()),

    async getMode(locale) {
      if (!nativeRecognizer.isRecognitionAvailable()) return undefined;
      if (Platform.OS === 'android' && Platform.Version < MIN_ON_DEVICE_API_LEVEL) return { locale, isOnDevice: false };
      const { locales, installedLocales } = await nativeRecognizer
        .getSupportedLocales({})
        .catch(() => ({ locales: [], installedLocales: [] }));
      const installedLocale = matchLocale(installedLocales, locale);
      if (
        installedLocale &&
        !localesWithoutModel.has(installedLocale) &&
        nativeRecognizer.supportsOnDeviceRecognition()
      ) {
        return { locale: installedLocale, isOnDevice: true };
      }
      return { locale: matchLocale(locales, locale) ?? locale, isOnDevice: false };
    },

    listen(mode, listener) {
      endSession();
      const ownSession = {
        mode,
        listener,
        previousText: '',
        runTranscript: EMPTY_TRANSCRIPT,
        runStartTime: 0,
        failureCount: 0,
      };
      session = ownSession;
      if (runState === 'inactive') startRun();
      return () => {
        if (session === ownSession) endSession();
      };
    },

    subscribeToLevel(listener) {
      const subscription = nativeRecognizer.addListener('volumechange', ({ value }) =>
        listener(Math.min(Math.max(value / MAX_VOLUME, 0), 1)),
      );
      return () => subscription.remove();
    },
  };
}

/** On Android a result is the next segment. On iOS it can instead be the whole run so far, repunctuated. */
function applyResult(transcript: Transcript, { results, isFinal }: ExpoSpeechRecognitionResultEvent): Transcript {
  const text = results[0]?.transcript.trim();
  if (!text) return transcript;
  const { finalText, interimText } = transcript;
  const isIos = Platform.OS === 'ios';
  // When a run ends, iOS 18 can repeat its last segment as a final result.
  if (isIos && isFinal && interimText === '' && finalText.endsWith(text)) return transcript;
  const segment = isIos ? removeLeadingWords(text, finalText) : text;
  return isFinal ? { finalText: joinSpeech(finalText, segment), interimText: '' } : { finalText, interimText: segment };
}

/** Keeps the run's interim text too, because Android can end without a final result. */
function completeRun(session: Session) {
  const runText = getTranscriptText(session.runTranscript);
  const hasFailed = runText === '' && Date.now() - session.runStartTime < MIN_RUN_MS;
  session.failureCount = hasFailed ? session.failureCount + 1 : 0;
  session.previousText = joinSpeech(session.previousText, runText);
  session.runTranscript = EMPTY_TRANSCRIPT;
}

/** Prefers `locale` itself, then its language's default region, then any region. Android names Mandarin `cmn`. */
function matchLocale(candidates: string[], locale: string): string | undefined {
  const language = getLanguageCode(locale);
  return (
    [locale, getSpeechLocale(language, [])].find((preferred) => candidates.includes(preferred)) ??
    candidates.find((candidate) => getLanguageCode(candidate.replace(/^cmn/, 'zh')) === language)
  );
}

function convertPermission({ granted, canAskAgain }: { granted: boolean; canAskAgain: boolean }): MicrophonePermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
