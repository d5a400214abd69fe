import {
  calculateLoadProfileKW,
  getHistoryPeriod,
  listRecentDates,
  LOAD_PROFILE_PERIOD_MS,
} from '@komora/domain/history';
import { getChargeDeratingFactor, validateActionTemperature } from '@komora/domain/temperature';
import {
  INITIAL_TEMPERATURE_STATE,
  listTemperatureAlarms,
  updateTemperatureState,
} from '@komora/domain/temperatureMonitor';
import { HOUR_MS, MINUTE_MS, SECOND_MS, toIsoString } from '@komora/domain/time';

import { raiseAlarm } from '../fakeAlarms.js';
import { getTelemetry } from '../fakeBattery.js';
import { listDailyTotals, listHistoryPoints, resetSamples } from '../fakeHistory.js';

const SENSOR_FAULT_DURATION_MS = 150 * MINUTE_MS;
const MONITORED_SAMPLE_COUNT = 10;
const NO_CELL_SENSORS = { cellTempMinC: null, cellTempMaxC: null };

/** Does what the gateway does with the last samples: raises alarms and ends a refused action. */
function applyTemperatureRule(context, site, samples) {
  const { state, clock } = context;
  const battery = state.batteries[site.id];
  const thresholds = site.temperatureThresholds;
  const reading = getTelemetry(state, site);
  const monitorState = samples
    .slice(-MONITORED_SAMPLE_COUNT)
    .reduce(
      (previous, { timeMs }) =>
        updateTemperatureState(previous, reading, { thresholds, nowMs: timeMs }),
      INITIAL_TEMPERATURE_STATE,
    );
  battery.telemetryOverrides.temperatureConditions = monitorState.conditions;
  if (validateActionTemperature(battery.runningAction?.type ?? 'idle', reading, thresholds)) {
    battery.runningAction = null;
  }

  for (const alarm of state.temperatureAlarmsBySite[site.id] ?? []) {
    alarm.clearedAt = toIsoString(clock.now());
  }
  const previousAlarmCount = state.alarms.length;
  listTemperatureAlarms(monitorState, reading).forEach(alarm => raiseAlarm(context, site, alarm));
  state.temperatureAlarmsBySite[site.id] = state.alarms.slice(previousAlarmCount);
}

/** `overrides` replace fields of the live reading and of the last hours of history. */
function buildTemperatureScenario(id, label, { tempC = 27.4, transitionMs, overrides = {} }) {
  return {
    id,
    label,
    group: 'Temperature',
    run(context, { site, body }) {
      const battery = context.state.batteries[site.id];
      battery.tempC = body.tempC ?? tempC;
      const chargeLimitKW =
        site.maxPowerKW * getChargeDeratingFactor(battery, site.temperatureThresholds);
      battery.telemetryOverrides = { chargeLimitKW, ...overrides };

      const samples = resetSamples(context.state, site, { transitionMs });
      samples
        .filter(sample => battery.updatedAtMs - sample.timeMs < SENSOR_FAULT_DURATION_MS)
        .forEach(sample => Object.assign(sample.reading, overrides));
      applyTemperatureRule(context, site, samples);
    },
  };
}

export const historyFeature = {
  buildState: () => ({ samplesBySite: {}, temperatureAlarmsBySite: {} }),
  addRoutes(router, { state, clock }) {
    router.get('/sites/:siteId/history', ({ site, query: { range } }, response) => {
      const period = getHistoryPeriod(range, clock.now());
      response.json({
        range,
        start: toIsoString(period.startMs),
        end: toIsoString(period.endMs),
        bucketSeconds: period.bucketMs / SECOND_MS,
        points: listHistoryPoints(state, site, period),
      });
    });
    router.get('/sites/:siteId/energy', ({ site, query: { days = 30 } }, response) => {
      const dates = listRecentDates(Number(days), clock.now(), site.timezone);
      response.json(listDailyTotals(state, site, dates));
    });
    router.get('/sites/:siteId/load-profile', ({ site }, response) => {
      const period = { startMs: clock.now() - LOAD_PROFILE_PERIOD_MS, bucketMs: HOUR_MS };
      const points = listHistoryPoints(state, site, period);
      response.json({ loadProfileKW: calculateLoadProfileKW(points, site.timezone) });
    });
  },
  scenarios: [
    buildTemperatureScenario('frost', 'Frost: −3 °C', { tempC: -3.4, transitionMs: 30 * HOUR_MS }),
    buildTemperatureScenario('warm-battery', 'Warm: 42 °C', { tempC: 42.3 }),
    buildTemperatureScenario('overheating', 'Overheating: 48 °C', { tempC: 47.8 }),
    buildTemperatureScenario('uneven-cells', 'Uneven cells', {
      overrides: { cellTempMinC: 24.1, cellTempMaxC: 33.6 },
    }),
    buildTemperatureScenario('sensor-failure', 'Sensor failure', {
      overrides: { tempC: null, ...NO_CELL_SENSORS },
    }),
    buildTemperatureScenario('temperature-normal', 'Normal temperature', {}),
  ],
};
