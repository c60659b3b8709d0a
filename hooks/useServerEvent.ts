import { useEffect, useEffectEvent } from 'react';

import { useSocket } from '@/context/SocketContext';
import type { ServerEvent } from '@/lib/api/types';

type EventOfType<Type> = Extract<ServerEvent, { type: Type }>;

/** Calls `handler` for each socket event of `type` while the component is mounted. */
export function useServerEvent<Type extends ServerEvent['type']>(
  type: Type,
  handler: (event: EventOfType<Type>) => void,
): void {
  const socket = useSocket();
  const handleEvent = useEffectEvent((event: ServerEvent) => {
    if (event.type === type) {
      handler(event as EventOfType<Type>);
    }
  });
  useEffect(() => socket.addEventListener((event) => handleEvent(event)), [socket]);
}
