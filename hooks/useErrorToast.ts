import { useCallback } from 'react';

import { useToast } from '@/components/ui/useToast';
import { getErrorMessage } from '@/lib/api/errorMessages';

/** Returns an `onError` callback for an action that has no field to show its error beside. */
export function useErrorToast(): (error: unknown) => void {
  const { showToast } = useToast();
  return useCallback((error) => showToast(getErrorMessage(error), { tone: 'error' }), [showToast]);
}
