import { AppState } from 'react-native';

import { DICTATION_SILENCE_TIMEOUT_MS, NO_SPEECH_TIMEOUT_MS } from '@/constants/voice';
import type { RecognitionMode, Recognizer } from '@/services/speech/recognizer';
import type { RecognitionFailure } from '@/utils/speech/hands-free-machine';
import { getTranscriptText, joinSpeech } from '@/utils/speech/transcript';

import { draftActions, selectDraft } from '../chat/drafts';
import type { AppStore } from '../store';
import { voiceActions } from './slice';

interface DictationRequest {
  conversationId: string;
  mode: RecognitionMode;
  /** Called on silence, on a failure, in the background, and when anything else changes the draft, such as typing or sending. */
  onEnd(failure?: RecognitionFailure | 'noSpeech'): void;
}

/** Appends the live transcript to the conversation's draft. Returns the function that releases the microphone. */
export function startDictation(store: AppStore, recognizer: Recognizer, request: DictationRequest): () => void {
  const { conversationId, mode } = request;
  const getDraftText = () => selectDraft(store.getState(), conversationId).prompt.text;
  const initialText = getDraftText();
  let dictatedText = initialText;
  let timer = setTimeout(() => endDictation('noSpeech'), NO_SPEECH_TIMEOUT_MS);

  store.dispatch(voiceActions.microphoneHeld());
  const stopListening = recognizer.listen(mode, {
    onTranscript(transcript) {
      dictatedText = joinSpeech(initialText, getTranscriptText(transcript));
      store.dispatch(draftActions.promptChanged({ conversationId, changes: { text: dictatedText } }));
      clearTimeout(timer);
      timer = setTimeout(() => endDictation(), DICTATION_SILENCE_TIMEOUT_MS);
    },
    onFailure: endDictation,
  });
  const unsubscribe = store.subscribe(() => {
    if (getDraftText() !== dictatedText) endDictation();
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'background') endDictation();
  });

  function stopRecognition() {
    clearTimeout(timer);
    unsubscribe();
    appStateSubscription.remove();
    stopListening();
  }

  function endDictation(failure?: RecognitionFailure | 'noSpeech') {
    stopRecognition();
    request.onEnd(failure);
  }

  return () => {
    stopRecognition();
    store.dispatch(voiceActions.microphoneReleased());
  };
}
