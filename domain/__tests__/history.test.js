import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { getHistoryPeriod, HISTORY_RANGES, listRecentDates } from '../src/history.js';

describe('getHistoryPeriod', () => {
  it('spans at most 400 buckets for any range and time', () => {
    const ranges = fc.constantFrom(...Object.keys(HISTORY_RANGES));
    const property = fc.property(ranges, fc.integer({ min: 1e12, max: 2e12 }), (range, nowMs) => {
      const { startMs, endMs, bucketMs } = getHistoryPeriod(range, nowMs);
      assert.ok((endMs - startMs) / bucketMs < 400);
    });
    fc.assert(property, { seed: 4 });
  });
});

describe('listRecentDates', () => {
  it("ends with the site's date when that is ahead of UTC", () => {
    const dates = listRecentDates(2, Date.parse('2026-12-31T22:30:00Z'), 'Europe/Kyiv');
    assert.deepEqual(dates, ['2026-12-31', '2027-01-01']);
  });
});
