import { isActiveCritical, isAlarmOpen } from '@komora/domain/alarmCodes';
import { resolvePrefs } from '@komora/domain/preferences';
import { renderApp } from './renderApp';

function buildRoutesOfAlarm(alarm) {
  const acknowledgement = { acknowledged: true, acknowledgedBy: { name: 'Owner' } };
  return {
    [`GET /alarms/${alarm.id}`]: () => alarm,
    [`POST /alarms/${alarm.id}/ack`]: () =>
      Object.assign(alarm, acknowledgement, { acknowledgedAt: new Date().toISOString() }),
  };
}

/** Renders the app on a server that holds `alarms`, newest first, and the default preferences. */
export async function renderAlerts({ alarms = [], routes, ...options } = {}) {
  const savedPrefs = resolvePrefs({}, { isOperator: false });
  const app = await renderApp({
    ...options,
    routes: {
      'GET /alarms': ({ params }) => ({
        items: alarms.filter(alarm => !params.source || alarm.source === params.source),
        nextCursor: null,
      }),
      'GET /alarm-summary': () => ({
        openAlarmCount: alarms.filter(isAlarmOpen).length,
        criticalAlarms: alarms.filter(isActiveCritical),
      }),
      'GET /me/prefs': () => savedPrefs,
      'PATCH /me/prefs': ({ body }) => Object.assign(savedPrefs, body),
      ...Object.assign({}, ...alarms.map(buildRoutesOfAlarm)),
      ...routes,
    },
  });
  return { ...app, savedPrefs };
}
