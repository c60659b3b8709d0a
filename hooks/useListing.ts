import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { hasErrorCode } from '@/lib/api/ApiError';
import { readBody } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Schemas } from '@/lib/api/types';
import {
  applyListingStatus,
  evictListing,
  findCachedListing,
  refetchListings,
  storeOwnListing,
} from '@/services/listingCache';

/** Until the first reply, `data` is the copy from a cached list, which has no `details`. */
export function useListing(id: string) {
  const { api, queryClient } = useAccount();

  async function fetchListing() {
    try {
      return await readBody(api.GET('/listings/{id}', { params: { path: { id } } }));
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        evictListing(queryClient, id);
      }
      throw error;
    }
  }

  return useQuery({
    queryKey: queryKeys.listing(id),
    queryFn: fetchListing,
    initialData: () => findCachedListing(queryClient, id),
    initialDataUpdatedAt: 0,
    // The socket reports status changes, but not edits such as a new price.
    staleTime: 0,
  });
}

interface ListingUpdate {
  listingId: string;
  patch: Schemas['ListingPatch'];
}

export function useUpdateListing() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: ({ listingId, patch }: ListingUpdate) =>
      readBody(api.PATCH('/listings/{id}', { params: { path: { id: listingId } }, body: patch })),
    onSuccess: (listing) => storeOwnListing(queryClient, listing),
    onError: (error) => {
      if (hasErrorCode(error, 'invalid_transition', 'listing_closed', 'not_found')) {
        refetchListings(queryClient);
      }
    },
  });
}

export function useDeleteListing() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (id: string) => api.DELETE('/listings/{id}', { params: { path: { id } } }),
    onSuccess: (_, id) => applyListingStatus(queryClient, id, 'removed'),
    onSettled: () => refetchListings(queryClient),
  });
}
