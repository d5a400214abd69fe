import { ApiError } from '../api/ApiError';

const HANDLED_IDS_KEY = 'push:1:handledAlarmIds';

// Leaves 3 s of the client's 10 s request timeout for a slow mobile link.
const POLL_WAIT_SECONDS = 7;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * The PushGateway over our own backend: a long poll in the foreground, and `fetchPending` for the
 * background fetch. The server repeats a notification until its receipt arrives.
 */
export function createPushGateway({
  api,
  appState,
  cacheStorage,
  connectivity,
  crashReporter,
  localNotifications,
}) {
  let handleMessage = null;
  let installation = null;
  let polling = null;
  let hasNetwork = true;

  function reportUnexpectedError(error) {
    if (!(error instanceof ApiError)) {
      crashReporter.captureError(error);
    }
  }

  async function deliverAlarms(alarms) {
    const alarmIds = alarms.map(alarm => alarm.id);
    // The ids of the previous batch, which comes again if its receipt was lost.
    const handledIds = (await cacheStorage.getItem(HANDLED_IDS_KEY))?.split(',') ?? [];
    const newAlarms = alarms.filter(alarm => !handledIds.includes(alarm.id));
    if (newAlarms.length > 0) {
      await handleMessage(newAlarms);
      await cacheStorage.setItem(HANDLED_IDS_KEY, alarmIds.join(','));
    }
    await api.post('/me/notifications/receipts', { alarmIds });
  }

  async function receiveNotifications({ waitSeconds, signal }) {
    if (!installation.isRegistered) {
      await api.put('/me/installation', { token: installation.token });
      installation.isRegistered = true;
    }
    const alarms = await api.get('/me/notifications', {
      params: { waitSeconds },
      signal,
      isLongPoll: waitSeconds > 0,
    });
    if (alarms.length > 0) {
      await deliverAlarms(alarms);
    }
  }

  function startPolling() {
    const controller = new AbortController();
    const { signal } = controller;
    let retryTimer = null;

    async function pollNotifications(retryDelayMs) {
      try {
        while (!signal.aborted) {
          await receiveNotifications({ waitSeconds: POLL_WAIT_SECONDS, signal });
          retryDelayMs = MIN_RETRY_DELAY_MS;
        }
      } catch (error) {
        reportUnexpectedError(error);
        if (!signal.aborted) {
          const nextDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
          retryTimer = setTimeout(() => pollNotifications(nextDelayMs), retryDelayMs);
        }
      }
    }

    pollNotifications(MIN_RETRY_DELAY_MS);
    return {
      stop() {
        controller.abort();
        clearTimeout(retryTimer);
      },
    };
  }

  function updatePolling() {
    if (installation && hasNetwork && appState.getState() !== 'background') {
      polling ??= startPolling();
    } else {
      polling?.stop();
      polling = null;
    }
  }

  appState.subscribe(updatePolling);
  connectivity.subscribe(isConnected => {
    hasNetwork = isConnected;
    updatePolling();
  });

  return {
    /** Call after `onMessage`. Needs no connection: the request is retried with each poll. */
    register(token) {
      installation ??= { token, isRegistered: false };
      updatePolling();
    },
    unregister() {
      installation = null;
      updatePolling();
    },
    /** `handler` receives an array of alarms, oldest first, and is awaited. */
    onMessage(handler) {
      handleMessage = handler;
    },
    /** `handler` receives the `data` of the tapped notification. */
    onOpen: localNotifications.onOpen,
    /** Never rejects: after a failure the alarms stay queued for the next attempt. */
    async fetchPending() {
      if (installation && !polling) {
        await receiveNotifications({ waitSeconds: 0 }).catch(reportUnexpectedError);
      }
    },
  };
}
