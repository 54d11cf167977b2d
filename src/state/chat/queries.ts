import { infiniteQueryOptions, type InfiniteData, type QueryClient } from '@tanstack/react-query';

import {
  listConversations,
  listMessages,
  type Conversation,
  type ConversationPage,
  type Message,
} from '@/services/api/generated';

/** The first page of a conversation that this device has just started has no `conversation` yet. */
export interface ThreadPage {
  items: Message[];
  nextCursor?: string;
  conversation?: Conversation;
}

export type Thread = InfiniteData<ThreadPage, string | undefined>;

const MAX_RETAINED_PAGES = 3;
const FIRST_CURSOR = undefined as string | undefined;

export function createConversationsQuery(searchText = '') {
  return infiniteQueryOptions({
    queryKey: ['conversations', searchText],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listConversations({ query: { cursor, query: searchText || undefined }, signal })).data,
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    ...(searchText !== '' && { meta: { isTransient: true }, gcTime: 0 }),
  });
}

export function createThreadQuery(id: string) {
  return infiniteQueryOptions({
    queryKey: ['thread', id],
    queryFn: async ({ pageParam: cursor, signal }): Promise<ThreadPage> =>
      (await listMessages({ path: { id }, query: { cursor }, signal })).data,
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function invalidateConversations(queryClient: QueryClient) {
  return queryClient.invalidateQueries({ queryKey: ['conversations'] });
}

export function invalidateThread(queryClient: QueryClient, id: string) {
  return queryClient.invalidateQueries({ queryKey: createThreadQuery(id).queryKey });
}

/** Removes a deleted conversation from every cached list, and then refetches them. */
export function removeListedConversation(queryClient: QueryClient, id: string) {
  queryClient.setQueriesData<InfiniteData<ConversationPage>>(
    { queryKey: ['conversations'] },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, items: page.items.filter((item) => item.id !== id) })),
      },
  );
  void invalidateConversations(queryClient);
}

/** Returns the first cached page of a thread, newest message first. */
export function getNewestMessages(queryClient: QueryClient, id: string): Message[] {
  return queryClient.getQueryData(createThreadQuery(id).queryKey)?.pages[0]?.items ?? [];
}

export function updateThread(queryClient: QueryClient, id: string, update: (thread?: Thread) => Thread | undefined) {
  queryClient.setQueryData<Thread>(createThreadQuery(id).queryKey, update);
}

/** Drops a thread's older pages, because a refetch requests every cached page, one after another. */
export function trimThread(queryClient: QueryClient, id: string) {
  const { queryKey } = createThreadQuery(id);
  const { data, dataUpdatedAt } = queryClient.getQueryState<Thread>(queryKey) ?? {};
  if (!data || data.pages.length <= MAX_RETAINED_PAGES) return;
  queryClient.setQueryData<Thread>(
    queryKey,
    { pages: data.pages.slice(0, MAX_RETAINED_PAGES), pageParams: data.pageParams.slice(0, MAX_RETAINED_PAGES) },
    { updatedAt: dataUpdatedAt },
  );
}
