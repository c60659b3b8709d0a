import { useEffect } from 'react';

import { NotificationPromptSheet } from '@/app/notifications/NotificationPromptSheet';
import { usePromptAfterSignIn } from '@/app/notifications/usePromptAfterSignIn';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useInbox } from '@/hooks/useInbox';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { startDeviceRegistration } from '@/services/deviceRegistration';

/** Registers the device, keeps the app icon badge current and hosts the permission sheet. */
export function NotificationEffects() {
  const { pushClient } = useServices();
  const { api } = useAccount();
  const { permission } = useNotificationPermission();
  const unreadCount = useInbox().data?.unreadCount;

  useEffect(() => startDeviceRegistration(pushClient, api), [pushClient, api]);

  // iOS ignores a badge count that is set without the permission.
  useEffect(() => {
    if (unreadCount !== undefined && permission === 'granted') {
      void pushClient.setBadgeCount(unreadCount);
    }
  }, [permission, pushClient, unreadCount]);

  usePromptAfterSignIn();

  return <NotificationPromptSheet />;
}
