import type { QueryCacheNotifyEvent, QueryKey } from '@tanstack/react-query';

import { hasErrorCode } from '@/lib/api/ApiError';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Inbox, ServerEvent } from '@/lib/api/types';
import {
  compareByLastMessage,
  getContiguousSequence,
  getUnreadCount,
  withUnreadCount,
} from '@/lib/chat/conversation';
import { getMessageListOptions } from '@/services/chat/chatQueries';
import {
  evictConversation,
  evictUserConversations,
  getListedConversations,
  refetchConversation,
  removeUnlistedConversations,
  updateConversation,
} from '@/services/chat/conversationCache';
import { addMessage, getCachedMessages, replaceMessage } from '@/services/chat/messageCache';
import { invalidateLiveQueries, updateLiveQueries } from '@/services/liveQueries';
import type { RealtimeSocket } from '@/services/RealtimeSocket';
import type { Account } from '@/services/SessionStore';

const PREFETCHED_RECENT_COUNT = 5;
const MAX_PREFETCH_COUNT = 10;

type SyncedAccount = Pick<Account, 'api' | 'queryClient' | 'userId'>;

/** Keeps cached conversations and messages in step with the server. Returns a stop function. */
export function startChatSync(
  account: SyncedAccount,
  socket: Pick<RealtimeSocket, 'addEventListener'>,
): () => void {
  const removeSocketListener = socket.addEventListener((event) => applyEvent(account, event));
  const removeCacheListener = account.queryClient
    .getQueryCache()
    .subscribe((event) => handleFetchResult(account, event));

  return () => {
    removeSocketListener();
    removeCacheListener();
  };
}

function applyEvent(account: SyncedAccount, event: ServerEvent): void {
  const { queryClient, userId } = account;
  switch (event.type) {
    case 'ready':
      return invalidateLiveQueries(queryClient, queryKeys.chat);
    case 'message.ack':
    case 'message.new':
      addMessage(queryClient, event.message);
      return prefetchMessages(account);
    case 'message.updated':
      return replaceMessage(queryClient, event.message);
    case 'unread.update':
      updateLiveQueries<Inbox>(queryClient, queryKeys.inbox, (inbox) => ({
        ...inbox,
        unreadCount: event.unreadCount,
      }));
      return updateConversation(queryClient, event.conversationId, (conversation) =>
        withUnreadCount(conversation, userId, event.conversationUnreadCount),
      );
    case 'conversation.read':
      return updateConversation(queryClient, event.conversationId, (conversation) => ({
        ...conversation,
        otherLastReadSequence: Math.max(conversation.otherLastReadSequence, event.lastReadSequence),
      }));
    case 'conversation.updated':
      return refetchConversation(queryClient, event.conversationId);
    case 'error':
      // A refused send can mean that the conversation has closed or is hidden.
      if (event.code !== 'rate') {
        invalidateLiveQueries(queryClient, queryKeys.conversationDetails);
      }
      return;
    case 'user.visibility':
      return event.isVisible
        ? invalidateLiveQueries(queryClient, queryKeys.chat)
        : evictUserConversations(queryClient, event.userId);
  }
}

function handleFetchResult(account: SyncedAccount, event: QueryCacheNotifyEvent): void {
  if (event.type !== 'updated') {
    return;
  }
  const { action, query } = event;
  const hasPrefix = (prefix: QueryKey) =>
    prefix.every((part, index) => query.queryKey[index] === part);

  if (action.type === 'success' && !action.manual && hasPrefix(queryKeys.conversations)) {
    removeUnlistedConversations(account.queryClient);
    prefetchMessages(account);
  } else if (
    action.type === 'error' &&
    hasErrorCode(action.error, 'not_found') &&
    [queryKeys.conversationDetails, queryKeys.messageLists].some(hasPrefix)
  ) {
    evictConversation(account.queryClient, query.queryKey.at(-1));
  }
}

/** Loads the messages that the user is most likely to open while offline. */
function prefetchMessages({ api, queryClient, userId }: SyncedAccount): void {
  const conversations = getListedConversations(queryClient)
    .sort(compareByLastMessage)
    .filter((item, index) => index < PREFETCHED_RECENT_COUNT || getUnreadCount(item, userId) > 0)
    .slice(0, MAX_PREFETCH_COUNT);

  for (const { id, lastSequence } of conversations) {
    if (getContiguousSequence(getCachedMessages(queryClient, id)) < lastSequence) {
      void queryClient.prefetchInfiniteQuery({ ...getMessageListOptions(api, id), staleTime: 0 });
    }
  }
}
