import { useInfiniteQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { playHaptic } from '@/services/haptics';
import { draftActions } from '@/state/chat/drafts';
import { createThreadQuery } from '@/state/chat/queries';
import { selectVoice, voiceActions, type HandsFreeChat } from '@/state/voice/slice';
import type { HandsFreeEvent } from '@/utils/speech/hands-free-machine';
import { getTranscriptText } from '@/utils/speech/transcript';

import { useModel } from '../use-models';
import { useSettings } from '../use-settings';
import { useAppDispatch, useAppSelector } from '../use-store';
import { useConfirmRecognition } from './use-microphone';

/** Opens the hands-free screen already listening, in `chat` or in a new conversation. */
export function openHandsFree(chat?: HandsFreeChat) {
  router.navigate({ pathname: '/hands-free', params: { listen: '1', ...chat } });
}

/** The state and actions of the hands-free screen. The session lasts for as long as the screen has the focus. */
export function useHandsFree() {
  const params = useLocalSearchParams<{ listen?: string; conversationId?: string; modelId?: string }>();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const confirmRecognition = useConfirmRecognition();
  const { handsFree, access, replyFailure } = useAppSelector(selectVoice);
  // State and not parameters, which a second tap on the widget replaces.
  const [conversationId] = useState(() => params.conversationId ?? randomUUID());
  const [modelId, setModelId] = useState(params.modelId);
  const [isAboveThread] = useState(params.conversationId !== undefined);
  const defaultModelId = useSettings()?.defaultModelId;
  const model = useModel(modelId ?? defaultModelId);
  const hasThread = useInfiniteQuery({ ...createThreadQuery(conversationId), enabled: false }).data !== undefined;
  const mode = access?.permission === 'granted' ? access.mode : undefined;

  function sendEvent(event: HandsFreeEvent) {
    dispatch(voiceActions.eventOccurred(event));
  }

  async function startListening() {
    if (mode && (await confirmRecognition(mode))) sendEvent({ type: 'listenRequested' });
  }

  // Closing the chat unmutes, which must not open the microphone on a return from the settings or the Store.
  const wasMutedRef = useRef(false);
  const openChat = useEffectEvent(() => {
    if (wasMutedRef.current && handsFree.phase === 'idle') sendEvent({ type: 'muteChanged', isMuted: true });
    dispatch(voiceActions.chatOpened({ conversationId, modelId }));
  });
  const closeChat = useEffectEvent(() => {
    wasMutedRef.current = handsFree.isMuted;
    dispatch(voiceActions.chatClosed());
  });
  useEffect(() => {
    if (!isFocused) return;
    openChat();
    return () => closeChat();
  }, [isFocused]);

  const shouldListen = params.listen === '1' && mode !== undefined && isFocused;
  const consumeListenParameter = useEffectEvent(() => {
    router.setParams({ listen: undefined });
    void startListening();
  });
  useEffect(() => {
    if (shouldListen) consumeListenParameter();
  }, [shouldListen]);

  return {
    ...handsFree,
    access,
    /** Undefined without the permission or a recognizer. */
    mode,
    replyFailure,
    model,
    canShowThread: hasThread || isAboveThread,
    /** A tap ends a command early, and in every other phase interrupts and listens. A muted reply only ends. */
    handleTap() {
      if (handsFree.isMuted && handsFree.turn) return sendEvent({ type: 'cancelled' });
      if (handsFree.phase !== 'listening') return void startListening();
      sendEvent({ type: getTranscriptText(handsFree.transcript) === '' ? 'cancelled' : 'silenceElapsed' });
    },
    toggleMute() {
      playHaptic('select');
      sendEvent({ type: 'muteChanged', isMuted: !handsFree.isMuted });
    },
    chooseModel(id: string) {
      setModelId(id);
      dispatch(voiceActions.modelChosen(id));
      if (isAboveThread) dispatch(draftActions.modelsChanged({ conversationId, changes: { modelId: id } }));
    },
    showThread() {
      if (isAboveThread && router.canGoBack()) router.back();
      else router.replace({ pathname: '/chat/[id]', params: { id: conversationId } });
    },
  };
}
