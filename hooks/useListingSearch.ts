import { useInfiniteQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { readBody } from '@/lib/api/client';
import { CURSOR_PAGINATION } from '@/lib/api/pagination';
import { type ListingFilter, queryKeys } from '@/lib/api/queryKeys';

/** While a refinement of the same course and book loads, the previous results are placeholders. */
export function useListingSearch(filter: ListingFilter) {
  const { api } = useAccount();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.listingSearch(filter),
    queryFn: ({ pageParam: cursor }) =>
      readBody(api.GET('/listings', { params: { query: { ...filter, cursor } } })),
    placeholderData(previousData, previousQuery) {
      const previous = previousQuery?.queryKey.at(-1) as ListingFilter | undefined;
      const isRefinement = previous?.course === filter.course && previous?.isbn === filter.isbn;
      return isRefinement ? previousData : undefined;
    },
  });
}
