import {
  buildNativeError,
  nativeKeychain,
  resetSecurityModules,
  setOperatingSystem,
} from '../support/native/securityModules';
import { createSecureStorage } from '../../src/platform/createSecureStorage';

const secureStorage = createSecureStorage();

const READ_ERRORS = {
  ios: buildNativeError('E_AUTH_INTERACTION_NOT_ALLOWED', 'User interaction is not allowed.'),
  android: buildNativeError('E_STORAGE_ACCESS_ERROR', 'Could not access Keystore'),
};

describe.each(['ios', 'android'])('secure storage on %s', operatingSystem => {
  beforeEach(() => {
    resetSecurityModules();
    setOperatingSystem(operatingSystem);
  });

  it('keeps one value per key', async () => {
    await secureStorage.setItem('session', 'first');
    await secureStorage.setItem('lock', 'second');

    expect(await secureStorage.getItem('session')).toBe('first');
  });

  it('returns null for a removed item', async () => {
    await secureStorage.setItem('session', 'value');

    await secureStorage.removeItem('session');

    expect(await secureStorage.getItem('session')).toBeNull();
  });

  it('writes device-bound items that need no prompt and do not sync', async () => {
    await secureStorage.setItem('session', 'value');

    const [options] = nativeKeychain.setGenericPasswordForOptions.mock.calls[0];
    expect(options).toEqual({
      service: 'ua.komora.session',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
      authenticationPrompt: expect.any(Object),
    });
  });

  it('rejects instead of reporting a missing item when the read fails', async () => {
    nativeKeychain.getGenericPasswordForOptions.mockRejectedValue(READ_ERRORS[operatingSystem]);

    await expect(secureStorage.getItem('session')).rejects.toBe(READ_ERRORS[operatingSystem]);
  });
});
