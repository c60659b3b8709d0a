import { InfiniteQueryObserver } from '@tanstack/react-query';

import { buildListing } from '@/dev/testing/builders';
import { CURSOR_PAGINATION, flattenPages } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import { applyListingStatus, refetchListings } from '@/services/listingCache';
import { insertNewListing, refetchCourseBooks } from '@/services/listingSearchCache';
import { createQueryClient } from '@/services/queryClient';

const queryKey = queryKeys.listingSearch({});
const older = buildListing({ title: 'Older', createdAt: '2026-01-01T00:00:00Z' });
const newer = buildListing({ title: 'Newer', createdAt: '2026-01-02T00:00:00Z' });

function createSearch() {
  const queryClient = createQueryClient();
  const resolvers = [];
  const queryFn = () => new Promise((resolve) => resolvers.push(resolve));
  const observer = new InfiniteQueryObserver(queryClient, {
    ...CURSOR_PAGINATION,
    queryKey,
    queryFn,
  });
  return {
    queryClient,
    observer,
    getTitles: () => flattenPages(queryClient.getQueryData(queryKey)).map(({ title }) => title),
    /** Calls `duringFetch` between the request of `startFetch` and its reply. */
    async fetchPage(startFetch, page, duringFetch = () => undefined) {
      const fetching = startFetch();
      duringFetch();
      await jest.advanceTimersByTimeAsync(0);
      resolvers.shift()({ nextCursor: null, isApproximate: false, ...page });
      await fetching;
    },
  };
}

it('keeps a listing that arrives during the first fetch', async () => {
  const { queryClient, observer, fetchPage, getTitles } = createSearch();

  await fetchPage(observer.refetch, { items: [older] }, () => insertNewListing(queryClient, newer));

  expect(getTitles()).toEqual(['Newer', 'Older']);
});

it('does not repeat a listing that the reply also has', async () => {
  const { queryClient, observer, fetchPage, getTitles } = createSearch();

  await fetchPage(observer.refetch, { items: [newer] }, () => insertNewListing(queryClient, newer));

  expect(getTitles()).toEqual(['Newer']);
});

it('keeps a listing that arrives while the next page loads', async () => {
  const { queryClient, observer, fetchPage, getTitles } = createSearch();
  await fetchPage(observer.refetch, { items: [older], nextCursor: 'next' });

  await fetchPage(observer.fetchNextPage, { items: [] }, () =>
    insertNewListing(queryClient, newer),
  );

  expect(getTitles()).toEqual(['Newer', 'Older']);
});

it('drops a listing that is published and sold during one fetch', async () => {
  const { queryClient, observer, fetchPage, getTitles } = createSearch();

  await fetchPage(observer.refetch, { items: [older] }, () => {
    insertNewListing(queryClient, newer);
    applyListingStatus(queryClient, newer.id, 'sold');
  });

  expect(getTitles()).toEqual(['Older']);
});

it('invalidates a first fetch that started before the socket subscribed', async () => {
  const { queryClient, observer, fetchPage } = createSearch();

  await fetchPage(observer.refetch, { items: [] }, () => refetchListings(queryClient));

  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});

it('invalidates only the book lists that have the ISBN, in either form', () => {
  const queryClient = createQueryClient();
  const keys = [queryKeys.courseBooks('CHM 113'), queryKeys.courseBooks('MAT 265')];
  queryClient.setQueryData(keys[0], { items: [{ isbn: '9780134042282' }] });
  queryClient.setQueryData(keys[1], { items: [{ isbn: '9791023500257' }] });

  refetchCourseBooks(queryClient, '013404228X');

  expect(keys.map((key) => queryClient.getQueryState(key).isInvalidated)).toEqual([true, false]);
});
