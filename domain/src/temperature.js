const LFP_THRESHOLDS = {
  chargeDerated: { trigger: 10, clear: 12 },
  lowWarning: { trigger: 5, clear: 7 },
  chargeBlockedLow: { trigger: 0, clear: 3 },
  dischargeBlockedLow: { trigger: -20, clear: -15 },
  highWarning: { trigger: 40, clear: 37 },
  chargeBlockedHigh: { trigger: 45, clear: 40 },
  dischargeBlockedHigh: { trigger: 55, clear: 50 },
  spreadWarning: { trigger: 8, clear: 6 },
  spreadCritical: { trigger: 15, clear: 12 },
  fastRise: { trigger: 1, clear: 0.5 },
};

/** Trigger and clear levels per chemistry and condition, in °C (`fastRise` in °C per minute). */
export const DEFAULT_TEMPERATURE_THRESHOLDS = {
  lfp: LFP_THRESHOLDS,
  nmc: { ...LFP_THRESHOLDS, dischargeBlockedHigh: { trigger: 45, clear: 40 } },
};

/** Conditions that trigger on a falling value; all others trigger on a rising one. */
export const LOW_CONDITIONS = [
  'chargeDerated',
  'lowWarning',
  'chargeBlockedLow',
  'dischargeBlockedLow',
];

const MEASUREMENT_BY_CONDITION = {
  chargeDerated: 'coldestC',
  lowWarning: 'coldestC',
  chargeBlockedLow: 'coldestC',
  dischargeBlockedLow: 'coldestC',
  highWarning: 'hottestC',
  chargeBlockedHigh: 'hottestC',
  dischargeBlockedHigh: 'hottestC',
  spreadWarning: 'spreadC',
  spreadCritical: 'spreadC',
  fastRise: 'rateCPerMin',
};

// Share of the charge power that is left just below the chargeBlockedHigh trigger.
const HOT_DERATING_FLOOR = 0.5;

/** Returns the temperatures that low and high limits apply to; null without any sensor. */
export function getTemperatureExtremes({ tempC, cellTempMinC, cellTempMaxC }) {
  const readingsC = [tempC, cellTempMinC, cellTempMaxC].filter(Number.isFinite);
  return readingsC.length > 0
    ? { coldestC: Math.min(...readingsC), hottestC: Math.max(...readingsC) }
    : null;
}

/** Returns the pack temperature, or the midpoint of the cell sensors without one, or null. */
export function getBatteryTemperatureC(reading) {
  const extremes = getTemperatureExtremes(reading);
  return extremes && (reading.tempC ?? (extremes.coldestC + extremes.hottestC) / 2);
}

/** Returns the difference between the warmest and the coolest cell; null without both sensors. */
export function getCellSpreadC({ cellTempMinC, cellTempMaxC }) {
  if (cellTempMinC == null || cellTempMaxC == null) {
    return null;
  }
  // Rounded to the sensors' resolution, so that 32.3 - 24.3 reaches a trigger of 8.
  return Math.round((cellTempMaxC - cellTempMinC) * 10) / 10;
}

/** Returns the values of one reading that conditions compare with their levels. */
export function measureTemperature(reading) {
  return { ...getTemperatureExtremes(reading), spreadC: getCellSpreadC(reading) };
}

/**
 * Applies hysteresis: `condition` starts at its trigger level and holds until its clear level. A
 * missing measurement changes nothing.
 */
export function isConditionMet(condition, measurements, { thresholds, wasActive }) {
  const value = measurements[MEASUREMENT_BY_CONDITION[condition]];
  if (value == null) {
    return wasActive;
  }
  const { trigger, clear } = thresholds[condition];
  if (LOW_CONDITIONS.includes(condition)) {
    return wasActive ? value < clear : value <= trigger;
  }
  return wasActive ? value > clear : value >= trigger;
}

/** Tells whether the gateway reports `condition` as active, or the reading is past its trigger. */
export function isConditionActive(condition, telemetry, thresholds) {
  return (
    (telemetry.temperatureConditions ?? []).includes(condition) ||
    isConditionMet(condition, measureTemperature(telemetry), { thresholds, wasActive: false })
  );
}

