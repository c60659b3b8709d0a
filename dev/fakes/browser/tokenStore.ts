import type { TokenStore } from '@/services/device/types';

function getStorageKey(key: string): string {
  // expo-secure-store rejects other keys, which the browser would otherwise hide.
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Token store key "${key}" must match [\\w.-]+`);
  return `dev.secure.${key}`;
}

export const tokenStore: TokenStore = {
  getItem: async (key) => localStorage.getItem(getStorageKey(key)),
  setItem: async (key, value) => localStorage.setItem(getStorageKey(key), value),
  removeItem: async (key) => localStorage.removeItem(getStorageKey(key)),
};
