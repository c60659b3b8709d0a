import { act, screen } from '@testing-library/react-native';

import { submitSignIn } from '@/dev/testing/accountActions';
import { buildConversation, buildListing, buildMessage } from '@/dev/testing/builders';
import { pressButton } from '@/dev/testing/pressControl';
import { createTestApp } from '@/dev/testing/renderApp';

const MESSAGE_BODY = 'Is Tuesday good?';
const LISTING_NOTES = 'No highlighting';

function createApp({ isSignedIn = true } = {}) {
  const conversation = buildConversation({ lastSequence: 1 });
  const listing = buildListing({ notes: LISTING_NOTES });
  const app = createTestApp({
    isSignedIn,
    listings: [listing],
    conversations: [buildConversation(), conversation],
    messages: [buildMessage({ conversationId: conversation.id, sequence: 1, body: MESSAGE_BODY })],
  });
  const tapMessage = () => act(async () => app.device.fireTap({ conversationId: conversation.id }));
  return { ...app, listing, conversation, tapMessage };
}

const findSelectedTab = (name: string | RegExp) =>
  screen.findByRole('tab', { name, selected: true });

describe('a message notification', () => {
  test('opens its conversation in a running app', async () => {
    const { launch, tapMessage } = createApp();
    await launch();

    await tapMessage();

    expect(await screen.findByText(MESSAGE_BODY)).toBeVisible();
  });

  test('launches a killed app with Back leading to Messages', async () => {
    const { launch, device, conversation } = createApp();
    device.fireTap({ conversationId: conversation.id });
    await launch();
    await screen.findByText(MESSAGE_BODY);

    await pressButton('Back');

    expect(await findSelectedTab(/^Messages/)).toBeVisible();
  });

  test('stacks its conversation once when tapped twice', async () => {
    const { launch, tapMessage } = createApp();
    await launch();
    await tapMessage();
    await screen.findByText(MESSAGE_BODY);
    await tapMessage();

    await pressButton('Back');

    expect(await findSelectedTab(/^Messages/)).toBeVisible();
  });

  test('does not open again at the next launch', async () => {
    const { launch, restart, tapMessage } = createApp();
    await launch();
    await tapMessage();
    await screen.findByText(MESSAGE_BODY);

    await restart();

    await screen.findByRole('button', { name: /^Organic Chemistry/ });
    expect(await findSelectedTab('Browse')).toBeVisible();
  });

  test('opens offline, on the conversation’s own offline state', async () => {
    const { launch, setOnline, tapMessage } = createApp();
    await launch();
    await setOnline(false);

    await tapMessage();

    expect(await screen.findByRole('button', { name: 'Back' })).toBeVisible();
  });

  test('survives a restart while signed out and opens after sign-in', async () => {
    const { launch, restart, tapMessage } = createApp({ isSignedIn: false });
    await launch();
    await tapMessage();
    await restart();
    await screen.findByText('Sign in to open your conversation.');

    await submitSignIn();

    expect(await screen.findByText(MESSAGE_BODY)).toBeVisible();
  });

  test('waits for a new sign-in when the stored session has expired', async () => {
    const { launch, server, device, conversation } = createApp();
    const restoreRoute = server.setError('get', '/conversations/{id}', 'unauthorized');
    device.fireTap({ conversationId: conversation.id });
    await launch();
    await screen.findByText('Sign in to open your conversation.');
    restoreRoute();

    await submitSignIn();

    expect(await screen.findByText(MESSAGE_BODY)).toBeVisible();
  });

  test('gives another account Browse and a notice', async () => {
    const { launch, data, tapMessage } = createApp({ isSignedIn: false });
    await launch();
    await tapMessage();
    data.conversations = [];

    await submitSignIn();

    expect(
      await screen.findByText('That conversation isn’t available on this account.'),
    ).toBeVisible();
    expect(await findSelectedTab('Browse')).toBeVisible();
  });
});

test('a course alert opens its listing', async () => {
  const { launch, device, listing } = createApp();
  await launch();

  await act(async () => device.fireTap({ listingId: listing.id }));

  expect(await screen.findByText(LISTING_NOTES)).toBeVisible();
});

test('a shared link opens its listing after sign-in', async () => {
  const { launch, openLink, listing } = createApp({ isSignedIn: false });
  await launch();
  await openLink(`https://dogear.test/l/${listing.id}`);
  await screen.findByText('Sign in to see this book.');

  await submitSignIn();

  expect(await screen.findByText(LISTING_NOTES)).toBeVisible();
});
