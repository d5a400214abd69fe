import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import { calculateSaving } from '../src/saving.js';
import { toRange } from '../src/time.js';
import { buildPrices, buildSlot, buildWindow } from './support/scheduleFixtures.js';

const PRICES = buildPrices([1, 3, 10, 6]);

describe('calculateSaving', () => {
  it('subtracts the cost of charging from the value of discharging', () => {
    const slots = [buildSlot('charge', 0, 1), buildSlot('discharge', 2, 3)];
    assert.equal(calculateSaving(slots, PRICES), 2 * 10 - 2 * 1);
  });

  it('prices a slot across several hours hour by hour', () => {
    assert.equal(calculateSaving([buildSlot('discharge', 1.5, 3.5)], PRICES), 3 + 2 * 10 + 6);
  });

  it('uses the measured energy of a finished slot', () => {
    const slot = buildSlot('discharge', 2, 3, { status: 'done', energyKWh: 1.5 });
    assert.equal(calculateSaving([slot], PRICES), 15);
  });

  it('prices the expected flows of a slot that stops early', () => {
    const expectedFlows = [{ ...buildWindow(0, 0.5), energyKWh: 1 }];
    assert.equal(calculateSaving([buildSlot('charge', 0, 3, { expectedFlows })], PRICES), -1);
  });

  it('leaves out the expected flows after the end of a shortened slot', () => {
    const expectedFlows = [{ ...buildWindow(2, 3), energyKWh: 2 }];
    assert.equal(calculateSaving([buildSlot('discharge', 2, 2.5, { expectedFlows })], PRICES), 10);
  });

  it('counts nothing for a skipped slot', () => {
    const slot = buildSlot('discharge', 2, 3, { status: 'skipped', energyKWh: null });
    assert.equal(calculateSaving([slot], PRICES), 0);
  });

  it('needs no price for an idle slot', () => {
    assert.equal(calculateSaving([buildSlot('idle', 8, 9)], PRICES), 0);
  });

  it('returns null when a slot has no published price', () => {
    assert.equal(calculateSaving([buildSlot('charge', 3, 5)], PRICES), null);
  });

  it('splits a slot between two ranges without changing the total', () => {
    const slots = [buildSlot('discharge', 0.25, 3.75)];
    const property = fc.property(fc.integer({ min: 0, max: 240 }), splitMinute => {
      const [beforeUah, afterUah] = [
        buildWindow(0, splitMinute / 60),
        buildWindow(splitMinute / 60, 4),
      ].map(window => calculateSaving(slots, PRICES, toRange(window)));
      assert.ok(Math.abs(beforeUah + afterUah - calculateSaving(slots, PRICES)) < 1e-9);
    });
    fc.assert(property, { seed: 7 });
  });
});
