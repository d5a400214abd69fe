import { getImportHeadroomKW } from '@komora/domain/batteryEstimates';
import { getChargeDeratingFactor } from '@komora/domain/temperature';
import { MINUTE_MS } from '@komora/domain/time';
import { isWithinDuration } from '../duration.js';

const POWER_STEP_KW = 0.25;
const INCREASE_MARGIN_KW = 0.75;
const INCREASE_DELAY_MS = 5 * MINUTE_MS;

/** An unknown load leaves no headroom on a site with an import limit. */
export function getMeasuredHeadroomKW({ site, telemetry }) {
  return getImportHeadroomKW(site, telemetry.loadPowerKW ?? site.gridImportLimitKW ?? 0);
}

function getAvailablePowerKW(action, { site, telemetry }) {
  if (action === 'discharge') {
    return Math.min(site.maxPowerKW, telemetry.dischargeLimitKW ?? Infinity);
  }
  const deratingFactor = getChargeDeratingFactor(telemetry, site.temperatureThresholds);
  return Math.min(
    site.maxPowerKW,
    // Derating only slows charging; the temperature rule decides when it stops.
    Math.max(POWER_STEP_KW, site.maxPowerKW * deratingFactor),
    telemetry.chargeLimitKW ?? Infinity,
    getMeasuredHeadroomKW({ site, telemetry }),
  );
}

/**
 * Returns `{powerKW, requestedPowerKW, constrainedAtMs}` for a charge or discharge request. Power
 * falls at once, in steps. It rises only after a margin has been available for the whole delay.
 */
export function updatePowerLimit(request, snapshot, previousLimit) {
  const { nowMs } = snapshot;
  const requestedPowerKW = request.powerKW;
  const availableKW = getAvailablePowerKW(request.action, snapshot);
  const powerKW =
    availableKW >= requestedPowerKW
      ? requestedPowerKW
      : Math.floor(availableKW / POWER_STEP_KW) * POWER_STEP_KW;
  const limit = { powerKW, requestedPowerKW, constrainedAtMs: nowMs };

  if (previousLimit?.requestedPowerKW !== requestedPowerKW || powerKW <= previousLimit.powerKW) {
    return limit;
  }
  if (availableKW < Math.min(previousLimit.powerKW + INCREASE_MARGIN_KW, requestedPowerKW)) {
    return { ...previousLimit, constrainedAtMs: nowMs };
  }
  return isWithinDuration(nowMs, previousLimit.constrainedAtMs, INCREASE_DELAY_MS)
    ? previousLimit
    : limit;
}

/** Names the limit that leaves no power for `action`. */
export function getPowerViolation(action, { telemetry }) {
  const isBmsLimit =
    action === 'discharge' || (telemetry.chargeLimitKW ?? Infinity) < POWER_STEP_KW;
  return { code: isBmsLimit ? 'BMS_LIMIT' : 'IMPORT_LIMIT', params: {} };
}
