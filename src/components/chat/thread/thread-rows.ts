import type { Message } from '@/services/api/generated';
import type { Draft } from '@/state/chat/drafts';

export type ThreadRow =
  | { kind: 'sending'; id: string; prompt: NonNullable<Draft['sendingPrompt']> }
  | { kind: 'prompt'; id: string; message: Message; isHistoryStart: boolean }
  | { kind: 'reply'; id: string; message: Message; isLast: boolean }
  | { kind: 'comparison'; id: string; replies: Message[] };

/** Returns the rows of a thread, newest first, as `messages` is. */
export function buildThreadRows(messages: Message[], sendingPrompt: Draft['sendingPrompt']): ThreadRow[] {
  // An edit that is being sent replaces its original and everything after that.
  const editedIndex = messages.findIndex(({ id }) => id === sendingPrompt?.editedMessage?.id);
  const shownMessages = messages.slice(editedIndex + 1);
  const historyStartId = shownMessages[0]?.historyStartId;
  const comparedReplies = shownMessages.filter(({ isComparing }) => isComparing).reverse();

  const rows: ThreadRow[] = [];
  if (sendingPrompt && !messages.some(({ id }) => id === sendingPrompt.messageId)) {
    rows.push({ kind: 'sending', id: sendingPrompt.messageId, prompt: sendingPrompt });
  }
  if (comparedReplies[0]) rows.push({ kind: 'comparison', id: comparedReplies[0].id, replies: comparedReplies });
  for (const message of shownMessages) {
    const { id } = message;
    if (message.role === 'user') rows.push({ kind: 'prompt', id, message, isHistoryStart: id === historyStartId });
    else if (!message.isComparing) rows.push({ kind: 'reply', id, message, isLast: rows.length === 0 });
  }
  return rows;
}
