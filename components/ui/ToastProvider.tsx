import { type ReactNode, useCallback, useMemo, useState } from 'react';

import { Toast } from '@/components/ui/Toast';
import { ToastContext, type ToastControls, type ToastOptions } from '@/components/ui/useToast';

interface VisibleToast {
  id: number;
  message: string;
  options?: ToastOptions;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<VisibleToast | null>(null);
  const dismissToast = useCallback(() => setToast(null), []);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (message, options) =>
        setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, options })),
    }),
    [],
  );

  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <Toast key={toast.id} message={toast.message} {...toast.options} onDismiss={dismissToast} />
      )}
    </ToastContext>
  );
}
