import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { validateSocLimits } from '../src/limits.js';

describe('validateSocLimits', () => {
  for (const [socMin, socMax] of [
    [5, 100],
    [40, 50],
    [50, 60],
  ]) {
    it(`accepts ${socMin}/${socMax}`, () => {
      assert.equal(validateSocLimits({ socMin, socMax }), null);
    });
  }

  for (const [socMin, socMax, expectedCode] of [
    [45, 54, 'SOC_LIMIT_GAP'],
    [85, 90, 'SOC_LIMIT_GAP'],
    [4, 90, 'SOC_MIN_RANGE'],
    [51, 90, 'SOC_MIN_RANGE'],
    [20.5, 90, 'SOC_MIN_RANGE'],
    [undefined, 90, 'SOC_MIN_RANGE'],
    [20, 49, 'SOC_MAX_RANGE'],
    [20, 101, 'SOC_MAX_RANGE'],
  ]) {
    it(`rejects ${socMin}/${socMax} with ${expectedCode}`, () => {
      assert.equal(validateSocLimits({ socMin, socMax }).code, expectedCode);
    });
  }
});
