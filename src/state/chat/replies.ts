import { notifyManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { EventStreamRequest } from '@/services/api/event-stream';
import { getFailureCode, isTransientFailure } from '@/services/api/failure';
import {
  stopReply,
  type ChatRequest,
  type Message,
  type ReplyRequest,
  type ReplyStartEvent,
} from '@/services/api/generated';
import {
  getReplyEventsPath,
  streamReply,
  type ReplyListener,
  type ReplyOutcome,
  type ReplyOutput,
} from '@/services/api/reply-stream';
import { waitUntilOnline } from '@/services/connectivity';

import { accountQuery, setCreditBalance } from '../queries';
import type { AppThunk } from '../store';
import { draftActions, selectDraft } from './drafts';
import {
  createThreadQuery,
  getNewestMessages,
  invalidateConversations,
  invalidateThread,
  updateThread,
  type Thread,
} from './queries';
import { outputReceived, selectReplyOutput, streamEnded } from './streams';
import { appendBranch, changeMessage, findContinuedReply } from './thread-updates';

type Observer = Partial<Pick<ReplyListener, 'onStart' | 'onOutput'>>;

const EMPTY_OUTPUT: ReplyOutput = { text: '', reasoning: '' };

/**
 * Sends the conversation's draft. If the server does not accept it, it returns to the composer and this rejects,
 * except for a deleted conversation, which the thread's query reports.
 */
export function sendDraft(conversationId: string, modelId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { queryClient }) => {
    const { prompt, sendingPrompt, compareModelId, isNew } = selectDraft(getState(), conversationId);
    if (sendingPrompt) return;
    const messageId = prompt.messageId ?? randomUUID();
    // With a parentId, the server refuses a deleted conversation instead of creating it again.
    const parentId = prompt.editedMessage
      ? prompt.editedMessage.parentId
      : findContinuedReply(getNewestMessages(queryClient, conversationId))?.id;
    const request: ChatRequest = {
      conversationId,
      messageId,
      modelId,
      compareModelId: compareModelId === modelId ? undefined : compareModelId,
      text: prompt.text.trim(),
      parentId,
      attachmentIds: prompt.attachments.map(({ id }) => id),
    };
    dispatch(draftActions.sendStarted({ conversationId, messageId }));
    // Scheduled behind the cache's notification, so that the pending bubble stays until the stored one shows.
    const onStart = () => notifyManager.schedule(() => dispatch(draftActions.sendAccepted({ conversationId })));
    try {
      await dispatch(sendPrompt(request, { onStart }));
    } catch (error) {
      dispatch(draftActions.sendFailed({ conversationId }));
      if (isTransientFailure(error)) {
        // The server may have stored and charged the prompt although its response was lost.
        void invalidateThread(queryClient, conversationId);
        void queryClient.invalidateQueries({ queryKey: accountQuery.queryKey });
        void invalidateConversations(queryClient);
      }
      if (!isNew && getFailureCode(error) === 'not_found' && (await dispatch(checkIsDeleted(conversationId)))) return;
      throw error;
    }
  };
}

/** Refetches a thread, because a not_found from POST /chat can also mean a missing attachment. */
function checkIsDeleted(conversationId: string): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { queryClient }) => {
    await invalidateThread(queryClient, conversationId);
    return getFailureCode(queryClient.getQueryState(createThreadQuery(conversationId).queryKey)?.error) === 'not_found';
  };
}

/** Sends a prompt, keeps the caches current while its reply streams, and resolves when that has ended. */
export function sendPrompt(request: ChatRequest, observer?: Observer): AppThunk<Promise<ReplyOutcome>> {
  return runStream(request.conversationId, { path: '/chat', body: request }, observer);
}

/** Answers the prompt of `reply` again. A later reply that is streaming is stopped, because it leaves the thread. */
export function regenerateReply(reply: Message, modelId: string): AppThunk<Promise<ReplyOutcome>> {
  const body: ReplyRequest = { replyId: randomUUID(), modelId };
  return async (dispatch) => {
    await dispatch(stopStreamingReplies(reply.conversationId, ({ parentId }) => parentId === reply.parentId));
    return dispatch(runStream(reply.conversationId, { path: `/messages/${reply.parentId}/replies`, body }));
  };
}

