import { QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/lib/api/ApiError';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A collected query would also leave the device cache, which has its own limits.
        gcTime: Infinity,
        // The retry of an unreachable request pauses until the connection monitor reports online.
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && hasErrorCode(error, 'unreachable', 'unavailable'),
      },
      // A write fails at once when offline, so that its screen can say so.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
