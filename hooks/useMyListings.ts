import { useInfiniteQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { readBody } from '@/lib/api/client';
import { CURSOR_PAGINATION, flattenPages } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';

/** `data` holds the loaded `listings` and the server's `counts` by status. */
export function useMyListings() {
  const { api } = useAccount();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.myListings,
    queryFn: ({ pageParam }) =>
      readBody(api.GET('/me/listings', { params: { query: { cursor: pageParam } } })),
    select: (data) => ({ listings: flattenPages(data), counts: data.pages[0]?.counts }),
  });
}
