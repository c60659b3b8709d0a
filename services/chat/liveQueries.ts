import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { updateQueries } from '@/services/updateQueries';

/**
 * Like `updateQueries`, but a fetch in flight cannot undo the edit: its reply may be older than
 * the edit, so `update` runs again on that reply. `update` must be idempotent.
 */
export function updateLiveQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data | undefined,
): void {
  updateQueries(queryClient, queryKey, update);
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    if (query.state.fetchStatus !== 'idle') {
      runAfterFetch(queryClient, query, () => updateQueries(queryClient, query.queryKey, update));
    }
  }
}

/**
 * Like `invalidateQueries`, but it queues behind a fetch in flight. The library would cancel a
 * fetch of an older page, and would accept the outdated reply of a first fetch.
 */
export function invalidateLiveQueries(queryClient: QueryClient, queryKey: QueryKey): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const invalidateQuery = () =>
      queryClient.invalidateQueries({ queryKey: query.queryKey }, { cancelRefetch: false });

    if (query.state.fetchStatus === 'idle') {
      void invalidateQuery();
    } else {
      // Deferred, so that every edit that waits for this fetch runs before the next one starts.
      runAfterFetch(queryClient, query, () => void Promise.resolve().then(invalidateQuery));
    }
  }
}

/** `callback` runs synchronously with the end of the fetch, before React renders its result. */
function runAfterFetch(queryClient: QueryClient, query: Query, callback: () => void): void {
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.query === query && query.state.fetchStatus === 'idle') {
      unsubscribe();
      callback();
    }
  });
}
