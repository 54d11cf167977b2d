import * as SecureStore from 'expo-secure-store';

import { deviceSecureStorage } from './secure-storage';

let mockIsLocked = false;

// As documented: a missing key reads as null, and by default an item is unreadable while the phone is locked.
jest.mock('expo-secure-store', () => {
  const AFTER_FIRST_UNLOCK = 0;
  const items = new Map<string, { value: string; options?: SecureStore.SecureStoreOptions }>();
  return {
    AFTER_FIRST_UNLOCK,
    setItemAsync: async (key: string, value: string, options?: object) => void items.set(key, { value, options }),
    deleteItemAsync: async (key: string) => void items.delete(key),
    async getItemAsync(key: string) {
      const item = items.get(key);
      if (mockIsLocked && item?.options?.keychainAccessible !== AFTER_FIRST_UNLOCK) {
        throw new Error('User interaction is not allowed');
      }
      return item?.value ?? null;
    },
  };
});

beforeEach(async () => {
  mockIsLocked = false;
  await deviceSecureStorage.setItem('session', 'token');
});

it('reads the session while the phone is locked', async () => {
  mockIsLocked = true;

  expect(await deviceSecureStorage.getItem('session')).toBe('token');
});

it('deletes a removed item from the keychain', async () => {
  await deviceSecureStorage.removeItem('session');

  expect(await SecureStore.getItemAsync('session')).toBeNull();
});
