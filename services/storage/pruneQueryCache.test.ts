import { CACHE_MAX_AGE_MS, pruneQueryCache } from '@/services/storage/pruneQueryCache';

const NOW = 2 * CACHE_MAX_AGE_MS;

function pruneQueries(states) {
  const queries = states.map((state, index) => ({
    queryKey: [index],
    state: { dataUpdatedAt: NOW, ...state },
  }));
  return pruneQueryCache({ timestamp: NOW, buster: '', clientState: { queries, mutations: [] } });
}

function getKeys(client) {
  return client.clientState.queries.map((query) => query.queryKey[0]);
}

it('stays under 1 MB when the text takes several bytes a character', () => {
  const client = pruneQueries(Array(100).fill({ data: '書'.repeat(10_000) }));

  expect(Buffer.byteLength(JSON.stringify(client))).toBeLessThan(1_000_000);
});

it('evicts the least recently updated query first', () => {
  const data = 'x'.repeat(600_000);

  const client = pruneQueries([{ data, dataUpdatedAt: NOW - 1 }, { data }]);

  expect(getKeys(client)).toEqual([1]);
});

it('drops a query that is 14 days old', () => {
  const client = pruneQueries([{ data: 1, dataUpdatedAt: NOW - CACHE_MAX_AGE_MS }, { data: 2 }]);

  expect(getKeys(client)).toEqual([1]);
});

it('keeps the first three pages of a list', () => {
  const client = pruneQueries([{ data: { pages: [1, 2, 3, 4], pageParams: [0, 1, 2, 3] } }]);

  expect(client.clientState.queries[0].state.data).toEqual({
    pages: [1, 2, 3],
    pageParams: [0, 1, 2],
  });
});
