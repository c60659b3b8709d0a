import { skipToken, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { hasErrorCode } from '@/lib/api/ApiError';
import { readBody } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';

/** `data` is null for an ISBN that the campus does not know. Idle while `isbn` is null. */
export function useBook(isbn: string | null) {
  const { api } = useAccount();

  function fetchBook(validIsbn: string) {
    return readBody(api.GET('/books/{isbn}', { params: { path: { isbn: validIsbn } } })).catch(
      (error: unknown) => (hasErrorCode(error, 'not_found') ? null : Promise.reject(error)),
    );
  }

  return useQuery({
    queryKey: queryKeys.book(isbn ?? ''),
    queryFn: isbn === null ? skipToken : () => fetchBook(isbn),
    // A cached miss would hide the copy that the seller has just published.
    gcTime: 0,
  });
}
