import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { canCrossLowSocLevel, getLowSocTransition } from '../src/lowSoc.js';
import { LOW_SOC_THRESHOLD_RANGE } from '../src/preferences.js';

const thresholdArbitrary = fc.integer(LOW_SOC_THRESHOLD_RANGE);

function listTransitions(socValues, thresholdPct, shouldEvaluate = () => true) {
  let isActive = false;
  return socValues.map((socPct, index) => {
    const previousSocPct = socValues[index - 1];
    const transition = shouldEvaluate(previousSocPct, socPct)
      ? getLowSocTransition({ previousSocPct, socPct, thresholdPct, isActive })
      : null;
    isActive = transition ? transition === 'raise' : isActive;
    return transition;
  });
}

describe('getLowSocTransition', () => {
  it('raises nothing while SOC rises below the threshold', () => {
    const rising = { previousSocPct: 30, socPct: 31, thresholdPct: 40, isActive: false };

    assert.equal(getLowSocTransition(rising), null);
  });

  it('raises at most once for noise within 5 points of the threshold', () => {
    const offsetsArbitrary = fc.array(fc.double({ min: -4.9, max: 4.9, noNaN: true }));
    const property = fc.property(thresholdArbitrary, offsetsArbitrary, (thresholdPct, offsets) => {
      const socValues = offsets.map(offset => thresholdPct + offset);
      assert.ok(listTransitions(socValues, thresholdPct).filter(Boolean).length <= 1);
    });

    fc.assert(property, { seed: 5 });
  });
});

describe('canCrossLowSocLevel', () => {
  it('skips no sample that causes a transition', () => {
    const offsetsArbitrary = fc.array(fc.option(fc.integer({ min: -20, max: 70 })), {
      minLength: 40,
    });
    const property = fc.property(thresholdArbitrary, offsetsArbitrary, (thresholdPct, offsets) => {
      const socValues = offsets.map(tenths =>
        tenths === null ? null : thresholdPct + tenths / 10,
      );
      assert.deepEqual(
        listTransitions(socValues, thresholdPct, canCrossLowSocLevel),
        listTransitions(socValues, thresholdPct),
      );
    });

    fc.assert(property, { seed: 5 });
  });

  it('is false above the highest re-arm level', () => {
    assert.equal(canCrossLowSocLevel(73, 72), false);
  });
});
