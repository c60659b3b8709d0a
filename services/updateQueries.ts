import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Edits the data of every loaded query under `queryKey`. Unlike `setQueriesData`, it keeps each
 * query's age and invalidation, so that a local edit never postpones a refetch.
 */
export function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data | undefined,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    if (data === undefined) {
      continue;
    }
    queryClient.setQueryData(query.queryKey, update(data as Data), { updatedAt: dataUpdatedAt });
    if (isInvalidated) {
      query.invalidate();
    }
  }
}
