import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { fillFields } from '@/dev/testing/accountActions';
import { simulateAndroidBack } from '@/dev/testing/androidBack';
import { buildListing, buildUser, VIEWER } from '@/dev/testing/builders';
import { pressButton } from '@/dev/testing/pressControl';
import { createTestApp } from '@/dev/testing/renderApp';

async function openProfile(app = createTestApp()) {
  await app.launch();
  fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  await screen.findByRole('button', { name: 'Sign out' });
  return app;
}

const findSwitch = (name: string) => screen.findByRole('switch', { name });

test('the header counts the listings by status', async () => {
  const statuses = ['active', 'active', 'sold'] as const;
  const listings = statuses.map((status) => buildListing({ seller: VIEWER, status }));

  await openProfile(createTestApp({ listings }));

  expect(await screen.findByRole('button', { name: '2 active, 0 reserved, 1 sold' })).toBeVisible();
});

describe('the display name', () => {
  async function submitName(name: string) {
    await pressButton('Edit name');
    await fillFields({ 'Display name': name });
    await pressButton('Save');
  }

  test('changes in the header', async () => {
    await openProfile();

    await submitName(' Alexandra ');

    expect(await screen.findByRole('heading', { name: 'Alexandra' })).toBeVisible();
  });

  test('is discarded only after a question', async () => {
    await openProfile();
    const pressBack = simulateAndroidBack();
    await pressButton('Edit name');
    await fillFields({ 'Display name': 'Alexandra' });

    await pressBack();
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Alex R.' })).toBeVisible();
  });

  test('needs two characters', async () => {
    await openProfile();

    await submitName('A');

    expect(await screen.findByText('Use 2 to 30 characters')).toBeVisible();
  });

  test('stays in the field after a failed save', async () => {
    const { server } = await openProfile();
    server.setError('patch', '/me', 'internal');

    await submitName('Alexandra');

    expect(await screen.findByText('Something went wrong. Try again.')).toBeVisible();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Alexandra');
  });
});

describe('saved courses', () => {
  const createApp = (savedCourses: string[]) => createTestApp({ me: buildUser({ savedCourses }) });

  test('lose a removed course', async () => {
    const { data } = await openProfile(createApp(['CHM 113', 'MAT 265']));

    await pressButton('Remove CHM 113');

    await screen.findByText('CHM 113 removed');
    expect(data.me.savedCourses).toEqual(['MAT 265']);
  });

  test('regain a removed course by Undo', async () => {
    const { data } = await openProfile(createApp(['CHM 113']));
    await pressButton('Remove CHM 113');

    await pressButton('Undo');

    await waitFor(() => expect(data.me.savedCourses).toEqual(['CHM 113']));
  });

  test('offer no Add course at the limit', async () => {
    await openProfile(createApp(Array.from({ length: 10 }, (_, index) => `CHM 10${index}`)));

    expect(await screen.findByText(/maximum of 10/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add course' })).toBeNull();
  });
});

describe('a notification toggle', () => {
  test.each([
    ['Message notifications', 'notifyMessages'],
    ['Course alerts', 'notifyCourseAlerts'],
    ['Price drops', 'notifyPriceDrops'],
  ] as const)('%s saves %s', async (label, field) => {
    const { data } = await openProfile();

    fireEvent.press(await findSwitch(label));

    await waitFor(() => expect(data.me[field]).toBe(false));
  });

  test('moves before the server replies', async () => {
    const { server } = await openProfile();
    let sendReply = () => {};
    server.setHandler(
      'patch',
      '/me',
      () => new Promise((resolve) => (sendReply = () => resolve(buildUser()))),
    );

    fireEvent.press(await findSwitch('Course alerts'));

    expect(
      await screen.findByRole('switch', { name: 'Course alerts', checked: false }),
    ).toBeVisible();
    await act(async () => sendReply());
  });

  test('rolls back with a toast when the save fails', async () => {
    const { server } = await openProfile();
    server.setError('patch', '/me', 'internal');

    fireEvent.press(await findSwitch('Course alerts'));

    await screen.findByText('Something went wrong. Try again.');
    await waitFor(() =>
      expect(screen.getByRole('switch', { name: 'Course alerts' })).toBeChecked(),
    );
  });
});

describe('with notifications off in the system', () => {
  function createApp(permission: 'denied' | 'undetermined') {
    const app = createTestApp();
    app.device.permissions.notifications = permission;
    return app;
  }

  test('a refusal leads to Settings', async () => {
    const { device } = await openProfile(createApp('denied'));

    await pressButton('Open Settings');

    expect(device.openSettingsCount).toBe(1);
  });

  test('an unanswered permission can be granted in place', async () => {
    const { device } = await openProfile(createApp('undetermined'));

    await pressButton('Turn on');

    expect(device.permissions.notifications).toBe('granted');
  });

  test('the notice leaves on the return from Settings', async () => {
    const { device } = await openProfile(createApp('denied'));
    await screen.findByText('Notifications are off on this phone.');
    await act(async () => focusManager.setFocused(false));
    device.permissions.notifications = 'granted';

    await act(async () => focusManager.setFocused(true));

    expect(screen.queryByText('Notifications are off on this phone.')).toBeNull();
  });
});

test.each([
  ['Terms', 'https://dogear.test/terms'],
  ['Privacy', 'https://dogear.test/privacy'],
  ['Contact support', 'mailto:support@example.edu'],
])('%s opens %s', async (label, url) => {
  await openProfile();
  await screen.findByText('support@example.edu');

  await pressButton(label);

  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

test('Sign out works while the profile fails to load', async () => {
  const app = createTestApp();
  app.server.setError('get', '/me', 'internal');
  await openProfile(app);
  await screen.findByText('Couldn’t load this');

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign up' })).toBeVisible();
});

test('Welcome confirms a deleted account', async () => {
  await openProfile();
  await pressButton('Delete account');
  await fillFields({ 'Type DELETE to confirm': 'DELETE' });

  await pressButton('Delete account');

  expect(await screen.findByText('Your account was deleted.')).toBeVisible();
});
