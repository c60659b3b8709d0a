import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { hasErrorCode } from '@/lib/api/ApiError';
import { readBody } from '@/lib/api/client';
import { flattenPages, type Pages } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Conversation } from '@/lib/api/types';
import { compareByLastMessage } from '@/lib/chat/conversation';
import { getConversationListOptions, getConversationOptions } from '@/services/chat/chatQueries';
import { getListedConversations } from '@/services/chat/conversationCache';
import { invalidateLiveQueries } from '@/services/liveQueries';

/** Events change rows in place, so the cached pages are not in order. */
function sortConversations(data: Pages<Conversation>): Conversation[] {
  return flattenPages(data).sort(compareByLastMessage);
}

export function useConversations() {
  const { api } = useAccount();
  return useInfiniteQuery({ ...getConversationListOptions(api), select: sortConversations });
}

/** Until the first reply, `data` is the conversation's row from the cached list. */
export function useConversation(id: string) {
  const { api, queryClient } = useAccount();
  return useQuery({
    ...getConversationOptions(api, id),
    placeholderData: () => getListedConversations(queryClient).find((item) => item.id === id),
  });
}

/** `mutate(listingId)` navigates to the conversation about that listing, or shows a toast. */
export function useOpenConversation() {
  const { api, queryClient } = useAccount();
  const navigation = useNavigation();

  async function loadConversation(listingId: string): Promise<Conversation> {
    try {
      const conversation = await readBody(api.POST('/conversations', { body: { listingId } }));
      queryClient.setQueryData(queryKeys.conversation(conversation.id), conversation);
      invalidateLiveQueries(queryClient, queryKeys.conversations);
      return conversation;
    } catch (error) {
      const cached = getListedConversations(queryClient).find(
        (item) => item.listingId === listingId,
      );
      if (cached !== undefined && hasErrorCode(error, 'unreachable')) {
        return cached;
      }
      throw error;
    }
  }

  return useMutation({
    mutationFn: loadConversation,
    // `pop` returns to the conversation when the listing was opened from it.
    onSuccess: ({ id }) =>
      navigation.navigate('Conversation', { conversationId: id }, { pop: true }),
    onError: useErrorToast(),
  });
}
