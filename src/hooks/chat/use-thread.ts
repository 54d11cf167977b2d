import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getFailureCode } from '@/services/api/failure';
import type { Message, ModelInfo } from '@/services/api/generated';
import { draftActions, selectDraft } from '@/state/chat/drafts';
import { createThreadQuery, trimThread } from '@/state/chat/queries';
import { followReply } from '@/state/chat/replies';
import { settingsQuery } from '@/state/queries';

import { useModels } from '../use-models';
import { useIsOnline } from '../use-online';
import { useAppDispatch, useAppSelector } from '../use-store';

/** Loads a conversation, newest message first, and follows the replies in it that are still streaming. */
export function useThread(conversationId: string) {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isNew = useAppSelector((state) => selectDraft(state, conversationId).isNew ?? false);
  const hasFailedSend = useAppSelector((state) => selectDraft(state, conversationId).hasFailedSend ?? false);
  const query = useInfiniteQuery({ ...createThreadQuery(conversationId), enabled: !isNew || hasFailedSend });
  const { data, dataUpdatedAt, error } = query;
  const firstPage = data?.pages[0];
  const messages = data?.pages.flatMap((page) => page.items) ?? [];
  // A link with a malformed id is answered with invalid_request.
  const isDeleted = !isNew && !!error && ['not_found', 'invalid_request'].includes(getFailureCode(error));

  useEffect(() => {
    if (!firstPage?.conversation) return;
    dispatch(draftActions.threadLoaded({ conversationId, messageIds: firstPage.items.map(({ id }) => id) }));
  }, [conversationId, firstPage, dataUpdatedAt, dispatch]);

  useEffect(() => {
    if (!isOnline) return;
    for (const message of firstPage?.items ?? []) {
      if (message.status === 'streaming') void dispatch(followReply(message));
    }
  }, [firstPage, dataUpdatedAt, isOnline, dispatch]);

  useEffect(() => () => trimThread(queryClient, conversationId), [queryClient, conversationId]);

  return { query, messages, conversation: firstPage?.conversation, isNew, isDeleted };
}

/** Returns the model of the next message: the one chosen in this chat, its last one, or the user's default. */
export function useNextModel(conversationId: string, messages: Message[]): ModelInfo | undefined {
  const models = useModels('chat', 'search');
  const chosenModelId = useAppSelector((state) => selectDraft(state, conversationId).modelId);
  const defaultModelId = useQuery(settingsQuery).data?.defaultModelId;
  const lastModelId = (messages.findLast((message) => message.isComparing) ?? messages[0])?.modelId;
  return [chosenModelId, lastModelId, defaultModelId]
    .map((modelId) => models.find(({ id }) => id === modelId))
    .find(Boolean);
}
