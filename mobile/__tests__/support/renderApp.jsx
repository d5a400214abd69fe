import { createFakePlatform } from '@komora/dev/fakes/createFakePlatform';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../src/App';
import { createRuntime } from '../../src/createRuntime';
import { signIn } from '../../src/store/thunks/sessionThunks';
import { buildSite, buildTelemetry, START_TIME_MS, USER_ID } from './builders';
import { createMockServer } from './createMockServer';

beforeEach(() => jest.useFakeTimers({ now: START_TIME_MS }));
afterEach(() => jest.clearAllTimers());

/** Advances the clock and lets due timers, replies and renders finish. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets a chain of render, request and render finish: effects run only when `act` returns. */
export async function flushUpdates() {
  for (let pass = 0; pass < 3; pass += 1) {
    await advanceTime(1);
  }
}

export async function pressByRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Starts the app on `platform`, as a launch does. Stored tokens and cache take effect. */
export async function launchApp(platform) {
  const runtime = createRuntime(platform);
  render(<App runtime={runtime} />);
  await flushUpdates();
  return runtime;
}

/**
 * Renders the whole app on fake adapters and a mock server, signed in unless `signedIn` is false.
 * `site` and `telemetry` override fields of the default replies; `platform` overrides adapters.
 */
export async function renderApp({
  site: siteOverrides,
  telemetry,
  routes,
  platform: adapters,
  signedIn = true,
} = {}) {
  const site = buildSite(siteOverrides);
  const server = createMockServer({
    'POST /auth/login': { accessToken: 'access-token', refreshToken: 'refresh-token' },
    'POST /auth/logout': {},
    'GET /me': {
      id: USER_ID,
      login: 'owner',
      email: 'owner@example.com',
      name: 'Owner',
      deletionScheduledFor: null,
    },
    'GET /sites': [site],
    [`GET /sites/${site.id}/telemetry`]: () => buildTelemetry(telemetry),
    [`GET /sites/${site.id}/commands`]: { items: [], nextCursor: null },
    ...routes,
  });
  const platform = createFakePlatform(adapters);
  const { store } = await launchApp(platform);
  if (signedIn) {
    store.dispatch(signIn({ login: 'owner', password: 'password' }));
    await flushUpdates();
    await flushUpdates();
  }
  return { platform, server, store };
}

/** Closes the app and launches it again with the same storage and fresh other adapters. */
export async function restartApp({ cacheStorage, secureStorage, appState }, adapters) {
  screen.unmount();
  appState.setState('background');
  const platform = createFakePlatform({ cacheStorage, secureStorage, ...adapters });
  return { platform, ...(await launchApp(platform)) };
}
