import { act, fireEvent, screen } from '@testing-library/react-native';

import { fillFields, submitSignIn } from '@/dev/testing/accountActions';
import { pressButton } from '@/dev/testing/pressControl';
import { createTestApp, renderApp } from '@/dev/testing/renderApp';

const findBrowseTab = () => screen.findByRole('tab', { name: 'Browse', selected: true });

async function openSignIn() {
  const app = await renderApp({ isSignedIn: false });
  await pressButton('Sign in');
  return app;
}

describe('Sign in', () => {
  test('opens Browse, also after a restart', async () => {
    const { restart } = await openSignIn();
    await submitSignIn();
    await findBrowseTab();

    await restart();

    expect(await findBrowseTab()).toBeVisible();
  });

  test('names the missing fields and sends nothing', async () => {
    const { server } = await openSignIn();

    await pressButton('Sign in');

    expect(await screen.findByText('Enter your password')).toBeVisible();
    expect(server.getRequests('post', '/auth/login')).toEqual([]);
  });

  test('reports a wrong password and keeps the address', async () => {
    const { server } = await openSignIn();
    server.setError('post', '/auth/login', 'invalid_credentials');

    await submitSignIn();

    expect(await screen.findByText('Wrong e-mail or password.')).toBeVisible();
    expect(screen.getByLabelText('University e-mail')).toHaveDisplayValue('alex@example.edu');
  });

  test('offers Resend to an unactivated account', async () => {
    const { server } = await openSignIn();
    server.setError('post', '/auth/login', 'account_not_activated');
    await submitSignIn();

    await pressButton('Resend link');

    expect(await screen.findByText('Check your inbox for a new link.')).toBeVisible();
    expect(server.getRequests('post', '/auth/resend')[0]?.body).toEqual({
      email: 'alex@example.edu',
    });
  });

  test('retries after the server was unreachable', async () => {
    const { server } = await openSignIn();
    server.isReachable = false;
    await submitSignIn();
    await screen.findByText(/^Can’t reach Dogear/);
    server.isReachable = true;

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await findBrowseTab()).toBeVisible();
  });

  test('gives a suspended account the support address', async () => {
    const { server } = await openSignIn();
    server.setError('post', '/auth/login', 'account_suspended');

    await submitSignIn();

    expect(await screen.findByText(/suspended your account.*support@example\.edu/)).toBeVisible();
  });
});

describe('a session that the server ends', () => {
  test('leads to Sign in with a notice when it has expired', async () => {
    const { server, launch } = createTestApp();
    server.setError('get', '/me/inbox', 'unauthorized');

    await launch();

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeVisible();
  });

  test('says why after a suspension', async () => {
    const { server } = await renderApp();
    await findBrowseTab();

    await act(async () => server.closeSockets(4403));

    expect(await screen.findByText(/suspended your account.*support@example\.edu/)).toBeVisible();
  });
});

test('Forgot password requests a reset link for the typed address', async () => {
  const { server } = await openSignIn();
  await fillFields({ 'University e-mail': 'alex@example.edu' });
  await pressButton('Forgot password?');

  await pressButton('Send link');

  expect(await screen.findByRole('heading', { name: 'Check your inbox' })).toBeVisible();
  expect(server.getRequests('post', '/auth/reset')[0]?.body).toEqual({ email: 'alex@example.edu' });
});
