import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { selectTarget } from '../../src/control/targetSelection.js';
import { buildManualAction, buildSnapshot, getTimeMs } from '../support/controlBuilders.js';

/** Runs one selection per entry of `cycles` during a manual `action`, and returns the last. */
function runSelections(action, cycles) {
  const manualAction = buildManualAction(action);
  return cycles.reduce(
    (selection, fields) => selectTarget(buildSnapshot({ manualAction, ...fields }), selection),
    null,
  );
}

describe('suspension of a forced action', () => {
  const cases = [
    ['charge', { gridOnline: false }, 'GRID_OFFLINE', 'selfConsumption'],
    ['idle', { gridOnline: false }, 'GRID_OFFLINE', 'selfConsumption'],
    ['charge', { generatorActive: true }, 'GRID_OFFLINE', 'selfConsumption'],
    ['discharge', { gridOnline: false, tempC: 60 }, 'GRID_OFFLINE', 'selfConsumption'],
    ['discharge', { gridOnline: null }, 'GRID_UNKNOWN', 'selfConsumption'],
    ['discharge', { socPct: null }, 'SOC_UNKNOWN', 'idle'],
    ['charge', { tempC: null }, 'TEMPERATURE_UNKNOWN', 'idle'],
    ['charge', { tempC: 0 }, 'TEMPERATURE_TOO_LOW', 'idle'],
    ['charge', { tempC: 45 }, 'TEMPERATURE_TOO_HIGH', 'idle'],
    ['discharge', { tempC: 55 }, 'TEMPERATURE_TOO_HIGH', 'idle'],
    ['charge', { chargeLimitKW: 0.1 }, 'BMS_LIMIT', 'idle'],
    ['discharge', { dischargeLimitKW: 0 }, 'BMS_LIMIT', 'idle'],
    ['charge', { socPct: 90 }, 'SOC_AT_MAXIMUM', 'idle'],
    ['discharge', { socPct: 20 }, 'SOC_AT_MINIMUM', 'idle'],
  ];
  for (const [action, telemetry, expectedCode, expectedAction] of cases) {
    it(`replaces ${action} with ${expectedAction} at ${JSON.stringify(telemetry)}`, () => {
      const { violation, target } = runSelections(action, [{ telemetry }]);
      assert.deepEqual([violation.code, target.action], [expectedCode, expectedAction]);
    });
  }

  it('lasts until the grid has been stable for two minutes', () => {
    const grid = { changedAtMs: getTimeMs(0) };
    assert.equal(runSelections('charge', [{ grid, minute: 1.9 }]).violation.code, 'GRID_UNSTABLE');
    assert.equal(runSelections('charge', [{ grid, minute: 2 }]).violation, null);
  });

  it('lasts two minutes after the last missing SOC reading', () => {
    const missingSoc = { telemetry: { socPct: null } };
    assert.equal(
      runSelections('charge', [missingSoc, { minute: 1 }]).violation.code,
      'SOC_UNKNOWN',
    );
    assert.equal(runSelections('charge', [missingSoc, { minute: 2 }]).violation, null);
  });

  it('lasts until socPct is three points below socMax', () => {
    const selectAction = socPct =>
      runSelections('charge', [{ telemetry: { socPct: 90 } }, { telemetry: { socPct } }]).target
        .action;
    assert.deepEqual([88, 87].map(selectAction), ['idle', 'charge']);
  });

  it('ends at once when the owner raises socMax', () => {
    const cycles = [{ telemetry: { socPct: 90 } }, { telemetry: { socPct: 90, socMax: 91 } }];
    assert.equal(runSelections('charge', cycles).target.action, 'charge');
  });
});

describe('power of a 3 kW charge', () => {
  const buildLoadCycle = (minute, loadPowerKW) => ({
    minute,
    site: { gridImportLimitKW: 5 },
    telemetry: { loadPowerKW },
  });
  const selectPowerKW = cycles => runSelections('charge', cycles).target.powerKW;

  it('is the BMS limit, rounded down to a step', () => {
    assert.equal(selectPowerKW([{ telemetry: { chargeLimitKW: 2.1 } }]), 2);
  });

  it('is derated in the cold', () => {
    assert.equal(selectPowerKW([{ telemetry: { tempC: 3 } }]), 1.5);
  });

  it('falls in the first cycle in which the load approaches the import limit', () => {
    assert.equal(selectPowerKW([buildLoadCycle(0, 1), buildLoadCycle(0.1, 3)]), 1.5);
  });

  it('rises five minutes after the load has fallen', () => {
    const cycles = [buildLoadCycle(0, 3), buildLoadCycle(4.9, 1)];
    assert.equal(selectPowerKW(cycles), 1.5);
    assert.equal(selectPowerKW([...cycles, buildLoadCycle(5, 1)]), 3);
  });

  for (const loadPowerKW of [5.5, null]) {
    it(`is suspended by the import limit when loadPowerKW is ${loadPowerKW}`, () => {
      const { violation } = runSelections('charge', [buildLoadCycle(0, loadPowerKW)]);
      assert.equal(violation.code, 'IMPORT_LIMIT');
    });
  }
});

describe('end inside the device', () => {
  it('is the deadline of a manual action', () => {
    assert.equal(runSelections('charge', [{}]).target.endsAtMs, getTimeMs(240));
  });

  it('is renewed every six hours for a charge without a deadline', () => {
    const first = selectTarget(buildSnapshot({ mode: 'backupReserve' }));
    const selectEndMs = minute =>
      selectTarget(buildSnapshot({ mode: 'backupReserve', minute }), first).target.endsAtMs;
    assert.deepEqual([359, 360].map(selectEndMs), [getTimeMs(360), getTimeMs(720)]);
  });
});
