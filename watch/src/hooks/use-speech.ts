import { useQueryClient } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/services/haptics';
import { createSpeechQueue } from '@/services/speech/speech-queue';
import { createThreadQuery, invalidateConversations } from '@/state/chat/queries';
import { getSpeechOptions } from '@/state/voice/speech-options';
import { getSpeechLocale } from '@/utils/speech/locale';
import { splitSentences } from '@/utils/speech/sentences';

import { useLanguage } from './use-language';
import { useKeepScreenOn, useRuntime } from './use-runtime';
import type { DictationResult } from '../services/dictation';
import {
  INITIAL_REPLY_STATE,
  startSpokenReply,
  type Prompt,
  type Speaker,
  type SpokenReply,
} from '../state/spoken-reply';

/** Returns a function that reads the account's current voice, rate and language. */
function useGetSpeaker(): () => Speaker {
  const { t } = useTranslation();
  const { services, queryClient } = useRuntime();
  return () => ({
    synthesizer: services.synthesizer,
    options: getSpeechOptions(queryClient),
    notices: { code: t('watch.speech.code'), formula: t('watch.speech.formula') },
  });
}

/** Listens for one utterance from mount, and turns the microphone off on unmount. */
export function useDictation(onResult: (result: DictationResult) => void) {
  const { dictation } = useRuntime().services;
  const locale = getSpeechLocale(useLanguage(), useLocales());
  const [transcript, setTranscript] = useState('');
  const [volume, setVolume] = useState(0);
  useKeepScreenOn(true);

  const reportResult = useEffectEvent(onResult);
  const listen = useEffectEvent((signal: AbortSignal) =>
    dictation.listen({ locale, signal, onTranscript: setTranscript, onVolume: setVolume }),
  );
  useEffect(() => {
    const controller = new AbortController();
    playHaptic('impact');
    void listen(controller.signal).then((result) => controller.signal.aborted || reportResult(result));
    return () => controller.abort();
  }, []);

  return { transcript, volume, finish: dictation.finish };
}

/** Sends `prompt` on mount, and streams and speaks its reply until unmount. */
export function useSpokenReply(prompt: Prompt) {
  const queryClient = useQueryClient();
  const getSpeaker = useGetSpeaker();
  const [state, setState] = useState(INITIAL_REPLY_STATE);
  const replyRef = useRef<SpokenReply>(undefined);
  useKeepScreenOn(state.isActive);

  const startReply = useEffectEvent(() => startSpokenReply(prompt, getSpeaker(), setState));
  useEffect(() => {
    const reply = startReply();
    replyRef.current = reply;
    return () => {
      reply.close();
      void invalidateConversations(queryClient);
      void queryClient.invalidateQueries({ queryKey: createThreadQuery(prompt.conversationId).queryKey });
    };
  }, [prompt, queryClient]);

  return { ...state, stop: () => replyRef.current?.stop() };
}

/** Reads `markdown` aloud, until it ends, is toggled off or the screen closes. */
export function useReadAloud(markdown: string, { startsOnMount = false } = {}) {
  const getSpeaker = useGetSpeaker();
  const [isReading, setIsReading] = useState(startsOnMount);
  useKeepScreenOn(isReading);

  const startQueue = useEffectEvent(() => {
    const speaker = getSpeaker();
    const queue = createSpeechQueue(speaker.synthesizer, speaker.options);
    queue.enqueue(splitSentences(markdown, speaker.notices));
    return queue;
  });
  useEffect(() => {
    if (!isReading) return;
    const queue = startQueue();
    void queue.waitUntilEmpty().then((outcome) => outcome === 'stopped' || setIsReading(false));
    return queue.stop;
  }, [isReading]);

  return { isReading, toggleReading: () => setIsReading(!isReading) };
}
