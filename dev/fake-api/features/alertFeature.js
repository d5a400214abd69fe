import { isActiveCritical, isAlarmOpen, isBulkAcknowledgeable } from '@komora/domain/alarmCodes';
import { HOUR_MS, toIsoString } from '@komora/domain/time';

import { buildAlarmHistory } from '../alarmFixtures.js';
import { detectAlarms, listUserAlarms, raiseAlarm } from '../fakeAlarms.js';
import { getTelemetry } from '../fakeBattery.js';
import { createHttpError, listUserSites } from '../guards.js';
import { getPage } from '../paging.js';

function filterAlarms(alarms, { source, siteId }) {
  return alarms.filter(
    alarm => (!source || alarm.source === source) && (!siteId || alarm.siteId === siteId),
  );
}

function addRoutes(router, { state, clock }) {
  function getAlarm({ user, params }) {
    const alarm = listUserAlarms(state, user.id).find(({ id }) => id === params.alarmId);
    if (!alarm) {
      throw createHttpError(404, 'NOT_FOUND');
    }
    return alarm;
  }

  function acknowledgeAlarm(alarmId, user) {
    const alarm = state.alarms.find(({ id }) => id === alarmId);
    alarm.acknowledged = true;
    alarm.acknowledgedAt ??= toIsoString(clock.now());
    alarm.acknowledgedBy ??= { id: user.id, name: user.name };
  }

  router.get('/alarms', ({ user, query }, response) => {
    response.json(getPage(filterAlarms(listUserAlarms(state, user.id), query), query));
  });

  router.get('/alarms/:alarmId', (request, response) => response.json(getAlarm(request)));

  router.post('/alarms/:alarmId/ack', (request, response) => {
    if (!getAlarm(request).canAcknowledge) {
      throw createHttpError(403, 'FORBIDDEN');
    }
    acknowledgeAlarm(request.params.alarmId, request.user);
    response.json(getAlarm(request));
  });

  router.post('/alarm-acknowledgements', ({ user, body }, response) => {
    filterAlarms(listUserAlarms(state, user.id), body)
      .filter(alarm => isBulkAcknowledgeable(alarm) && alarm.ts <= body.until)
      .forEach(alarm => acknowledgeAlarm(alarm.id, user));
    response.sendStatus(204);
  });

  router.get('/alarm-summary', ({ user }, response) => {
    const alarms = listUserAlarms(state, user.id);
    response.json({
      openAlarmCount: alarms.filter(isAlarmOpen).length,
      criticalAlarms: alarms.filter(isActiveCritical),
    });
  });

  router.get('/site-summaries', ({ user }, response) => {
    const openAlarms = listUserAlarms(state, user.id).filter(isAlarmOpen);
    const summaries = listUserSites(state, user.id).map(site => {
      const { siteId, socPct, online, gridOnline } = getTelemetry(state, site);
      const openAlarmCount = filterAlarms(openAlarms, { siteId }).length;
      return { siteId, socPct, online, gridOnline, openAlarmCount };
    });
    response.json(summaries);
  });
}

/** Builds a scenario that raises `getFields(nowMs)`. The request body overrides any field. */
function buildAlarmScenario(id, label, getFields) {
  return {
    id,
    label,
    group: 'Alerts',
    run: (context, { site, body }) =>
      raiseAlarm(context, site, { ...getFields(context.clock.now()), ...body }),
  };
}

export const alertFeature = {
  buildState: ({ clock }) => ({ alarms: buildAlarmHistory(clock.now()), observedBatteries: {} }),
  advanceState: detectAlarms,
  addRoutes,
  scenarios: [
    buildAlarmScenario('bms-alarm', 'Critical BMS alarm', () => ({
      code: 'BMS_OVER_TEMPERATURE',
      severity: 'critical',
      params: { deviceCode: '0x0002' },
    })),
    buildAlarmScenario('pcs-alarm', 'Inverter warning', () => ({
      code: 'PCS_FAN_FAULT',
      severity: 'warning',
      params: { deviceCode: 'W02' },
    })),
    buildAlarmScenario('slot-skipped-alarm', 'Skipped slot', nowMs => ({
      code: 'SLOT_SKIPPED',
      severity: 'warning',
      params: {
        action: 'discharge',
        start: toIsoString(nowMs - HOUR_MS),
        end: toIsoString(nowMs),
        reason: 'GRID_OFFLINE',
      },
    })),
    {
      id: 'alarms-cleared',
      label: 'End equipment alarms',
      group: 'Alerts',
      run({ state, clock }) {
        for (const alarm of state.alarms.filter(({ source }) => ['bms', 'pcs'].includes(source))) {
          alarm.clearedAt ??= toIsoString(clock.now());
        }
      },
    },
    {
      id: 'no-alarms',
      label: 'Delete all alerts',
      group: 'Alerts',
      run({ state }) {
        state.alarms = [];
      },
    },
  ],
};
