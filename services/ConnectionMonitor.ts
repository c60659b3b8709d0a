import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { type ApiClient, createApiClient } from '@/lib/api/client';
import { getBackoffDelayMs } from '@/lib/backoff';

/**
 * Drives TanStack Query's `onlineManager` and `focusManager`, which the whole app reads.
 * Online means that the server answers, not only that the phone has a network.
 */
export class ConnectionMonitor {
  private readonly api: ApiClient;
  private probeTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isStarted = false;

  constructor(apiUrl: string) {
    this.api = createApiClient({ baseUrl: apiUrl });
  }

  /** Returns a function that stops the monitor. */
  start(): () => void {
    this.isStarted = true;
    // NetInfo would otherwise poll a third-party host on iOS.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) {
        this.reportUnreachable();
      } else {
        this.probeIfOffline();
      }
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') {
        this.probeIfOffline();
      }
    });

    return () => {
      this.isStarted = false;
      clearTimeout(this.probeTimer);
      removeNetworkListener();
      appStateSubscription.remove();
    };
  }

  /** Goes offline, and probes the server until it answers. */
  reportUnreachable(): void {
    if (!this.isStarted) {
      return;
    }
    onlineManager.setOnline(false);
    clearTimeout(this.probeTimer);
    this.probeTimer = setTimeout(() => this.probeServer(), getBackoffDelayMs(this.failureCount));
  }

  probeIfOffline(): void {
    if (!onlineManager.isOnline()) {
      this.failureCount = 0;
      void this.probeServer();
    }
  }

  private async probeServer(): Promise<void> {
    clearTimeout(this.probeTimer);
    try {
      await this.api.GET('/readyz');
      this.failureCount = 0;
      onlineManager.setOnline(true);
    } catch {
      this.failureCount += 1;
      this.reportUnreachable();
    }
  }
}
