import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { keepFirstPages } from '@/lib/api/pagination';

export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

/** Android's AsyncStorage cannot read a large row back. The margin holds the envelope. */
const MAX_QUERY_BYTES = 950_000;
const MAX_PAGE_COUNT = 3;

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** Keeps the most recently updated queries that fit the size and age limits. */
export function pruneQueryCache(client: PersistedClient): PersistedClient {
  const newestFirst = client.clientState.queries
    .filter((query) => client.timestamp - query.state.dataUpdatedAt < CACHE_MAX_AGE_MS)
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .map(toStoredQuery);

  const encoder = new TextEncoder();
  const queries: StoredQuery[] = [];
  let remainingBytes = MAX_QUERY_BYTES;
  for (const query of newestFirst) {
    const byteCount = encoder.encode(JSON.stringify(query)).length + 1;
    if (byteCount <= remainingBytes) {
      queries.push(query);
      remainingBytes -= byteCount;
    }
  }
  return { ...client, clientState: { ...client.clientState, queries } };
}

/** A restored query shows its data without the last error, and refetches when it can. */
function toStoredQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data) ? keepFirstPages(data, MAX_PAGE_COUNT) : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}
