import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildConversation, SELLER, VIEWER } from '@/dev/testing/builders';
import { readQueryCache } from '@/dev/testing/readQueryCache';
import { createTestApp, renderApp } from '@/dev/testing/renderApp';
import { createChatApp, openConversation, openMessagesTab } from '@/dev/testing/renderConversation';

it('shows the empty state', async () => {
  await renderApp();

  await openMessagesTab();

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

it('prefixes the preview of an own message', async () => {
  await createChatApp([{ senderId: VIEWER.id, body: 'See you\nthere!' }]).launch();

  await openMessagesTab();

  expect(await screen.findByText('You: See you there!')).toBeOnTheScreen();
});

it('moves a conversation to the top and marks it unread when a message arrives', async () => {
  const app = createChatApp([{ senderId: VIEWER.id, createdAt: '2026-01-01T12:00:00Z' }]);
  const otherUser = { ...SELLER, id: 'user-leo', displayName: 'Leo T.' };
  app.data.conversations.unshift(
    buildConversation({ otherUser, lastMessageAt: '2026-01-02T12:00:00Z' }),
  );
  await app.launch();
  await openMessagesTab();
  await screen.findByText('Leo T.');

  await app.receiveMessage({ body: 'Still available' });

  await screen.findByRole('button', { name: /1 unread, Still available/ });
  // FlashList recycles rows, so their order in the tree is not their order on screen.
  const list = screen.UNSAFE_getAllByType(FlashList).at(-1);
  expect(list?.props.data[0].id).toBe(app.conversation.id);
  expect(screen.getByRole('tab', { name: /Messages.*1/ })).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const conversations = Array.from({ length: 21 }, () => buildConversation());
  const { server } = await renderApp({ conversations });
  await openMessagesTab();

  fireEvent(await screen.findByTestId('conversation-list'), 'endReached');

  await waitFor(() =>
    expect(server.getRequests('get', '/conversations').at(-1)?.query).toEqual({ cursor: '20' }),
  );
});

it('refetches on pull to refresh', async () => {
  const app = createChatApp([{ body: 'Old preview' }]);
  await app.launch();
  await openMessagesTab();
  await screen.findByText('Old preview');
  app.conversation.lastMessagePreview = 'New preview';

  await act(async () =>
    screen.getByTestId('conversation-list').props.refreshControl.props.onRefresh(),
  );

  expect(await screen.findByText('New preview')).toBeOnTheScreen();
});

it('recovers from a load error with Retry', async () => {
  const app = createTestApp({ conversations: [buildConversation()] });
  const restoreRoute = app.server.setError('get', '/conversations', 'internal');
  await app.launch();
  await openMessagesTab();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  restoreRoute();

  fireEvent.press(retryButton);

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

it('opens a conversation that was never viewed after an offline cold start', async () => {
  const app = createChatApp([{ body: 'Prefetched text' }, { body: 'Latest text' }]);
  await app.launch();
  await waitFor(async () => expect(await readQueryCache()).toContain('Prefetched text'));
  app.server.isReachable = false;

  await app.restart();
  await openConversation();

  expect(await screen.findByText('Prefetched text')).toBeOnTheScreen();
});

it('removes a hidden user from the list and the device cache', async () => {
  const app = createChatApp([{ body: 'Private text' }]);
  await app.launch();
  await openMessagesTab();
  await waitFor(async () => expect(await readQueryCache()).toContain('Private text'));
  app.data.conversations = [];

  act(() => app.server.emit({ type: 'user.visibility', userId: SELLER.id, isVisible: false }));

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  await waitFor(async () => expect(await readQueryCache()).not.toContain('Private text'));
});
