import { createFakeBiometrics } from '@komora/dev/fakes/createFakeBiometrics';
import { createFakePlatform } from '@komora/dev/fakes/createFakePlatform';
import { createRuntime } from '../../src/createRuntime';
import { signIn } from '../../src/store/thunks/sessionThunks';
import { buildSite, START_TIME_MS, USER_ID } from './builders';
import { createMockServer } from './createMockServer';

export const MARKER_TOKENS = {
  accessToken: 'marker-token-access',
  refreshToken: 'marker-token-refresh',
};
export const CREDENTIALS = { login: 'owner', password: 'marker-password' };

beforeEach(() => jest.useFakeTimers({ now: START_TIME_MS }));
afterEach(() => jest.clearAllTimers());

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(1);
}

/** Starts the store without React. Pass the storage of an earlier platform to restart. */
export async function startRuntime(adapters) {
  const platform = createFakePlatform({ biometrics: createFakeBiometrics(), ...adapters });
  const { store } = createRuntime(platform);
  await flushPromises();

  async function runThunk(thunk) {
    const result = store.dispatch(thunk);
    await flushPromises();
    return result;
  }

  const { cacheStorage, secureStorage } = platform;
  return {
    ...platform,
    runThunk,
    getState: store.getState,
    restartRuntime: overrides => startRuntime({ cacheStorage, secureStorage, ...overrides }),
  };
}

export function createSessionServer() {
  return createMockServer({
    'POST /auth/login': MARKER_TOKENS,
    'POST /auth/logout': {},
    'GET /me': { id: USER_ID, email: 'owner@example.com' },
    'GET /sites': [buildSite()],
  });
}

export async function startSignedInRuntime() {
  const server = createSessionServer();
  const runtime = await startRuntime();
  await runtime.runThunk(signIn(CREDENTIALS));
  return { ...runtime, server };
}
