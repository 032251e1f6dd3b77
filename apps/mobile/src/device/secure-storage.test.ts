import * as SecureStore from 'expo-secure-store';
import { deviceSecureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

describe('deviceSecureStorage', () => {
  it.each([
    ['getItem', 'getItemAsync', ['tokens']],
    ['setItem', 'setItemAsync', ['tokens', '{}']],
    ['removeItem', 'deleteItemAsync', ['tokens']],
  ])('%s works while the phone is locked', async (methodName, libraryName, callArguments) => {
    await deviceSecureStorage[methodName](...callArguments);

    expect(SecureStore[libraryName]).toHaveBeenCalledWith(...callArguments, {
      keychainAccessible: 'after-first-unlock',
    });
  });

  it('rejects a failed read, and does not report it as an absent value', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('Keystore unavailable'));

    await expect(deviceSecureStorage.getItem('tokens')).rejects.toThrow('Keystore unavailable');
  });
});
