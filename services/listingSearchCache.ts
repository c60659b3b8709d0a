import type { QueryClient } from '@tanstack/react-query';

import { flattenPages } from '@/lib/api/pagination';
import { type ListingFilter, queryKeys } from '@/lib/api/queryKeys';
import type { CourseBook, Listing, Page } from '@/lib/api/types';
import {
  insertListing,
  type ListingPages,
  matchesFilter,
  searchListings,
} from '@/lib/listingFilter';
import { toIsbn13 } from '@/lib/validation/isbn';
import { updateLiveQueries } from '@/services/liveQueries';

/** Adds `listing` to every cached search that it matches. Every open app runs this: no request. */
export function insertNewListing(queryClient: QueryClient, listing: Listing): void {
  updateLiveQueries<ListingPages>(queryClient, queryKeys.listingSearches, (data, key) => {
    const filter = key.at(-1) as ListingFilter;
    return matchesFilter(listing, filter) ? insertListing(data, listing, filter.sort) : undefined;
  });
  // Only the server can tell whether a text search has a new close match.
  void queryClient.invalidateQueries({
    queryKey: queryKeys.listingSearches,
    predicate: ({ queryKey }) => (queryKey.at(-1) as ListingFilter).q !== undefined,
    refetchType: 'none',
  });
}

/** One page of the cached listings that match `filter`; undefined when there is none. */
export function searchCachedListings(
  queryClient: QueryClient,
  filter: ListingFilter,
): ListingPages | undefined {
  const cachedListings = queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.listingLists })
    .sort((left, right) => left.state.dataUpdatedAt - right.state.dataUpdatedAt)
    .flatMap(({ state }) => flattenPages(state.data as ListingPages | undefined));
  const items = searchListings(cachedListings, filter);
  return items.length === 0
    ? undefined
    : { pages: [{ items, nextCursor: null, isApproximate: false }], pageParams: [undefined] };
}

/** Refetches only the book lists that count copies of `isbn`. */
export function refetchCourseBooks(queryClient: QueryClient, isbn: string | undefined): void {
  if (isbn === undefined) {
    return;
  }
  void queryClient.invalidateQueries({
    queryKey: queryKeys.courseBookLists,
    predicate: ({ state }) =>
      ((state.data as Page<CourseBook> | undefined)?.items ?? []).some(
        (book) => toIsbn13(book.isbn) === toIsbn13(isbn),
      ),
  });
}
