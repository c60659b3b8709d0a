import { buildMessage } from '@/dev/testing/builders';
import type { ClientEvent, Schemas, ServerEvent } from '@/lib/api/types';
import type { QueuedMessage } from '@/lib/chat/queuedMessage';
import { SendQueue } from '@/services/chat/SendQueue';
import type { SocketStatus } from '@/services/RealtimeSocket';

/** A `SendQueue` whose socket and storage a test drives by hand. It needs Jest's fake timers. */
export function createQueueHarness() {
  const listeners = new Set<(event: ServerEvent) => void>();
  /** Frames that the queue sent, oldest first. */
  const frames: Schemas['MessageSendEvent'][] = [];
  let status: SocketStatus = 'connected';
  let storedJson = '[]';

  const socket = {
    getState: () => status,
    send: (event: ClientEvent) => void (event.type === 'message.send' && frames.push(event)),
    addEventListener(listener: (event: ServerEvent) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  const storage = {
    read: jest.fn(async () => JSON.parse(storedJson)),
    write: jest.fn(async (_key: string, value: unknown) => {
      storedJson = JSON.stringify(value);
    }),
  };
  let queue = new SendQueue(socket, storage);
  let stopQueue = queue.start();

  const emit = (event: ServerEvent) => listeners.forEach((listener) => listener(event));

  return {
    frames,
    storage,
    getQueue: () => queue,
    getSentIds: () => frames.map(({ clientId }) => clientId),
    getStoredMessages: (): QueuedMessage[] => JSON.parse(storedJson),
    enqueue: (clientId: string) =>
      queue.enqueue({
        clientId,
        conversationId: 'conversation',
        content: { kind: 'text', body: clientId },
        createdAt: new Date().toISOString(),
      }),
    acknowledge(clientId: string) {
      const message = buildMessage({ conversationId: 'conversation', sequence: 1, clientId });
      emit({ type: 'message.ack', clientId, id: message.id, message });
    },
    refuse: (clientId: string, code: Schemas['ErrorCode'], retryAfterSeconds?: number) =>
      emit({ type: 'error', code, message: code, clientId, retryAfterSeconds }),
    disconnect() {
      status = 'disconnected';
    },
    connect() {
      status = 'connected';
      emit({ type: 'ready' });
    },
    /** Replaces the queue with one that has only the stored state. */
    async restart() {
      stopQueue();
      queue = new SendQueue(socket, storage);
      stopQueue = queue.start();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
