import type { QueryClient } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/ApiError';
import { flattenPages, mapPageItems, type Pages } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Conversation, Inbox, Message } from '@/lib/api/types';
import { withLastMessage } from '@/lib/chat/conversation';
import { invalidateLiveQueries, updateLiveQueries } from '@/services/liveQueries';

export function getListedConversations(queryClient: QueryClient): Conversation[] {
  return flattenPages(queryClient.getQueryData<Pages<Conversation>>(queryKeys.conversations));
}

/** Applies the idempotent `update` to the conversation and to its row in the list. */
export function updateConversation(
  queryClient: QueryClient,
  conversationId: string,
  update: (conversation: Conversation) => Conversation,
): void {
  updateLiveQueries(queryClient, queryKeys.conversation(conversationId), update);
  updateLiveQueries<Pages<Conversation>>(queryClient, queryKeys.conversations, (data) =>
    mapPageItems(data, (items) =>
      items.map((item) => (item.id === conversationId ? update(item) : item)),
    ),
  );
}

export function applyLastMessage(queryClient: QueryClient, message: Message): void {
  const { conversationId } = message;
  updateConversation(queryClient, conversationId, (cached) => withLastMessage(cached, message));
  if (!getListedConversations(queryClient).some(({ id }) => id === conversationId)) {
    invalidateLiveQueries(queryClient, queryKeys.conversations);
  }
}

export function refetchConversation(queryClient: QueryClient, conversationId: string): void {
  [queryKeys.conversation(conversationId), queryKeys.conversations, queryKeys.inbox].forEach(
    (queryKey) => invalidateLiveQueries(queryClient, queryKey),
  );
}

/** Removes a conversation from memory, and so from the device cache. Its screen sees `not_found`. */
export function evictConversation(queryClient: QueryClient, conversationId: string): void {
  updateLiveQueries<Pages<Conversation>>(queryClient, queryKeys.conversations, (data) =>
    mapPageItems(data, (items) => items.filter(({ id }) => id !== conversationId)),
  );
  updateLiveQueries<Inbox>(queryClient, queryKeys.inbox, (inbox) =>
    inbox.nextMeetupConversation?.id === conversationId
      ? { ...inbox, nextMeetupConversation: undefined }
      : inbox,
  );

  const error = new ApiError({ code: 'not_found', message: `${conversationId} was evicted` });
  const keys = [queryKeys.conversation(conversationId), queryKeys.messages(conversationId)];
  for (const queryKey of keys) {
    const query = queryClient.getQueryCache().find({ queryKey });
    void query?.cancel({ silent: true });
    query?.setState({ data: undefined, error, status: 'error', fetchStatus: 'idle' });
  }
}

export function evictUserConversations(queryClient: QueryClient, userId: string): void {
  const opened = queryClient
    .getQueriesData<Conversation>({ queryKey: queryKeys.conversationDetails })
    .flatMap(([, conversation]) => conversation ?? []);
  for (const { id, otherUser } of [...getListedConversations(queryClient), ...opened]) {
    if (otherUser.id === userId) {
      evictConversation(queryClient, id);
    }
  }
  invalidateLiveQueries(queryClient, queryKeys.conversations);
  invalidateLiveQueries(queryClient, queryKeys.inbox);
}

/** A block that began while the socket was down shows only as a row missing from the list. */
export function removeUnlistedConversations(queryClient: QueryClient): void {
  const listedIds = new Set<unknown>(getListedConversations(queryClient).map(({ id }) => id));
  for (const queryKey of [queryKeys.conversationDetails, queryKeys.messageLists]) {
    queryClient.removeQueries({
      queryKey,
      type: 'inactive',
      fetchStatus: 'idle',
      predicate: (query) => !listedIds.has(query.queryKey.at(-1)),
    });
  }
}