function findStatus(statusByCondition, telemetry, thresholds) {
  const activeCondition = Object.keys(statusByCondition).find(condition =>
    isConditionActive(condition, telemetry, thresholds),
  );
  return statusByCondition[activeCondition];
}

/** Returns 'tooCold', 'cool', 'normal', 'warm' or 'tooHot'; null without any sensor. */
export function getTemperatureStatus(telemetry, thresholds) {
  if (!getTemperatureExtremes(telemetry)) {
    return null;
  }
  const statusByCondition = {
    chargeBlockedHigh: 'tooHot',
    chargeBlockedLow: 'tooCold',
    highWarning: 'warm',
    chargeDerated: 'cool',
  };
  return findStatus(statusByCondition, telemetry, thresholds) ?? 'normal';
}

/** Returns 'even', 'uneven' or 'critical'; null without both cell sensors. */
export function getCellSpreadStatus(telemetry, thresholds) {
  if (getCellSpreadC(telemetry) === null) {
    return null;
  }
  const statusByCondition = { spreadCritical: 'critical', spreadWarning: 'uneven' };
  return findStatus(statusByCondition, telemetry, thresholds) ?? 'even';
}

/** Returns the operating range as `{status, minC, maxC}` zones from cold to hot. */
export function listTemperatureZones(thresholds) {
  const { chargeBlockedLow, chargeDerated, highWarning, chargeBlockedHigh } = thresholds;
  return [
    { status: 'tooCold', minC: -Infinity, maxC: chargeBlockedLow.trigger },
    { status: 'cool', minC: chargeBlockedLow.trigger, maxC: chargeDerated.trigger },
    { status: 'normal', minC: chargeDerated.trigger, maxC: highWarning.trigger },
    { status: 'warm', minC: highWarning.trigger, maxC: chargeBlockedHigh.trigger },
    { status: 'tooHot', minC: chargeBlockedHigh.trigger, maxC: Infinity },
  ].filter(zone => zone.minC < zone.maxC);
}

/** Checks that the temperature permits forcing `action`; returns `{code, params}` or null. */
export function validateActionTemperature(action, telemetry, thresholds) {
  if (action === 'idle') {
    return null;
  }
  const extremes = getTemperatureExtremes(telemetry);
  const lowCondition = `${action}BlockedLow`;
  const highCondition = `${action}BlockedHigh`;
  const isTooCold = isConditionActive(lowCondition, telemetry, thresholds);
  const isTooHot = isConditionActive(highCondition, telemetry, thresholds);
  if (!extremes) {
    // A sensor that fails while discharge is blocked does not lift the block.
    const isBlocked = action === 'charge' || isTooCold || isTooHot;
    return isBlocked ? { code: 'TEMPERATURE_UNKNOWN', params: {} } : null;
  }
  if (isTooCold) {
    const params = { tempC: extremes.coldestC, clearC: thresholds[lowCondition].clear };
    return { code: 'TEMPERATURE_TOO_LOW', params };
  }
  if (isTooHot) {
    const params = { tempC: extremes.hottestC, clearC: thresholds[highCondition].clear };
    return { code: 'TEMPERATURE_TOO_HIGH', params };
  }
  return null;
}

/** Returns the share of the rated charge power, 0 to 1, that the temperature permits. */
export function getChargeDeratingFactor(telemetry, thresholds) {
  if (validateActionTemperature('charge', telemetry, thresholds)) {
    return 0;
  }
  const { coldestC, hottestC } = getTemperatureExtremes(telemetry);
  const { chargeBlockedLow, chargeDerated, highWarning, chargeBlockedHigh } = thresholds;
  const coldFactor =
    (coldestC - chargeBlockedLow.trigger) / (chargeDerated.trigger - chargeBlockedLow.trigger);
  const hotHeadroom =
    (chargeBlockedHigh.trigger - hottestC) / (chargeBlockedHigh.trigger - highWarning.trigger);
  const hotFactor = HOT_DERATING_FLOOR + (1 - HOT_DERATING_FLOOR) * hotHeadroom;
  return Math.min(1, coldFactor, hotFactor);
}
