// Doubles of the native modules, so that the libraries' own JavaScript runs in the tests.
// Import this file before any library: each one looks its module up while it loads.
import { Buffer } from 'node:buffer';
import { NativeModules, Platform } from 'react-native';

/** React Native turns `reject(code, message)` into this shape. */
export function buildNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

export function setOperatingSystem(name, version = name === 'ios' ? '18.0' : 34) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function createKeychainMethods() {
  const items = new Map();
  return {
    setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
      items.set(service, { service, username, password, storage: 'keychain' });
      return { service, storage: 'keychain' };
    }),
    getGenericPasswordForOptions: jest.fn(async ({ service }) => items.get(service) ?? false),
    resetGenericPasswordForOptions: jest.fn(async ({ service }) => {
      items.delete(service);
      return true;
    }),
  };
}

function createBiometricsMethods() {
  return {
    isSensorAvailable: jest.fn(async () => ({
      available: true,
      biometryType: Platform.OS === 'ios' ? 'FaceID' : 'Biometrics',
    })),
    biometricKeysExist: jest.fn(async () => ({ keysExist: true })),
    createKeys: jest.fn(async () => ({ publicKey: 'MIIBIjAN' })),
    deleteKeys: jest.fn(async () => ({ keysDeleted: true })),
    createSignature: jest.fn(async () => ({ success: true, signature: 'c2lnbmF0dXJl' })),
    simplePrompt: jest.fn(async () => ({ success: true })),
  };
}

function createPinningMethods() {
  return { initialize: jest.fn(async () => null), addListener() {}, removeListeners() {} };
}

function createSentryMethods() {
  return {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
    fetchModules: async () => null,
    fetchNativePackageName: () => 'ua.komora.app',
    fetchNativeRelease: async () => ({ id: 'ua.komora.app', version: '1.0.0', build: '1' }),
    fetchNativeSdkInfo: async () => null,
    fetchNativeDeviceContexts: async () => ({
      user: { id: 'native-installation-id' },
      breadcrumbs: [{ category: 'ui.click', message: 'native-breadcrumb' }],
      contexts: {
        device: { model: 'Phone 1', name: 'native-device-name', id: 'native-installation-id' },
        os: { name: Platform.OS, version: '1' },
      },
    }),
    addListener() {},
    removeListeners() {},
    disableNativeFramesTracking() {},
    setContext() {},
    setTag() {},
  };
}

export const nativeKeychain = {};
export const nativeBiometrics = {};
export const nativePasscodePrompt = {};
export const nativePinning = {};
export const nativeSentry = {};

/** Restores a phone with an empty keychain, enrolled biometrics and prompts that succeed. */
export function resetSecurityModules() {
  Object.assign(nativeKeychain, createKeychainMethods());
  Object.assign(nativeBiometrics, createBiometricsMethods());
  Object.assign(nativePasscodePrompt, { confirmPasscode: jest.fn(async () => true) });
  Object.assign(nativePinning, createPinningMethods());
  Object.assign(nativeSentry, createSentryMethods());
}

/** Returns the text of each envelope that the JavaScript SDK handed to the native transport. */
export function listSentryEnvelopes() {
  return nativeSentry.captureEnvelope.mock.calls.map(([base64Envelope]) =>
    Buffer.from(base64Envelope, 'base64').toString(),
  );
}

resetSecurityModules();
Object.assign(NativeModules, {
  RNKeychainManager: nativeKeychain,
  ReactNativeBiometrics: nativeBiometrics,
  PasscodePrompt: nativePasscodePrompt,
  SslPublicKeyPinning: nativePinning,
  RNSentry: nativeSentry,
});
