import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import {
  getDayRange,
  getLocalDate,
  getOverlapMs,
  HOUR_MS,
  KYIV_TIME_ZONE,
  toInstantMs,
  toIsoString,
  toWallClock,
} from '../src/time.js';

const instantArbitrary = fc.integer({ min: Date.UTC(2024, 0, 1), max: Date.UTC(2030, 0, 1) });
const timeZoneArbitrary = fc.constantFrom(
  KYIV_TIME_ZONE,
  'Europe/Warsaw',
  'America/New_York',
  'UTC',
);

describe('toWallClock', () => {
  it('agrees with Intl for any instant and zone', () => {
    const property = fc.property(instantArbitrary, timeZoneArbitrary, (instantMs, timeZone) => {
      const expected = new Date(instantMs).toLocaleString('sv-SE', { timeZone });
      assert.equal(toWallClock(instantMs, timeZone).format('YYYY-MM-DD HH:mm:ss'), expected);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('toInstantMs', () => {
  for (const [title, date, minuteOfDay, expected] of [
    ['reads minute 1440 as the next midnight', '2027-01-12', 1440, '2027-01-12T22:00:00.000Z'],
    [
      'takes the first occurrence of a repeated time',
      '2026-10-25',
      210,
      '2026-10-25T00:30:00.000Z',
    ],
    ['moves a skipped time forward', '2026-03-29', 210, '2026-03-29T01:30:00.000Z'],
    ['uses the new offset after a transition', '2026-10-25', 720, '2026-10-25T10:00:00.000Z'],
  ]) {
    it(title, () => {
      assert.equal(toIsoString(toInstantMs(date, minuteOfDay, KYIV_TIME_ZONE)), expected);
    });
  }
});

describe('getDayRange', () => {
  for (const [date, expectedHours] of [
    ['2026-03-29', 23],
    ['2026-06-01', 24],
    ['2026-10-25', 25],
  ]) {
    it(`gives ${date} ${expectedHours} hours`, () => {
      const { startMs, endMs } = getDayRange(date, KYIV_TIME_ZONE);
      assert.equal((endMs - startMs) / HOUR_MS, expectedHours);
    });
  }

  it('contains every instant of its local date', () => {
    const property = fc.property(instantArbitrary, timeZoneArbitrary, (instantMs, timeZone) => {
      const { startMs, endMs } = getDayRange(getLocalDate(instantMs, timeZone), timeZone);
      assert.ok(startMs <= instantMs && instantMs < endMs);
    });
    fc.assert(property, { seed: 2 });
  });
});

describe('getOverlapMs', () => {
  it('is 0 for adjacent ranges', () => {
    assert.equal(getOverlapMs({ startMs: 0, endMs: 5 }, { startMs: 5, endMs: 9 }), 0);
  });

  it('is the inner length for nested ranges', () => {
    assert.equal(getOverlapMs({ startMs: 0, endMs: 9 }, { startMs: 2, endMs: 5 }), 3);
  });
});
