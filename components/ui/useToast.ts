import { createContext } from 'react';

import { useRequiredContext } from '@/context/useRequiredContext';

export interface ToastOptions {
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress(): void };
}

export interface ToastControls {
  /** Replaces the toast that is showing. */
  showToast(message: string, options?: ToastOptions): void;
}

export const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext, 'ToastContext');
}
