import { type QueryClient, useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { playHaptic } from '@/components/ui/haptics';
import { useAccount } from '@/context/AccountContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { readBody } from '@/lib/api/client';
import { CURSOR_PAGINATION } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Listing } from '@/lib/api/types';
import { patchCachedListing } from '@/services/listingCache';

const MUTATION_KEY = ['toggleSaved'];

interface SaveRequest {
  id: string;
  isSaved: boolean;
  /** The last state that the server confirmed, shared by a listing's queued requests. */
  confirmed: { isSaved: boolean };
}

export function useSavedListings() {
  const { api } = useAccount();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.savedListings,
    queryFn: ({ pageParam: cursor }) =>
      readBody(api.GET('/me/saved-listings', { params: { query: { cursor } } })),
    // No socket event announces a price change.
    refetchOnMount: 'always',
  });
}

/** Returns a function that saves or unsaves a listing optimistically. Requests run in order. */
export function useToggleSaved(): (listing: Pick<Listing, 'id' | 'isSaved'>) => void {
  const { api, queryClient } = useAccount();
  const showError = useErrorToast();
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    scope: { id: 'savedListings' },
    async mutationFn({ id, isSaved, confirmed }: SaveRequest) {
      const options = { params: { path: { id } } };
      await (isSaved
        ? api.PUT('/me/saved-listings/{id}', options)
        : api.DELETE('/me/saved-listings/{id}', options));
      confirmed.isSaved = isSaved;
    },
    onError: showError,
    onSettled(_data, _error, request) {
      if (findLastPendingRequest(queryClient, request.id) === request) {
        patchCachedListing(queryClient, request.id, request.confirmed);
        void queryClient.invalidateQueries({ queryKey: queryKeys.savedListings });
      }
    },
  });

  return ({ id, isSaved: isRenderedAsSaved }) => {
    // A second tap can arrive before the first one has rendered.
    const previous = findLastPendingRequest(queryClient, id);
    const isSaved = !(previous?.isSaved ?? isRenderedAsSaved);
    playHaptic('selection');
    patchCachedListing(queryClient, id, { isSaved });
    mutate({ id, isSaved, confirmed: previous?.confirmed ?? { isSaved: isRenderedAsSaved } });
  };
}

function findLastPendingRequest(queryClient: QueryClient, listingId: string) {
  return queryClient
    .getMutationCache()
    .findAll({ mutationKey: MUTATION_KEY, status: 'pending' })
    .map((mutation) => mutation.state.variables as SaveRequest)
    .filter((request) => request.id === listingId)
    .at(-1);
}
