import * as SecureStore from 'expo-secure-store';

import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

test('returns a stored token until it is removed', async () => {
  await tokenStore.setItem('session', 'secret');
  expect(await tokenStore.getItem('session')).toBe('secret');

  await tokenStore.removeItem('session');
  expect(await tokenStore.getItem('session')).toBeNull();
});

test('keeps a token out of backups to another phone', async () => {
  await tokenStore.setItem('session', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', 'secret', {
    keychainAccessible: 'this-device-only',
  });
});
