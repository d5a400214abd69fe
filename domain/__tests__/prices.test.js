import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { calculateMeanPrice, findPriceAt, toUahPerKWh } from '../src/prices.js';
import { KYIV_TIME_ZONE, getDayRange, toRange } from '../src/time.js';
import { buildPrices, buildWindow, getHourMs } from './support/scheduleFixtures.js';

/** Builds a day whose price in UAH/kWh equals the period number. */
function buildNumberedDay(date, periodCount) {
  const periods = Array.from({ length: periodCount }, (_, index) => index + 1);
  return buildPrices(periods, getDayRange(date, KYIV_TIME_ZONE).startMs);
}

describe('findPriceAt', () => {
  it('finds period 12 at 12:30 on the 23-hour day', () => {
    const prices = buildNumberedDay('2026-03-29', 23);
    assert.equal(toUahPerKWh(findPriceAt(prices, Date.parse('2026-03-29T12:30+03:00'))), 12);
  });

  it('distinguishes the two 03:30 of the 25-hour day', () => {
    const prices = buildNumberedDay('2026-10-25', 25);
    const periods = ['2026-10-25T03:30+03:00', '2026-10-25T03:30+02:00'].map(instant =>
      toUahPerKWh(findPriceAt(prices, Date.parse(instant))),
    );
    assert.deepEqual(periods, [4, 5]);
  });

  it('returns null for an unpublished hour', () => {
    assert.equal(findPriceAt(buildPrices([4, null, 4]), getHourMs(1)), null);
  });

  it('returns a price of exactly 0', () => {
    assert.equal(findPriceAt(buildPrices([0]), getHourMs(0)).priceUahPerMWh, 0);
  });
});

describe('calculateMeanPrice', () => {
  it('weights each hour by its overlap', () => {
    assert.equal(calculateMeanPrice(buildPrices([2, 8]), toRange(buildWindow(0.5, 2))), 6);
  });

  it('returns null when part of the range is unpublished', () => {
    assert.equal(calculateMeanPrice(buildPrices([2]), toRange(buildWindow(0.5, 1.25))), null);
  });

  it('returns 0 for hours priced at 0', () => {
    assert.equal(calculateMeanPrice(buildPrices([0]), toRange(buildWindow(0, 1))), 0);
  });
});
