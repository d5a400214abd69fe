import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import fc from 'fast-check';
import { layOutSlots, selectActionWindow } from '../../../src/drivers/deye/timeOfUseTable.js';

const MIDNIGHT_MS = Date.parse('2026-01-15T00:00:00Z');

// fast-check favours small offsets, which puts many windows on the edges of the day.
const actionArbitrary = fc.record({
  deviceNowMs: fc
    .integer({ min: -43200, max: 43200 })
    .map(offsetSeconds => MIDNIGHT_MS + offsetSeconds * SECOND_MS),
  remainingMs: fc.integer({ min: 1, max: DAY_MS / 2 }),
});

function assertForAllActions(assertion) {
  fc.assert(fc.property(actionArbitrary, assertion), { seed: 1, numRuns: 1000 });
}

function toMinuteOfDay({ startHhmm }) {
  return Math.floor(startHhmm / 100) * 60 + (startHhmm % 100);
}

describe('selectActionWindow', () => {
  it('ends less than 5 minutes after the action', () => {
    assertForAllActions(action => {
      const overrunMs = selectActionWindow(action).endMs - action.deviceNowMs - action.remainingMs;
      assert.ok(overrunMs >= 0 && overrunMs < 5 * MINUTE_MS);
    });
  });

  it('keeps the window when clock jitter moves the deadline across a boundary', () => {
    const action = { deviceNowMs: MIDNIGHT_MS, remainingMs: 30 * MINUTE_MS };
    const previousWindow = selectActionWindow(action);
    const deviceNowMs = MIDNIGHT_MS + SECOND_MS;
    assert.equal(selectActionWindow({ ...action, deviceNowMs, previousWindow }), previousWindow);
  });
});

describe('layOutSlots', () => {
  it('returns six strictly ascending start times', () => {
    assertForAllActions(action => {
      const minutes = layOutSlots(selectActionWindow(action)).map(toMinuteOfDay);
      assert.equal(minutes.length, 6);
      assert.ok(minutes.every((minute, index) => minute < (minutes[index + 1] ?? 1440)));
    });
  });

  it('marks slots whose total duration equals the window', () => {
    assertForAllActions(action => {
      const window = selectActionWindow(action);
      const slots = layOutSlots(window);
      const markedDurationMin = slots.reduce((sum, slot, index) => {
        const durationMin = toMinuteOfDay(slots[(index + 1) % 6]) - toMinuteOfDay(slot);
        return slot.isInWindow ? sum + ((durationMin + 1440) % 1440) : sum;
      }, 0);
      assert.equal(markedDurationMin * MINUTE_MS, window.endMs - window.startMs);
    });
  });
});
