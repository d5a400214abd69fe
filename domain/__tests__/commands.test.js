import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { validateCommand } from '../src/commands.js';
import { DEFAULT_TEMPERATURE_THRESHOLDS } from '../src/temperature.js';
import { SECOND_MS, toIsoString } from '../src/time.js';

const NOW_MS = Date.UTC(2027, 0, 12, 12);
const SITE = { maxPowerKW: 5, temperatureThresholds: DEFAULT_TEMPERATURE_THRESHOLDS.lfp };
const TELEMETRY = {
  ts: toIsoString(NOW_MS),
  online: true,
  controlState: 'enabled',
  gridOnline: true,
  socPct: 50,
  socMin: 20,
  socMax: 90,
  tempC: 25,
};
const CHARGE = { type: 'charge', powerKW: 3, durationMin: 30 };
const DISCHARGE = { ...CHARGE, type: 'discharge' };
const SET_MODE = { type: 'setMode', mode: 'backupReserve' };

function getViolationCode(command, telemetryOverrides) {
  const telemetry = { ...TELEMETRY, ...telemetryOverrides };
  return validateCommand(command, { site: SITE, telemetry, nowMs: NOW_MS })?.code ?? null;
}

function buildAge(ageSeconds) {
  return { ts: toIsoString(NOW_MS - ageSeconds * SECOND_MS) };
}

describe('validateCommand', () => {
  for (const [title, command, telemetry] of [
    ['powerKW equal to maxPowerKW', { ...CHARGE, powerKW: 5 }],
    ['durationMin 15', { ...CHARGE, durationMin: 15 }],
    ['durationMin 240', { ...CHARGE, durationMin: 240 }],
    ['idle without powerKW', { type: 'idle', durationMin: 30 }],
    ['telemetry aged 120 s', CHARGE, buildAge(120)],
    ['setMode during an outage', SET_MODE, { gridOnline: false }],
    ['discharge without a temperature reading', DISCHARGE, { tempC: null }],
  ]) {
    it(`accepts ${title}`, () => {
      assert.equal(getViolationCode(command, telemetry), null);
    });
  }

  for (const [title, expectedCode, command, telemetry] of [
    ['powerKW 0', 'POWER_RANGE', { ...CHARGE, powerKW: 0 }],
    ['powerKW above maxPowerKW', 'POWER_RANGE', { ...CHARGE, powerKW: 5.1 }],
    ['a missing powerKW', 'POWER_RANGE', { type: 'charge', durationMin: 30 }],
    ['durationMin 14', 'DURATION_RANGE', { ...CHARGE, durationMin: 14 }],
    ['durationMin 241', 'DURATION_RANGE', { ...CHARGE, durationMin: 241 }],
    ['an unknown mode', 'MODE_UNKNOWN', { type: 'setMode', mode: 'turbo' }],
    ['an unknown type', 'COMMAND_TYPE_UNKNOWN', { type: 'reboot' }],
    ['invalid limits', 'SOC_LIMIT_GAP', { type: 'setLimits', socMin: 85, socMax: 90 }],
    ['charge when socPct equals socMax', 'SOC_AT_MAXIMUM', CHARGE, { socPct: 90 }],
    ['discharge when socPct equals socMin', 'SOC_AT_MINIMUM', DISCHARGE, { socPct: 20 }],
    ['an unknown socPct', 'SOC_UNKNOWN', CHARGE, { socPct: null }],
    ['charge during an outage', 'GRID_OFFLINE', CHARGE, { gridOnline: false }],
    ['an unknown grid state', 'GRID_UNKNOWN', CHARGE, { gridOnline: null }],
    ['charge at 0 °C', 'TEMPERATURE_TOO_LOW', CHARGE, { tempC: 0 }],
    ['charge that the BMS forbids', 'BMS_LIMIT', CHARGE, { chargeLimitKW: 0 }],
    ['telemetry aged 121 s', 'TELEMETRY_STALE', SET_MODE, buildAge(121)],
    ['telemetry aged 301 s', 'SITE_OFFLINE', SET_MODE, buildAge(301)],
    ['a site reported offline', 'SITE_OFFLINE', SET_MODE, { online: false }],
    ['a read-only gateway', 'MONITORING_ONLY', SET_MODE, { controlState: 'monitoringOnly' }],
    ['a settings conflict', 'SETTINGS_CONFLICT', SET_MODE, { controlState: 'conflict' }],
  ]) {
    it(`rejects ${title}`, () => {
      assert.equal(getViolationCode(command, telemetry), expectedCode);
    });
  }

  it('accepts a charge exactly when socPct is below socMax', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 100 }),
      fc.integer({ min: 50, max: 100 }),
      (socPct, socMax) => {
        assert.equal(getViolationCode(CHARGE, { socPct, socMax }) === null, socPct < socMax);
      },
    );
    fc.assert(property, { seed: 3 });
  });
});
