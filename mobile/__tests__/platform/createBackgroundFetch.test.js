import { createFakeAppState } from '@komora/dev/fakes/createFakeAppState';
import { createFakeCacheStorage } from '@komora/dev/fakes/createFakeCacheStorage';
import { createFakeClock } from '@komora/dev/fakes/createFakeClock';
import { createFakeCrashReporter } from '@komora/dev/fakes/createFakeCrashReporter';
import { MINUTE_MS } from '@komora/domain/time';
import { prepareNativeProcess } from '../support/native/notificationModules';

const FETCH_EVENT = { taskId: 'react-native-background-fetch', timeout: false };

function prepareAdapter(operatingSystem, initialAppState = 'active') {
  const nativeProcess = prepareNativeProcess(operatingSystem);
  const platform = {
    appState: createFakeAppState(initialAppState),
    cacheStorage: createFakeCacheStorage(),
    clock: createFakeClock(),
    crashReporter: createFakeCrashReporter(),
  };
  const { createBackgroundFetch } = require('../../src/platform/createBackgroundFetch');
  return {
    ...nativeProcess,
    ...platform,
    adapter: createBackgroundFetch(platform),
    async emitFetch(event = FETCH_EVENT) {
      nativeProcess.emitEvent('fetch', event);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

beforeEach(() => jest.useFakeTimers());

describe.each(['ios', 'android'])('background fetch on %s', operatingSystem => {
  it('asks for an interval just over 30 minutes that survives termination and reboot', () => {
    const { adapter, nativeFetch } = prepareAdapter(operatingSystem);

    adapter.start(jest.fn());

    expect(nativeFetch.configure).toHaveBeenCalledWith({
      minimumFetchInterval: 32,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      requiredNetworkType: 1,
    });
  });

  it.each([
    [29, 1],
    [30, 2],
    [-60, 2],
  ])('with two events %s minutes apart runs the task %s time(s)', async (gapMin, expectedCount) => {
    const { adapter, clock, emitFetch } = prepareAdapter(operatingSystem);
    const runTask = jest.fn();
    adapter.start(runTask);

    await emitFetch();
    clock.shiftWallClock(gapMin * MINUTE_MS);
    await emitFetch();

    expect(runTask).toHaveBeenCalledTimes(expectedCount);
  });

  it('finishes a task that fails', async () => {
    const { adapter, emitFetch, nativeFetch } = prepareAdapter(operatingSystem);
    adapter.start(() => Promise.reject(new Error('Task failed')));

    await emitFetch();

    expect(nativeFetch.finish).toHaveBeenCalledWith(FETCH_EVENT.taskId);
  });

  it('finishes a running task only when the system reports a timeout', async () => {
    const { adapter, emitFetch, nativeFetch } = prepareAdapter(operatingSystem);
    adapter.start(() => new Promise(() => {}));
    await emitFetch();
    expect(nativeFetch.finish).not.toHaveBeenCalled();

    await emitFetch({ ...FETCH_EVENT, timeout: true });

    expect(nativeFetch.finish).toHaveBeenCalledWith(FETCH_EVENT.taskId);
  });
});

describe('background launch', () => {
  it('runs the task on iOS', async () => {
    const { adapter, emitFetch } = prepareAdapter('ios', 'background');
    const runTask = jest.fn();
    adapter.start(runTask);

    await emitFetch();

    expect(runTask).toHaveBeenCalledTimes(1);
  });

  it('runs the task headless on Android', async () => {
    const { adapter, runHeadlessTask } = prepareAdapter('android', 'background');
    const runTask = jest.fn();
    adapter.start(runTask);

    await runHeadlessTask('BackgroundFetch', FETCH_EVENT);

    expect(runTask).toHaveBeenCalledTimes(1);
  });

  it('reschedules the Android job only once the app is opened', async () => {
    const { adapter, appState, nativeFetch } = prepareAdapter('android', 'background');
    adapter.start(jest.fn());
    expect(nativeFetch.configure).not.toHaveBeenCalled();

    appState.setState('active');
    appState.setState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(nativeFetch.configure).toHaveBeenCalledTimes(1);
  });
});
