import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import type { Schemas } from '@/lib/api/types';

export function useCreateReport() {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (report: Schemas['ReportRequest']) => api.POST('/reports', { body: report }),
  });
}
