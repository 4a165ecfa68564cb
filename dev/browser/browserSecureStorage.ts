import type { SecureStorage } from '@galpi/mobile/src/platform/secureStorage';

/** Stands in for the keychain. It is not encrypted. */
export function createBrowserSecureStorage(): SecureStorage {
  return {
    getItem: async (key) => localStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    deleteItem: async (key) => localStorage.removeItem(`secure.${key}`),
  };
}
