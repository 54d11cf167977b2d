import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { MAX_PROMPT_LENGTH } from '@/constants/limits';
import type { Message, ModelInfo } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { draftActions, isPromptEmpty, selectDraft } from '@/state/chat/drafts';
import { sendDraft, stopStreamingReplies } from '@/state/chat/replies';
import { estimatePrice, getMinimumPrice } from '@/utils/chat-price';
import { countCharacters } from '@/utils/text';

import { useShowFailure } from '../use-failure';
import { useModel } from '../use-models';
import { useIsOnline } from '../use-online';
import { useCheckAccess } from '../use-paywall';
import { useAppDispatch, useAppSelector } from '../use-store';
import { useRequireVision } from './use-model-guards';

/** Stop replaces Send, so it is disabled for as long as the second tap of a double tap can land on it. */
const DOUBLE_TAP_MS = 500;

/** The state and actions of a thread's composer. `messages` is the thread, newest first. */
export function useComposer(conversationId: string, model: ModelInfo | undefined, messages: Message[]) {
  const dispatch = useAppDispatch();
  const showFailure = useShowFailure();
  const checkAccess = useCheckAccess();
  const requireVision = useRequireVision();
  const isOnline = useIsOnline();
  const [wasJustSent, setWasJustSent] = useState(false);
  const { prompt, sendingPrompt, compareModelId } = useAppSelector((state) => selectDraft(state, conversationId));
  const compareModel = useModel(compareModelId === model?.id ? undefined : compareModelId);

  const models = [model, compareModel].filter((candidate) => candidate !== undefined);
  const characterCount = countCharacters(prompt.text);
  const price = estimatePrice(models, { ...prompt, historyTokens: countHistoryTokens(messages) });

  const stopReplies = useMutation({
    mutationFn: () => dispatch(stopStreamingReplies(conversationId)),
    onError: showFailure,
  });

  async function sendPrompt() {
    if (!model) return;
    const hasImage = prompt.attachments.some(({ kind }) => kind === 'image');
    const answeringModel = hasImage ? await requireVision(model) : model;
    if (!answeringModel) return;
    const isComparing = compareModel && compareModel.id !== answeringModel.id;
    const answeringModels = isComparing ? [answeringModel, compareModel] : [answeringModel];
    if (!checkAccess(answeringModels, getMinimumPrice(answeringModels))) return;
    playHaptic('impact');
    setWasJustSent(true);
    setTimeout(() => setWasJustSent(false), DOUBLE_TAP_MS);
    await dispatch(sendDraft(conversationId, answeringModel.id)).catch(showFailure);
  }

  return {
    prompt,
    compareModel,
    characterCount,
    /** Undefined while the estimate is no more than the least that a reply costs. */
    price: price > getMinimumPrice(models.slice(0, 1)) && !isPromptEmpty(prompt) ? price : undefined,
    isStreaming: messages.some(({ status }) => status === 'streaming'),
    canSend: isOnline && !!model && !sendingPrompt && !isPromptEmpty(prompt) && characterCount <= MAX_PROMPT_LENGTH,
    canStop: isOnline && !wasJustSent && !stopReplies.isPending,
    changeText: (text: string) => dispatch(draftActions.promptChanged({ conversationId, changes: { text } })),
    sendPrompt,
    stopReplies: () => stopReplies.mutate(),
  };
}

/** A search reply's input counts the pages that its model read, so only its output is sent again. */
function countHistoryTokens(messages: Message[]): number {
  const { inputTokens = 0, outputTokens = 0, sources } = messages.find((message) => message.outputTokens) ?? {};
  return (sources ? 0 : inputTokens) + outputTokens;
}
