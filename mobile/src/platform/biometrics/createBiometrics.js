import { Platform } from 'react-native';
import ReactNativeBiometrics, { BiometryTypes } from 'react-native-biometrics';
import { createAndroidBiometricKey } from './createAndroidBiometricKey';
import { createIosBiometricKey } from './createIosBiometricKey';

// Below Android 11 the library ignores allowDeviceCredentials.
const MIN_PASSCODE_API_LEVEL = 30;

/**
 * Prompts resolve to 'success', 'failed', 'cancelled', 'lockedOut', 'unavailable',
 * 'interrupted' (no prompt could be shown) or 'enrollmentChanged'.
 */
export function createBiometrics() {
  const isIos = Platform.OS === 'ios';

  return {
    ...(isIos ? createIosBiometricKey() : createAndroidBiometricKey()),

    isPasscodeSupported: isIos || Platform.Version >= MIN_PASSCODE_API_LEVEL,

    /** iOS also reports no sensor during a lockout, so null must never skip the lock. */
    async getSensorType() {
      const sensor = await new ReactNativeBiometrics().isSensorAvailable().catch(() => null);
      if (!sensor?.available) {
        return null;
      }
      return sensor.biometryType === BiometryTypes.FaceID ? 'face' : 'fingerprint';
    },

    async verifyPasscode({ title, cancelLabel, passcodeLabel }) {
      try {
        const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });
        const { success } = await biometrics.simplePrompt({
          promptMessage: title,
          cancelButtonText: cancelLabel,
          fallbackPromptMessage: passcodeLabel,
        });
        return success ? 'success' : 'cancelled';
      } catch {
        return 'failed';
      }
    },
  };
}
