import { skipToken, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { readOptionalBody } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';

/** `data` is null for an ISBN that the campus does not know. Idle while `isbn` is null. */
export function useBook(isbn: string | null) {
  const { api } = useAccount();

  function fetchBook(validIsbn: string) {
    return readOptionalBody(api.GET('/books/{isbn}', { params: { path: { isbn: validIsbn } } }));
  }

  return useQuery({
    queryKey: queryKeys.book(isbn ?? ''),
    queryFn: isbn === null ? skipToken : () => fetchBook(isbn),
    // A cached miss would hide the copy that the seller has just published.
    gcTime: 0,
  });
}
