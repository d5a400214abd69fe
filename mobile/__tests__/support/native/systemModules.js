// Doubles of the native modules that neither securityModules nor notificationModules covers.
import { randomBytes } from 'node:crypto';
import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const EVENT_METHODS = { addListener() {}, removeListeners() {} };

export const asyncStorageItems = new Map();

/** Maps "GET /path" to a response body. Other requests get a 404. */
export const networkRoutes = {};

export const handleNetworkRequest = jest.fn(async (requestId, { method, url }) => {
  const body = await networkRoutes[`${method} ${new URL(url).pathname}`];
  const headers = { 'Content-Type': 'application/json', Date: new Date().toUTCString() };
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, body ? 200 : 404, headers, url]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, JSON.stringify(body ?? {})]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null, false]);
});

const SEND_REQUEST_BY_OS = {
  ios(request, reportRequestId) {
    const requestId = handleNetworkRequest.mock.calls.length + 1;
    reportRequestId(requestId);
    handleNetworkRequest(requestId, request);
  },
  android(method, url, requestId, ...options) {
    const [timeout, withCredentials] = options.slice(4);
    handleNetworkRequest(requestId, { method, url, timeout, withCredentials });
  },
};

const asyncStorageModule = {
  legacy_getAllKeys: async () => [...asyncStorageItems.keys()],
  legacy_multiGet: async keys => keys.map(key => [key, asyncStorageItems.get(key) ?? null]),
  legacy_multiRemove: async keys => keys.forEach(key => asyncStorageItems.delete(key)),
  legacy_multiSet: async entries => entries.forEach(entry => asyncStorageItems.set(...entry)),
};

const platformConstants = {
  ...NativeModules.PlatformConstants.getConstants(),
  osVersion: '18.6',
  Manufacturer: 'Google',
  Model: 'Pixel 8',
  Version: 34,
};

AppState.currentState = 'active';
NativeModules.PlatformConstants.getConstants = () => platformConstants;
NativeModules.Networking.sendRequest = SEND_REQUEST_BY_OS[Platform.OS];
Object.assign(NativeModules, {
  ElapsedClock: { getElapsedMs: () => performance.now() },
  RNAsyncStorage: asyncStorageModule,
  RNCNetInfo: {
    ...EVENT_METHODS,
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
  },
  RNGetRandomValues: { getRandomBase64: length => randomBytes(length).toString('base64') },
  RNHapticFeedback: { trigger() {} },
  RNLocalize: { getLocales: () => [{ languageCode: 'uk', languageTag: 'uk-UA' }] },
});
