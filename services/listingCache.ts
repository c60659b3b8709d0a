import type { QueryClient } from '@tanstack/react-query';

import { flattenPages, mapPageItems, type Pages } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Listing, ListingStatus } from '@/lib/api/types';
import { isOpenStatus } from '@/lib/listingFormat';
import { invalidateLiveQueries, updateLiveQueries } from '@/services/liveQueries';

type ListingTransform = (listings: Listing[]) => Listing[];

/** Finds a listing in any cached list, so that its screen renders without the network. */
export function findCachedListing(queryClient: QueryClient, listingId: string) {
  const listed = queryClient
    .getQueriesData<Pages<Listing>>({ queryKey: queryKeys.listingLists })
    .flatMap(([, data]) => flattenPages(data));
  const otherCopies = queryClient
    .getQueriesData<Listing>({ queryKey: queryKeys.listingDetails })
    .flatMap(([, listing]) => listing?.details?.otherCopies ?? []);
  return [...listed, ...otherCopies].find((listing) => listing.id === listingId);
}

/** Changes fields of a listing wherever it is cached. */
export function patchCachedListing(
  queryClient: QueryClient,
  listingId: string,
  patch: Partial<Listing>,
): void {
  transformListings(queryClient, (listings) =>
    listings.map((listing) => (listing.id === listingId ? { ...listing, ...patch } : listing)),
  );
  updateLiveQueries<Listing>(queryClient, queryKeys.listing(listingId), (listing) => ({
    ...listing,
    ...patch,
  }));
}

/** Stores the server's reply to a publish or an edit, and refetches the lists that it affects. */
export function storeOwnListing(queryClient: QueryClient, listing: Listing): void {
  queryClient.setQueryData(queryKeys.listing(listing.id), listing);
  transformListings(queryClient, (listings) =>
    listings.map((cached) => (cached.id === listing.id ? listing : cached)),
  );
  applyListingStatus(queryClient, listing.id, listing.status);
  void queryClient.invalidateQueries({ queryKey: queryKeys.listingLists });
  void queryClient.invalidateQueries({ queryKey: queryKeys.courseBookLists });
}

/** Refetches the listing queries on screen, and marks the others stale. */
export function refetchListings(queryClient: QueryClient): void {
  const prefixes = [queryKeys.listingLists, queryKeys.listingDetails, queryKeys.courseBookLists];
  prefixes.forEach((queryKey) => invalidateLiveQueries(queryClient, queryKey));
}

/** A sold listing leaves Browse and search; a removed one leaves every list. */
export function applyListingStatus(
  queryClient: QueryClient,
  listingId: string,
  status: ListingStatus,
): void {
  const removeListing: ListingTransform = (listings) =>
    listings.filter((listing) => listing.id !== listingId);

  patchCachedListing(queryClient, listingId, { status });
  if (status === 'removed') {
    transformListings(queryClient, removeListing);
  } else if (!isOpenStatus(status)) {
    transformListings(queryClient, removeListing, queryKeys.listingSearches);
  }
}

/** Removes a listing that the server no longer shows. Its query keeps any fetch in progress. */
export function evictListing(queryClient: QueryClient, listingId: string): void {
  applyListingStatus(queryClient, listingId, 'removed');
  const query = queryClient.getQueryCache().find({ queryKey: queryKeys.listing(listingId) });
  query?.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' });
}

/** Removes a blocked user's listings and profile from memory, and so from the device cache. */
export function removeSellerFromCache(queryClient: QueryClient, sellerId: string): void {
  transformListings(queryClient, (listings) =>
    listings.filter((listing) => listing.sellerId !== sellerId),
  );
  // `resetQueries` would restore the listing from the query's `initialData`.
  const details = queryClient.getQueriesData<Listing>({ queryKey: queryKeys.listingDetails });
  for (const [queryKey, listing] of details) {
    if (listing?.sellerId === sellerId) {
      evictListing(queryClient, listing.id);
      void queryClient.invalidateQueries({ queryKey });
    }
  }
  void queryClient.resetQueries({ queryKey: queryKeys.seller(sellerId) });
  void queryClient.invalidateQueries({ queryKey: queryKeys.courseBookLists });
}

/** Applies `transform` to the lists under `listKey` and to every listing's other copies. */
function transformListings(
  queryClient: QueryClient,
  transform: ListingTransform,
  listKey: readonly unknown[] = queryKeys.listingLists,
): void {
  updateLiveQueries<Pages<Listing>>(queryClient, listKey, (data) => mapPageItems(data, transform));
  updateLiveQueries<Listing>(queryClient, queryKeys.listingDetails, ({ details, ...listing }) => ({
    ...listing,
    ...(details && { details: { ...details, otherCopies: transform(details.otherCopies) } }),
  }));
}
