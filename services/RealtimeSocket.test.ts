import { focusManager, onlineManager } from '@tanstack/react-query';

import { createTestServer } from '@/dev/testing/server/createTestServer';
import { PING_INTERVAL_MS, RealtimeSocket, REPLY_TIMEOUT_MS } from '@/services/RealtimeSocket';

let stopSocket;

async function startSocket() {
  const { server } = createTestServer();
  const callbacks = { onSessionEnd: jest.fn(), onConnectFailure: jest.fn() };
  const socket = new RealtimeSocket({ apiUrl: 'https://dogear.test', token: 't', ...callbacks });
  stopSocket = socket.start();
  await jest.advanceTimersByTimeAsync(0);
  return { server, socket, ...callbacks };
}

beforeEach(() => {
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
});

afterEach(() => stopSocket());

it('reconnects after the connection drops', async () => {
  const { server, socket } = await startSocket();

  server.closeSockets();
  expect(socket.getState()).toBe('disconnected');
  await jest.advanceTimersByTimeAsync(500);

  expect(socket.getState()).toBe('connected');
});

it('waits longer after each failed attempt', async () => {
  const { server, onConnectFailure } = await startSocket();
  server.isReachable = false;

  server.closeSockets();
  await jest.advanceTimersByTimeAsync(15_500);

  expect(onConnectFailure.mock.calls.length).toBeGreaterThanOrEqual(5);
  expect(onConnectFailure.mock.calls.length).toBeLessThanOrEqual(6);
});

it('drops a connection that does not answer a ping', async () => {
  const { server, socket } = await startSocket();
  server.isReachable = false;

  await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS + REPLY_TIMEOUT_MS);

  expect(socket.getState()).toBe('disconnected');
});

it('keeps a connection that answers its pings', async () => {
  const { server } = await startSocket();
  const [firstConnection] = server.sockets;

  await jest.advanceTimersByTimeAsync(5 * PING_INTERVAL_MS);

  expect(server.sockets.has(firstConnection)).toBe(true);
});

it('disconnects in the background', async () => {
  const { server } = await startSocket();

  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.sockets.size).toBe(0);
});

it('connects again in the foreground', async () => {
  const { socket } = await startSocket();
  focusManager.setFocused(false);

  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(socket.getState()).toBe('connected');
});

it.each([
  [4401, 'expired'],
  [4403, 'suspended'],
])('reports close code %i as an %s session and stays closed', async (code, reason) => {
  const { server, socket, onSessionEnd } = await startSocket();

  server.closeSockets(code);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(onSessionEnd).toHaveBeenCalledWith(reason);
  expect(socket.getState()).toBe('disconnected');
});
