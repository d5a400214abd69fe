import { HOUR_MS } from '@komora/domain/time';
import axios from 'axios';
import { createTestApi, delayReply, settleRequest } from '../support/createTestApi';

let api, listeners, platform, server;

beforeEach(() => {
  ({ api, listeners, platform, server } = createTestApi());
});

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
