import { useInfiniteQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { readBody } from '@/lib/api/client';
import { CURSOR_PAGINATION } from '@/lib/api/pagination';
import { type ListingFilter, queryKeys } from '@/lib/api/queryKeys';
import { searchCachedListings } from '@/services/listingSearchCache';

/**
 * Until the first reply, `data` is a placeholder: offline, the matches among all cached listings;
 * online, the previous results if `filter` refines the same course and book.
 */
export function useListingSearch(filter: ListingFilter) {
  const { api, queryClient } = useAccount();
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.listingSearch(filter),
    queryFn: ({ pageParam: cursor }) =>
      readBody(api.GET('/listings', { params: { query: { ...filter, cursor } } })),
    placeholderData(previousData, previousQuery) {
      if (!isOnline) {
        return searchCachedListings(queryClient, filter);
      }
      const previous = previousQuery?.queryKey.at(-1) as ListingFilter | undefined;
      const isRefinement = previous?.course === filter.course && previous?.isbn === filter.isbn;
      return isRefinement ? previousData : undefined;
    },
  });
}
