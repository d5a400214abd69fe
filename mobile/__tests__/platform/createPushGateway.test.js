import { createFakeAppState } from '@komora/dev/fakes/createFakeAppState';
import { createFakeCacheStorage } from '@komora/dev/fakes/createFakeCacheStorage';
import { createFakeConnectivity } from '@komora/dev/fakes/createFakeConnectivity';
import { createFakeCrashReporter } from '@komora/dev/fakes/createFakeCrashReporter';
import { MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import { ApiError } from '../../src/api/ApiError';
import { createPushGateway } from '../../src/platform/createPushGateway';

const UNREACHABLE = new ApiError({ kind: 'unreachable' });
const ALARM = { id: 'alarm-1' };

/** An API client whose server repeats `queue` until a receipt, and holds an empty poll. */
function createQueueApi(queue) {
  return {
    put: jest.fn(async () => {}),
    post: jest.fn(async () => queue.splice(0)),
    get: jest.fn(async (_path, { params }) => {
      if (queue.length === 0 && params.waitSeconds > 0) {
        await new Promise(resolve => setTimeout(resolve, params.waitSeconds * SECOND_MS));
      }
      return [...queue];
    }),
  };
}

async function startGateway({ state = 'active', ...overrides } = {}) {
  const platform = {
    api: createQueueApi([ALARM]),
    appState: createFakeAppState(state),
    cacheStorage: createFakeCacheStorage(),
    connectivity: createFakeConnectivity(),
    crashReporter: createFakeCrashReporter(),
    localNotifications: {},
    handleMessage: jest.fn(),
    ...overrides,
  };
  const gateway = createPushGateway(platform);
  gateway.onMessage(platform.handleMessage);
  gateway.register('installation-token');
  await jest.advanceTimersByTimeAsync(0);
  return { ...platform, gateway };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('foreground polling', () => {
  it('registers the token once', async () => {
    const { api } = await startGateway();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(api.put.mock.calls).toEqual([['/me/installation', { token: 'installation-token' }]]);
  });

  it('marks its request as a long poll, whose failure leaves the controls enabled', async () => {
    const { api } = await startGateway();

    expect(api.get.mock.lastCall[1].isLongPoll).toBe(true);
  });

  it('hands each alarm to the handler once', async () => {
    const { handleMessage } = await startGateway();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(handleMessage.mock.calls).toEqual([[[ALARM]]]);
  });

  it('does not repeat an alarm after a lost receipt and a restart', async () => {
    const api = createQueueApi([ALARM]);
    api.post.mockRejectedValueOnce(UNREACHABLE);
    const { gateway, cacheStorage } = await startGateway({ api });
    gateway.unregister();

    const { handleMessage } = await startGateway({ api, cacheStorage });

    expect(api.post).toHaveBeenCalledTimes(2);
    expect(handleMessage).not.toHaveBeenCalled();
  });

  it('offers an alarm again when the handler failed', async () => {
    const handleMessage = jest.fn().mockRejectedValueOnce(new Error('Handler failed'));
    await startGateway({ handleMessage });
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(handleMessage).toHaveBeenCalledTimes(2);
  });

  it('doubles the retry delay up to 30 s while the server is unreachable', async () => {
    const api = createQueueApi([]);
    const startMs = Date.now();
    const attemptSeconds = [];
    api.get.mockImplementation(async () => {
      attemptSeconds.push((Date.now() - startMs) / SECOND_MS);
      throw UNREACHABLE;
    });
    await startGateway({ api });
    await jest.advanceTimersByTimeAsync(100 * SECOND_MS);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  it.each([
    ['in the background', ({ appState }) => appState.setState('background')],
    ['without a network', ({ connectivity }) => connectivity.setConnected(false)],
    ['after unregister', ({ gateway }) => gateway.unregister()],
  ])('aborts the poll and sends no other %s', async (_title, interruptPolling) => {
    const started = await startGateway();
    const [, { signal }] = started.api.get.mock.lastCall;
    started.api.get.mockClear();

    interruptPolling(started);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(signal.aborted).toBe(true);
    expect(started.api.get).not.toHaveBeenCalled();
  });

  it('polls at once when the app returns to the foreground', async () => {
    const { appState, handleMessage } = await startGateway({ state: 'background' });

    appState.setState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(handleMessage).toHaveBeenCalledWith([ALARM]);
  });
});

describe('fetchPending', () => {
  it('collects the queue in the background', async () => {
    const { gateway, handleMessage } = await startGateway({ state: 'background' });

    await gateway.fetchPending();

    expect(handleMessage).toHaveBeenCalledWith([ALARM]);
  });

  it('does not report an unreachable server as a crash', async () => {
    const { api, crashReporter, gateway } = await startGateway({ state: 'background' });
    api.get.mockRejectedValue(UNREACHABLE);

    await gateway.fetchPending();

    expect(crashReporter.errors).toEqual([]);
  });
});
