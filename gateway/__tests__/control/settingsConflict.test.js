import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR_MS } from '@komora/domain/time';
import { createConflict } from '../../src/control/settingsConflict.js';

/** Lists the backoff of five conflicts, each `controlHours` after the end of the previous one. */
function listBackoffHours(controlHours) {
  let conflict = null;
  return Array.from({ length: 5 }, () => {
    const resumedAtMs = conflict ? conflict.detectedAtMs + conflict.backoffMs : 0;
    conflict = createConflict(conflict, resumedAtMs + controlHours * HOUR_MS);
    return conflict.backoffMs / HOUR_MS;
  });
}

describe('the backoff after a conflict', () => {
  it('grows to 24 h while conflicts repeat', () => {
    assert.deepEqual(listBackoffHours(1), [0.5, 2, 8, 24, 24]);
  });

  it('is reset by a day of control', () => {
    assert.deepEqual(listBackoffHours(24), Array(5).fill(0.5));
  });
});
