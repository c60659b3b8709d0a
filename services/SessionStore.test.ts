import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createTestServices } from '@/dev/testing/createTestServices';
import { createTestServer } from '@/dev/testing/server/createTestServer';
import { hasUnconfirmedDeletion } from '@/services/accountDeletion';
import { SessionStore } from '@/services/SessionStore';

let stopStore;

async function startStore(services) {
  stopStore?.();
  const store = new SessionStore(services);
  stopStore = store.start();
  await waitFor(() => expect(store.getState().status).not.toBe('loading'));
  return store;
}

async function startSignedIn() {
  const { server, data } = createTestServer();
  const { services } = createTestServices();
  const store = await startStore(services);
  await store.signIn({ token: 'token', user: data.me });
  return { server, services, store, account: store.getState().account };
}

beforeEach(async () => {
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

afterEach(() => stopStore());

it('restores the session after a restart', async () => {
  const { services } = await startSignedIn();

  const store = await startStore(services);

  expect(store.getState()).toMatchObject({ status: 'signedIn', account: { token: 'token' } });
});

it('goes offline and stays signed in when the server is unreachable', async () => {
  const { server, store, account } = await startSignedIn();
  server.isReachable = false;

  await expect(account.api.GET('/me')).rejects.toMatchObject({ code: 'unreachable' });

  expect(onlineManager.isOnline()).toBe(false);
  expect(store.getState().status).toBe('signedIn');
});

it('goes online by itself once the server answers', async () => {
  const { server, account } = await startSignedIn();
  server.isReachable = false;
  await account.api.GET('/me').catch(() => undefined);

  server.isReachable = true;

  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
});

it('stays signed in when a captive portal answers 401', async () => {
  const { store, account } = await startSignedIn();
  globalThis.fetch = async () => new Response('<html>Campus Wi-Fi</html>', { status: 401 });

  await expect(account.api.GET('/me')).rejects.toMatchObject({ code: 'unreachable' });

  expect(store.getState().status).toBe('signedIn');
});

it.each([
  ['unauthorized', 'expired'],
  ['account_suspended', 'suspended'],
])('signs out on %s and keeps the draft', async (code, reason) => {
  const { server, store, account } = await startSignedIn();
  await account.storage.write('draft.v1', { title: 'Calculus' });
  server.setError('get', '/me', code);

  await account.api.GET('/me').catch(() => undefined);

  expect(store.getState()).toEqual({ status: 'signedOut', reason });
  expect(await account.storage.read('draft.v1')).toEqual({ title: 'Calculus' });
});

it('ignores a late refusal of an earlier session', async () => {
  const { store } = await startSignedIn();

  await store.endSession('earlier-token', 'expired');

  expect(store.getState().status).toBe('signedIn');
});

it('leaves nothing of the account on the phone after sign-out, even from a late write', async () => {
  const { store, account } = await startSignedIn();
  await account.storage.write('sendQueue.v1', ['Tuesday?']);

  await store.signOut(account);
  await account.storage.write('draft.v1', { title: 'Calculus' });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('delivers an offline sign-out after a restart', async () => {
  const { server, services, store, account } = await startSignedIn();
  server.isReachable = false;
  await store.signOut(account);
  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));

  server.isReachable = true;
  await startStore(services);

  await waitFor(() => expect(server.getRequests('post', '/auth/logout')).not.toHaveLength(0));
});

it('signs out and tells the server when the token store cannot be written', async () => {
  const { server, services, store, account } = await startSignedIn();
  services.tokenStore.setItem = () => Promise.reject(new Error('keystore unavailable'));

  await store.signOut(account);

  expect(store.getState().status).toBe('signedOut');
  await waitFor(() => expect(server.getRequests('post', '/auth/logout')).toHaveLength(1));
});

describe('a deletion without a reply', () => {
  async function startWithUnconfirmedDeletion() {
    const { server, services, store, account } = await startSignedIn();
    await account.storage.write('sendQueue.v1', ['Tuesday?']);
    server.isReachable = false;
    await expect(store.deleteAccount(account)).rejects.toMatchObject({ code: 'unreachable' });
    return { server, services, store, account };
  }

  it('erases the account from the phone when the next launch finds the session ended', async () => {
    const { server, services } = await startWithUnconfirmedDeletion();
    server.setError('get', '/me', 'unauthorized');
    server.isReachable = true;

    const store = await startStore(services);

    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
    expect(store.getState().status).toBe('signedOut');
  });

  it('keeps the send queue at a later expiry when the session outlived the request', async () => {
    const { server, store, account } = await startWithUnconfirmedDeletion();
    server.isReachable = true;
    await waitFor(async () => expect(await hasUnconfirmedDeletion(account.storage)).toBe(false));

    await store.endSession(account.token, 'expired');

    expect(await account.storage.read('sendQueue.v1')).toEqual(['Tuesday?']);
  });
});
