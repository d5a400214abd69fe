import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import {
  assessOutageCoverage,
  estimateBackupTimeMs,
  findOutageUncoveredBy,
  FORECAST_HORIZON_MS,
  predictLowSocMs,
} from '../src/outageCoverage.js';
import { HOUR_MS } from '../src/time.js';
import {
  buildSite,
  buildTelemetry,
  buildWindow,
  FLAT_LOAD_PROFILE_KW,
  toKyivMs,
} from './support/outageFixtures.js';

const TWO_WINDOWS = [buildWindow('13:00', '16:00'), buildWindow('19:00', '22:00')];

/** By default it is 12:00, and the battery holds four hours of load above its cut-off. */
function buildInputs({ site, telemetry, windows = [buildWindow('16:00', '19:00')], ...rest } = {}) {
  return {
    site: buildSite(site),
    telemetry: buildTelemetry(telemetry),
    loadProfileKW: FLAT_LOAD_PROFILE_KW,
    outages: { windows, emergencyUntil: null },
    ...rest,
  };
}

function buildDischarge(startTime, endTime, overrides = {}) {
  return buildWindow(startTime, endTime, { action: 'discharge', powerKW: 3, ...overrides });
}

function listStatuses(overrides) {
  return assessOutageCoverage(buildInputs(overrides)).map(coverage => coverage.status);
}

describe('estimateBackupTimeMs', () => {
  it('counts the energy down to the cut-off of the inverter', () => {
    assert.equal(estimateBackupTimeMs(buildInputs()), 4 * HOUR_MS);
  });

  it('stops at socMin when the cut-off is unknown', () => {
    const inputs = buildInputs({ telemetry: { cutoffSocPct: null } });
    assert.equal(estimateBackupTimeMs(inputs), 3 * HOUR_MS);
  });

  it('follows the load by time of day', () => {
    const loadProfileKW = FLAT_LOAD_PROFILE_KW.with(13, 1.9);
    assert.equal(estimateBackupTimeMs(buildInputs({ loadProfileKW })), 3 * HOUR_MS);
  });

  it('assumes that a load above the profile continues during an outage', () => {
    const inputs = buildInputs({ telemetry: { gridOnline: false, loadPowerKW: 3.8 } });
    assert.equal(estimateBackupTimeMs(inputs), HOUR_MS);
  });

  it('takes the battery power for the load of an outage when loadPowerKW is unknown', () => {
    const telemetry = { gridOnline: false, loadPowerKW: null, powerKW: -3.8 };
    assert.equal(estimateBackupTimeMs(buildInputs({ telemetry })), HOUR_MS);
  });

  it('is no longer for a load below the profile', () => {
    const inputs = buildInputs({ telemetry: { gridOnline: false, loadPowerKW: 0.1 } });
    assert.equal(estimateBackupTimeMs(inputs), 4 * HOUR_MS);
  });

  it('ignores the present load while the grid is on', () => {
    const inputs = buildInputs({ telemetry: { loadPowerKW: 3.8 } });
    assert.equal(estimateBackupTimeMs(inputs), 4 * HOUR_MS);
  });

  it('is shorter in the cold', () => {
    assert.equal(estimateBackupTimeMs(buildInputs({ telemetry: { tempC: -10 } })), 3 * HOUR_MS);
  });

  it('is shorter for an aged battery', () => {
    assert.equal(estimateBackupTimeMs(buildInputs({ telemetry: { sohPct: 75 } })), 3 * HOUR_MS);
  });

  it('is 0 below the cut-off', () => {
    assert.equal(estimateBackupTimeMs(buildInputs({ telemetry: { socPct: 8 } })), 0);
  });

  it('is the forecast horizon without a load', () => {
    const inputs = buildInputs({ loadProfileKW: Array(24).fill(0) });
    assert.equal(estimateBackupTimeMs(inputs), FORECAST_HORIZON_MS);
  });

  it('is null without a load profile', () => {
    assert.equal(estimateBackupTimeMs(buildInputs({ loadProfileKW: null })), null);
  });
});

