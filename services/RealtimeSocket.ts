import { focusManager, onlineManager } from '@tanstack/react-query';

import type { ClientEvent, ServerEvent } from '@/lib/api/types';
import { getBackoffDelayMs } from '@/lib/backoff';
import { Store } from '@/lib/Store';

export const PING_INTERVAL_MS = 20_000;
export const REPLY_TIMEOUT_MS = 8_000;

const SESSION_END_REASONS: Record<number, 'expired' | 'suspended'> = {
  4401: 'expired',
  4403: 'suspended',
};

interface RealtimeSocketOptions {
  apiUrl: string;
  token: string;
  onSessionEnd(reason: 'expired' | 'suspended'): void;
  /** A failed handshake exposes no HTTP status, so the caller has to find out its cause. */
  onConnectFailure(): void;
}

export type SocketStatus = 'disconnected' | 'connected';

/** Keeps one connection to /ws while the app is online and in the foreground. */
export class RealtimeSocket extends Store<SocketStatus> {
  private readonly eventListeners = new Set<(event: ServerEvent) => void>();
  private webSocket: WebSocket | null = null;
  private failureCount = 0;
  /** One of: the reconnect delay, the idle time before a ping, or the wait for a reply. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: RealtimeSocketOptions) {
    super('disconnected');
  }

  /** Returns a function that disconnects for good. */
  start(): () => void {
    const updateConnection = () => {
      if (!onlineManager.isOnline() || !focusManager.isFocused()) {
        this.disconnect();
      } else if (this.webSocket === null) {
        this.connect();
      }
    };
    const removeOnlineListener = onlineManager.subscribe(updateConnection);
    const removeFocusListener = focusManager.subscribe(updateConnection);
    updateConnection();

    return () => {
      removeOnlineListener();
      removeFocusListener();
      this.disconnect();
    };
  }

  addEventListener(listener: (event: ServerEvent) => void): () => void {
    this.eventListeners.add(listener);
    return () => this.eventListeners.delete(listener);
  }

  /** Drops `event` while disconnected; a caller that needs delivery waits for the server's reply. */
  send(event: ClientEvent): void {
    if (this.getState() === 'connected') {
      this.webSocket?.send(JSON.stringify(event));
    }
  }

  private connect(): void {
    const { apiUrl, token } = this.options;
    this.webSocket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`, ['bearer', token]);
    this.webSocket.onmessage = ({ data }) => this.handleEvent(JSON.parse(data) as ServerEvent);
    this.webSocket.onclose = ({ code }) => this.handleClose(code);
    this.expectReply();
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    if (this.webSocket !== null) {
      this.webSocket.onmessage = null;
      this.webSocket.onclose = null;
      this.webSocket.close();
      this.webSocket = null;
      this.setState('disconnected');
    }
  }

  private handleEvent(event: ServerEvent): void {
    this.setTimer(PING_INTERVAL_MS, () => {
      this.expectReply();
      this.send({ type: 'ping' });
    });
    if (event.type === 'ready') {
      this.failureCount = 0;
      this.setState('connected');
    }
    this.eventListeners.forEach((listener) => listener(event));
  }

  private handleClose(code?: number): void {
    const wasConnected = this.getState() === 'connected';
    this.disconnect();

    const reason = code === undefined ? undefined : SESSION_END_REASONS[code];
    if (reason !== undefined) {
      this.options.onSessionEnd(reason);
      return;
    }
    this.setTimer(getBackoffDelayMs(this.failureCount), () => this.connect());
    this.failureCount += 1;
    if (!wasConnected) {
      this.options.onConnectFailure();
    }
  }

  /** A dead connection can stay open for minutes, so silence counts as a close. */
  private expectReply(): void {
    this.setTimer(REPLY_TIMEOUT_MS, () => this.handleClose());
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
