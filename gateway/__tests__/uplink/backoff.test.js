import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { calculateRetryDelayMs } from '../../src/uplink/backoff.js';

describe('calculateRetryDelayMs', () => {
  it('doubles up to 15 s', () => {
    const delaysMs = [1, 2, 3, 7, 5000].map(failureCount => calculateRetryDelayMs(failureCount, 1));
    assert.deepEqual(delaysMs, [250, 500, 1000, 15_000, 15_000]);
  });

  it('lets jitter shorten the delay by at most half', () => {
    assert.equal(calculateRetryDelayMs(7, 0), 7500);
  });
});
