// Phones hold data in these formats for good. Never edit the fixture: a new format takes a new
// key, a migration that keeps these tests passing, and a fixture of its own.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildConversation, SELLER, VIEWER } from '@/dev/testing/builders';
import { findCard } from '@/dev/testing/listingGrid';
import { pressButton } from '@/dev/testing/pressControl';
import { createTestApp } from '@/dev/testing/renderApp';
import { openSellTab } from '@/dev/testing/sellActions';
import fixture from '@/dev/testing/storedFormatsV1.json';
import { NotificationStore } from '@/services/NotificationStore';
import { AccountStorage, STORAGE_KEYS } from '@/services/storage/AccountStorage';

const STORED_AT = new Date('2027-01-11T10:05:00Z');

beforeEach(() => jest.setSystemTime(STORED_AT));

/** A phone that holds the fixture's session, and its other values whose key ends in `keys`. */
async function createAppWith(...keys: string[]) {
  const conversations = [buildConversation({ id: 'conversation-stored' })];
  const app = createTestApp({ isSignedIn: false, conversations });
  const selectEntries = (values: object): [string, string][] =>
    Object.entries(values)
      .filter(([storedKey]) => ['session.v1', ...keys].some((key) => storedKey.endsWith(key)))
      .map(([storedKey, value]) => [storedKey, JSON.stringify(value)]);

  selectEntries(fixture.tokenStore).forEach((entry) => app.device.tokens.set(...entry));
  await AsyncStorage.multiSet(selectEntries(fixture.asyncStorage));
  return app;
}

async function launchWith(...keys: string[]) {
  const app = await createAppWith(...keys);
  await app.launch();
  return app;
}

it.each(STORAGE_KEYS)('has a fixture for %s', (key) => {
  expect(Object.keys(fixture.asyncStorage)).toContain(`account.${VIEWER.id}.${key}`);
});

it('restores a stored session', async () => {
  await launchWith();

  expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
});

it('delivers a stored sign-out', async () => {
  const { server } = await launchWith('pendingLogouts.v1');

  await waitFor(() => expect(server.getRequests('post', '/auth/logout')).toHaveLength(1));
});

it('opens a stored notification target', async () => {
  await launchWith('pendingTarget.v1');

  expect(await screen.findByRole('heading', { name: 'Maya O.' })).toBeOnTheScreen();
});

it('sends the pending messages of a stored send queue', async () => {
  const { data } = await launchWith('sendQueue.v1');

  await waitFor(() =>
    expect(data.messages).toMatchObject([
      { clientId: 'client-text', conversationId: 'conversation-stored', body: 'Tuesday?' },
      { kind: 'meetup', meetupSpot: 'Student Union', meetupAt: '2027-01-12T20:00:00.000Z' },
    ]),
  );
});

it('shows the failed message of a stored send queue', async () => {
  await launchWith('sendQueue.v1', 'pendingTarget.v1');

  expect(await screen.findByText('Still there?')).toBeOnTheScreen();
  expect(screen.getByText('You can’t message this person.')).toBeOnTheScreen();
});

it('fills the composer from a stored composer draft', async () => {
  await launchWith('composerDrafts.v1', 'pendingTarget.v1');

  expect(await screen.findByDisplayValue('Is it the 8th')).toBeOnTheScreen();
});

it('publishes every field of a stored draft', async () => {
  const { server } = await launchWith('draft.v1');
  await openSellTab();

  await pressButton('Publish');

  await waitFor(() => expect(server.getRequests('post', '/listings')).toHaveLength(1));
  expect(server.getRequests('post', '/listings')[0].body).toEqual({
    clientId: 'client-draft',
    photoKeys: [expect.any(String)],
    title: 'Organic Chemistry',
    courseCodes: ['CHM 113', 'CHM 114'],
    condition: 'like_new',
    priceDollars: 40,
    isbn: '9780134042282',
    authors: 'Bruice',
    edition: '8',
    accessCode: 'unused',
    notes: 'No highlighting',
  });
});

it('deletes the files of a stored edit', async () => {
  const app = await createAppWith('editPhotos.v1');
  app.device.photos.set('edit.jpg', 'file:///picker/photo.jpg');

  await app.launch();

  await waitFor(() => expect(app.device.photos.size).toBe(0));
});

it('offers a stored recent search', async () => {
  await launchWith('recentSearches.v1');

  fireEvent(await screen.findByLabelText('Search books'), 'focus');

  expect(await screen.findByText('linear algebra')).toBeOnTheScreen();
});

it('respects a stored answer to the notification prompt', async () => {
  await createAppWith('notificationPrompt.v1');
  const pushClient = { getPermission: async () => 'undetermined' };

  const store = new NotificationStore(pushClient, new AccountStorage(VIEWER.id));

  expect(await store.canShowPrompt()).toBe(false);
});

it.each([
  ['message-meetup', 0],
  ['message-other', 1],
])('with a stored dismissal, asks whether %s sold %i times', async (messageId, promptCount) => {
  const app = await createAppWith('dismissedSoldPrompts.v1', 'pendingTarget.v1');
  Object.assign(app.data.conversations[0], {
    buyerId: SELLER.id,
    sellerId: VIEWER.id,
    acceptedMeetup: { messageId, meetupSpot: 'Student Union', meetupAt: '2027-01-10T20:00:00Z' },
  });

  await app.launch();
  await screen.findByRole('heading', { name: 'Maya O.' });
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(screen.queryAllByText('Did the book sell?')).toHaveLength(promptCount);
});

it('erases the account after a stored deletion request', async () => {
  const app = await createAppWith('unconfirmedDeletion.v1', 'draft.v1');
  app.server.setError('get', '/me', 'unauthorized');

  await app.launch();

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});

it('shows Browse from a stored query cache while offline', async () => {
  const app = await createAppWith('queryCache.v1');
  app.server.isReachable = false;

  await app.launch();

  expect(await findCard('Calculus')).toBeOnTheScreen();
});
