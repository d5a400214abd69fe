import { inspect } from 'node:util';
import { createFakeAppState } from '@komora/dev/fakes/createFakeAppState';
import { createFakeCacheStorage } from '@komora/dev/fakes/createFakeCacheStorage';
import { sitesResource } from '../../../src/store/resources/siteResources';
import { signIn, signOut } from '../../../src/store/thunks/sessionThunks';
import { USER_ID } from '../../support/builders';
import { replyWithError, withholdReply } from '../../support/createMockServer';
import {
  CREDENTIALS,
  flushPromises,
  MARKER_TOKENS,
  startSignedInRuntime,
} from '../../support/startRuntime';

const LOGOUT_ROUTE = 'POST /auth/logout';

let app;

beforeEach(async () => {
  app = await startSignedInRuntime();
});

const readSecureStorage = () => JSON.stringify(app.secureStorage.getItems());

function rejectKeychainReads() {
  jest.spyOn(app.secureStorage, 'getItem').mockRejectedValue(new Error('Keychain is locked'));
}

describe('restoreSession', () => {
  it('signs in without a reply from the server', async () => {
    app.server.routes['GET /me'] = withholdReply;

    const restarted = await app.restartRuntime();

    expect(restarted.getState().session).toMatchObject({ status: 'signedIn', userId: USER_ID });
  });

  it('starts signed out after a reinstall that kept the keychain', async () => {
    const reinstalled = await app.restartRuntime({ cacheStorage: createFakeCacheStorage() });

    expect(reinstalled.getState().session.status).toBe('signedOut');
  });

  it('revokes the session of the previous installation', async () => {
    await app.restartRuntime({ cacheStorage: createFakeCacheStorage() });

    const { refreshToken } = MARKER_TOKENS;
    expect(app.server.listRequests(LOGOUT_ROUTE)[0].body).toEqual({ refreshToken });
  });

  it.each([
    ['session', '{"version":1,'],
    ['session', '{"version":2,"value":{}}'],
    ['lock', '{"version":1,"value":{"isEnabled":"no"}}'],
  ])('signs out when the %s item is %s', async (key, text) => {
    await app.secureStorage.setItem(key, text);

    expect((await app.restartRuntime()).getState().session.status).toBe('signedOut');
  });

  it('signs out when the keychain is unreadable in the foreground', async () => {
    rejectKeychainReads();

    expect((await app.restartRuntime()).getState().session.status).toBe('signedOut');
  });

  it('retries in the foreground when the keychain is unreadable in the background', async () => {
    rejectKeychainReads();
    const restarted = await app.restartRuntime({ appState: createFakeAppState('background') });

    app.secureStorage.getItem.mockRestore();
    restarted.appState.setState('active');
    await flushPromises();

    expect(restarted.getState().session.status).toBe('signedIn');
  });
});

describe('signIn', () => {
  it('keeps no session when the account request fails', async () => {
    await app.runThunk(signOut());
    app.server.routes['GET /me'] = replyWithError(500);

    await app.runThunk(signIn(CREDENTIALS));

    expect(readSecureStorage()).not.toContain('marker-token');
  });
});

describe('signOut', () => {
  it('does not wait for the server', async () => {
    app.server.routes[LOGOUT_ROUTE] = withholdReply;

    await app.runThunk(signOut());

    expect(app.getState().session.status).toBe('signedOut');
  });

  it('leaves no token in the keychain', async () => {
    await app.runThunk(signOut());

    expect(readSecureStorage()).not.toContain('marker-token');
  });

  it('leaves no site data in the store or the cache', async () => {
    await app.runThunk(sitesResource.fetchData());

    await app.runThunk(signOut());

    expect(JSON.stringify([app.getState(), app.cacheStorage.items])).not.toContain('Home');
  });

  it('discards a reply that was in flight', async () => {
    const sites = app.server.routes['GET /sites'];
    app.server.routes['GET /sites'] = () => new Promise(resolve => setTimeout(resolve, 500, sites));
    app.runThunk(sitesResource.fetchData());
    await flushPromises();

    await app.runThunk(signOut());
    await jest.advanceTimersByTimeAsync(500);

    expect(JSON.stringify([app.getState(), app.cacheStorage.items])).not.toContain('Home');
  });

  it('leaves no error of a later reload for the next user', async () => {
    await app.runThunk(signOut());

    await app.runThunk(sitesResource.fetchData());

    expect(app.getState().resources.entries).toEqual({});
  });

  it('follows a refused refresh', async () => {
    app.server.routes['GET /sites'] = replyWithError(401);
    app.server.routes['POST /auth/refresh'] = replyWithError(401);

    await app.runThunk(sitesResource.fetchData());

    expect(app.getState().session.signOutReason).toBe('sessionExpired');
  });
});

describe('a revocation that could not be sent', () => {
  beforeEach(async () => {
    app.connectivity.setConnected(false);
    app.server.routes[LOGOUT_ROUTE] = replyWithError(503);
    await app.runThunk(signOut());
    app.server.routes[LOGOUT_ROUTE] = {};
  });

  it('goes out with the next connection', async () => {
    app.connectivity.setConnected(true);
    await flushPromises();

    expect(app.server.listRequests(LOGOUT_ROUTE).length).toBeGreaterThan(1);
  });

  it('goes out at the next launch', async () => {
    await app.restartRuntime();

    expect(app.server.listRequests(LOGOUT_ROUTE).length).toBeGreaterThan(1);
  });

  it('does not restore the session at the next launch', async () => {
    app.server.routes[LOGOUT_ROUTE] = withholdReply;

    expect((await app.restartRuntime()).getState().session.status).toBe('signedOut');
  });
});

describe('marker secrets, after a sign-in, a refresh and failed requests', () => {
  const MARKER_PATTERN = /marker-(token|password)/;
  let consoleSpies;

  beforeEach(async () => {
    const methods = ['debug', 'error', 'info', 'log', 'warn'];
    consoleSpies = methods.map(method => jest.spyOn(console, method));
    app = await startSignedInRuntime();
    const sites = app.server.routes['GET /sites'];
    app.server.routes['POST /auth/refresh'] = MARKER_TOKENS;
    app.server.routes['GET /sites'] = jest
      .fn()
      .mockImplementationOnce(replyWithError(401))
      .mockReturnValueOnce(sites)
      .mockReturnValueOnce([{ capacityKWh: 'marker-reading' }])
      .mockImplementation(replyWithError(500));
    for (let requestIndex = 0; requestIndex < 3; requestIndex += 1) {
      await app.runThunk(sitesResource.fetchData());
    }
  });

  it('reach the keychain, except the password', () => {
    expect(readSecureStorage().match(/marker[\w-]+/g)).toEqual(Object.values(MARKER_TOKENS));
  });

  it('are not in the store', () => {
    expect(JSON.stringify(app.getState())).not.toMatch(MARKER_PATTERN);
  });

  it('are not in the cache', () => {
    expect(JSON.stringify(app.cacheStorage.items)).not.toMatch(MARKER_PATTERN);
  });

  it('are not logged, nor is a marker reading', () => {
    const calls = consoleSpies.flatMap(spy => spy.mock.calls);

    expect(inspect(calls, { depth: null })).not.toContain('marker-');
  });

  it('are not in the reported error, nor is a marker reading', () => {
    const report = inspect(app.crashReporter.errors, { depth: null });

    expect(report).toContain('does not match its schema');
    expect(report).not.toContain('marker-');
  });
});
