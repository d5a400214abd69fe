import { listOutageReminders } from '@komora/domain/outageReminders';
import { HOUR_MS, MINUTE_MS } from '@komora/domain/time';
import {
  buildLowSocNotification,
  buildReminderNotification,
  LOW_SOC_ESTIMATE_ID,
  REMINDER_ID_PREFIX,
} from '../../utils/outageNotifications';
import { prefsResource } from '../resources/alarmResources';
import {
  loadProfileResource,
  siteOutagesResource,
  submittedReminderIdsResource,
} from '../resources/outageResources';
import { slotsResource } from '../resources/scheduleResources';
import { telemetryResource } from '../resources/siteResources';
import { selectLowSocEstimate, selectReminderSites } from '../selectors/outageSelectors';
import { selectSite } from '../selectors/siteSelectors';
import { selectLiveStatus, selectTelemetry } from '../selectors/telemetrySelectors';
import { selectIsForeground } from '../slices/connectionSlice';
import { selectLanguage } from '../slices/languageSlice';
import { getServerNowMs, selectNowMs } from '../slices/timeSlice';

const LOAD_PROFILE_MAX_AGE_MS = 6 * HOUR_MS;
// Each reply shifts the estimate of server time slightly, which must not repeat a reminder.
const CLOCK_JITTER_MS = MINUTE_MS;
const LOW_SOC_HANDOVER_MS = 5 * MINUTE_MS;

const lastSyncByAdapter = new WeakMap();

/** Returns the estimate to warn of. An open app with live data leaves that to the measured alert. */
export function selectLowSocWarning(state) {
  const estimate = selectLowSocEstimate(state);
  const isMonitored = selectIsForeground(state) && selectLiveStatus(state) === 'live';
  const isImminent = estimate?.lowAtMs - selectNowMs(state) < LOW_SOC_HANDOVER_MS;
  return isMonitored && isImminent ? null : estimate;
}

function listReminders(state, nowMs) {
  const leadMin = prefsResource.selectData(state).outageLeadMin;
  return selectReminderSites(state)
    .flatMap(site => {
      const windows = siteOutagesResource.selectData(state, site.id)?.windows ?? [];
      return listOutageReminders(windows, { leadMin, nowMs }).map(entry => ({ ...entry, site }));
    })
    .sort((first, second) => first.remindAtMs - second.remindAtMs);
}

/** Converts server time to the phone's clock, which the system's triggers follow. */
function toPhoneTimeMs(serverTimeMs, state, clock) {
  return serverTimeMs - getServerNowMs(state, clock) + clock.now();
}

function syncReminders() {
  return async (dispatch, getState, { clock, localNotifications }) => {
    const state = getState();
    const nowMs = getServerNowMs(state, clock);
    const notifications = listReminders(state, nowMs)
      // One pending notification is left for the low-charge estimate.
      .slice(0, localNotifications.maxScheduledCount - 1)
      .map(reminder => ({
        ...buildReminderNotification(reminder, selectLanguage(state)),
        fireAtMs: Math.max(clock.now(), toPhoneTimeMs(reminder.remindAtMs, state, clock)),
      }));
    const requiredIds = notifications.map(({ id }) => id);
    const submittedIds = submittedReminderIdsResource.selectData(state) ?? [];
    const pendingIds = await localNotifications.listScheduledIds();

    const obsoleteIds = pendingIds.filter(
      id => id.startsWith(REMINDER_ID_PREFIX) && !requiredIds.includes(id),
    );
    await Promise.all(obsoleteIds.map(id => localNotifications.cancel(id)));

    const wasDelivered = ({ id, fireAtMs }) =>
      fireAtMs <= clock.now() + CLOCK_JITTER_MS &&
      submittedIds.includes(id) &&
      !pendingIds.includes(id);
    // Pending reminders are submitted again, which repairs them after travel or a permission change.
    await Promise.all(
      notifications
        .filter(notification => !wasDelivered(notification))
        .map(notification => localNotifications.schedule(notification)),
    );
    // Without the permission nothing was shown, so a due reminder is still owed.
    if ((await localNotifications.getPermission()) === 'granted') {
      dispatch(submittedReminderIdsResource.setData(undefined, requiredIds));
    }
  };
}

function syncLowSocWarning() {
  return async (_dispatch, getState, { clock, localNotifications }) => {
    const state = getState();
    const warning = selectLowSocWarning(state);
    if (!warning) {
      await localNotifications.cancel(LOW_SOC_ESTIMATE_ID);
    } else if (warning.lowAtMs > getServerNowMs(state, clock)) {
      await localNotifications.schedule({
        ...buildLowSocNotification(warning, selectLanguage(state)),
        fireAtMs: toPhoneTimeMs(warning.lowAtMs, state, clock),
      });
    }
  };
}

/** Makes the pending reminders and low-charge estimate match the store, one run at a time. */
export function syncOutageNotifications() {
  return (dispatch, getState, { crashReporter, localNotifications }) => {
    async function runSync() {
      // Before the cache is restored the store is empty, which must not cancel anything.
      if (!prefsResource.selectData(getState())) {
        return;
      }
      await dispatch(syncReminders());
      await dispatch(syncLowSocWarning());
      if (getState().session.status === 'signedOut') {
        await localNotifications.cancelAll();
      }
    }
    const previousSync = lastSyncByAdapter.get(localNotifications) ?? Promise.resolve();
    const sync = previousSync.then(runSync).catch(crashReporter.captureError);
    lastSyncByAdapter.set(localNotifications, sync);
    return sync;
  };
}

/** Fetches the outages of every site with reminders, unless they are newer than `maxAgeMs`. */
export function refreshReminderOutages(maxAgeMs) {
  return (dispatch, getState) =>
    Promise.all(
      selectReminderSites(getState()).map(site =>
        dispatch(siteOutagesResource.fetchIfOutdated(site.id, maxAgeMs)),
      ),
    );
}

/** The background task: refreshes what the notifications depend on, then reschedules them. */
export function refreshOutageNotifications() {
  return async (dispatch, getState) => {
    const site = selectSite(getState());
    if (!site) {
      return;
    }
    const runsSlots = selectTelemetry(getState())?.mode === 'arbitrage';
    await Promise.all([
      dispatch(siteOutagesResource.fetchData(site.id)),
      dispatch(refreshReminderOutages(0)),
      dispatch(telemetryResource.fetchData(site.id)),
      dispatch(loadProfileResource.fetchIfOutdated(site.id, LOAD_PROFILE_MAX_AGE_MS)),
      runsSlots && dispatch(slotsResource.fetchData(site.id)),
    ]);
    await dispatch(syncOutageNotifications());
  };
}
