import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildTariffPrices } from '../src/tariffs.js';
import { KYIV_TIME_ZONE, getDayRange } from '../src/time.js';

const RATES = { night: 1.728, day: 4.32, peak: 6.48 };
const BAND_INITIALS = { 1728: 'n', 4320: 'd', 6480: 'p' };

describe('buildTariffPrices', () => {
  for (const [zone, date, expectedBands] of [
    ['fixed', '2027-01-12', 'dddddddddddddddddddddddd'],
    ['twoZone', '2027-01-12', 'nnnnnnnddddddddddddddddn'],
    ['threeZone', '2027-07-12', 'nnnnnnndpppdddddddddppdn'],
    ['twoZone', '2026-03-29', 'nnnnnnddddddddddddddddn'],
    ['twoZone', '2026-10-25', 'nnnnnnnnddddddddddddddddn'],
  ]) {
    it(`prices the ${expectedBands.length} hours of ${date} for ${zone}`, () => {
      const prices = buildTariffPrices(zone, RATES, getDayRange(date, KYIV_TIME_ZONE));
      const bands = prices.map(price => BAND_INITIALS[price.priceUahPerMWh]).join('');
      assert.equal(bands, expectedBands);
    });
  }
});
