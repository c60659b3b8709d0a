import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

type Update<Data> = (data: Data, queryKey: QueryKey) => Data | undefined;

/**
 * Edits the data of every loaded query under `queryKey`. A fetch in flight cannot undo the edit:
 * its reply may be older, so `update` runs again on that reply. `update` must be idempotent.
 */
export function updateLiveQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: Update<Data>,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    updateQuery(queryClient, query, update);
    if (query.state.fetchStatus !== 'idle') {
      runAfterFetch(queryClient, query, () => updateQuery(queryClient, query, update));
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
      queryClient.invalidateQueries(
        { queryKey: query.queryKey, exact: true },
        { cancelRefetch: false },
      );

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

/** Keeps the query's age and invalidation, so that a local edit never postpones a refetch. */
function updateQuery<Data>(queryClient: QueryClient, query: Query, update: Update<Data>): void {
  const { data, dataUpdatedAt, isInvalidated } = query.state;
  const updatedData = data === undefined ? undefined : update(data as Data, query.queryKey);
  if (updatedData === undefined) {
    return;
  }
  queryClient.setQueryData(query.queryKey, updatedData, { updatedAt: dataUpdatedAt });
  if (isInvalidated) {
    query.invalidate();
  }
}
