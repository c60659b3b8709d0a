import { useEffect, useState } from 'react';

import { useAccount } from '@/context/AccountContext';

const STORAGE_KEY = 'recentSearches.v1';
const MAX_SEARCH_COUNT = 8;

/** The account's latest queries, newest first. A storage failure only loses the history. */
export function useRecentSearches() {
  const { storage } = useAccount();
  const [recentSearches, setRecentSearches] = useState<string[]>([]);

  useEffect(() => {
    storage.read<string[]>(STORAGE_KEY).then(
      (stored) => stored && setRecentSearches(stored),
      () => undefined,
    );
  }, [storage]);

  function storeSearches(searches: string[]) {
    setRecentSearches(searches);
    storage.write(STORAGE_KEY, searches).catch(() => undefined);
  }

  function addSearch(query: string) {
    const others = recentSearches.filter((other) => other.toLowerCase() !== query.toLowerCase());
    storeSearches([query, ...others].slice(0, MAX_SEARCH_COUNT));
  }

  return { recentSearches, addSearch, clearSearches: () => storeSearches([]) };
}
