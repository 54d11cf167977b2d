import { countDaysAgo } from './dates';

export type ConversationGroup = 'pinned' | 'today' | 'yesterday' | 'week' | 'month' | 'older';

export function getConversationGroup(
  conversation: { isPinned: boolean; updatedAt: string },
  now: number,
): ConversationGroup {
  if (conversation.isPinned) return 'pinned';
  const dayCount = countDaysAgo(conversation.updatedAt, now);
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  if (dayCount <= 7) return 'week';
  return dayCount <= 30 ? 'month' : 'older';
}
