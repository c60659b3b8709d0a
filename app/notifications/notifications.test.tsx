import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillFields, submitSignIn } from '@/dev/testing/accountActions';
import { buildConversation, buildListing, buildUser, VIEWER } from '@/dev/testing/builders';
import { pressButton } from '@/dev/testing/pressControl';
import { createTestApp, renderApp } from '@/dev/testing/renderApp';

type TestApp = ReturnType<typeof createTestApp>;

const queryPrompt = () => screen.queryByRole('button', { name: 'Turn on notifications' });

async function launchUndetermined(options?: Parameters<typeof createTestApp>[0]) {
  const app = createTestApp(options);
  app.device.permissions.notifications = 'undetermined';
  await app.launch();
  return app;
}

async function saveCourse(code: string) {
  fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  await pressButton('Add course');
  await fillFields({ 'Course code': code });
  await pressButton('Save course');
  await screen.findByText(`${code} saved`);
}

async function signInFromWelcome() {
  await pressButton('Sign in');
  await submitSignIn();
}

function expectRegisteredTokens({ server }: TestApp, deviceTokens: string[]) {
  return waitFor(() =>
    expect(server.getRequests('post', '/me/devices').map(({ body }) => body)).toEqual(
      deviceTokens.map((deviceToken) => ({ deviceToken, platform: 'ios' })),
    ),
  );
}

describe('the device', () => {
  test('registers at launch before the permission is granted', async () => {
    const app = await launchUndetermined();

    await expectRegisteredTokens(app, ['test-device-token']);
  });

  test('registers at sign-in', async () => {
    const app = await renderApp({ isSignedIn: false });

    await signInFromWelcome();

    await expectRegisteredTokens(app, ['test-device-token']);
  });

  test('registers a rotated token', async () => {
    const app = await renderApp();
    await expectRegisteredTokens(app, ['test-device-token']);

    await act(async () => app.device.rotateDeviceToken('rotated-token'));

    await expectRegisteredTokens(app, ['test-device-token', 'rotated-token']);
  });

  test('registers when the connection returns', async () => {
    const app = createTestApp();
    app.server.isReachable = false;
    await app.launch();
    await screen.findByText('You’re offline');

    await app.setOnline(true);

    await expectRegisteredTokens(app, ['test-device-token']);
  });
});

test('the app icon badge follows the unread count', async () => {
  const { device, data, server } = await renderApp({
    conversations: [buildConversation({ unreadBuyer: 2 })],
  });
  await waitFor(() => expect(device.badgeCount).toBe(2));
  data.conversations = [];

  await act(async () =>
    server.emit({ type: 'user.visibility', userId: 'user-maya', isVisible: false }),
  );

  await waitFor(() => expect(device.badgeCount).toBe(0));
});

describe('the permission sheet', () => {
  test('stays closed at launch', async () => {
    await launchUndetermined({
      me: buildUser({ savedCourses: ['CHM 113'] }),
      listings: [buildListing()],
    });

    await screen.findByRole('button', { name: /^Organic Chemistry/ });

    expect(queryPrompt()).toBeNull();
  });

  test('leads to the system prompt after the first saved course', async () => {
    const { device } = await launchUndetermined();
    await saveCourse('CHM 113');

    await pressButton('Turn on notifications');

    expect(device.permissions.notifications).toBe('granted');
    expect(queryPrompt()).toBeNull();
  });

  test('remembers Not now after a restart', async () => {
    const { restart } = await launchUndetermined();
    await saveCourse('CHM 113');
    await pressButton('Not now');
    await restart();

    await saveCourse('MAT 265');

    expect(queryPrompt()).toBeNull();
  });

  test.each([
    ['a saved course', { me: buildUser({ savedCourses: ['CHM 113'] }) }],
    ['a listing', { listings: [buildListing({ seller: VIEWER })] }],
    ['a conversation', { conversations: [buildConversation()] }],
  ])('opens at a sign-in to an account with %s', async (_name, data) => {
    await launchUndetermined({ isSignedIn: false, ...data });

    await signInFromWelcome();

    expect(
      await screen.findByRole('heading', { name: 'Stay up to date on this phone' }),
    ).toBeVisible();
  });

  test('stays closed at a sign-in to a new account', async () => {
    const { server } = await launchUndetermined({ isSignedIn: false, listings: [buildListing()] });

    await signInFromWelcome();

    await waitFor(() => expect(server.getRequests('get', '/me/listings')).toHaveLength(1));
    await screen.findByRole('button', { name: /^Organic Chemistry/ });
    expect(queryPrompt()).toBeNull();
  });
});
