import { focusManager } from '@tanstack/react-query';

import { Store } from '@/lib/Store';
import type { PermissionStatus, PushClient } from '@/services/device/types';
import type { AccountStorage } from '@/services/storage/AccountStorage';

const STORAGE_KEY = 'notificationPrompt.v1';

export type PromptReason = 'publish' | 'message' | 'course' | 'signIn';

interface NotificationState {
  /** Undefined until the system has answered. */
  permission?: PermissionStatus;
  /** Set while the sheet that precedes the system prompt is open. */
  promptReason?: PromptReason;
}

/** The system's notification permission, and the app's one request for it per account. */
export class NotificationStore extends Store<NotificationState> {
  private isPromptRequested = false;

  constructor(
    private readonly pushClient: PushClient,
    private readonly storage: AccountStorage,
  ) {
    super({});
  }

  /** Reads the permission now and on each foreground. Returns a function that stops. */
  start(): () => void {
    void this.refreshPermission();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) {
        void this.refreshPermission();
      }
    });
  }

  async canShowPrompt(): Promise<boolean> {
    const [permission, isAnswered] = await Promise.all([
      this.pushClient.getPermission(),
      this.storage.read<boolean>(STORAGE_KEY).catch(() => false),
    ]);
    return permission === 'undetermined' && !isAnswered;
  }

  readonly requestPrompt = (promptReason: PromptReason): void => {
    if (this.isPromptRequested) {
      return;
    }
    this.isPromptRequested = true;
    void this.canShowPrompt().then((canShow) => {
      if (canShow) {
        this.setState({ ...this.getState(), promptReason });
      }
    });
  };

  readonly closePrompt = (): void => {
    this.setState({ ...this.getState(), promptReason: undefined });
    // If this write fails, the next launch may ask again.
    this.storage.write(STORAGE_KEY, true).catch(() => undefined);
  };

  /** Shows the system prompt. */
  readonly requestPermission = async (): Promise<void> => {
    this.closePrompt();
    this.setPermission(await this.pushClient.requestPermission());
  };

  private async refreshPermission(): Promise<void> {
    this.setPermission(await this.pushClient.getPermission());
  }

  private setPermission(permission: PermissionStatus): void {
    this.setState({ ...this.getState(), permission });
  }
}
