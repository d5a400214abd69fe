import { DEFAULT_TEMPERATURE_THRESHOLDS } from '../../src/temperature.js';
import { KYIV_TIME_ZONE, toIsoString } from '../../src/time.js';

/** With buildSite's battery, this load removes 10 SOC points an hour. */
export const FLAT_LOAD_PROFILE_KW = Array(24).fill(0.95);

/** Converts a Kyiv winter wall-clock time to epoch milliseconds. */
export function toKyivMs(time, date = '2027-01-12') {
  return Date.parse(`${date}T${time}:00+02:00`);
}

export function buildWindow(startTime, endTime, overrides = {}) {
  return {
    start: toIsoString(toKyivMs(startTime)),
    end: toIsoString(toKyivMs(endTime)),
    kind: 'planned',
    ...overrides,
  };
}

export function buildSite(overrides = {}) {
  return {
    capacityKWh: 10,
    maxPowerKW: 5,
    timezone: KYIV_TIME_ZONE,
    exportAllowed: true,
    gridImportLimitKW: null,
    chargeBeforeOutages: false,
    temperatureThresholds: DEFAULT_TEMPERATURE_THRESHOLDS.lfp,
    ...overrides,
  };
}

export function buildTelemetry(overrides = {}) {
  return {
    ts: toIsoString(toKyivMs('12:00')),
    socPct: 50,
    socMin: 20,
    socMax: 90,
    cutoffSocPct: 10,
    sohPct: 100,
    tempC: 22,
    chargeLimitKW: null,
    gridOnline: true,
    mode: 'manual',
    controlState: 'enabled',
    runningAction: null,
    ...overrides,
  };
}
