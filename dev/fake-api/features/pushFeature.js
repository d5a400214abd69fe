import { SECOND_MS } from '@komora/domain/time';

import { getPrefs, listUserAlarms } from '../fakeAlarms.js';
import { createHttpError } from '../guards.js';

function addRoutes(router, { state }) {
  function listPendingAlarms({ userId, installation }) {
    const alarms = listUserAlarms(state, userId);
    return alarms.filter(alarm => installation?.pendingAlarmIds.has(alarm.id)).reverse();
  }

  router.get('/me/prefs', ({ user }, response) => response.json(getPrefs(state, user.id)));

  router.patch('/me/prefs', ({ user, body }, response) => {
    if (state.isPrefsSaveRefused) {
      throw createHttpError(429, 'RATE_LIMITED', { retryAfterSeconds: 60 });
    }
    state.prefOverrides[user.id] = { ...state.prefOverrides[user.id], ...body };
    response.json(getPrefs(state, user.id));
  });

  router.put('/me/installation', ({ session }, response) => {
    session.installation ??= { pendingAlarmIds: new Set() };
    response.sendStatus(204);
  });

  router.get('/me/notifications', async ({ session, query }, response) => {
    if (session.installation && listPendingAlarms(session).length === 0) {
      await new Promise(resolve => {
        session.installation.notifyPoll = resolve;
        setTimeout(resolve, query.waitSeconds * SECOND_MS).unref();
      });
    }
    response.json(listPendingAlarms(session));
  });

  router.post('/me/notifications/receipts', ({ session, body }, response) => {
    body.alarmIds.forEach(alarmId => session.installation?.pendingAlarmIds.delete(alarmId));
    response.sendStatus(204);
  });
}

export const pushFeature = {
  buildState: () => ({ prefOverrides: {}, isPrefsSaveRefused: false }),
  addRoutes,
  scenarios: [
    {
      id: 'prefs-refused',
      label: 'Refuse to save preferences',
      group: 'Alerts',
      run({ state }) {
        state.isPrefsSaveRefused = true;
      },
    },
  ],
};
