import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

type Update<Data> = (data: Data, queryKey: QueryKey) => Data | undefined;

/**
 * Edits the data of every loaded query under `queryKey`. Unlike `setQueriesData`, it keeps each
 * query's age and invalidation, so that a local edit never postpones a refetch.
 */
export function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: Update<Data>,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    updateQuery(queryClient, query, update);
  }
}

/**
 * Like `updateQueries`, and applies `update` again to the result of a fetch in flight, which may
 * predate the edit. `update` must be idempotent.
 */
export function updateQueriesWithReplay<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: Update<Data>,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    updateQuery(queryClient, query, update);
    runAfterFetch(query, () => updateQuery(queryClient, query, update));
  }
}

/** Calls `callback` only if `query` has a fetch in flight and that fetch succeeds. */
export function runAfterFetch(query: Query, callback: () => void): void {
  if (query.state.fetchStatus !== 'idle') {
    query.promise?.then(callback, () => undefined);
  }
}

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
