import { focusManager, onlineManager } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/client';
import type { PushClient } from '@/services/device/types';

/**
 * Keeps the device token bound to the session of `api`, whatever the notification permission is,
 * so that turning it on in Settings needs no launch. Returns a function that stops.
 */
export function startDeviceRegistration(pushClient: PushClient, api: ApiClient): () => void {
  let registeredToken: string | undefined;
  let lastAttempt = Promise.resolve();
  let isStopped = false;

  async function registerDevice(): Promise<void> {
    const device = await pushClient.getDevice();
    if (device !== null && device.deviceToken !== registeredToken && !isStopped) {
      await api.POST('/me/devices', { body: device });
      registeredToken = device.deviceToken;
    }
  }

  /** Attempts run in order, so the newest token is sent last. The next trigger retries a failure. */
  function queueRegistration(): void {
    lastAttempt = lastAttempt.then(registerDevice).catch(() => undefined);
  }

  const unsubscribers = [
    pushClient.addDeviceListener(queueRegistration),
    onlineManager.subscribe((isOnline) => isOnline && queueRegistration()),
    focusManager.subscribe((isFocused) => isFocused && queueRegistration()),
  ];
  queueRegistration();

  return () => {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
