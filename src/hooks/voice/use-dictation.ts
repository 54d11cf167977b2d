import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/services/haptics';
import type { RecognitionMode } from '@/services/speech/recognizer';
import { startDictation } from '@/state/voice/dictation';
import type { RecognitionFailure } from '@/utils/speech/hands-free-machine';

import { useFeedback } from '../use-feedback';
import { useServices } from '../use-services';
import { useAppStore } from '../use-store';
import { useConfirmRecognition, useRequestMicrophone } from './use-microphone';

/** Dictates into the conversation's draft. Leaving the screen ends it. */
export function useDictation(conversationId: string) {
  const { t } = useTranslation();
  const { recognizer } = useServices();
  const { showSnackbar } = useFeedback();
  const store = useAppStore();
  const requestMicrophone = useRequestMicrophone();
  const confirmRecognition = useConfirmRecognition();
  const [mode, setMode] = useState<RecognitionMode>();
  if (!useIsFocused() && mode) setMode(undefined);

  const handleEnd = useEffectEvent((failure?: RecognitionFailure | 'noSpeech') => {
    setMode(undefined);
    if (failure) showSnackbar({ message: t(`voice.recognitionErrors.${failure}`) });
  });

  useEffect(() => {
    if (!mode) return;
    return startDictation(store, recognizer, { conversationId, mode, onEnd: (failure) => handleEnd(failure) });
  }, [store, recognizer, conversationId, mode]);

  async function toggleDictation() {
    playHaptic('impact');
    if (mode) return setMode(undefined);
    const availableMode = await requestMicrophone();
    if (availableMode && (await confirmRecognition(availableMode))) setMode(availableMode);
  }

  return { isDictating: mode !== undefined, toggleDictation };
}
