import { useAccount } from '@/context/AccountContext';
import { useServerEvent } from '@/hooks/useServerEvent';
import { queryKeys } from '@/lib/api/queryKeys';
import {
  applyListingStatus,
  findCachedListing,
  refetchListings,
  removeSellerFromCache,
} from '@/services/listingCache';
import { insertNewListing, refetchCourseBooks } from '@/services/listingSearchCache';

/** Keeps cached listings in step with the server's events. */
export function useListingSync(): void {
  const { queryClient } = useAccount();

  useServerEvent('ready', () => refetchListings(queryClient));

  useServerEvent('listing.new', ({ listing }) => {
    insertNewListing(queryClient, listing);
    refetchCourseBooks(queryClient, listing.isbn);
  });

  useServerEvent('listing.updated', ({ listingId, status }) => {
    refetchCourseBooks(queryClient, findCachedListing(queryClient, listingId)?.isbn);
    applyListingStatus(queryClient, listingId, status);
    void queryClient.invalidateQueries({ queryKey: queryKeys.listing(listingId) });
  });

  useServerEvent('user.visibility', ({ userId, isVisible }) => {
    if (isVisible) {
      refetchListings(queryClient);
    } else {
      removeSellerFromCache(queryClient, userId);
    }
    void queryClient.invalidateQueries({ queryKey: queryKeys.blocks });
  });
}