/** Stops the replies that are streaming in a conversation, except those for which isKept returns true. */
export function stopStreamingReplies(
  conversationId: string,
  isKept?: (reply: Message) => boolean,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { queryClient }) => {
    const replies = getNewestMessages(queryClient, conversationId).filter(
      (message) => message.status === 'streaming' && !isKept?.(message),
    );
    await Promise.all(replies.map(({ id }) => stopReply({ path: { id } })));
  };
}

/** Follows a reply that was started elsewhere or before a restart, unless it is already followed. */
export function followReply({ id: replyId, conversationId, text, reasoning = '' }: Message): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectReplyOutput(getState(), replyId)) return;
    dispatch(outputReceived({ replyId, output: { text, reasoning } }));
    // The row stays in the streaming state after a failure, and is followed again on the next refetch.
    await dispatch(runStream(conversationId, { path: getReplyEventsPath(replyId) })).catch(() =>
      dispatch(streamEnded(replyId)),
    );
  };
}

function runStream(
  conversationId: string,
  request: EventStreamRequest,
  observer?: Observer,
): AppThunk<Promise<ReplyOutcome>> {
  return async (dispatch, getState, { queryClient }) => {
    const credentials = getState().session.credentials;
    const controller = new AbortController();
    const threadKey = createThreadQuery(conversationId).queryKey;
    let replyId = '';

    /** Aborts the stream once its user has signed out, so that nothing of it reaches the next user. */
    function checkSession() {
      if (getState().session.credentials?.userId !== credentials?.userId) controller.abort();
      return !controller.signal.aborted;
    }

    function onStart(event: ReplyStartEvent) {
      if (!checkSession()) return;
      replyId = event.id;
      dispatch(outputReceived({ replyId, output: selectReplyOutput(getState(), replyId) ?? EMPTY_OUTPUT }));
      if (event.messages.length > 0) {
        const thread = appendBranch(queryClient.getQueryData<Thread>(threadKey), event.messages);
        if (thread) updateThread(queryClient, conversationId, () => thread);
        else void invalidateThread(queryClient, conversationId);
        void invalidateConversations(queryClient);
      }
      // The other reply of a comparison is charged even if the user leaves the thread now.
      for (const message of event.messages) if (message.status === 'streaming') void dispatch(followReply(message));
      observer?.onStart?.(event);
    }

    function onOutput(output: ReplyOutput) {
      if (!checkSession()) return;
      dispatch(outputReceived({ replyId, output }));
      observer?.onOutput?.(output);
    }

    // A refetch that began before this request would overwrite the new messages.
    if (request.body) await queryClient.cancelQueries({ queryKey: threadKey });
    try {
      const listener = { onStart, onOutput, waitBeforeReconnect: waitUntilOnline };
      const outcome = await streamReply({ ...request, signal: controller.signal }, listener);
      if (checkSession()) dispatch(storeOutcome(conversationId, replyId, outcome));
      return outcome;
    } finally {
      notifyManager.schedule(() => dispatch(streamEnded(replyId)));
    }
  };
}

function storeOutcome(conversationId: string, replyId: string, outcome: ReplyOutcome): AppThunk {
  return (_dispatch, getState, { queryClient }) => {
    let changes: Partial<Message>;
    if (outcome.status === 'done') {
      changes = outcome.message;
      setCreditBalance(queryClient, outcome.creditBalance);
      // The two replies of a comparison can report their balances out of order.
      if (outcome.message.isComparing) void queryClient.invalidateQueries({ queryKey: accountQuery.queryKey });
    } else {
      const { code, message } = outcome.error;
      const refusalReason = code === 'provider_refusal' ? message : undefined;
      changes = { ...selectReplyOutput(getState(), replyId), status: 'failed', errorCode: code, refusalReason };
    }
    updateThread(queryClient, conversationId, (thread) => changeMessage(thread, replyId, changes));

    const threadKey = createThreadQuery(conversationId).queryKey;
    const isNewConversation = !queryClient.getQueryData(threadKey)?.pages[0]?.conversation;
    if (isNewConversation) void invalidateThread(queryClient, conversationId);
    void invalidateConversations(queryClient);
  };
}
