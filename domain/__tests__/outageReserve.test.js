import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { calculateOutageEnergyKWh, selectPrechargeTarget } from '../src/outageReserve.js';
import { KYIV_TIME_ZONE, MINUTE_MS, toIsoString } from '../src/time.js';
import {
  buildSite,
  buildTelemetry,
  buildWindow,
  FLAT_LOAD_PROFILE_KW,
  toKyivMs,
} from './support/outageFixtures.js';

function selectTarget({ outages, site, telemetry, nowMs = toKyivMs('15:00') } = {}) {
  return selectPrechargeTarget({
    outages: {
      chargeBeforeOutages: true,
      emergencyUntil: null,
      windows: [buildWindow('16:00', '19:00')],
      loadProfileKW: FLAT_LOAD_PROFILE_KW,
      ...outages,
    },
    site: buildSite(site),
    telemetry: buildTelemetry(telemetry),
    nowMs,
  });
}

describe('calculateOutageEnergyKWh', () => {
  const options = { loadProfileKW: [...Array(24).keys()], timezone: KYIV_TIME_ZONE };

  it('weights each local hour by its share of the window', () => {
    assert.equal(calculateOutageEnergyKWh(buildWindow('16:30', '18:00'), options), 8 + 17);
  });

  it('counts the repeated hour of the 25-hour day twice', () => {
    const window = { start: '2026-10-25T03:00:00+03:00', end: '2026-10-25T04:00:00+02:00' };
    assert.equal(calculateOutageEnergyKWh(window, options), 3 + 3);
  });

  it('returns null without a load profile', () => {
    const window = buildWindow('16:00', '18:00');
    assert.equal(calculateOutageEnergyKWh(window, { ...options, loadProfileKW: null }), null);
  });
});

describe('selectPrechargeTarget', () => {
  it('charges to socMin plus the consumption and its margin', () => {
    assert.deepEqual(selectTarget(), {
      action: 'charge',
      targetSocPct: 58,
      powerKW: 5,
      endsAtMs: toKyivMs('19:00'),
    });
  });

  it('returns null when chargeBeforeOutages is off', () => {
    assert.equal(selectTarget({ outages: { chargeBeforeOutages: false } }), null);
  });

  it('returns null when socPct is unknown', () => {
    assert.equal(selectTarget({ telemetry: { socPct: null } }), null);
  });

  it('returns null while there is time to charge later', () => {
    assert.equal(selectTarget({ nowMs: toKyivMs('12:00') }), null);
  });

  it('starts earlier in the cold', () => {
    const target = selectTarget({ nowMs: toKyivMs('12:00'), telemetry: { tempC: 2 } });
    assert.equal(target.action, 'charge');
  });

  it('starts earlier under a low import limit', () => {
    const target = selectTarget({ nowMs: toKyivMs('12:00'), site: { gridImportLimitKW: 2 } });
    assert.equal(target.action, 'charge');
  });

  it('holds the reserve once it is reached', () => {
    assert.equal(selectTarget({ telemetry: { socPct: 58 } }).action, 'idle');
  });

  it('keeps holding through standby drain', () => {
    const runningAction = { type: 'idle', origin: 'outagePrecharge' };
    assert.equal(selectTarget({ telemetry: { socPct: 57.5, runningAction } }).action, 'idle');
  });

  it('returns null while there is charge to spare', () => {
    assert.equal(selectTarget({ telemetry: { socPct: 80 } }), null);
  });

  it('keeps the reserve when the outage begins late', () => {
    assert.equal(selectTarget({ nowMs: toKyivMs('16:20') }).targetSocPct, 58);
  });

  it('adds a second window that follows too soon for a recharge', () => {
    const windows = [buildWindow('16:00', '19:00'), buildWindow('19:30', '20:30')];
    assert.equal(selectTarget({ outages: { windows } }).targetSocPct, 71);
  });

  it('charges to socMax without a load profile', () => {
    assert.equal(selectTarget({ outages: { loadProfileKW: null } }).targetSocPct, 90);
  });

  it('charges to socMax during an emergency', () => {
    const outages = { windows: [], emergencyUntil: toIsoString(toKyivMs('24:00')) };
    assert.equal(selectTarget({ outages }).targetSocPct, 90);
  });

  it('returns null after emergencyUntil', () => {
    const outages = { windows: [], emergencyUntil: toIsoString(toKyivMs('14:00')) };
    assert.equal(selectTarget({ outages }), null);
  });

  it('never targets an SOC outside the limits', () => {
    const inputs = fc.record({
      socPct: fc.integer({ min: 0, max: 100 }),
      tempC: fc.integer({ min: -30, max: 60 }),
      loadW: fc.integer({ min: 0, max: 9000 }),
      minuteOfDay: fc.integer({ min: 0, max: 1439 }),
    });
    fc.assert(
      fc.property(inputs, ({ socPct, tempC, loadW, minuteOfDay }) => {
        const target = selectTarget({
          outages: { loadProfileKW: Array(24).fill(loadW / 1000) },
          telemetry: { socPct, tempC },
          nowMs: toKyivMs('00:00') + minuteOfDay * MINUTE_MS,
        });
        assert.ok(target === null || (target.targetSocPct >= 20 && target.targetSocPct <= 90));
      }),
      { seed: 6 },
    );
  });
});
