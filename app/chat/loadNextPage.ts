import type { UseInfiniteQueryResult } from '@tanstack/react-query';

type PagedQuery = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isRefetching' | 'refetch' | 'fetchNextPage'
>;

/** Waits for a running refetch, which `fetchNextPage` would cancel and so leave stale pages. */
export async function loadNextPage(query: PagedQuery): Promise<void> {
  if (!query.hasNextPage) {
    return;
  }
  if (query.isRefetching) {
    await query.refetch({ cancelRefetch: false });
  }
  await query.fetchNextPage({ cancelRefetch: false });
}
