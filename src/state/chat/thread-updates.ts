// Pure functions on a cached thread, whose pages and messages run from newest to oldest.
import type { Message } from '@/services/api/generated';

import type { Thread, ThreadPage } from './queries';

/**
 * Makes `messages`, replies and then their prompt, the end of the selected branch.
 * Returns undefined if the prompt's parent is not in the cache.
 */
export function appendBranch(thread: Thread | undefined, messages: Message[]): Thread | undefined {
  const prompt = messages.at(-1);
  const pages = thread?.pages ?? [];
  const conversation = pages[0]?.conversation;
  if (!prompt?.parentId) return { pages: [{ items: messages, conversation }], pageParams: [undefined] };

  const pageIndex = pages.findIndex((page) => page.items.some(({ id }) => id === prompt.parentId));
  const page = pages[pageIndex];
  const parent = page?.items.find(({ id }) => id === prompt.parentId);
  if (!thread || !page || !parent) return undefined;

  // Continuing after one reply of a comparison keeps that reply.
  const olderMessages = page.items.slice(page.items.indexOf(parent) + 1).filter(({ isComparing }) => !isComparing);
  const firstPage: ThreadPage = {
    ...page,
    conversation,
    items: [...messages, { ...parent, isComparing: false }, ...olderMessages],
  };
  return {
    pages: [firstPage, ...pages.slice(pageIndex + 1)],
    pageParams: [undefined, ...thread.pageParams.slice(pageIndex + 1)],
  };
}

/** Returns the reply that the next prompt follows: the newest, or the first of a comparison that did not fail. */
export function findContinuedReply(messages: Message[]): Message | undefined {
  const comparedReplies = messages.filter(({ isComparing }) => isComparing);
  return comparedReplies.findLast(({ status }) => status !== 'failed') ?? comparedReplies.at(-1) ?? messages[0];
}

export function changeMessage(thread: Thread | undefined, id: string, changes: Partial<Message>): Thread | undefined {
  const changePage = (page: ThreadPage) => ({
    ...page,
    items: page.items.map((message) => (message.id === id ? { ...message, ...changes } : message)),
  });
  return thread && { ...thread, pages: thread.pages.map(changePage) };
}
