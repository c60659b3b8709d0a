import { createContext, type PropsWithChildren, useEffect, useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useRequiredContext } from '@/context/useRequiredContext';
import { NotificationStore } from '@/services/NotificationStore';

const NotificationContext = createContext<NotificationStore | null>(null);

export function NotificationProvider({ children }: PropsWithChildren) {
  const { pushClient } = useServices();
  const { storage } = useAccount();
  const [store] = useState(() => new NotificationStore(pushClient, storage));
  useEffect(() => store.start(), [store]);

  return <NotificationContext value={store}>{children}</NotificationContext>;
}

export function useNotificationStore(): NotificationStore {
  return useRequiredContext(NotificationContext, 'NotificationContext');
}
