import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { selectTarget } from '../../src/control/targetSelection.js';
import { buildSnapshot } from '../support/controlBuilders.js';

/** Returns the reserve of the target after `readings`, on a 5 kW site whose socMax is 90. */
function selectReserve(readings, { mode = 'backupReserve', gridImportLimitKW = 7 } = {}) {
  const selection = readings.reduce(
    (previous, telemetry) =>
      selectTarget(buildSnapshot({ mode, site: { gridImportLimitKW }, telemetry }), previous),
    null,
  );
  return selection.target.reserve;
}

describe('the reserve that the inverter maintains', () => {
  it('is socMax at a fifth of maxPowerKW in Backup reserve', () => {
    assert.deepEqual(selectReserve([{ socPct: 90 }]), { socPct: 90, powerKW: 1 });
  });

  it('uses a fifth of a lower gridImportLimitKW', () => {
    assert.equal(selectReserve([{ socPct: 90 }], { gridImportLimitKW: 2.5 }).powerKW, 0.5);
  });

  const absentCases = [
    ['in Manual mode', [{ socPct: 90 }], { mode: 'manual' }],
    ['in an outage', [{ socPct: 90, gridOnline: false }]],
    ['for a frozen battery', [{ socPct: 90 }, { socPct: 90, tempC: -1 }]],
    ['without a temperature sensor', [{ socPct: 90 }, { socPct: 90, tempC: null }]],
    ['when the inverter would discharge down to it', [{ socPct: 93 }]],
    [
      'when its charge would exceed the import limit',
      [{ socPct: 90 }, { socPct: 89, loadPowerKW: 6.5 }],
    ],
    ['after it was disabled, until the next charge', [{ socPct: 93 }, { socPct: 92 }]],
  ];
  for (const [condition, readings, options] of absentCases) {
    it(`is absent ${condition}`, () => {
      assert.equal(selectReserve(readings, options), null);
    });
  }
});
