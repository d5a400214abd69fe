import { validateForcedAction } from '@komora/domain/commands';
import { MINUTE_MS } from '@komora/domain/time';
import { isWithinDuration } from '../duration.js';
import { isGridStabilizing } from './gridState.js';

export const SOC_HYSTERESIS_PCT = 3;
const RESUME_DELAY_MS = 2 * MINUTE_MS;

function findViolation(action, { site, telemetry, grid, nowMs }) {
  if (telemetry.generatorActive) {
    return { code: 'GRID_OFFLINE', params: {} };
  }
  if (telemetry.gridOnline && isGridStabilizing(grid, nowMs)) {
    return { code: 'GRID_UNSTABLE', params: {} };
  }
  return validateForcedAction(action, { site, telemetry });
}

/** Tells whether a suspension outlasts its cause, so that a noisy reading causes no writes. */
function isHeldByHysteresis({ code, params, seenAtMs }, { telemetry, nowMs }) {
  const { socPct, socMin, socMax } = telemetry;
  switch (code) {
    case 'SOC_AT_MAXIMUM':
      return params.socMax === socMax && socPct > socMax - SOC_HYSTERESIS_PCT;
    case 'SOC_AT_MINIMUM':
      return params.socMin === socMin && socPct < socMin + SOC_HYSTERESIS_PCT;
    // These causes already include their hysteresis.
    case 'GRID_UNSTABLE':
    case 'TEMPERATURE_TOO_LOW':
    case 'TEMPERATURE_TOO_HIGH':
      return false;
    default:
      return isWithinDuration(nowMs, seenAtMs, RESUME_DELAY_MS);
  }
}

/** Returns why `action` cannot be forced now, as `{code, params, seenAtMs}`, or null. */
export function findSuspension(action, snapshot, previousSuspension) {
  if (action === 'selfConsumption') {
    return null;
  }
  const violation = findViolation(action, snapshot);
  if (violation) {
    return { ...violation, seenAtMs: snapshot.nowMs };
  }
  return previousSuspension && isHeldByHysteresis(previousSuspension, snapshot)
    ? previousSuspension
    : null;
}
