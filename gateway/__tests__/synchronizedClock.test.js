import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR_MS } from '@komora/domain/time';
import { createSynchronizedClock } from '../src/synchronizedClock.js';
import { START_MS } from './support/controlBuilders.js';
import { createManualClock } from './support/manualClock.js';

describe('synchronizeTime', () => {
  const cases = [
    ['moves a slow clock to the server time', -HOUR_MS, 100, 0],
    ['moves a fast clock to the latest possible server time', HOUR_MS, 100, 100],
    ['keeps a correct clock when the reply was delayed in transit', 21_000, 28_000, 21_000],
  ];
  for (const [title, offsetMs, roundTripMs, expectedOffsetMs] of cases) {
    it(title, () => {
      const clock = createSynchronizedClock(createManualClock(START_MS + offsetMs), 0);
      clock.synchronizeTime({ serverTimeMs: START_MS, roundTripMs });
      assert.equal(clock.now() - START_MS, expectedOffsetMs);
    });
  }
});

describe('a clock that starts before the last saved time', () => {
  it('is unreliable until the backend has answered', () => {
    const clock = createSynchronizedClock(createManualClock(START_MS - HOUR_MS), START_MS);
    assert.equal(clock.isReliable(), false);
    clock.synchronizeTime({ serverTimeMs: START_MS + HOUR_MS, roundTripMs: 100 });
    assert.equal(clock.isReliable(), true);
  });
});
