import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { ApiFailure, getFailureCode } from '@/services/api/failure';
import { stopReply } from '@/services/api/generated';
import { i18n } from '@/services/i18n';
import { createSpeechQueue, type SpeechQueue } from '@/services/speech/speech-queue';
import type { Turn } from '@/utils/speech/hands-free-machine';
import { createSentenceReader, splitSentences } from '@/utils/speech/sentences';

import { draftActions, selectDraft } from '../chat/drafts';
import { sendPrompt } from '../chat/replies';
import { accountQuery, settingsQuery } from '../queries';
import type { AppThunk } from '../store';
import { selectCanDetectWakePhrase, selectVoice, voiceActions } from './slice';
import { getSpeechNotices } from './speech';
import { getSpeechOptions } from './speech-options';

/** Speaks the reply to `turn`, or the reason why it has none. Aborting `signal` interrupts it. */
export function answerTurn(turn: Turn, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, queryClient }) => {
    const queue = createSpeechQueue(services.synthesizer, getSpeechOptions(queryClient), (sentence) =>
      dispatch(voiceActions.eventOccurred({ type: 'sentenceStarted', sentence })),
    );
    signal.addEventListener('abort', queue.stop);

    let hasAnswer = false;
    try {
      if ('failure' in turn) {
        queue.enqueue([i18n.t(`voice.recognitionErrors.${turn.failure}`)]);
      } else {
        await rejectWhenOffline(() => dispatch(speakReply(turn.command, queue, signal)));
        hasAnswer = true;
      }
    } catch (error) {
      if (signal.aborted) return;
      const code = getFailureCode(error);
      dispatch(voiceActions.replyFailed(code));
      queue.enqueue([i18n.t(`common.errors.${code}`)]);
      if (error instanceof ApiFailure && code === 'provider_refusal') {
        queue.enqueue(splitSentences(error.message, getSpeechNotices()));
      }
      void queryClient.invalidateQueries({ queryKey: accountQuery.queryKey });
    }

    const outcome = await queue.waitUntilEmpty();
    if (signal.aborted) return;
    if (outcome === 'failed' && hasAnswer) dispatch(voiceActions.replyFailed('speech'));
    const allowsFollowUp = hasAnswer && outcome === 'done' && selectCanDetectWakePhrase(getState());
    dispatch(voiceActions.eventOccurred({ type: 'replyEnded', allowsFollowUp }));
  };
}

/** Sends `command` and enqueues each sentence of its reply. The server refuses a user who cannot pay for it. */
function speakReply(command: string, queue: SpeechQueue, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { queryClient }) => {
    const { defaultModelId } = await queryClient.ensureQueryData(settingsQuery);
    if (signal.aborted) return;
    const { conversationId = randomUUID(), modelId = defaultModelId } = selectVoice(getState()).chat ?? {};
    const reader = createSentenceReader(getSpeechNotices());
    let streamingReplyId: string | undefined;
    let sentenceCount = 0;

    function enqueueSentences(markdown: string, isComplete: boolean) {
      const sentences = signal.aborted ? [] : reader.readSentences(markdown, isComplete);
      sentenceCount += sentences.length;
      queue.enqueue(sentences);
    }

    /** A reply that is left by closing the screen completes in its thread. So does one whose stop request fails. */
    function stopInterruptedReply() {
      if (!signal.aborted || !streamingReplyId || !selectVoice(getState()).chat) return;
      stopReply({ path: { id: streamingReplyId } }).catch(() => undefined);
    }

    signal.addEventListener('abort', stopInterruptedReply);
    const request = { conversationId, messageId: randomUUID(), modelId, text: command, isSpoken: true };
    const outcome = await dispatch(
      sendPrompt(request, {
        onStart({ id }) {
          streamingReplyId = id;
          stopInterruptedReply();
          if (selectDraft(getState(), conversationId).isNew) dispatch(draftActions.sendAccepted({ conversationId }));
        },
        onOutput: ({ text }) => enqueueSentences(text, false),
      }),
    );
    streamingReplyId = undefined;

    if (outcome.status === 'failed') throw new ApiFailure(outcome.error.code, outcome.error.message);
    enqueueSentences(outcome.message.text, true);
    if (sentenceCount === 0) queue.enqueue([i18n.t('voice.spoken.nothingToRead')]);
  };
}

/** Requests wait for the connection to return, which a user who cannot look at the screen would not notice. */
function rejectWhenOffline(run: () => Promise<void>): Promise<void> {
  const failure = new ApiFailure('network', 'the server is unreachable');
  if (!onlineManager.isOnline()) return Promise.reject(failure);
  return new Promise((resolve, reject) => {
    const unsubscribe = onlineManager.subscribe((isOnline) => isOnline || reject(failure));
    run().then(resolve, reject).finally(unsubscribe);
  });
}