describe('assessOutageCoverage', () => {
  it('reports covered when charge is left over', () => {
    assert.deepEqual(listStatuses(), ['covered']);
  });

  it('reports tight when little charge is left over', () => {
    assert.deepEqual(listStatuses({ telemetry: { socPct: 42 } }), ['tight']);
  });

  it('reports how long the battery falls short', () => {
    const [coverage] = assessOutageCoverage(buildInputs({ telemetry: { socPct: 25 } }));
    assert.deepEqual([coverage.status, coverage.shortfallMs], ['short', 1.5 * HOUR_MS]);
  });

  it('expects self-consumption to drain the battery first', () => {
    assert.deepEqual(listStatuses({ telemetry: { mode: 'selfConsumption' } }), ['short']);
  });

  it('expects charging before outages to restore the reserve', () => {
    const site = { chargeBeforeOutages: true };
    assert.deepEqual(listStatuses({ site, telemetry: { mode: 'selfConsumption' } }), ['covered']);
  });

  it('expects no charging from a gateway that only monitors', () => {
    const telemetry = { socPct: 25, controlState: 'monitoringOnly' };
    assert.deepEqual(listStatuses({ site: { chargeBeforeOutages: true }, telemetry }), ['short']);
  });

  it('ignores the mode of a gateway that only monitors', () => {
    const telemetry = { mode: 'selfConsumption', powerKW: 0, controlState: 'monitoringOnly' };
    assert.deepEqual(listStatuses({ telemetry }), ['covered']);
  });

  it('allows for recharging between windows', () => {
    assert.deepEqual(listStatuses({ windows: TWO_WINDOWS }), ['covered', 'covered']);
  });

  it('expects no recharge from a frozen battery', () => {
    const telemetry = { socPct: 60, tempC: -2 };
    assert.deepEqual(listStatuses({ windows: TWO_WINDOWS, telemetry }), ['covered', 'short']);
  });

  it('counts only the rest of a window that is underway', () => {
    const windows = [buildWindow('06:00', '14:00')];
    assert.deepEqual(listStatuses({ windows, telemetry: { gridOnline: false } }), ['covered']);
  });

  it('counts a high present load against the window underway only', () => {
    const windows = [buildWindow('11:00', '14:00'), buildWindow('19:00', '22:00')];
    const telemetry = { gridOnline: false, loadPowerKW: 3.8 };
    assert.deepEqual(listStatuses({ windows, telemetry }), ['short', 'covered']);
  });

  it('expects the recharge that the gateway reports as due', () => {
    assert.deepEqual(listStatuses({ telemetry: { socPct: 25, rechargeSocPct: 60 } }), ['covered']);
  });

  it('gives no verdict during a grid loss outside the schedule', () => {
    assert.deepEqual(listStatuses({ telemetry: { gridOnline: false } }), []);
  });

  it('does not count a possible window against a planned one', () => {
    const windows = [
      buildWindow('13:00', '16:00', { kind: 'possible' }),
      buildWindow('16:00', '19:00'),
    ];
    assert.deepEqual(listStatuses({ windows }), ['covered', 'covered']);
  });

  it('counts slots in Arbitrage', () => {
    const slots = [buildDischarge('13:00', '15:00', { status: 'planned', origin: 'user' })];
    assert.deepEqual(listStatuses({ slots, telemetry: { mode: 'arbitrage' } }), ['short']);
  });

  it('ignores slots in other modes', () => {
    const slots = [buildDischarge('13:00', '15:00', { status: 'planned', origin: 'user' })];
    assert.deepEqual(listStatuses({ slots }), ['covered']);
  });

  it('counts a running manual charge', () => {
    const { end } = buildWindow('12:00', '14:00');
    const runningAction = { type: 'charge', origin: 'manual', powerKW: 3, endsAt: end };
    assert.deepEqual(listStatuses({ telemetry: { socPct: 20, runningAction } }), ['covered']);
  });

  it('never reports a longer shortfall for a fuller battery', () => {
    const socs = fc.integer({ min: 0, max: 99 });
    fc.assert(
      fc.property(socs, fc.integer({ min: -25, max: 50 }), (socPct, tempC) => {
        const [lower, higher] = [socPct, socPct + 1].map(
          value => assessOutageCoverage(buildInputs({ telemetry: { socPct: value, tempC } }))[0],
        );
        assert.ok(higher.shortfallMs <= lower.shortfallMs);
      }),
      { seed: 6 },
    );
  });
});

describe('findOutageUncoveredBy', () => {
  it('names the window that a discharge leaves short', () => {
    assert.deepEqual(findOutageUncoveredBy(buildDischarge('12:00', '14:00'), buildInputs()), {
      window: buildWindow('16:00', '19:00'),
      status: 'short',
      shortfallMs: 2 * HOUR_MS,
    });
  });

  it('returns null when charging before outages makes up for the discharge', () => {
    const inputs = buildInputs({ site: { chargeBeforeOutages: true } });
    assert.equal(findOutageUncoveredBy(buildDischarge('12:00', '14:00'), inputs), null);
  });

  it('returns null for a window that is equally short without the discharge', () => {
    const inputs = buildInputs({ telemetry: { socPct: 25 } });
    assert.equal(findOutageUncoveredBy(buildDischarge('20:00', '21:00'), inputs), null);
  });
});

describe('predictLowSocMs', () => {
  it('predicts the time inside a planned window', () => {
    assert.equal(predictLowSocMs(25, buildInputs()), toKyivMs('18:30'));
  });

  it('assumes that a grid loss outside the schedule continues', () => {
    const inputs = buildInputs({ windows: [], telemetry: { gridOnline: false } });
    assert.equal(predictLowSocMs(20, inputs), toKyivMs('15:00'));
  });

  it('comes earlier under a high present load', () => {
    const inputs = buildInputs({
      windows: [],
      telemetry: { gridOnline: false, loadPowerKW: 2.85 },
    });
    assert.equal(predictLowSocMs(20, inputs), toKyivMs('13:00'));
  });

  it('returns null when the SOC only reaches the threshold', () => {
    const inputs = buildInputs({ windows: [], telemetry: { mode: 'selfConsumption' } });
    assert.equal(predictLowSocMs(20, inputs), null);
  });

  it('returns null when the SOC is already below the threshold', () => {
    assert.equal(predictLowSocMs(20, buildInputs({ telemetry: { socPct: 15 } })), null);
  });
});
