import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { createFakeClock } from '@komora/dev/fakes/createFakeClock';
import { createFakeCrashReporter } from '@komora/dev/fakes/createFakeCrashReporter';
import { createFakeSecureStorage } from '@komora/dev/fakes/createFakeSecureStorage';
import { createFakeTlsPinning } from '@komora/dev/fakes/createFakeTlsPinning';
import { HOUR_MS } from '@komora/domain/time';
import { createApi } from '../../src/api/createApi';
import { createTokenStore } from '../../src/api/createTokenStore';

const INITIAL_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };
const ROTATED_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

const server = new MockAdapter(axios);
let api, listeners, platform, tokenStore;

beforeEach(() => {
  jest.useFakeTimers();
  server.reset();
  platform = {
    clock: createFakeClock(),
    config: { apiUrl: 'https://api.example.com' },
    crashReporter: createFakeCrashReporter(),
    secureStorage: createFakeSecureStorage(),
    tlsPinning: createFakeTlsPinning(),
  };
  listeners = {
    onServerReply: jest.fn(),
    onConnectionFailure: jest.fn(),
    onSessionExpired: jest.fn(),
  };
  tokenStore = createTokenStore(platform);
  tokenStore.beginSession(INITIAL_TOKENS);
  api = createApi({ platform, tokenStore, ...listeners });
});

function delayReply(delayMs, ...reply) {
  return () => new Promise(resolve => setTimeout(() => resolve(reply), delayMs));
}

/** Resolves to the response body or to the error, after running every timer. */
async function settleRequest(request) {
  const outcome = request.catch(error => error);
  await jest.runAllTimersAsync();
  return outcome;
}

function acceptOnlyRotatedToken({ headers }) {
  return headers.Authorization === 'Bearer access-2' ? [200, 'body'] : [401];
}

describe('responses', () => {
  it('resolves to the body', async () => {
    server.onGet('/sites').reply(200, [{ id: 'site' }]);

    expect(await api.get('/sites')).toEqual([{ id: 'site' }]);
  });

  it('reports the server time from the Date header', async () => {
    server.onGet('/sites').reply(200, [], { date: 'Fri, 08 Jan 2027 10:00:00 GMT' });

    await api.get('/sites');

    const serverTimeMs = Date.UTC(2027, 0, 8, 10);
    expect(listeners.onServerReply).toHaveBeenCalledWith({ serverTimeMs });
  });

  it('rejects with the status, code and details, and nothing of the request', async () => {
    const fields = { code: 'SOC_AT_MAXIMUM', details: { socMax: 90 } };
    server.onPost('/commands').reply(422, { error: fields });

    const error = await settleRequest(api.post('/commands', {}));

    expect({ ...error }).toEqual({ name: 'ApiError', kind: 'http', status: 422, ...fields });
  });

  it.each([502, 503, 504])('treats status %d as unreachable', async status => {
    server.onGet('/sites').reply(status, '<html></html>');

    await settleRequest(api.get('/sites'));

    expect(listeners.onConnectionFailure).toHaveBeenCalledWith('unreachable');
  });

  it('treats a reply slower than 10 s as unreachable', async () => {
    server.onGet('/sites').reply(delayReply(10_001, 200));

    expect(await settleRequest(api.get('/sites'))).toMatchObject({ kind: 'unreachable' });
  });

  it('treats an abort by the caller as cancelled', async () => {
    server.onGet('/sites').reply(delayReply(1000, 200));
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 500);

    const error = await settleRequest(api.get('/sites', { signal: controller.signal }));

    expect(error.kind).toBe('cancelled');
  });
});

describe('a lost request', () => {
  it('is not a connection failure when another request got a reply meanwhile', async () => {
    server.onGet('/slow').reply(delayReply(10_001, 200));
    server.onGet('/sites').reply(delayReply(5000, 200));

    await settleRequest(Promise.all([api.get('/slow'), api.get('/sites')]));

    expect(listeners.onConnectionFailure).not.toHaveBeenCalled();
  });

  it('is not a connection failure when it is a long poll', async () => {
    server.onGet('/me/notifications').networkError();

    await settleRequest(api.get('/me/notifications', { isLongPoll: true }));

    expect(listeners.onConnectionFailure).not.toHaveBeenCalled();
  });
});

describe('a request that was suspended with the app', () => {
  beforeEach(() => {
    setTimeout(() => platform.clock.advance(HOUR_MS), 100);
  });

  it('does not report its outdated Date header as the server time', async () => {
    server.onGet('/sites').reply(delayReply(200, 200, [], { date: new Date().toUTCString() }));

    await settleRequest(api.get('/sites'));

    expect(listeners.onServerReply).toHaveBeenCalledWith({ serverTimeMs: null });
  });

  it('does not report its timeout as a connection failure', async () => {
    server.onGet('/sites').reply(delayReply(10_001, 200));

    await settleRequest(api.get('/sites'));

    expect(listeners.onConnectionFailure).not.toHaveBeenCalled();
  });
});

