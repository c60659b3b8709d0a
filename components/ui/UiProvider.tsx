import type { ReactNode } from 'react';

import { SheetProvider } from '@/components/ui/SheetProvider';
import { ToastProvider } from '@/components/ui/ToastProvider';

/**
 * Sheet content renders here, so mount it below every provider that a sheet needs: gesture root,
 * safe area, keyboard, services, session, query client and `NavigationContainer`.
 */
export function UiProvider({ children }: { children: ReactNode }) {
  return (
    <ToastProvider>
      <SheetProvider>{children}</SheetProvider>
    </ToastProvider>
  );
}
