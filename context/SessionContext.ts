import { createContext } from 'react';

import { useRequiredContext } from '@/context/useRequiredContext';
import { useStore } from '@/context/useStore';
import type { SessionState, SessionStore } from '@/services/SessionStore';

export const SessionContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSessionState(): SessionState {
  return useStore(useSessionStore());
}
