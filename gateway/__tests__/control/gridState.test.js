import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  getRechargeSocPct,
  INITIAL_GRID_STATE,
  isGridStabilizing,
  updateGridState,
} from '../../src/control/gridState.js';

const LIMITS = { socMin: 20, socMax: 90 };

/** Each reading is `[gridOnline, socPct]`; its index is its time. */
function applyReadings(...readings) {
  return readings.reduce(
    (grid, [gridOnline, socPct], nowMs) =>
      updateGridState(grid, { gridOnline, socPct, ...LIMITS }, nowMs),
    INITIAL_GRID_STATE,
  );
}

describe('recharge target', () => {
  const cases = [
    [
      'is the SOC at which the outage began',
      [
        [false, 70],
        [true, 40],
      ],
      70,
    ],
    [
      'is at least socMin',
      [
        [false, 15],
        [true, 11],
      ],
      20,
    ],
    [
      'is at most socMax',
      [
        [false, 100],
        [true, 40],
      ],
      90,
    ],
    [
      'survives a second outage during the recharge',
      [
        [false, 70],
        [true, 40],
        [false, 45],
        [true, 30],
      ],
      70,
    ],
    [
      'is dropped once it has been reached',
      [
        [false, 70],
        [true, 70],
        [true, 60],
      ],
      null,
    ],
  ];
  for (const [title, readings, expectedSocPct] of cases) {
    it(title, () => {
      assert.equal(getRechargeSocPct(applyReadings(...readings), LIMITS), expectedSocPct);
    });
  }
});

describe('updateGridState', () => {
  it('treats a grid that is present at the first reading as stable', () => {
    assert.equal(isGridStabilizing(applyReadings([true, 50]), 0), false);
  });

  it('does not end an outage on an unknown reading', () => {
    assert.equal(applyReadings([false, 50], [null, 50]).online, false);
  });
});
