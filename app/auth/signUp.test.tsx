import { screen, userEvent } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { fillFields } from '@/dev/testing/accountActions';
import { pressButton } from '@/dev/testing/pressControl';
import { renderApp } from '@/dev/testing/renderApp';

const VALID_FIELDS = {
  'University e-mail': 'maya@example.edu',
  'Display name': 'Maya O.',
  Password: 'bookshelf42',
  'Confirm password': 'bookshelf42',
};

async function openSignUp(fields = {}) {
  const app = await renderApp({ isSignedIn: false });
  await pressButton('Sign up');
  await fillFields({ ...VALID_FIELDS, ...fields });
  return app;
}

/** Moves the wall clock and no timer, as a stay in another app does. */
function advanceWallClock(seconds: number) {
  const getNow = Date.now;
  Date.now = () => getNow() + seconds * 1000;
}

const getSubmitButton = () => screen.getByRole('button', { name: 'Sign up' });
const originalNow = Date.now;

afterEach(() => {
  Date.now = originalNow;
});

describe('Sign up', () => {
  test('refuses an address on another domain while typing', async () => {
    await openSignUp({ 'University e-mail': 'maya@gmail.com' });

    expect(screen.getByText('Use your university e-mail')).toBeVisible();
    expect(getSubmitButton()).toBeDisabled();
  });

  test('shows no error for an unfinished university address', async () => {
    await openSignUp({ 'University e-mail': 'maya@exam' });

    expect(screen.queryByText('Use your university e-mail')).toBeNull();
  });

  test.each([
    ['short1', 'At least 10 characters'],
    ['onlyletters', 'A letter and a digit'],
    ['xxMAYAxx1234', 'Doesn’t contain your e-mail name'],
    [`${'ñ'.repeat(36)}1`, 'At most 72 characters, fewer with accents or emoji'],
  ])('stays disabled for the password %s and marks the rule', async (password, rule) => {
    await openSignUp({ Password: password, 'Confirm password': password });

    expect(screen.getByLabelText(`Not met: ${rule}`)).toBeVisible();
    expect(getSubmitButton()).toBeDisabled();
  });

  test('refuses a confirmation that differs', async () => {
    await openSignUp({ 'Confirm password': 'bookshelf43' });

    expect(screen.getByText('The passwords don’t match')).toBeVisible();
    expect(getSubmitButton()).toBeDisabled();
  });

  test('sends the form and opens Check your inbox', async () => {
    const { server } = await openSignUp();

    await pressButton('Sign up');

    expect(await screen.findByRole('heading', { name: 'Check your inbox' })).toBeVisible();
    expect(server.getRequests('post', '/auth/signup').map(({ body }) => body)).toEqual([
      { email: 'maya@example.edu', displayName: 'Maya O.', password: 'bookshelf42' },
    ]);
  });

  test('shows a field error from the server until the form changes', async () => {
    const { server } = await openSignUp();
    server.setError('post', '/auth/signup', 'validation_failed', {
      fields: { displayName: 'Choose another name' },
    });
    await pressButton('Sign up');
    await screen.findByText('Choose another name');

    await fillFields({ 'Display name': 'Maya Okafor' });

    expect(screen.queryByText('Choose another name')).toBeNull();
  });

  test('links to the terms', async () => {
    await openSignUp();

    await userEvent.press(screen.getByRole('link', { name: 'Terms' }));

    expect(Linking.openURL).toHaveBeenLastCalledWith('https://dogear.test/terms');
  });
});

describe('Check your inbox', () => {
  async function openCheckInbox() {
    const app = await openSignUp();
    await pressButton('Sign up');
    await screen.findByRole('heading', { name: 'Check your inbox' });
    return app;
  }

  test('starts with Resend disabled', async () => {
    await openCheckInbox();

    expect(screen.getByRole('button', { name: /^Resend in (1:00|0:\d\d)$/ })).toBeDisabled();
  });

  test('resends after 60 seconds on the wall clock', async () => {
    const { server } = await openCheckInbox();
    advanceWallClock(60);

    await pressButton('Resend link');

    expect(await screen.findByRole('button', { name: /^Resend in/ })).toBeDisabled();
    expect(server.getRequests('post', '/auth/resend')[0]?.body).toEqual({
      email: 'maya@example.edu',
    });
  });

  test('waits for the retryAfterSeconds of a refused resend', async () => {
    const { server } = await openCheckInbox();
    server.setError('post', '/auth/resend', 'rate', { retryAfterSeconds: 659 });
    advanceWallClock(60);

    await pressButton('Resend link');

    expect(await screen.findByRole('button', { name: /^Resend in 10:/ })).toBeDisabled();
  });

  test('keeps the form for a different address', async () => {
    await openCheckInbox();

    await pressButton('Use a different address');

    expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Maya O.');
  });
});
