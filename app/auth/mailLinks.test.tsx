import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { fillFields } from '@/dev/testing/accountActions';
import { pressButton } from '@/dev/testing/pressControl';
import { createTestApp, renderApp } from '@/dev/testing/renderApp';

const ACTIVATION_LINK = 'https://dogear.test/activate?token=abc';
const RESET_LINK = 'dogear://reset-password?token=abc';

describe('an activation link', () => {
  test('that launches the app is verified once and fills Sign in', async () => {
    const { server, launch } = createTestApp({ isSignedIn: false });
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(ACTIVATION_LINK);

    await launch();

    expect(await screen.findByText('Account activated')).toBeVisible();
    expect(screen.getByLabelText('University e-mail')).toHaveDisplayValue('alex@example.edu');
    expect(server.getRequests('post', '/auth/activate')).toHaveLength(1);
  });

  test.each([
    ['token_expired', 'This link has expired'],
    ['token_used', 'This link was already used'],
  ] as const)('refused with %s offers Resend by its token', async (code, title) => {
    const { server, openLink } = await renderApp({ isSignedIn: false });
    server.setError('post', '/auth/activate', code);
    await openLink(ACTIVATION_LINK);
    await screen.findByRole('heading', { name: title });

    await pressButton('Resend link');

    await screen.findByText('Check your inbox for a new link.');
    expect(server.getRequests('post', '/auth/resend')[0]?.body).toEqual({ token: 'abc' });
  });

  test('that is invalid leads to Sign in', async () => {
    const { server, openLink } = await renderApp({ isSignedIn: false });
    server.setError('post', '/auth/activate', 'token_invalid');
    await openLink(ACTIVATION_LINK);

    await pressButton('Go to sign in');

    expect(await screen.findByRole('heading', { name: 'Welcome back' })).toBeVisible();
  });

  test('can be retried after the server was unreachable', async () => {
    const { server, openLink } = await renderApp({ isSignedIn: false });
    server.isReachable = false;
    await openLink(ACTIVATION_LINK);
    await screen.findByText(/^Can’t reach Dogear/);
    server.isReachable = true;

    await pressButton('Retry');

    expect(await screen.findByText('Account activated')).toBeVisible();
  });

  test('keeps a signed-in user signed in', async () => {
    const { openLink } = await renderApp();
    await openLink(ACTIVATION_LINK);
    await screen.findByRole('heading', { name: 'Account activated' });

    await pressButton('Done');

    expect(await screen.findByRole('tab', { name: 'Browse' })).toBeVisible();
  });
});

describe('a password reset link', () => {
  async function submitNewPassword() {
    await fillFields({ 'New password': 'paperback99', 'Confirm password': 'paperback99' });
    await pressButton('Save password');
  }

  test('sets the password and fills Sign in', async () => {
    const { server, openLink } = await renderApp({ isSignedIn: false });
    await openLink(RESET_LINK);

    await submitNewPassword();

    expect(await screen.findByText('Password changed')).toBeVisible();
    expect(screen.getByLabelText('University e-mail')).toHaveDisplayValue('alex@example.edu');
    expect(server.getRequests('post', '/auth/reset/confirm')[0]?.body).toEqual({
      token: 'abc',
      password: 'paperback99',
    });
  });

  test('shows the server’s refusal of the password', async () => {
    const { server, openLink } = await renderApp({ isSignedIn: false });
    server.setError('post', '/auth/reset/confirm', 'validation_failed', {
      fields: { password: 'Leave out your e-mail name' },
    });
    await openLink(RESET_LINK);

    await submitNewPassword();

    expect(await screen.findByText('Leave out your e-mail name')).toBeVisible();
  });

  test('that has expired offers Resend', async () => {
    const { server, openLink } = await renderApp({ isSignedIn: false });
    server.setError('post', '/auth/reset/confirm', 'token_expired');
    await openLink(RESET_LINK);

    await submitNewPassword();

    expect(await screen.findByRole('button', { name: 'Resend link' })).toBeEnabled();
  });

  test('of the signed-in account leads to Sign in although the socket closes first', async () => {
    const { server, data, openLink } = await renderApp();
    server.setHandler('post', '/auth/reset/confirm', () => {
      server.closeSockets(4401);
      return { email: data.me.email };
    });
    await openLink(RESET_LINK);

    await submitNewPassword();

    expect(await screen.findByText('Password changed')).toBeVisible();
    expect(screen.getByLabelText('University e-mail')).toHaveDisplayValue(data.me.email);
  });

  test('of another account keeps the signed-in user signed in', async () => {
    const { server, openLink } = await renderApp();
    server.setHandler('post', '/auth/reset/confirm', () => ({ email: 'maya@example.edu' }));
    await openLink(RESET_LINK);

    await submitNewPassword();

    expect(await screen.findByText('Password changed for maya@example.edu.')).toBeVisible();
    expect(screen.getByRole('tab', { name: 'Browse' })).toBeVisible();
  });
});
