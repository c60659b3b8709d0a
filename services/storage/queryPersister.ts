import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { AccountStorage } from '@/services/storage/AccountStorage';
import { CACHE_MAX_AGE_MS, pruneQueryCache } from '@/services/storage/pruneQueryCache';

const CACHE_KEY = 'queryCache.v1';

export type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

export function createPersistOptions(storage: AccountStorage): PersistOptions {
  return {
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      // The default skips a query whose last refetch failed, which is what happens offline.
      shouldDehydrateQuery: (query) => query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    persister: createAsyncStoragePersister({
      storage: {
        getItem: () => storage.readText(CACHE_KEY),
        setItem: (_, text) => storage.writeText(CACHE_KEY, text),
        removeItem: () => storage.remove(CACHE_KEY),
      },
      serialize: (client: PersistedClient) => JSON.stringify(pruneQueryCache(client)),
    }),
  };
}
