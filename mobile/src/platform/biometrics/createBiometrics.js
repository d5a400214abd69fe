import { Platform } from 'react-native';
import ReactNativeBiometrics, { BiometryTypes } from 'react-native-biometrics';
import { createAndroidBiometricKey } from './createAndroidBiometricKey';
import { createIosBiometricKey } from './createIosBiometricKey';
import { verifyPasscode } from './verifyPasscode';

/**
 * Prompts resolve to 'success', 'failed', 'cancelled', 'lockedOut', 'unavailable',
 * 'interrupted' (no prompt could be shown) or 'enrollmentChanged'.
 */
export function createBiometrics() {
  return {
    ...(Platform.OS === 'ios' ? createIosBiometricKey() : createAndroidBiometricKey()),

    /** iOS also reports no sensor during a lockout, so null must never skip the lock. */
    async getSensorType() {
      const sensor = await new ReactNativeBiometrics().isSensorAvailable().catch(() => null);
      if (!sensor?.available) {
        return null;
      }
      return sensor.biometryType === BiometryTypes.FaceID ? 'face' : 'fingerprint';
    },

    verifyPasscode,
  };
}
