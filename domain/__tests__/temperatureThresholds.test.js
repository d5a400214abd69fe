import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DEFAULT_TEMPERATURE_THRESHOLDS } from '../src/temperature.js';
import { validateTemperatureThresholds } from '../src/temperatureThresholds.js';

function validateOverrides(overrides) {
  return validateTemperatureThresholds({ ...DEFAULT_TEMPERATURE_THRESHOLDS.lfp, ...overrides });
}

describe('validateTemperatureThresholds', () => {
  for (const [chemistry, thresholds] of Object.entries(DEFAULT_TEMPERATURE_THRESHOLDS)) {
    it(`accepts the ${chemistry} defaults`, () => {
      assert.equal(validateTemperatureThresholds(thresholds), null);
    });
  }

  it('rejects a level outside its range', () => {
    assert.deepEqual(validateOverrides({ dischargeBlockedHigh: { trigger: 131, clear: 122 } }), {
      code: 'THRESHOLD_RANGE',
      params: { condition: 'dischargeBlockedHigh', min: -40, max: 80 },
    });
  });

  it('rejects a level that is not a number', () => {
    const violation = validateOverrides({ highWarning: { trigger: NaN, clear: 37 } });
    assert.equal(violation.code, 'THRESHOLD_RANGE');
  });

  it('rejects a high limit without hysteresis', () => {
    assert.deepEqual(validateOverrides({ highWarning: { trigger: 40, clear: 40 } }), {
      code: 'THRESHOLD_HYSTERESIS',
      params: { condition: 'highWarning', clearSide: 'below' },
    });
  });

  it('rejects a low limit that clears below its trigger', () => {
    const violation = validateOverrides({ lowWarning: { trigger: 5, clear: 3 } });
    assert.deepEqual(violation.params, { condition: 'lowWarning', clearSide: 'above' });
  });

  it('rejects a warning that would come after its block', () => {
    assert.deepEqual(validateOverrides({ highWarning: { trigger: 48, clear: 44 } }), {
      code: 'THRESHOLD_ORDER',
      params: { lowerCondition: 'highWarning', upperCondition: 'chargeBlockedHigh' },
    });
  });
});
