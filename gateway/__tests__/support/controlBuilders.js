import { randomUUID } from 'node:crypto';
import { COMMAND_TIMEOUT_MS } from '@komora/domain/commands';
import { DEFAULT_TEMPERATURE_THRESHOLDS } from '@komora/domain/temperature';
import { KYIV_TIME_ZONE, MINUTE_MS, toIsoString } from '@komora/domain/time';
import pino from 'pino';

/** Midnight in Kyiv. Test times are minutes after this instant. */
export const START_MS = Date.parse('2026-01-15T00:00:00+02:00');

export const SILENT_LOGGER = pino({ level: 'silent' });
export const CHARGE_COMMAND = { type: 'charge', powerKW: 3, durationMin: 30 };
export const DISCHARGE_COMMAND = { type: 'discharge', powerKW: 3, durationMin: 30 };

export function getTimeMs(minute) {
  return START_MS + minute * MINUTE_MS;
}

export function buildWindow(startMinute, endMinute) {
  return { start: toIsoString(getTimeMs(startMinute)), end: toIsoString(getTimeMs(endMinute)) };
}

export function buildSlot({ startMinute = 0, endMinute = 60, ...fields } = {}) {
  const window = buildWindow(startMinute, endMinute);
  return { id: randomUUID(), action: 'charge', powerKW: 2, origin: 'user', ...window, ...fields };
}

export function buildManualAction(action, fields) {
  const powerKW = action === 'idle' ? null : 3;
  return { id: 'manual-command', action, powerKW, endsAtMs: getTimeMs(240), ...fields };
}

export function buildCommand(fields, nowMs) {
  return { id: randomUUID(), expiresAt: toIsoString(nowMs + COMMAND_TIMEOUT_MS), ...fields };
}

export function buildConfig({ site, outages, ...fields } = {}) {
  return {
    version: 1,
    site: {
      capacityKWh: 10,
      maxPowerKW: 5,
      timezone: KYIV_TIME_ZONE,
      exportAllowed: true,
      gridImportLimitKW: null,
      temperatureThresholds: DEFAULT_TEMPERATURE_THRESHOLDS.lfp,
      ...site,
    },
    slots: [],
    outages: {
      chargeBeforeOutages: true,
      emergencyUntil: null,
      windows: [],
      loadProfileKW: null,
      ...outages,
    },
    ...fields,
  };
}

/** Returns the input of the control rules for a half-full, healthy battery on a stable grid. */
export function buildSnapshot({ site, outages, telemetry, grid, minute = 0, ...fields } = {}) {
  const nowMs = getTimeMs(minute);
  return {
    ...buildConfig({ site, outages }),
    nowMs,
    mode: 'selfConsumption',
    manualAction: null,
    grid: { online: true, changedAtMs: null, socBeforeOutagePct: null, ...grid },
    telemetry: {
      ts: toIsoString(nowMs),
      socPct: 50,
      socMin: 20,
      socMax: 90,
      cutoffSocPct: 10,
      tempC: 22,
      gridOnline: true,
      generatorActive: false,
      loadPowerKW: 1,
      chargeLimitKW: 5,
      dischargeLimitKW: 5,
      controlState: 'enabled',
      temperatureConditions: [],
      ...telemetry,
    },
    ...fields,
  };
}
