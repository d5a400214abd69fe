import {
  buildNativeError,
  nativeBiometrics,
  nativeKeychain,
  nativePasscodePrompt,
  resetSecurityModules,
  setOperatingSystem,
} from '../../support/native/securityModules';
import { createBiometrics } from '../../../src/platform/biometrics/createBiometrics';

const LABELS = { title: 'Unlock', cancelLabel: 'Cancel', passcodeLabel: 'Passcode' };
const CANCELLATION = { success: false, error: 'User cancellation' };

beforeEach(resetSecurityModules);

describe('biometrics on iOS', () => {
  beforeEach(() => setOperatingSystem('ios'));

  it.each([
    [{ available: true, biometryType: 'FaceID' }, 'face'],
    [{ available: true, biometryType: 'TouchID' }, 'fingerprint'],
    [{ available: false, error: 'Error Domain=com.apple.LocalAuthentication Code=-7' }, null],
  ])('maps the sensor result %j to %s', async (result, expectedType) => {
    nativeBiometrics.isSensorAvailable.mockResolvedValue(result);

    expect(await createBiometrics().getSensorType()).toBe(expectedType);
  });

  it('binds the key to the currently enrolled biometrics', async () => {
    await createBiometrics().createKey();

    expect(nativeKeychain.setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
      accessControl: 'BiometryCurrentSet',
      accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
    });
  });

  it('succeeds when the key can be read', async () => {
    const biometrics = createBiometrics();
    await biometrics.createKey();

    expect(await biometrics.verifyBiometrics(LABELS)).toBe('success');
  });

  it('reports an enrollment change when the key is gone', async () => {
    const biometrics = createBiometrics();
    await biometrics.createKey();
    await biometrics.deleteKey();

    expect(await biometrics.verifyBiometrics(LABELS)).toBe('enrollmentChanged');
  });

  it.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_AUTH_ERROR', 'failed'],
    ['E_BIOMETRIC_LOCKOUT', 'lockedOut'],
    ['E_AUTH_INTERACTION_NOT_ALLOWED', 'interrupted'],
    ['E_BIOMETRIC_NOT_ENROLLED', 'enrollmentChanged'],
    ['E_PASSCODE_NOT_SET', 'enrollmentChanged'],
    ['E_BIOMETRIC_UNAVAILABLE', 'unavailable'],
    ['E_INTERNAL_ERROR', 'unavailable'],
  ])('maps the keychain rejection %s to %s', async (code, expectedOutcome) => {
    nativeKeychain.getGenericPasswordForOptions.mockRejectedValue(buildNativeError(code, ''));

    expect(await createBiometrics().verifyBiometrics(LABELS)).toBe(expectedOutcome);
  });
});

describe('biometrics on Android', () => {
  beforeEach(() => setOperatingSystem('android'));

  it.each([
    [{ available: true, biometryType: 'Biometrics' }, 'fingerprint'],
    [{ available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' }, null],
    [{ available: false, error: 'BIOMETRIC_ERROR_NO_HARDWARE' }, null],
  ])('maps the sensor result %j to %s', async (result, expectedType) => {
    nativeBiometrics.isSensorAvailable.mockResolvedValue(result);

    expect(await createBiometrics().getSensorType()).toBe(expectedType);
  });

  it('creates the key in the Keystore', async () => {
    await createBiometrics().createKey();

    expect(nativeBiometrics.createKeys).toHaveBeenCalledWith({ allowDeviceCredentials: false });
  });

  it('passes every parameter that createSignature reads, without device credentials', async () => {
    await createBiometrics().verifyBiometrics(LABELS);

    expect(nativeBiometrics.createSignature).toHaveBeenCalledWith({
      allowDeviceCredentials: false,
      cancelButtonText: 'Cancel',
      payload: expect.any(String),
      promptMessage: 'Unlock',
    });
  });

  it.each([
    [{ success: true, signature: 'c2lnbmF0dXJl' }, 'success'],
    [CANCELLATION, 'cancelled'],
  ])('maps the signature result %j to %s', async (result, expectedOutcome) => {
    nativeBiometrics.createSignature.mockResolvedValue(result);

    expect(await createBiometrics().verifyBiometrics(LABELS)).toBe(expectedOutcome);
  });

  it.each([
    ['Too many attempts. Try again later.', 'failed'],
    ['Забагато спроб. Спробуйте пізніше.', 'failed'],
    ['Error generating signature: Key permanently invalidated', 'enrollmentChanged'],
    ['Error generating signature: FragmentActivity must not be null.', 'interrupted'],
  ])('maps the rejection "%s" to %s', async (message, expectedOutcome) => {
    nativeBiometrics.createSignature.mockRejectedValue(buildNativeError(message, message));

    expect(await createBiometrics().verifyBiometrics(LABELS)).toBe(expectedOutcome);
  });

  it('reports a rejection by an unavailable sensor as unavailable', async () => {
    const message = 'Fingerprint hardware not available.';
    nativeBiometrics.createSignature.mockRejectedValue(buildNativeError(message, message));
    nativeBiometrics.isSensorAvailable.mockResolvedValue({
      available: false,
      error: 'BIOMETRIC_ERROR_HW_UNAVAILABLE',
    });

    expect(await createBiometrics().verifyBiometrics(LABELS)).toBe('unavailable');
  });

  it('reports an enrollment change when the key is gone', async () => {
    nativeBiometrics.biometricKeysExist.mockResolvedValue({ keysExist: false });

    expect(await createBiometrics().verifyBiometrics(LABELS)).toBe('enrollmentChanged');
  });
});

describe('passcode prompt on Android 10', () => {
  beforeEach(() => setOperatingSystem('android', 29));

  it.each([
    [true, 'success'],
    [false, 'cancelled'],
  ])('maps the result %s of the keyguard to %s', async (isConfirmed, expectedOutcome) => {
    nativePasscodePrompt.confirmPasscode.mockResolvedValue(isConfirmed);

    expect(await createBiometrics().verifyPasscode(LABELS)).toBe(expectedOutcome);
  });

  it('maps a rejection to failed', async () => {
    const rejection = buildNativeError('E_PASSCODE_UNAVAILABLE', '');
    nativePasscodePrompt.confirmPasscode.mockRejectedValue(rejection);

    expect(await createBiometrics().verifyPasscode(LABELS)).toBe('failed');
  });
});

describe.each([
  [
    'ios',
    buildNativeError('biometric_error', 'Error Domain=com.apple.LocalAuthentication Code=-1'),
  ],
  ['android', buildNativeError('Too many attempts.', 'Too many attempts.')],
])('passcode prompt on %s', (operatingSystem, rejection) => {
  beforeEach(() => setOperatingSystem(operatingSystem));

  it('allows device credentials', async () => {
    await createBiometrics().verifyPasscode(LABELS);

    expect(nativeBiometrics.simplePrompt.mock.calls[0][0].allowDeviceCredentials).toBe(true);
  });

  it.each([
    [{ success: true }, 'success'],
    [CANCELLATION, 'cancelled'],
  ])('maps the result %j to %s', async (result, expectedOutcome) => {
    nativeBiometrics.simplePrompt.mockResolvedValue(result);

    expect(await createBiometrics().verifyPasscode(LABELS)).toBe(expectedOutcome);
  });

  it('maps a rejection to failed', async () => {
    nativeBiometrics.simplePrompt.mockRejectedValue(rejection);

    expect(await createBiometrics().verifyPasscode(LABELS)).toBe('failed');
  });
});
