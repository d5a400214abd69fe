import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  findNextSlot,
  trimOptimiserSlot,
  validateSlot,
  validateSlotEditable,
} from '../src/slots.js';
import { buildScenario, buildSlot, buildWindow, getHourMs } from './support/scheduleFixtures.js';

const { site } = buildScenario();
const nowMs = getHourMs(1);

describe('validateSlot', () => {
  const existingSlot = buildSlot('charge', 2, 4);

  for (const [description, slot, expectedCode] of [
    ['accepts 15 minutes', buildSlot('charge', 5, 5.25), undefined],
    ['accepts 240 minutes', buildSlot('charge', 5, 9), undefined],
    ['accepts idle without power', buildSlot('idle', 5, 6), undefined],
    ['accepts a start at the end of another slot', buildSlot('discharge', 4, 5), undefined],
    ['accepts an edit over its own time', { ...existingSlot, ...buildWindow(3, 5) }, undefined],
    ['rejects 12 minutes', buildSlot('charge', 5, 5.2), 'DURATION_RANGE'],
    ['rejects 255 minutes', buildSlot('charge', 5, 9.25), 'DURATION_RANGE'],
    ['rejects an end before the start', buildSlot('charge', 6, 5), 'DURATION_RANGE'],
    ['rejects powerKW above maxPowerKW', buildSlot('charge', 5, 6, { powerKW: 6 }), 'POWER_RANGE'],
    ['rejects a start equal to now', buildSlot('charge', 1, 2), 'SLOT_IN_PAST'],
    ['rejects a start eight days ahead', buildSlot('charge', 192, 193), 'SLOT_TOO_FAR_AHEAD'],
  ]) {
    it(description, () => {
      assert.equal(validateSlot(slot, { site, slots: [existingSlot], nowMs })?.code, expectedCode);
    });
  }

  it('names the user slot that is overlapped', () => {
    const slots = [existingSlot];
    assert.deepEqual(validateSlot(buildSlot('charge', 3, 5), { site, slots, nowMs }), {
      code: 'SLOT_OVERLAP',
      params: { ...buildWindow(2, 4), action: 'charge' },
    });
  });

  it('accepts an overlap with an optimiser slot', () => {
    const slots = [{ ...existingSlot, origin: 'optimiser' }];
    assert.equal(validateSlot(buildSlot('charge', 3, 5), { site, slots, nowMs }), null);
  });
});

describe('validateSlotEditable', () => {
  it('accepts a planned slot in the future', () => {
    assert.equal(validateSlotEditable(buildSlot('charge', 2, 3), nowMs), null);
  });

  it('rejects a slot whose start has passed before the gateway reports it', () => {
    assert.equal(validateSlotEditable(buildSlot('charge', 1, 3), nowMs).code, 'SLOT_STARTED');
  });
});

describe('trimOptimiserSlot', () => {
  const optimiserSlot = buildSlot('charge', 2, 6, { origin: 'optimiser' });

  it('keeps both sides of a user slot in the middle', () => {
    assert.deepEqual(trimOptimiserSlot(optimiserSlot, buildWindow(3, 4), nowMs), {
      before: buildWindow(2, 3),
      after: buildWindow(4, 6),
    });
  });

  it('drops remainders shorter than 15 minutes', () => {
    assert.deepEqual(trimOptimiserSlot(optimiserSlot, buildWindow(2.1, 5.9), nowMs), {
      before: null,
      after: null,
    });
  });

  it('keeps a short first part of a slot that has started', () => {
    const { before } = trimOptimiserSlot(optimiserSlot, buildWindow(2.1, 6), getHourMs(2.05));
    assert.deepEqual(before, buildWindow(2, 2.1));
  });
});

describe('findNextSlot', () => {
  it('passes over a slot that finished before its end', () => {
    const slots = [buildSlot('charge', 0, 2, { status: 'done' }), buildSlot('discharge', 7, 9)];
    assert.equal(findNextSlot(slots, nowMs), slots[1]);
  });
});
