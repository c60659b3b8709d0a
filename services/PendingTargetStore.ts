import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Linking from 'expo-linking';

import { type LinkTarget, parseLink } from '@/lib/links';
import { Store } from '@/lib/Store';
import type { NotificationTarget, PushClient } from '@/services/device/types';

const STORAGE_KEY = 'pendingTarget.v1';

interface PendingTargets {
  /** A conversation or listing. It waits for a session and survives a restart. */
  content: NotificationTarget | null;
  /** An e-mailed link. It opens at once, and its token is never stored. */
  mailLink: Exclude<LinkTarget, NotificationTarget> | null;
}

/**
 * Holds what a link or a notification tap asked for until the navigator opens it. After a storage
 * failure, the target lasts as long as the app runs.
 */
export class PendingTargetStore extends Store<PendingTargets> {
  constructor(
    private readonly pushClient: PushClient,
    private readonly linkPrefixes: string[],
  ) {
    super({ content: null, mailLink: null });
  }

  /** Returns a function that stops listening. */
  start(): () => void {
    this.restoreContent().catch(() => undefined);
    void Linking.getInitialURL().then((url) => this.handleUrl(url));
    const urlSubscription = Linking.addEventListener('url', ({ url }) => this.handleUrl(url));
    const removeTapListener = this.pushClient.addTapListener((target) => this.setContent(target));

    return () => {
      urlSubscription.remove();
      removeTapListener();
    };
  }

  clearContent(): void {
    this.setState({ ...this.getState(), content: null });
    AsyncStorage.removeItem(STORAGE_KEY).catch(() => undefined);
  }

  clearMailLink(): void {
    this.setState({ ...this.getState(), mailLink: null });
  }

  private handleUrl(url: string | null): void {
    const target = url === null ? null : parseLink(url, this.linkPrefixes);
    if (target === null) {
      return;
    }
    if ('activationToken' in target || 'resetToken' in target) {
      this.setState({ ...this.getState(), mailLink: target });
    } else {
      this.setContent(target);
    }
  }

  private setContent(content: NotificationTarget): void {
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(content)).catch(() => undefined);
    this.setState({ ...this.getState(), content });
  }

  private async restoreContent(): Promise<void> {
    const json = await AsyncStorage.getItem(STORAGE_KEY);
    if (json !== null && this.getState().content === null) {
      this.setState({ ...this.getState(), content: JSON.parse(json) as NotificationTarget });
    }
  }
}
