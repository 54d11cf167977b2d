import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { draftActions, isPromptEmpty, selectDraft } from '@/state/chat/drafts';
import { createThreadQuery, removeListedConversation } from '@/state/chat/queries';

import { useFeedback } from '../use-feedback';
import { useAppStore } from '../use-store';

/** Removes a conversation that another device deleted from the caches, and moves its draft to a new chat. */
export function useDiscardDeletedConversation(conversationId: string) {
  const { t } = useTranslation();
  // router.setParams would change the focused route, which can be a screen above the thread.
  const navigation = useNavigation<{ setParams: (params: { id: string }) => void }>();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const { showSnackbar } = useFeedback();

  const moveDraft = useEffectEvent(() => {
    const { prompt, modelId } = selectDraft(store.getState(), conversationId);
    store.dispatch(draftActions.draftDeleted({ conversationId }));
    if (isPromptEmpty(prompt)) return;
    const id = randomUUID();
    const { text, attachments } = prompt;
    store.dispatch(draftActions.draftCreated({ conversationId: id, prompt: { text, attachments }, modelId }));
    navigation.setParams({ id });
    showSnackbar({ message: t('chat.draftMoved') });
  });

  useEffect(() => {
    removeListedConversation(queryClient, conversationId);
    moveDraft();
    // Removing the query earlier would make the open screen fetch it again.
    return () => queryClient.removeQueries({ queryKey: createThreadQuery(conversationId).queryKey });
  }, [queryClient, conversationId]);
}
