import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { SourceError } from '../../../src/clients/SourceError.js';
import { parseDayAheadPrices } from '../../../src/clients/prices/oreeParser.js';

const DATE = '2026-01-15';
const FLAT_PRICES = Array(24).fill(5600);

function parsePrices(pricesData, date = DATE) {
  return parseDayAheadPrices(JSON.stringify({ pricesData }), date);
}

describe('parseDayAheadPrices', () => {
  it('starts period 1 at Kyiv midnight', () => {
    assert.deepEqual(parsePrices(FLAT_PRICES)[0], {
      start: '2026-01-14T22:00:00.000Z',
      priceUahPerMWh: 5600,
    });
  });

  it('gives a format error for deeply nested HTML', () => {
    const text = JSON.stringify({ html: '<div>'.repeat(100_000) });
    assert.throws(() => parseDayAheadPrices(text, DATE), { code: 'UNKNOWN_FORMAT' });
  });

  it('accepts numeric strings', () => {
    assert.equal(parsePrices(FLAT_PRICES.with(0, '6800.50'))[0].priceUahPerMWh, 6800.5);
  });

  it('reads the table when pricesData is absent', () => {
    const rows = FLAT_PRICES.map(
      (price, index) =>
        `<tr class=" ranges-info"><td>${index + 1}</td><td>${index + 1}</td>
         <td>\n ${price}.00 </td><td>2766.7</td></tr>`,
    );
    const text = JSON.stringify({ html: `<table><tbody>${rows.join('')}</tbody></table>` });
    assert.deepEqual(parseDayAheadPrices(text, DATE), parsePrices(FLAT_PRICES));
  });

  for (const [date, periodCount, expectedLastStart] of [
    ['2026-03-29', 23, '2026-03-29T20:00:00.000Z'],
    ['2026-10-25', 25, '2026-10-25T21:00:00.000Z'],
  ]) {
    it(`starts the last of ${periodCount} periods at 23:00 Kyiv time`, () => {
      assert.equal(parsePrices(Array(periodCount).fill(10), date).at(-1).start, expectedLastStart);
    });
  }

  it('keeps a single price of 0', () => {
    assert.equal(parsePrices(FLAT_PRICES.with(3, 0))[3].priceUahPerMWh, 0);
  });

  it('accepts a price above the current cap', () => {
    assert.equal(parsePrices(FLAT_PRICES.with(0, 25000))[0].priceUahPerMWh, 25000);
  });

  it('treats an all-zero day as unpublished', () => {
    assert.deepEqual(parsePrices(Array(24).fill('0.00')), []);
  });

  for (const text of ['', '[]', '{"pricesData":[]}', '{"html":"<table></table>"}']) {
    it(`treats the reply '${text}' as unpublished`, () => {
      assert.deepEqual(parseDayAheadPrices(text, DATE), []);
    });
  }

  it('rejects 24 periods on the 25-hour day', () => {
    assert.throws(() => parsePrices(FLAT_PRICES, '2026-10-25'), /25 periods, received 24/);
  });

  for (const value of [null, '', '-', true]) {
    it(`rejects the price ${JSON.stringify(value)} instead of reading 0`, () => {
      assert.throws(() => parsePrices(FLAT_PRICES.with(4, value)), /price of period 5/);
    });
  }

  it('gives prices or a SourceError for any JSON', () => {
    const replies = fc.oneof(
      fc.jsonValue(),
      fc.record({ pricesData: fc.jsonValue(), html: fc.jsonValue() }),
      fc.jsonValue().map(value => ({ pricesData: FLAT_PRICES.with(0, value) })),
    );
    const property = fc.property(replies, reply => {
      try {
        const prices = parseDayAheadPrices(JSON.stringify(reply), DATE);
        return prices.every(price => Number.isFinite(price.priceUahPerMWh));
      } catch (error) {
        return error instanceof SourceError;
      }
    });
    fc.assert(property, { seed: 7, numRuns: 300 });
  });
});
