import { useNotificationStore } from '@/context/NotificationContext';
import { useStore } from '@/context/useStore';

/** `permission` is undefined until the system has answered, and is read again on foreground. */
export function useNotificationPermission() {
  const store = useNotificationStore();
  const { permission } = useStore(store);
  return { permission, requestPermission: store.requestPermission };
}
