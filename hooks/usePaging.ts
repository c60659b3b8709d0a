import type { QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useSessionStore } from '@/context/SessionContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useIsOnline } from '@/hooks/useIsOnline';
import { keepFirstPages, type Pages } from '@/lib/api/pagination';

/** Pull to refresh and next-page loading for `query`, whose key is `queryKey`. */
export function usePaging(query: UseInfiniteQueryResult, queryKey: QueryKey) {
  const { queryClient } = useAccount();
  const { connection } = useSessionStore();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const [isPulled, setIsPulled] = useState(false);
  const isNextPageDeferred = useRef(false);
  const { fetchStatus, fetchNextPage, hasNextPage, isFetchNextPageError } = query;

  useEffect(() => {
    if (fetchStatus === 'idle' && isNextPageDeferred.current) {
      isNextPageDeferred.current = false;
      void fetchNextPage();
    }
  }, [fetchStatus, fetchNextPage]);

  function loadNextPage() {
    if (!hasNextPage || isFetchNextPageError || query.isFetchingNextPage) {
      return;
    }
    // `fetchNextPage` would cancel a refetch in flight.
    if (fetchStatus === 'idle') {
      void fetchNextPage();
    } else {
      isNextPageDeferred.current = true;
    }
  }

  async function refresh() {
    if (!isOnline) {
      connection.probeIfOffline();
      return;
    }
    setIsPulled(true);
    isNextPageDeferred.current = false;
    // A refetch requests every loaded page again.
    queryClient.setQueryData<Pages<unknown>>(queryKey, (data) => data && keepFirstPages(data, 1));
    const { error } = await query.refetch();
    setIsPulled(false);
    if (error !== null) {
      showError(error);
    }
  }

  // A refetch that loses the connection stays pending until it returns.
  return { isRefreshing: isPulled && isOnline, refresh, loadNextPage };
}
