import ReactNativeBiometrics from 'react-native-biometrics';
import { v4 as generateUuid } from 'uuid';

// The library's prefix for an exception thrown before the prompt is shown.
const SETUP_ERROR_PREFIX = 'Error generating signature';

/**
 * A Keystore key that Android invalidates when a biometric is enrolled. react-native-keychain
 * cannot serve on Android: any biometric or the passcode opens its items.
 */
export function createAndroidBiometricKey() {
  const biometrics = new ReactNativeBiometrics();

  async function classifyRejection({ message }) {
    if (message.startsWith(SETUP_ERROR_PREFIX)) {
      // Without an activity no prompt can be built. Any other cause is an unusable key.
      return message.includes('FragmentActivity') ? 'interrupted' : 'enrollmentChanged';
    }
    // The prompt's own errors are localised text, so a lockout looks like any other rejection.
    const { available } = await biometrics.isSensorAvailable();
    return available ? 'failed' : 'unavailable';
  }

  return {
    async createKey() {
      await biometrics.createKeys();
    },

    async deleteKey() {
      await biometrics.deleteKeys();
    },

    async verifyBiometrics({ title, cancelLabel }) {
      const { keysExist } = await biometrics.biometricKeysExist();
      if (!keysExist) {
        return 'enrollmentChanged';
      }
      try {
        const { success } = await biometrics.createSignature({
          promptMessage: title,
          cancelButtonText: cancelLabel,
          payload: generateUuid(),
        });
        return success ? 'success' : 'cancelled';
      } catch (error) {
        return classifyRejection(error);
      }
    },
  };
}
