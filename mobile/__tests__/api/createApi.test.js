import { createTestApi, delayReply, settleRequest } from '../support/createTestApi';

const ROTATED_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

let api, listeners, platform, server, tokenStore;

beforeEach(() => {
  ({ api, listeners, platform, server, tokenStore } = createTestApi());
});

function acceptOnlyRotatedToken({ headers }) {
  return headers.Authorization === 'Bearer access-2' ? [200, 'body'] : [401];
}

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
