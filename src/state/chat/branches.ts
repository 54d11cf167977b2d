import { listMessages, selectMessage } from '@/services/api/generated';

import type { AppThunk } from '../store';
import { createThreadQuery, invalidateConversations, updateThread, type Thread } from './queries';
import { stopStreamingReplies } from './replies';

/**
 * Selects the branch through messageId, and loads it from its end back to that message.
 * A streaming reply that leaves the thread is stopped, so that it is not charged unseen.
 */
export function selectBranch(conversationId: string, messageId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { queryClient }) => {
    await dispatch(stopStreamingReplies(conversationId, ({ id }) => id === messageId));
    let { data: page } = await selectMessage({ path: { id: messageId } });
    const thread: Thread = { pages: [page], pageParams: [undefined] };
    try {
      while (page.nextCursor && !page.items.some(({ id }) => id === messageId)) {
        const cursor = page.nextCursor;
        page = (await listMessages({ path: { id: conversationId }, query: { cursor } })).data;
        thread.pages.push(page);
        thread.pageParams.push(cursor);
      }
    } finally {
      // The server has switched branches even if an older page fails to load.
      await queryClient.cancelQueries({ queryKey: createThreadQuery(conversationId).queryKey });
      updateThread(queryClient, conversationId, () => thread);
      void invalidateConversations(queryClient);
    }
  };
}
