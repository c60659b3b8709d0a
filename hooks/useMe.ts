import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { readBody } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Schemas } from '@/lib/api/types';

export function useMe() {
  const { api } = useAccount();
  return useQuery({ queryKey: queryKeys.me, queryFn: () => readBody(api.GET('/me')) });
}

export function useUpdateMe() {
  const { api, queryClient } = useAccount();
  return useMutation({
    scope: { id: 'me' },
    mutationFn: (patch: Schemas['UserPatch']) => readBody(api.PATCH('/me', { body: patch })),
    onSuccess: (user) => queryClient.setQueryData(queryKeys.me, user),
  });
}
