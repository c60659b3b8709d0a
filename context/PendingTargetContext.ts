import { createContext } from 'react';

import { useRequiredContext } from '@/context/useRequiredContext';
import type { PendingTargetStore } from '@/services/PendingTargetStore';

export const PendingTargetContext = createContext<PendingTargetStore | null>(null);

export function usePendingTargetStore(): PendingTargetStore {
  return useRequiredContext(PendingTargetContext, 'PendingTargetContext');
}
