import { NativeModules, Platform } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';

// Below Android 11 the library ignores allowDeviceCredentials, so android/ has a module of its own.
const MIN_LIBRARY_API_LEVEL = 30;

/** Resolves to false after a cancel. */
async function showPasscodePrompt({ title, cancelLabel, passcodeLabel }) {
  if (Platform.OS === 'android' && Platform.Version < MIN_LIBRARY_API_LEVEL) {
    return NativeModules.PasscodePrompt.confirmPasscode(title);
  }
  const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });
  const { success } = await biometrics.simplePrompt({
    promptMessage: title,
    cancelButtonText: cancelLabel,
    fallbackPromptMessage: passcodeLabel,
  });
  return success;
}

export async function verifyPasscode(labels) {
  try {
    return (await showPasscodePrompt(labels)) ? 'success' : 'cancelled';
  } catch {
    return 'failed';
  }
}
