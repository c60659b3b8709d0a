import type { TestServer } from '@/dev/testing/server/TestServer';
import type { ClientEvent, ServerEvent } from '@/lib/api/types';

/** The part of `WebSocket` that the app uses, connected to a `TestServer`. */
export class TestSocket {
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(private readonly server: TestServer) {
    void Promise.resolve().then(() => this.finishHandshake());
  }

  send(data: string): void {
    const event = JSON.parse(data) as ClientEvent;
    void Promise.resolve().then(() => this.handleClientEvent(event));
  }

  close(): void {
    this.server.sockets.delete(this);
  }

  emit(event: ServerEvent): void {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  closeFromServer(code: number): void {
    this.close();
    this.onclose?.({ code });
  }

  private finishHandshake(): void {
    if (!this.server.isReachable) {
      this.closeFromServer(1006);
    } else if (this.onmessage !== null) {
      this.server.sockets.add(this);
      this.emit({ type: 'ready' });
    }
  }

  private handleClientEvent(event: ClientEvent): void {
    if (!this.server.isReachable) {
      return;
    }
    if (event.type === 'ping') {
      this.emit({ type: 'pong' });
    } else {
      this.server.onMessageSend?.(event, this);
    }
  }
}
