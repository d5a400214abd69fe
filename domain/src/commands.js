import { isIntegerInRange, validateSocLimits } from './limits.js';
import { isSiteOnline, isTelemetryStale } from './telemetry.js';
import { validateActionTemperature } from './temperature.js';
import { SECOND_MS } from './time.js';

export const MODES = ['manual', 'selfConsumption', 'arbitrage', 'backupReserve'];
export const ACTIONS = ['charge', 'discharge', 'idle'];
export const DURATION_RANGE_MIN = { min: 15, max: 240 };
export const COMMAND_TIMEOUT_MS = 20 * SECOND_MS;

function createViolation(code, params = {}) {
  return { code, params };
}

/** Checks the power and duration of a manual command or a slot. Idle has no power. */
export function validateActionParameters({ action, powerKW, durationMin }, { maxPowerKW }) {
  if (action !== 'idle' && !(powerKW > 0 && powerKW <= maxPowerKW)) {
    return createViolation('POWER_RANGE', { maxPowerKW });
  }
  if (!isIntegerInRange(durationMin, DURATION_RANGE_MIN)) {
    return createViolation('DURATION_RANGE', DURATION_RANGE_MIN);
  }
  return null;
}

/** Checks the fields of `command`, whatever the state of the battery. */
function validateCommandParameters(command, site) {
  switch (command.type) {
    case 'setMode':
      return MODES.includes(command.mode) ? null : createViolation('MODE_UNKNOWN');
    case 'setLimits':
      return validateSocLimits(command);
    case 'charge':
    case 'discharge':
    case 'idle':
      return validateActionParameters({ ...command, action: command.type }, site);
    default:
      return createViolation('COMMAND_TYPE_UNKNOWN');
  }
}

/** Checks that the site accepts commands of any type at `nowMs`. */
function validateSiteAvailability(telemetry, nowMs) {
  if (!isSiteOnline(telemetry, nowMs)) {
    return createViolation('SITE_OFFLINE');
  }
  if (isTelemetryStale(telemetry, nowMs)) {
    return createViolation('TELEMETRY_STALE');
  }
  if (telemetry.controlState === 'conflict') {
    return createViolation('SETTINGS_CONFLICT');
  }
  return telemetry.controlState === 'enabled' ? null : createViolation('MONITORING_ONLY');
}

/** Checks that grid, temperature and SOC permit forcing `action`, in order of precedence. */
export function validateForcedAction(action, { site, telemetry }) {
  const { gridOnline, socPct, socMin, socMax } = telemetry;
  if (gridOnline !== true) {
    return createViolation(gridOnline === false ? 'GRID_OFFLINE' : 'GRID_UNKNOWN');
  }
  if (socPct == null) {
    return createViolation('SOC_UNKNOWN');
  }
  const temperatureViolation = validateActionTemperature(
    action,
    telemetry,
    site.temperatureThresholds,
  );
  if (temperatureViolation) {
    return temperatureViolation;
  }
  if (action === 'charge' && socPct >= socMax) {
    return createViolation('SOC_AT_MAXIMUM', { socMax });
  }
  if (action === 'discharge' && socPct <= socMin) {
    return createViolation('SOC_AT_MINIMUM', { socMin });
  }
  const bmsLimitKW = { charge: telemetry.chargeLimitKW, discharge: telemetry.dischargeLimitKW }[
    action
  ];
  return bmsLimitKW === 0 ? createViolation('BMS_LIMIT') : null;
}

/** Returns the first rule that `command` violates as `{code, params}`, or null. */
export function validateCommand(command, { site, telemetry, nowMs }) {
  return (
    validateCommandParameters(command, site) ??
    validateSiteAvailability(telemetry, nowMs) ??
    (ACTIONS.includes(command.type)
      ? validateForcedAction(command.type, { site, telemetry })
      : null)
  );
}
