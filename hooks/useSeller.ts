import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { readBody } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';

export function useSeller(id: string) {
  const { api } = useAccount();
  return useQuery({
    queryKey: queryKeys.seller(id),
    queryFn: () => readBody(api.GET('/users/{id}', { params: { path: { id } } })),
    // No socket event announces a new sold count.
    staleTime: 0,
  });
}
