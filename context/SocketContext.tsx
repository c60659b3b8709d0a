import { createContext, type PropsWithChildren, useEffect, useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useSessionStore } from '@/context/SessionContext';
import { useRequiredContext } from '@/context/useRequiredContext';
import { queryKeys } from '@/lib/api/queryKeys';
import { RealtimeSocket } from '@/services/RealtimeSocket';

const SocketContext = createContext<RealtimeSocket | null>(null);

export function SocketProvider({ children }: PropsWithChildren) {
  const { config } = useServices();
  const sessionStore = useSessionStore();
  const { token, queryClient } = useAccount();

  const [socket] = useState(
    () =>
      new RealtimeSocket({
        apiUrl: config.apiUrl,
        token,
        onSessionEnd: (reason) => void sessionStore.endSession(token, reason),
        // The request's own error handling tells an ended session from an unreachable server.
        onConnectFailure: () => void queryClient.refetchQueries({ queryKey: queryKeys.me }),
      }),
  );
  useEffect(() => socket.start(), [socket]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}

export function useSocket(): RealtimeSocket {
  return useRequiredContext(SocketContext, 'SocketContext');
}
