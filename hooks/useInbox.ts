import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { readBody } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';

export function useInbox() {
  const { api } = useAccount();
  return useQuery({ queryKey: queryKeys.inbox, queryFn: () => readBody(api.GET('/me/inbox')) });
}
