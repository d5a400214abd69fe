import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createSampleSchedule } from '../../src/uplink/sampleSchedule.js';
import { createManualClock } from '../support/manualClock.js';

const SAMPLE = { gridOnline: true, powerKW: -1, runningAction: null };
const STATE = { lastCommandId: null, openEpisodes: [] };

describe('the sample after an uploaded one', () => {
  const cases = [
    ['is not due within the interval', 4999, { powerKW: 1 }, {}, false],
    ['is due after the interval', 5000, {}, {}, true],
    ['is due at once after a grid change', 0, { gridOnline: false }, {}, true],
    ['is due at once after a command', 0, {}, { lastCommandId: 'command' }, true],
    ['is due at once after an alarm', 0, {}, { openEpisodes: [{ id: 'episode' }] }, true],
  ];
  for (const [title, elapsedMs, sampleChanges, stateChanges, expected] of cases) {
    it(title, () => {
      const clock = createManualClock(0);
      const isSampleDue = createSampleSchedule({ clock, uploadIntervalMs: 5000 });
      isSampleDue(SAMPLE, STATE);
      clock.advanceTime(elapsedMs);
      assert.equal(
        isSampleDue({ ...SAMPLE, ...sampleChanges }, { ...STATE, ...stateChanges }),
        expected,
      );
    });
  }
});
