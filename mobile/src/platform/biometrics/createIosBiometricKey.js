import * as Keychain from 'react-native-keychain';
import { v4 as generateUuid } from 'uuid';

const SERVICE = 'ua.komora.biometricSentinel';

const OUTCOME_BY_ERROR_CODE = {
  [Keychain.ERROR_CODE.AUTH_CANCELED]: 'cancelled',
  [Keychain.ERROR_CODE.AUTH_ERROR]: 'failed',
  [Keychain.ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED]: 'interrupted',
  [Keychain.ERROR_CODE.BIOMETRIC_LOCKOUT]: 'lockedOut',
  [Keychain.ERROR_CODE.BIOMETRIC_NOT_ENROLLED]: 'enrollmentChanged',
  [Keychain.ERROR_CODE.PASSCODE_NOT_SET]: 'enrollmentChanged',
};

/**
 * A keychain item bound to the enrolled biometrics. The key of react-native-biometrics cannot
 * serve on iOS: it uses BiometryAny, which accepts a newly enrolled face or finger.
 */
export function createIosBiometricKey() {
  return {
    async createKey() {
      await Keychain.setGenericPassword('sentinel', generateUuid(), {
        service: SERVICE,
        accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
        accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      });
    },

    async deleteKey() {
      await Keychain.resetGenericPassword({ service: SERVICE });
    },

    async verifyBiometrics({ title }) {
      try {
        const options = { service: SERVICE, authenticationPrompt: { title } };
        return (await Keychain.getGenericPassword(options)) ? 'success' : 'enrollmentChanged';
      } catch (error) {
        return OUTCOME_BY_ERROR_CODE[error.code] ?? 'unavailable';
      }
    },
  };
}
