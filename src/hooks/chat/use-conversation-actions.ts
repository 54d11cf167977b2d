import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  deleteConversation,
  exportConversation,
  updateConversation,
  type Conversation,
  type ConversationUpdate,
} from '@/services/api/generated';
import { draftActions } from '@/state/chat/drafts';
import {
  createThreadQuery,
  invalidateConversations,
  removeListedConversation,
  updateThread,
} from '@/state/chat/queries';
import { accountQuery } from '@/state/queries';
import { createFileName } from '@/utils/text';

import { useShowFailure } from '../use-failure';
import { useFeedback } from '../use-feedback';
import { useServices } from '../use-services';
import { useAppDispatch } from '../use-store';

export function useUpdateConversationMutation(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: ConversationUpdate) => (await updateConversation({ path: { id }, body })).data,
    async onSuccess(conversation) {
      updateThread(
        queryClient,
        id,
        (thread) => thread && { ...thread, pages: thread.pages.map((page) => ({ ...page, conversation })) },
      );
      await invalidateConversations(queryClient);
    },
  });
}

export function useExportConversation(): (conversation: Conversation) => void {
  const { files } = useServices();
  const { mutate } = useMutation({
    async mutationFn({ id, title }: Conversation) {
      const { data } = await exportConversation({ path: { id } });
      await files.shareTextFile({ name: createFileName(title, 'md'), mimeType: 'text/markdown', text: data.markdown });
    },
    onError: useShowFailure(),
  });
  return mutate;
}

/** Returns a function that asks for confirmation, deletes a conversation and resolves to whether it did. */
export function useDeleteConversation(): (conversation: Conversation) => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const showFailure = useShowFailure();
  const { askConfirmation, showSnackbar } = useFeedback();

  return async ({ id, title }) => {
    const isConfirmed = await askConfirmation({
      icon: 'trash-can-outline',
      title: t('chat.conversation.deleteTitle'),
      message: t('chat.conversation.deleteMessage', { title: title || t('chat.untitled') }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await deleteConversation({ path: { id } }).catch(showFailure))) return false;
    dispatch(draftActions.draftDeleted({ conversationId: id }));
    queryClient.removeQueries({ queryKey: createThreadQuery(id).queryKey });
    // A reply that was still streaming has been charged.
    void queryClient.invalidateQueries({ queryKey: accountQuery.queryKey });
    removeListedConversation(queryClient, id);
    showSnackbar({ message: t('chat.conversation.deleted') });
    return true;
  };
}
