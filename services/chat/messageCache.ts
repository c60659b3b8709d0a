import type { QueryClient } from '@tanstack/react-query';

import { flattenPages, mapPageItems, type Pages } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Message } from '@/lib/api/types';
import { getContiguousSequence } from '@/lib/chat/conversation';
import { applyLastMessage, refetchConversation } from '@/services/chat/conversationCache';
import { invalidateLiveQueries, updateLiveQueries } from '@/services/liveQueries';

/** Newest first. */
export function getCachedMessages(queryClient: QueryClient, conversationId: string): Message[] {
  return flattenPages(queryClient.getQueryData<Pages<Message>>(queryKeys.messages(conversationId)));
}

/** Adds `message` once, and refetches the history if messages before it are missing. */
export function addMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = queryKeys.messages(message.conversationId);
  updateLiveQueries<Pages<Message>>(queryClient, queryKey, (data) => insertMessage(data, message));
  applyLastMessage(queryClient, message);

  const messages = getCachedMessages(queryClient, message.conversationId);
  const startsAtMessage = messages.at(-1)?.id === message.id && message.sequence > 1;
  if (startsAtMessage || getContiguousSequence(messages) < message.sequence) {
    invalidateLiveQueries(queryClient, queryKey);
  }
}

/** Stores a meetup's new state, which can also change its conversation's `acceptedMeetup`. */
export function replaceMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = queryKeys.messages(message.conversationId);
  updateLiveQueries<Pages<Message>>(queryClient, queryKey, (data) =>
    mapPageItems(data, (items) => items.map((item) => (item.id === message.id ? message : item))),
  );
  refetchConversation(queryClient, message.conversationId);
}

function insertMessage(data: Pages<Message>, message: Message): Pages<Message> | undefined {
  const messages = flattenPages(data);
  // The late ack of a resent message can belong to a page that is not loaded.
  const isInOlderPage = message.sequence < (messages.at(-1)?.sequence ?? 0);
  if (isInOlderPage || messages.some(({ id }) => id === message.id)) {
    return data;
  }
  return mapPageItems(data, (items, pageIndex) =>
    pageIndex === 0
      ? [message, ...items].sort((left, right) => right.sequence - left.sequence)
      : items,
  );
}
