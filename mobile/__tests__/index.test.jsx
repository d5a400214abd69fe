// Boots the release entry point with only the native modules replaced. jest.config.js runs this
// file once per OS. Modules are required in order, because each reads its native side on load.
import { Platform } from 'react-native';
import { buildSite, buildTelemetry, SITE_ID, START_TIME_MS, USER_ID } from './support/builders';
import { prepareNativeProcess } from './support/native/notificationModules';
import { RELEASE_VARIABLES, TEST_PINS } from './support/releaseVariables';

const operatingSystem = Platform.OS;
const { nativeFetch } = prepareNativeProcess(operatingSystem);
const { nativeKeychain, nativePinning } = require('./support/native/securityModules');
const systemModules = require('./support/native/systemModules');
const { act, fireEvent, render } = require('@testing-library/react-native/pure');
const { AppRegistry } = require('react-native');

const { asyncStorageItems, handleNetworkRequest, networkRoutes } = systemModules;

// With an empty cache, the boot transforms the whole app and every library.
const BOOT_TIMEOUT_MS = 600_000;

let view;

function installPhoneGlobals() {
  global.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
  global.fetch = jest.fn();
  // Without this hook, react-native-get-random-values assumes a browser debugger.
  global.nativeCallSyncHook = jest.fn();
  delete global.crypto;
  delete Intl.PluralRules;
}

async function flushUpdates() {
  for (let pass = 0; pass < 6; pass += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

async function pressButton(name) {
  fireEvent.press(view.getByRole('button', { name }));
  await flushUpdates();
}

beforeAll(async () => {
  jest.useFakeTimers({ now: START_TIME_MS });
  installPhoneGlobals();
  Object.assign(networkRoutes, {
    'POST /auth/login': { accessToken: 'marker-token-1', refreshToken: 'marker-token-2' },
    'GET /me': { id: USER_ID },
    'GET /sites': [buildSite()],
    [`GET /sites/${SITE_ID}/telemetry`]: buildTelemetry(),
  });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../index');

  const Root = new Map(registerComponent.mock.calls).get('Komora')();
  view = render(<Root />);
  await flushUpdates();
  fireEvent.changeText(view.getByLabelText('Пошта або логін'), 'owner');
  fireEvent.changeText(view.getByLabelText('Пароль'), 'password');
  await pressButton('Увійти');
  await pressButton('Увімкнути блокування');
}, BOOT_TIMEOUT_MS);

describe(`index.js on ${operatingSystem}, after sign-in and enabling the lock`, () => {
  it('shows live readings in the system language', () => {
    expect(view.getAllByText('53,4 В')).toHaveLength(1);
  });

  it('pins the configured host', () => {
    expect(nativePinning.initialize).toHaveBeenCalledWith({
      'api.example.com': expect.objectContaining({ publicKeyHashes: TEST_PINS }),
    });
  });

  it('pins before the first request', () => {
    expect(nativePinning.initialize.mock.invocationCallOrder[0]).toBeLessThan(
      handleNetworkRequest.mock.invocationCallOrder[0],
    );
  });

  it('contacts only the configured origin', () => {
    const origins = handleNetworkRequest.mock.calls.map(([, { url }]) => new URL(url).origin);

    expect(new Set(origins)).toEqual(new Set([RELEASE_VARIABLES.KOMORA_API_URL]));
  });

  it('sends requests without cookies and with a 10 s timeout', () => {
    expect(handleNetworkRequest.mock.calls[0][1]).toMatchObject({
      timeout: 10_000,
      withCredentials: false,
    });
  });

  it('sends no reachability probe', () => {
    expect(global.fetch).not.toHaveBeenCalled();
  });

  it('writes the tokens to the keychain', () => {
    const writes = nativeKeychain.setGenericPasswordForOptions.mock.calls;

    expect(JSON.stringify(writes)).toContain('marker-token');
  });

  it('writes readings but no token to AsyncStorage', () => {
    const storedText = [...asyncStorageItems.values()].join();

    expect(storedText).toContain('53.4');
    expect(storedText).not.toContain('marker-token');
  });

  it('configures background fetch', () => {
    expect(nativeFetch.configure.mock.calls[0][0]).toMatchObject({ minimumFetchInterval: 32 });
  });
});
