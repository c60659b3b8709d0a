import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { readBody } from '@/lib/api/client';
import { CURSOR_PAGINATION, flattenPages, mapPageItems, type Pages } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Block } from '@/lib/api/types';
import { evictUserConversations } from '@/services/chat/conversationCache';
import { refetchListings, removeSellerFromCache } from '@/services/listingCache';
import { updateLiveQueries } from '@/services/liveQueries';

export function useBlocks() {
  const { api } = useAccount();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.blocks,
    queryFn: ({ pageParam }) =>
      readBody(api.GET('/blocks', { params: { query: { cursor: pageParam } } })),
    select: flattenPages<Block>,
  });
}

/** Updates the caches itself, because the socket may be down when the block succeeds. */
export function useBlockUser() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (userId: string) => api.POST('/blocks', { body: { userId } }),
    onSuccess: (_, userId) => {
      removeSellerFromCache(queryClient, userId);
      evictUserConversations(queryClient, userId);
      void queryClient.invalidateQueries({ queryKey: queryKeys.blocks });
    },
  });
}

export function useUnblockUser() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (userId: string) =>
      api.DELETE('/blocks/{userId}', { params: { path: { userId } } }),
    onSuccess: (_, userId) => {
      updateLiveQueries<Pages<Block>>(queryClient, queryKeys.blocks, (data) =>
        mapPageItems(data, (blocks) => blocks.filter((block) => block.blockedId !== userId)),
      );
      refetchListings(queryClient);
      void queryClient.invalidateQueries({ queryKey: queryKeys.chat });
    },
  });
}
