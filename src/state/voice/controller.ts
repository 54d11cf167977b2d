// Performs what the hands-free state implies. It needs no rendering, so it also runs in Android's background service.
import { AppState } from 'react-native';

import { NO_SPEECH_TIMEOUT_MS, SILENCE_TIMEOUT_MS, WAKE_PHRASE } from '@/constants/voice';
import { playHaptic } from '@/services/haptics';
import { i18n } from '@/services/i18n';
import type { Services } from '@/services/services';
import type { HandsFreeEvent } from '@/utils/speech/hands-free-machine';
import { getTranscriptText } from '@/utils/speech/transcript';

import type { AppStore, RootState } from '../store';
import { selectCanDetectWakePhrase, selectIsRecognizing, selectVoice, voiceActions } from './slice';
import { checkMicrophoneAccess } from './speech';
import { answerTurn } from './turn';

const RECOGNIZER_RETRY_MS = 15_000;

type Cleanup = () => void;

/** Starts the controller, and returns the function that stops it. */
export function startVoiceController(store: AppStore, services: Services): Cleanup {
  const cleanups = [
    watchAppState(store),
    watchRecognition(store, services),
    watchSilence(store),
    watchTurn(store),
    watchSuspension(store),
    watchBackgroundListening(store, services),
    watchPhase(store, services),
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}

/**
 * Runs `effect` for each truthy value of selectKey, after the cleanup of the previous run.
 * Neither of them may dispatch synchronously.
 */
function watchState<Key>(
  store: AppStore,
  selectKey: (state: RootState) => Key | false | undefined,
  effect: (key: Key) => Cleanup | void,
): Cleanup {
  let currentKey: Key | false | undefined;
  let cleanup: Cleanup | void;

  function synchronize() {
    const key = selectKey(store.getState());
    if (key === currentKey) return;
    currentKey = key;
    cleanup?.();
    cleanup = key ? effect(key) : undefined;
  }

  const unsubscribe = store.subscribe(synchronize);
  synchronize();
  return () => {
    unsubscribe();
    cleanup?.();
  };
}

function sendEvent(store: AppStore, event: HandsFreeEvent) {
  store.dispatch(voiceActions.eventOccurred(event));
}

function startTimer(callback: () => void, delayMs: number): Cleanup {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}

/** Signals a new phase to a user who cannot look at the screen. */
function watchPhase(store: AppStore, { playback, crashReporter }: Services): Cleanup {
  return watchState(
    store,
    (state) => selectVoice(state).handsFree.phase,
    (phase) => {
      if (phase === 'thinking') playHaptic('impact');
      if (phase !== 'listening') return;
      playHaptic('success');
      playback.playListeningCue().catch(crashReporter.reportError);
    },
  );
}

function watchAppState(store: AppStore): Cleanup {
  const subscription = AppState.addEventListener('change', (status) => {
    store.dispatch(voiceActions.conditionsChanged({ isInForeground: status !== 'background' }));
    // The permission or a language pack can change in the system's settings.
    if (status === 'active') void store.dispatch(checkMicrophoneAccess());
  });
  return () => subscription.remove();
}

function watchRecognition(store: AppStore, { recognizer }: Services): Cleanup {
  function selectKey(state: RootState) {
    const { handsFree, access } = selectVoice(state);
    return selectIsRecognizing(state) && `${handsFree.recognitionId} ${access?.mode?.locale}`;
  }

  return watchState(store, selectKey, () => {
    const { access, chat } = selectVoice(store.getState());
    if (!access?.mode) return undefined;
    const mode = { ...access.mode, isPassive: chat === undefined };
    let isFirstTranscript = true;
    return recognizer.listen(mode, {
      onTranscript(transcript) {
        if (isFirstTranscript) sendEvent(store, { type: 'recognitionStarted' });
        isFirstTranscript = false;
        sendEvent(store, { type: 'transcriptChanged', transcript });
      },
      onFailure(failure) {
        sendEvent(store, { type: 'recognitionFailed', failure });
        void store.dispatch(checkMicrophoneAccess());
      },
    });
  });
}

function watchSilence(store: AppStore): Cleanup {
  const selectCommand = (state: RootState) => getTranscriptText(selectVoice(state).handsFree.transcript);

  function selectKey(state: RootState) {
    const { phase, recognitionId, commandIndex } = selectVoice(state).handsFree;
    // A wake phrase changes only commandIndex, and must also restart the timeout.
    return phase === 'listening' && `${recognitionId} ${commandIndex} ${selectCommand(state)}`;
  }

  return watchState(store, selectKey, () => {
    const timeoutMs = selectCommand(store.getState()) === '' ? NO_SPEECH_TIMEOUT_MS : SILENCE_TIMEOUT_MS;
    return startTimer(() => sendEvent(store, { type: 'silenceElapsed' }), timeoutMs);
  });
}

function watchTurn(store: AppStore): Cleanup {
  return watchState(
    store,
    (state) => selectVoice(state).handsFree.turn,
    (turn) => {
      const controller = new AbortController();
      void store.dispatch(answerTurn(turn, controller.signal));
      return () => controller.abort();
    },
  );
}

/** A phone call or another app can hold the microphone for a while. */
function watchSuspension(store: AppStore): Cleanup {
  const resume = () => store.dispatch(voiceActions.conditionsChanged({ isRecognizerSuspended: false }));
  return watchState(
    store,
    (state) => selectVoice(state).isRecognizerSuspended,
    () => startTimer(resume, RECOGNIZER_RETRY_MS),
  );
}

function watchBackgroundListening(store: AppStore, { backgroundListening, crashReporter }: Services): Cleanup {
  // Serializes starts and stops, because a start can wait for a permission prompt.
  let lastOperation = Promise.resolve();

  async function startService() {
    store.dispatch(voiceActions.conditionsChanged({ serviceStatus: 'starting' }));
    const title = i18n.t('voice.notification.title');
    const message = i18n.t('voice.notification.message', { phrase: WAKE_PHRASE });
    // Without the service, hands-free still works in the foreground.
    const isRunning = await backgroundListening.start({ title, message }).catch(() => false);
    store.dispatch(voiceActions.conditionsChanged({ serviceStatus: isRunning ? 'running' : 'stopped' }));
  }

  async function stopService() {
    store.dispatch(voiceActions.conditionsChanged({ serviceStatus: 'stopped' }));
    await backgroundListening.stop().catch(crashReporter.reportError);
  }

  function selectKey(state: RootState) {
    const { chat, handsFree } = selectVoice(state);
    return chat !== undefined && !handsFree.isMuted && selectCanDetectWakePhrase(state);
  }

  return watchState(store, selectKey, () => {
    lastOperation = lastOperation.then(startService);
    return () => void (lastOperation = lastOperation.then(stopService));
  });
}
