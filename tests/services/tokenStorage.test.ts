import * as SecureStore from 'expo-secure-store';
import { tokenStorage } from '@/services/tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

test('a stored token is read back', async () => {
  await tokenStorage.setToken('token-1');

  expect(await tokenStorage.getToken()).toBe('token-1');
});

test('a deleted token reads as null', async () => {
  await tokenStorage.setToken('token-1');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

test('the token stays readable while the phone is locked, on this device only', async () => {
  await tokenStorage.setToken('token-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token-1', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
