import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '@/services/api/failure';
import { reportReply, type Message, type ModelInfo } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { selectBranch } from '@/state/chat/branches';
import { draftActions } from '@/state/chat/drafts';
import { invalidateThread } from '@/state/chat/queries';
import { regenerateReply, sendPrompt } from '@/state/chat/replies';
import { getMinimumPrice } from '@/utils/chat-price';

import { useShowFailure } from '../use-failure';
import { useFeedback } from '../use-feedback';
import { useCheckAccess } from '../use-paywall';
import { useAppDispatch } from '../use-store';
import { RevealMessageContext } from './use-reveal-message';

/** Like useShowFailure. A not_found also refetches the thread, which another device may have deleted. */
function useShowMessageFailure(conversationId: string): (error: unknown) => void {
  const queryClient = useQueryClient();
  const showFailure = useShowFailure();
  return (error) => {
    if (getFailureCode(error) === 'not_found') void invalidateThread(queryClient, conversationId);
    showFailure(error);
  };
}

/** The paid actions on a reply. While one waits for the server, a second tap does nothing. */
export function useReplyRequests(reply: Message) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const checkAccess = useCheckAccess();
  const showFailure = useShowMessageFailure(reply.conversationId);
  const request = useMutation({ mutationFn: (run: () => Promise<unknown>) => run(), onError: showFailure });

  function startRequest(model: ModelInfo, run: () => Promise<unknown>) {
    if (request.isPending || !checkAccess([model], getMinimumPrice([model]))) return;
    playHaptic('impact');
    request.mutate(run);
  }

  return {
    regenerateWith: (model: ModelInfo) => startRequest(model, () => dispatch(regenerateReply(reply, model.id))),
    continueWith(model: ModelInfo) {
      const { conversationId, id: parentId } = reply;
      const text = t('chat.message.continuePrompt');
      startRequest(model, () =>
        dispatch(sendPrompt({ conversationId, parentId, messageId: randomUUID(), modelId: model.id, text })),
      );
    },
  };
}

/** Shows the branch through a message: another version, or the kept reply of a comparison. */
export function useSelectMessageMutation(conversationId: string) {
  const dispatch = useAppDispatch();
  const revealMessage = use(RevealMessageContext);
  return useMutation({
    mutationFn: (messageId: string) => dispatch(selectBranch(conversationId, messageId)),
    onError: useShowMessageFailure(conversationId),
    onSuccess(_result, messageId) {
      playHaptic('select');
      revealMessage(messageId);
    },
  });
}

export function useReportReplyMutation(replyId: string) {
  const { t } = useTranslation();
  const { showSnackbar } = useFeedback();
  return useMutation({
    mutationFn: (reason: 'harmful' | 'incorrect' | 'other') => reportReply({ path: { id: replyId }, body: { reason } }),
    onError: useShowFailure(),
    onSuccess: () => showSnackbar({ message: t('chat.report.thanks') }),
  });
}

export function useStartEdit(): (prompt: Message) => void {
  const dispatch = useAppDispatch();
  return ({ id, conversationId, parentId, text, attachments = [] }) => {
    const editedMessage = { id, parentId: parentId ?? null };
    dispatch(draftActions.editStarted({ conversationId, prompt: { text, attachments, editedMessage } }));
  };
}