describe('pinning', () => {
  it('sends nothing until pinning is initialised', async () => {
    platform.tlsPinning.initialize = () => new Promise(() => {});

    api.get('/sites');
    await jest.runAllTimersAsync();

    expect(server.history.get).toHaveLength(0);
  });

  it('sends nothing when pinning is unavailable', async () => {
    platform.tlsPinning.initialize = () => Promise.reject(new Error('Module is not linked'));

    await settleRequest(api.post('/auth/login', {}));

    expect(server.history.post).toHaveLength(0);
  });

  it.each([
    [true, 'pinMismatch'],
    [false, 'unreachable'],
  ])('with mismatch event %s, classifies a network error as %s', async (hasEvent, expectedKind) => {
    platform.tlsPinning.hasMismatchSince = async () => hasEvent;
    server.onGet('/sites').networkError();

    await settleRequest(api.get('/sites'));

    expect(listeners.onConnectionFailure).toHaveBeenCalledWith(expectedKind);
  });

  it('reports the mismatch of a long poll', async () => {
    platform.tlsPinning.hasMismatchSince = async () => true;
    server.onGet('/me/notifications').networkError();

    await settleRequest(api.get('/me/notifications', { isLongPoll: true }));

    expect(listeners.onConnectionFailure).toHaveBeenCalledWith('pinMismatch');
  });

  it('keeps an absolute URL on the pinned origin', async () => {
    await settleRequest(api.get('https://other.example.org/sites'));

    expect(axios.getUri(server.history.get[0])).toMatch(/^https:\/\/api\.example\.com\//);
  });
});

describe('after a 401', () => {
  beforeEach(() => {
    server.onGet('/sites').reply(acceptOnlyRotatedToken);
    server.onPost('/auth/refresh').reply(delayReply(100, 200, ROTATED_TOKENS));
  });

  it('repeats the request with the refreshed token', async () => {
    expect(await settleRequest(api.get('/sites'))).toBe('body');
  });

  it('stores the rotated tokens', async () => {
    await settleRequest(api.get('/sites'));

    expect(platform.secureStorage.getItems().session).toContain('refresh-2');
  });

  it('does not use the rotated tokens before they are stored', async () => {
    platform.secureStorage.setItem = () => new Promise(() => {});
    api.get('/sites');

    setTimeout(() => api.get('/sites'), 200);
    await jest.runAllTimersAsync();

    const sentHeaders = server.history.get.map(({ headers }) => headers.Authorization);
    expect(sentHeaders).toEqual(['Bearer access-1', 'Bearer access-1']);
  });

  it('shares one refresh between concurrent requests', async () => {
    await settleRequest(Promise.all(Array.from({ length: 20 }, () => api.get('/sites'))));

    expect(server.history.post).toHaveLength(1);
  });

  it('does not refresh again for a 401 that arrives after the refresh', async () => {
    server.onGet('/slow').replyOnce(delayReply(5000, 401));
    server.onGet('/slow').reply(acceptOnlyRotatedToken);

    await settleRequest(Promise.all([api.get('/slow'), api.get('/sites')]));

    expect(server.history.post).toHaveLength(1);
  });

  it('uses the rotated tokens when the keychain refuses to store them', async () => {
    platform.secureStorage.setItem = () => Promise.reject(new Error('I/O error.'));

    expect(await settleRequest(api.get('/sites'))).toBe('body');
  });

  it('expires the session when the refresh is refused', async () => {
    server.onPost('/auth/refresh').reply(401);

    await settleRequest(api.get('/sites'));

    expect(listeners.onSessionExpired).toHaveBeenCalledTimes(1);
  });

  it('expires the session when the refreshed token is refused too', async () => {
    server.onGet('/sites').reply(401);

    await settleRequest(api.get('/sites'));

    expect(listeners.onSessionExpired).toHaveBeenCalledTimes(1);
  });

  it('keeps the session when the refresh gets no reply', async () => {
    server.onPost('/auth/refresh').networkError();

    await settleRequest(api.get('/sites'));

    expect(listeners.onSessionExpired).not.toHaveBeenCalled();
  });

  it.each([429, 500, 503])('keeps the session when the refresh answers %d', async status => {
    server.onPost('/auth/refresh').reply(status);

    await settleRequest(api.get('/sites'));

    expect(listeners.onSessionExpired).not.toHaveBeenCalled();
  });

  it('does not refresh for a refused sign-in', async () => {
    server.onPost('/auth/login').reply(401);

    await settleRequest(api.post('/auth/login', {}));

    expect(server.history.post.map(({ url }) => url)).toEqual(['/auth/login']);
  });

  it('does not store tokens that arrive after sign-out', async () => {
    setTimeout(tokenStore.endSession, 50);

    await settleRequest(api.get('/sites'));

    expect(platform.secureStorage.getItems().session).toBeUndefined();
  });
});

describe('after the session has ended', () => {
  it('cancels a reply in flight, also when another session has begun', async () => {
    server.onGet('/sites').reply(delayReply(1000, 200, []));
    setTimeout(tokenStore.endSession, 100);
    setTimeout(() => tokenStore.beginSession(ROTATED_TOKENS), 200);

    expect(await settleRequest(api.get('/sites'))).toMatchObject({ kind: 'cancelled' });
  });

  it('sends no request', async () => {
    await tokenStore.endSession();

    await settleRequest(api.get('/sites'));

    expect(server.history.get).toHaveLength(0);
  });
});
