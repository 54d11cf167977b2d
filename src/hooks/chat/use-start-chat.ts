import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import { draftActions, selectNewConversationId, type Prompt } from '@/state/chat/drafts';

import { useAppDispatch, useAppSelector } from '../use-store';

export interface ChatSeed {
  prompt?: Partial<Pick<Prompt, 'text' | 'attachments'>>;
  modelId?: string;
}

export function openConversation(id: string) {
  router.navigate({ pathname: '/chat/[id]', params: { id } });
}

/** Returns a function that opens a new chat. Without a seed, it reopens an unsent one with its draft. */
export function useStartChat(): (seed?: ChatSeed) => void {
  const dispatch = useAppDispatch();
  const unsentConversationId = useAppSelector(selectNewConversationId);

  return (seed) => {
    if (!seed && unsentConversationId) return openConversation(unsentConversationId);
    const conversationId = randomUUID();
    dispatch(draftActions.draftCreated({ conversationId, ...seed }));
    openConversation(conversationId);
  };
}
