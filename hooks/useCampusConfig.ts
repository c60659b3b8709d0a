import { useQuery } from '@tanstack/react-query';

import { useSessionStore } from '@/context/SessionContext';
import { readBody } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';

const STALE_TIME_MS = 60 * 60 * 1000;

export function useCampusConfig() {
  const { publicApi } = useSessionStore();
  return useQuery({
    queryKey: queryKeys.campusConfig,
    queryFn: () => readBody(publicApi.GET('/config')),
    staleTime: STALE_TIME_MS,
  });
}
