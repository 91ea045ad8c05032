import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('a value stays readable on a locked phone and never leaves the device', async () => {
  await secureStore.setItem('token', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('token', 'secret', { keychainAccessible: 1 });
});

test('a read error rejects', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('keychain locked'));

  await expect(secureStore.getItem('token')).rejects.toThrow('keychain locked');
});
