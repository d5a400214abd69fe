import { isConditionMet, measureTemperature } from './temperature.js';
import { calculateRateCPerMin, EMPTY_RATE_WINDOW, updateRateWindow } from './temperatureRate.js';

const CONFIRMATION_SAMPLE_COUNT = 3;

// `params` maps each alarm parameter to the measurement that fills it.
const ALARM_BY_CONDITION = {
  lowWarning: { code: 'TEMPERATURE_LOW', severity: 'warning', params: { tempC: 'coldestC' } },
  chargeBlockedLow: {
    code: 'CHARGE_BLOCKED_COLD',
    severity: 'warning',
    params: { tempC: 'coldestC' },
  },
  dischargeBlockedLow: {
    code: 'TEMPERATURE_LOW_CRITICAL',
    severity: 'critical',
    params: { tempC: 'coldestC' },
  },
  highWarning: { code: 'TEMPERATURE_HIGH', severity: 'warning', params: { tempC: 'hottestC' } },
  chargeBlockedHigh: {
    code: 'CHARGE_BLOCKED_HOT',
    severity: 'warning',
    params: { tempC: 'hottestC' },
  },
  dischargeBlockedHigh: {
    code: 'TEMPERATURE_HIGH_CRITICAL',
    severity: 'critical',
    params: { tempC: 'hottestC' },
  },
  spreadWarning: { code: 'CELL_SPREAD_HIGH', severity: 'warning', params: { spreadC: 'spreadC' } },
  spreadCritical: {
    code: 'CELL_SPREAD_CRITICAL',
    severity: 'critical',
    params: { spreadC: 'spreadC' },
  },
  fastRise: {
    code: 'TEMPERATURE_FAST_RISE',
    severity: 'warning',
    params: { rateCPerMin: 'rateCPerMin' },
  },
  sensorLost: { code: 'TEMPERATURE_SENSOR_LOST', severity: 'warning', params: {} },
};

export const TEMPERATURE_CONDITIONS = ['chargeDerated', ...Object.keys(ALARM_BY_CONDITION)];

const BLOCKING_CONDITIONS = [
  'chargeBlockedLow',
  'chargeBlockedHigh',
  'dischargeBlockedLow',
  'dischargeBlockedHigh',
];

export const INITIAL_TEMPERATURE_STATE = {
  conditions: [],
  confirmedConditions: [],
  pendingCounts: {},
  rateWindow: EMPTY_RATE_WINDOW,
};

function measureReading(reading, rateWindow) {
  const measurements = measureTemperature(reading);
  const hasSensor = measurements.hottestC != null;
  return {
    ...measurements,
    // A pack sensor alone shows no spread, so a spread alarm cannot outlive the cell sensors.
    spreadC: hasSensor ? (measurements.spreadC ?? 0) : null,
    rateCPerMin: calculateRateCPerMin(rateWindow),
    hasSensor,
  };
}

/** Flips each condition with which `metConditions` has disagreed on three consecutive samples. */
function debounceConditions(state, metConditions) {
  const confirmedConditions = [];
  const pendingCounts = {};
  for (const condition of TEMPERATURE_CONDITIONS) {
    const wasActive = state.confirmedConditions.includes(condition);
    const hasChanged = metConditions.includes(condition) !== wasActive;
    const pendingCount = hasChanged ? (state.pendingCounts[condition] ?? 0) + 1 : 0;
    const isChangeConfirmed = pendingCount === CONFIRMATION_SAMPLE_COUNT;
    if (isChangeConfirmed ? !wasActive : wasActive) {
      confirmedConditions.push(condition);
    }
    if (hasChanged && !isChangeConfirmed) {
      pendingCounts[condition] = pendingCount;
    }
  }
  return { confirmedConditions, pendingCounts };
}

/**
 * Advances the JSON-serialisable state by one device reading. `confirmedConditions` drive alarms.
 * `conditions` drive control: they add each blocking condition from its first sample, so that a
 * reading that hovers at a trigger level cannot switch the inverter on and off.
 */
export function updateTemperatureState(state, reading, { thresholds, nowMs }) {
  const rateWindow = updateRateWindow(state.rateWindow, reading, nowMs);
  const measurements = measureReading(reading, rateWindow);
  const metConditions = TEMPERATURE_CONDITIONS.filter(condition => {
    const wasActive = state.conditions.includes(condition);
    return condition === 'sensorLost'
      ? !measurements.hasSensor
      : isConditionMet(condition, measurements, { thresholds, wasActive });
  });

  const { confirmedConditions, pendingCounts } = debounceConditions(state, metConditions);
  const blockingConditions = metConditions.filter(condition =>
    BLOCKING_CONDITIONS.includes(condition),
  );
  const conditions = [...new Set([...confirmedConditions, ...blockingConditions])];
  return { conditions, confirmedConditions, pendingCounts, rateWindow };
}

/** Returns the code of the confirmed block that ends a running `action`, or null. */
export function findTerminationReason({ confirmedConditions }, action) {
  if (confirmedConditions.includes(`${action}BlockedLow`)) {
    return 'TEMPERATURE_TOO_LOW';
  }
  return confirmedConditions.includes(`${action}BlockedHigh`) ? 'TEMPERATURE_TOO_HIGH' : null;
}

/** Lists the alarms that are active in `state`, with parameters from `reading`. */
export function listTemperatureAlarms(state, reading) {
  const measurements = measureReading(reading, state.rateWindow);
  return state.confirmedConditions
    .filter(condition => condition in ALARM_BY_CONDITION)
    .map(condition => {
      const { code, severity, params } = ALARM_BY_CONDITION[condition];
      const entries = Object.entries(params).map(([name, key]) => [
        name,
        measurements[key] ?? null,
      ]);
      return { source: 'bms', code, severity, params: Object.fromEntries(entries) };
    });
}
