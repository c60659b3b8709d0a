import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { buildConversation, SELLER, VIEWER } from '@/dev/testing/builders';
import { postMessage } from '@/dev/testing/server/chatRoutes';
import { createTestServer } from '@/dev/testing/server/createTestServer';
import { createApiClient } from '@/lib/api/client';
import {
  getConversationListOptions,
  getConversationOptions,
  getMessageListOptions,
} from '@/services/chat/chatQueries';
import { getListedConversations } from '@/services/chat/conversationCache';
import { getCachedMessages } from '@/services/chat/messageCache';
import { startChatSync } from '@/services/chat/startChatSync';
import { createQueryClient } from '@/services/queryClient';
import { RealtimeSocket } from '@/services/RealtimeSocket';

const API_URL = 'https://dogear.test';
const cleanups: (() => void)[] = [];

afterEach(() => cleanups.splice(0).forEach((cleanup) => cleanup()));

/** A connected client that has the Messages list and one conversation open. */
async function startClient(messageCount: number) {
  const conversation = buildConversation();
  const backend = createTestServer({ conversations: [conversation] });
  const post = (count = 1) =>
    Array.from({ length: count }, () =>
      postMessage(backend, { conversationId: conversation.id, body: 'Private text' }),
    );
  post(messageCount);

  const api = createApiClient({ baseUrl: API_URL });
  const queryClient = createQueryClient();
  const socket = new RealtimeSocket({
    apiUrl: API_URL,
    token: 'token',
    onSessionEnd: jest.fn(),
    onConnectFailure: jest.fn(),
  });
  const list = new InfiniteQueryObserver(queryClient, getConversationListOptions(api));
  const detail = new QueryObserver(queryClient, getConversationOptions(api, conversation.id));
  const history = new InfiniteQueryObserver(
    queryClient,
    getMessageListOptions(api, conversation.id),
  );
  const unsubscribers = [detail.subscribe(jest.fn()), history.subscribe(jest.fn())];
  const closeConversation = () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  cleanups.push(
    startChatSync({ api, queryClient, userId: VIEWER.id }, socket),
    socket.start(),
    list.subscribe(jest.fn()),
    closeConversation,
  );
  const waitForIdle = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await waitForIdle();

  return {
    ...backend,
    conversation,
    queryClient,
    list,
    detail,
    history,
    post,
    closeConversation,
    waitForIdle,
    getSequences: () =>
      getCachedMessages(queryClient, conversation.id).map(({ sequence }) => sequence),
    dumpCache: () => JSON.stringify(queryClient.getQueriesData({})),
    postWithoutEvents(count: number) {
      const emit = jest.spyOn(backend.server, 'emit').mockReturnValue();
      post(count);
      emit.mockRestore();
    },
  };
}

/** Lets the server answer the next request, and holds its reply until `release` is called. */
function holdNextReply() {
  const sendRequest = globalThis.fetch;
  return new Promise<{ release(): void }>((onHeld) => {
    globalThis.fetch = async (...args: Parameters<typeof fetch>) => {
      globalThis.fetch = sendRequest;
      const response = await sendRequest(...args);
      await new Promise<void>((release) => onHeld({ release }));
      return response;
    };
  });
}

const countDown = (from: number, to: number) =>
  Array.from({ length: from - to + 1 }, (_, index) => from - index);

it('keeps a message that arrives during a refetch', async () => {
  const client = await startClient(2);
  const heldReply = holdNextReply();
  const refetch = client.history.refetch();
  const { release } = await heldReply;

  client.post();
  release();
  await refetch;

  expect(client.getSequences()).toEqual([3, 2, 1]);
});

it('keeps a message that arrives while an older page loads', async () => {
  const client = await startClient(25);
  const heldReply = holdNextReply();
  const olderPage = client.history.fetchNextPage();
  const { release } = await heldReply;

  client.post();
  release();
  await olderPage;

  expect(client.getSequences()).toEqual(countDown(26, 1));
});

it('keeps an unread count that changes during a refetch of the list', async () => {
  const client = await startClient(1);
  const heldReply = holdNextReply();
  const refetch = client.list.refetch();
  const { release } = await heldReply;

  client.post();
  release();
  await refetch;

  expect(getListedConversations(client.queryClient)).toMatchObject([
    { unreadBuyer: 2, lastSequence: 2 },
  ]);
});

it('fetches again when the socket becomes ready during an older request', async () => {
  const client = await startClient(1);
  const heldReply = holdNextReply();
  void client.history.refetch();
  const { release } = await heldReply;

  client.postWithoutEvents(1);
  client.server.emit({ type: 'ready' });
  release();

  await waitFor(() => expect(client.getSequences()).toEqual([2, 1]));
});

it('leaves no gap in the history after a long disconnection', async () => {
  const client = await startClient(3);
  client.postWithoutEvents(35);

  client.server.emit({ type: 'ready' });
  await client.waitForIdle();
  await client.history.fetchNextPage();

  expect(client.getSequences()).toEqual(countDown(38, 1));
});

it('fills the gap before a message that skips sequences', async () => {
  const client = await startClient(1);
  client.closeConversation();
  client.postWithoutEvents(2);

  client.post();

  await waitFor(() => expect(client.getSequences()).toEqual([4, 3, 2, 1]));
});

it('prefetches a new conversation with its messages', async () => {
  const client = await startClient(1);
  const id = 'new-conversation';
  client.data.conversations.push(buildConversation({ id }));

  postMessage(client, { conversationId: id, body: 'First' });

  await waitFor(() =>
    expect(getCachedMessages(client.queryClient, id)).toMatchObject([{ body: 'First' }]),
  );
});

it('removes a hidden user from the cache, even if a reply with them is in flight', async () => {
  const client = await startClient(1);
  const heldReply = holdNextReply();
  void client.history.refetch();
  const { release } = await heldReply;

  client.data.conversations = [];
  client.server.emit({ type: 'user.visibility', userId: SELLER.id, isVisible: false });
  release();
  await client.waitForIdle();

  expect(client.dumpCache()).not.toMatch(/Private text|Maya/);
});

it('restores the conversation of a user who becomes visible', async () => {
  const client = await startClient(1);
  client.server.emit({ type: 'user.visibility', userId: SELLER.id, isVisible: false });
  await client.waitForIdle();

  client.server.emit({ type: 'user.visibility', userId: SELLER.id, isVisible: true });

  await waitFor(() => expect(client.detail.getCurrentResult().data?.otherUser).toEqual(SELLER));
});

it('removes a conversation that answers not_found', async () => {
  const client = await startClient(1);
  client.data.conversations = [];

  await client.detail.refetch();

  expect(client.dumpCache()).not.toMatch(/Private text|Maya/);
});

it('removes an unobserved conversation that has left the list', async () => {
  const client = await startClient(1);
  client.closeConversation();
  client.data.conversations = [];

  await client.list.refetch();

  expect(client.dumpCache()).not.toMatch(/Private text|Maya/);
});
