import { MINUTE_MS, SECOND_MS } from './time.js';

export const TELEMETRY_STALE_AFTER_MS = 120 * SECOND_MS;
export const SITE_OFFLINE_AFTER_MS = 5 * MINUTE_MS;

// An inverter at rest draws a few tens of watts from the battery.
const IDLE_POWER_THRESHOLD_KW = 0.05;

function getAgeMs(telemetry, nowMs) {
  return telemetry?.ts ? nowMs - Date.parse(telemetry.ts) : Infinity;
}

export function isTelemetryStale(telemetry, nowMs) {
  return getAgeMs(telemetry, nowMs) > TELEMETRY_STALE_AFTER_MS;
}

export function isSiteOnline(telemetry, nowMs) {
  return telemetry?.online === true && getAgeMs(telemetry, nowMs) <= SITE_OFFLINE_AFTER_MS;
}

/** Classifies measured `powerKW` as 'charge', 'discharge' or 'idle'; null if it is unknown. */
export function getPowerDirection(powerKW) {
  if (powerKW == null) {
    return null;
  }
  if (Math.abs(powerKW) < IDLE_POWER_THRESHOLD_KW) {
    return 'idle';
  }
  return powerKW > 0 ? 'charge' : 'discharge';
}
