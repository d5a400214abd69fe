import { MINUTE_MS } from '@komora/domain/time';
import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { waitForAppState } from '../utils/waitForAppState';

const FETCH_INTERVAL_MIN = 30;
// Without it, `claimRun` would skip every event that comes a few seconds early.
const SCHEDULING_MARGIN_MIN = 2;
const LAST_RUN_KEY = 'backgroundFetch:1:lastRunMs';

const FETCH_OPTIONS = {
  minimumFetchInterval: FETCH_INTERVAL_MIN + SCHEDULING_MARGIN_MIN,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

export function createBackgroundFetch({ appState, cacheStorage, clock, crashReporter }) {
  /** Android may run a periodic job at the end of one period and at the start of the next. */
  async function claimRun() {
    const elapsedMs = clock.now() - Number(await cacheStorage.getItem(LAST_RUN_KEY));
    if (elapsedMs >= 0 && elapsedMs < FETCH_INTERVAL_MIN * MINUTE_MS) {
      return false;
    }
    await cacheStorage.setItem(LAST_RUN_KEY, String(clock.now()));
    return true;
  }

  return {
    /** Must be called while the entry point loads, since it registers the headless task. */
    start(runTask) {
      const finishTask = taskId => BackgroundFetch.finish(taskId);

      async function handleEvent(taskId) {
        try {
          if (await claimRun()) {
            await runTask();
          }
        } catch (error) {
          crashReporter.captureError(error);
        } finally {
          finishTask(taskId);
        }
      }

      function configureFetch() {
        // iOS rejects while Background App Refresh is off; the app then works in the foreground.
        BackgroundFetch.configure(FETCH_OPTIONS, handleEvent, finishTask).catch(() => {});
      }

      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? finishTask(taskId) : handleEvent(taskId),
      );

      // A background launch on iOS needs the callbacks at once. A headless launch on Android must
      // not reschedule the job that is running it.
      if (Platform.OS === 'ios' || appState.getState() === 'active') {
        configureFetch();
      } else {
        waitForAppState(appState, ['active']).then(configureFetch);
      }
    },
  };
}
