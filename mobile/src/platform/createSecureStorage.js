import * as Keychain from 'react-native-keychain';

const WRITE_OPTIONS = {
  // Readable by background fetch on a locked phone, and never restored to another device.
  accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
};

function getService(key) {
  return `ua.komora.${key}`;
}

/** Strings in the iOS keychain, or encrypted with an Android Keystore key. */
export function createSecureStorage() {
  return {
    async getItem(key) {
      const credentials = await Keychain.getGenericPassword({ service: getService(key) });
      return credentials ? credentials.password : null;
    },
    async setItem(key, value) {
      await Keychain.setGenericPassword(key, value, { ...WRITE_OPTIONS, service: getService(key) });
    },
    async removeItem(key) {
      await Keychain.resetGenericPassword({ service: getService(key) });
    },
  };
}
