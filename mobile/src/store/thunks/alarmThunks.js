import {
  fetchAlarmPage,
  sendAcknowledgement,
  sendBulkAcknowledgement,
} from '../../services/alarmService';
import {
  alarmPageResource,
  alarmResource,
  alarmSummaryResource,
} from '../resources/alarmResources';
import { ALARM_PAGE_SOURCES, selectAlarmList } from '../selectors/alarmSelectors';
import { scrolledListChanged } from '../slices/alertSlice';
import { reportWriteFailure } from './writeFailureThunks';

/** Reloads the summary, the unfiltered page and every filtered page that was opened before. */
export function refreshAlarms() {
  return (dispatch, getState) => {
    const sources = ALARM_PAGE_SOURCES.filter(
      source => !source || alarmPageResource.selectData(getState(), source),
    );
    return Promise.all([
      dispatch(alarmSummaryResource.fetchData()),
      ...sources.map(source => dispatch(alarmPageResource.fetchData(source))),
    ]);
  };
}

/** Appends the next page. Resolves to whether it arrived. */
export function loadOlderAlarms(source) {
  return async (dispatch, getState, { api }) => {
    const { items, nextCursor } = selectAlarmList(getState(), source);
    try {
      const page = await fetchAlarmPage(api, { source, cursor: nextCursor });
      dispatch(scrolledListChanged({ ...page, source, items: [...items, ...page.items] }));
      return true;
    } catch {
      return false;
    }
  };
}

function storeAlarm(alarm) {
  const hasAlarm = list => list?.items.some(item => item.id === alarm.id);
  const replaceAlarm = list => ({
    ...list,
    items: list.items.map(item => (item.id === alarm.id ? alarm : item)),
  });

  return (dispatch, getState) => {
    dispatch(alarmResource.setData(alarm.id, alarm));
    for (const source of ALARM_PAGE_SOURCES) {
      const page = alarmPageResource.selectData(getState(), source);
      if (hasAlarm(page)) {
        dispatch(alarmPageResource.setData(source, replaceAlarm(page)));
      }
    }
    const { scrolledList } = getState().alerts;
    if (hasAlarm(scrolledList)) {
      dispatch(scrolledListChanged(replaceAlarm(scrolledList)));
    }
  };
}

export function acknowledgeAlarm(alarmId) {
  return async (dispatch, _getState, { api, crashReporter, haptics, localNotifications }) => {
    try {
      dispatch(storeAlarm(await sendAcknowledgement(api, alarmId)));
      dispatch(alarmSummaryResource.fetchData());
      haptics.trigger('success');
      localNotifications.cancel(alarmId).catch(crashReporter.captureError);
    } catch (error) {
      dispatch(reportWriteFailure('alerts.acknowledgeFailed', error));
    }
  };
}

/** Acknowledges up to the newest listed alarm, so one that the user has not seen stays open. */
export function acknowledgeListedAlarms(source) {
  return async (dispatch, getState, { api, haptics }) => {
    const until = selectAlarmList(getState(), source).items[0].ts;
    try {
      await sendBulkAcknowledgement(api, { until, source });
      dispatch(scrolledListChanged(null));
      await dispatch(refreshAlarms());
      haptics.trigger('success');
    } catch (error) {
      dispatch(reportWriteFailure('alerts.acknowledgeFailed', error));
    }
  };
}
