import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { type ApiClient, readBody } from '@/lib/api/client';
import { CURSOR_PAGINATION } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';

export function getConversationListOptions(api: ApiClient) {
  return infiniteQueryOptions({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.conversations,
    queryFn: ({ pageParam }) =>
      readBody(api.GET('/conversations', { params: { query: { cursor: pageParam } } })),
  });
}

export function getConversationOptions(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: queryKeys.conversation(id),
    queryFn: () => readBody(api.GET('/conversations/{id}', { params: { path: { id } } })),
  });
}

/** A refetch follows fresh cursors from the newest message, so its result has no gap. */
export function getMessageListOptions(api: ApiClient, id: string) {
  return infiniteQueryOptions({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.messages(id),
    queryFn: ({ pageParam }) =>
      readBody(
        api.GET('/conversations/{id}/messages', {
          params: { path: { id }, query: { cursor: pageParam } },
        }),
      ),
  });
}
