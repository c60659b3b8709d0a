import type { Schemas, ServerEvent } from '@/lib/api/types';
import { getBackoffDelayMs } from '@/lib/backoff';
import type { QueuedMessage } from '@/lib/chat/queuedMessage';
import { Store } from '@/lib/Store';
import type { RealtimeSocket } from '@/services/RealtimeSocket';
import type { AccountStorage } from '@/services/storage/AccountStorage';

export const ACK_TIMEOUT_MS = 10_000;
/** A message that keeps causing `internal` fails, so that it cannot block the queue forever. */
export const MAX_INTERNAL_ERROR_COUNT = 8;

const STORAGE_KEY = 'sendQueue.v1';

interface SendQueueState {
  /** Oldest first. */
  messages: QueuedMessage[];
  isRateLimited: boolean;
}

/**
 * Delivers each message once and in order. Only the oldest is in flight, because the server could
 * refuse one frame with a retryable error and store the next.
 */
export class SendQueue extends Store<SendQueueState> {
  private readonly unsavedClientIds = new Set<string>();
  private lastStorageTask: Promise<unknown>;
  /** The message that awaits its ack or the end of a retry delay. */
  private activeClientId?: string;
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isStarted = false;
  private isRestored = false;

  constructor(
    private readonly socket: Pick<RealtimeSocket, 'addEventListener' | 'getState' | 'send'>,
    private readonly storage: Pick<AccountStorage, 'read' | 'write'>,
  ) {
    super({ messages: [], isRateLimited: false });
    // The next write repeats a failed read.
    this.lastStorageTask = this.restoreMessages().catch(() => undefined);
  }

  /** Returns a function that stops sending. */
  start(): () => void {
    this.isStarted = true;
    const removeListener = this.socket.addEventListener((event) => this.handleEvent(event));
    this.restartSending();

    return () => {
      this.isStarted = false;
      clearTimeout(this.timer);
      removeListener();
    };
  }

  /** Rejects if the device cannot store `message`; it is still sent while the app runs. */
  async enqueue(message: QueuedMessage): Promise<void> {
    this.unsavedClientIds.add(message.clientId);
    try {
      await this.saveMessages([...this.getMessagesExcept(message.clientId), message]);
    } finally {
      this.unsavedClientIds.delete(message.clientId);
      this.sendNext();
    }
  }

  /** Moves a failed message to the end of the queue. */
  async retry(clientId: string): Promise<void> {
    const message = this.findMessage(clientId);
    if (message?.errorCode !== undefined) {
      await this.enqueue({ ...message, errorCode: undefined });
    }
  }

  async discard(clientId: string): Promise<void> {
    if (this.findMessage(clientId)?.errorCode !== undefined) {
      await this.saveMessages(this.getMessagesExcept(clientId));
    }
  }

  private async restoreMessages(): Promise<void> {
    const stored = (await this.storage.read<QueuedMessage[]>(STORAGE_KEY)) ?? [];
    this.isRestored = true;
    if (stored.length > 0) {
      this.setState({ ...this.getState(), messages: [...stored, ...this.getState().messages] });
      this.sendNext();
    }
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === 'ready') {
      this.restartSending();
    } else if (event.type === 'message.ack' && this.findMessage(event.clientId)) {
      this.settleMessage(event.clientId, this.getMessagesExcept(event.clientId));
    } else if (event.type === 'error' && event.clientId && event.clientId === this.activeClientId) {
      this.handleError(event.clientId, event);
    }
  }

  private handleError(clientId: string, { code, retryAfterSeconds }: Schemas['ErrorEvent']): void {
    const backoffMs = getBackoffDelayMs(this.failureCount);
    if (code === 'rate') {
      this.setState({ ...this.getState(), isRateLimited: true });
      this.scheduleResend(retryAfterSeconds ? retryAfterSeconds * 1000 : backoffMs);
    } else if (code === 'unavailable') {
      this.failureCount += 1;
      this.scheduleResend(backoffMs);
    } else if (code === 'internal' && this.failureCount < MAX_INTERNAL_ERROR_COUNT) {
      this.failureCount += 1;
      this.scheduleResend(backoffMs);
    } else if (code !== 'unauthorized') {
      // After `unauthorized` the session ends, and the message waits for the next sign-in.
      const messages = this.getState().messages.map((message) =>
        message.clientId === clientId ? { ...message, errorCode: code } : message,
      );
      this.settleMessage(clientId, messages);
    }
  }

  private settleMessage(clientId: string, messages: QueuedMessage[]): void {
    // If this write fails, the next launch resends the message and gets the same reply.
    this.saveMessages(messages).catch(() => undefined);
    if (clientId === this.activeClientId) {
      this.failureCount = 0;
      this.restartSending();
    }
  }

  private restartSending(): void {
    clearTimeout(this.timer);
    this.activeClientId = undefined;
    if (this.getState().isRateLimited) {
      this.setState({ ...this.getState(), isRateLimited: false });
    }
    this.sendNext();
  }

  private sendNext(): void {
    const message = this.getState().messages.find(({ errorCode }) => errorCode === undefined);
    const isIdle = this.isStarted && this.activeClientId === undefined;
    const isSaved = message !== undefined && !this.unsavedClientIds.has(message.clientId);
    if (isIdle && isSaved && this.socket.getState() === 'connected') {
      const { clientId, conversationId, content } = message;
      this.activeClientId = clientId;
      this.scheduleResend(ACK_TIMEOUT_MS);
      this.socket.send({ type: 'message.send', clientId, conversationId, ...content });
    }
  }

  private scheduleResend(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.restartSending(), delayMs);
  }

  /** Writes run one after another, and never before the stored messages are read. */
  private saveMessages(messages: QueuedMessage[]): Promise<void> {
    this.setState({ ...this.getState(), messages });
    const task = this.lastStorageTask.then(async () => {
      if (!this.isRestored) {
        await this.restoreMessages();
      }
      await this.storage.write(STORAGE_KEY, this.getState().messages);
    });
    this.lastStorageTask = task.catch(() => undefined);
    return task;
  }

  private findMessage(clientId: string): QueuedMessage | undefined {
    return this.getState().messages.find((message) => message.clientId === clientId);
  }

  private getMessagesExcept(clientId: string): QueuedMessage[] {
    return this.getState().messages.filter((message) => message.clientId !== clientId);
  }
}
