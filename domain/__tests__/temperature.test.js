import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import {
  DEFAULT_TEMPERATURE_THRESHOLDS,
  getBatteryTemperatureC,
  getCellSpreadStatus,
  getChargeDeratingFactor,
  getTemperatureStatus,
  listTemperatureZones,
  validateActionTemperature,
} from '../src/temperature.js';

const { lfp, nmc } = DEFAULT_TEMPERATURE_THRESHOLDS;

describe('getTemperatureStatus', () => {
  const cases = [
    [-1.5, 'tooCold'],
    [0, 'tooCold'],
    [0.1, 'cool'],
    [10.1, 'normal'],
    [39.9, 'normal'],
    [40, 'warm'],
    [45, 'tooHot'],
  ];
  for (const [tempC, expectedStatus] of cases) {
    it(`returns ${expectedStatus} at ${tempC} °C`, () => {
      assert.equal(getTemperatureStatus({ tempC }, lfp), expectedStatus);
    });
  }

  it('returns null without any sensor', () => {
    assert.equal(getTemperatureStatus({ tempC: null }, lfp), null);
  });

  it('applies low limits to the coldest cell', () => {
    const telemetry = { tempC: 4, cellTempMinC: -1, cellTempMaxC: 5 };
    assert.equal(getTemperatureStatus(telemetry, lfp), 'tooCold');
  });

  it('applies high limits to the hottest cell', () => {
    const telemetry = { tempC: 39, cellTempMinC: 38, cellTempMaxC: 45 };
    assert.equal(getTemperatureStatus(telemetry, lfp), 'tooHot');
  });

  it('keeps a status that hysteresis still holds', () => {
    const telemetry = { tempC: 43, temperatureConditions: ['chargeBlockedHigh'] };
    assert.equal(getTemperatureStatus(telemetry, lfp), 'tooHot');
  });
});

describe('listTemperatureZones', () => {
  it('places every temperature in the zone of its status', () => {
    const property = fc.property(fc.double({ min: -40, max: 80, noNaN: true }), tempC => {
      const status = getTemperatureStatus({ tempC }, lfp);
      const zone = listTemperatureZones(lfp).find(candidate => candidate.status === status);
      assert.ok(tempC >= zone.minC && tempC <= zone.maxC);
    });
    fc.assert(property, { seed: 4 });
  });

  it('omits a zone whose bounds coincide', () => {
    const thresholds = { ...lfp, highWarning: lfp.chargeBlockedHigh };
    const statuses = listTemperatureZones(thresholds).map(zone => zone.status);
    assert.deepEqual(statuses, ['tooCold', 'cool', 'normal', 'tooHot']);
  });
});

describe('getBatteryTemperatureC', () => {
  it('returns a pack temperature of 0 °C as a reading', () => {
    assert.equal(getBatteryTemperatureC({ tempC: 0, cellTempMinC: 1, cellTempMaxC: 3 }), 0);
  });

  it('falls back to the midpoint of the cell sensors', () => {
    assert.equal(getBatteryTemperatureC({ tempC: null, cellTempMinC: 20, cellTempMaxC: 24 }), 22);
  });

  it('returns null without any sensor', () => {
    assert.equal(getBatteryTemperatureC({ tempC: null }), null);
  });
});

describe('getCellSpreadStatus', () => {
  const cases = [
    [24.3, 27.3, 'even'],
    [24.3, 32.3, 'uneven'],
    [20, 35, 'critical'],
    [null, 35, null],
  ];
  for (const [cellTempMinC, cellTempMaxC, expectedStatus] of cases) {
    it(`returns ${expectedStatus} for cells at ${cellTempMinC} and ${cellTempMaxC} °C`, () => {
      assert.equal(getCellSpreadStatus({ cellTempMinC, cellTempMaxC }, lfp), expectedStatus);
    });
  }
});

describe('validateActionTemperature', () => {
  it('refuses charge in frost and names the clear level', () => {
    assert.deepEqual(validateActionTemperature('charge', { tempC: -3 }, lfp), {
      code: 'TEMPERATURE_TOO_LOW',
      params: { tempC: -3, clearC: 3 },
    });
  });

  it('permits discharge in frost', () => {
    assert.equal(validateActionTemperature('discharge', { tempC: -3 }, lfp), null);
  });

  it('refuses charge until the clear level is reached', () => {
    const telemetry = { tempC: 42, temperatureConditions: ['chargeBlockedHigh'] };
    assert.deepEqual(validateActionTemperature('charge', telemetry, lfp), {
      code: 'TEMPERATURE_TOO_HIGH',
      params: { tempC: 42, clearC: 40 },
    });
  });

  it('permits LFP discharge at 46 °C', () => {
    assert.equal(validateActionTemperature('discharge', { tempC: 46 }, lfp), null);
  });

  it('refuses NMC discharge at 46 °C', () => {
    const violation = validateActionTemperature('discharge', { tempC: 46 }, nmc);
    assert.equal(violation.code, 'TEMPERATURE_TOO_HIGH');
  });

  it('ignores the inverter temperature', () => {
    assert.equal(validateActionTemperature('charge', { tempC: 25, inverterTempC: 70 }, lfp), null);
  });

  it('refuses charge without a sensor', () => {
    const violation = validateActionTemperature('charge', { tempC: null }, lfp);
    assert.equal(violation.code, 'TEMPERATURE_UNKNOWN');
  });

  it('permits discharge without a sensor', () => {
    assert.equal(validateActionTemperature('discharge', { tempC: null }, lfp), null);
  });

  it('refuses discharge when the sensor fails while discharge is blocked', () => {
    const telemetry = { tempC: null, temperatureConditions: ['dischargeBlockedHigh'] };
    const violation = validateActionTemperature('discharge', telemetry, lfp);
    assert.equal(violation.code, 'TEMPERATURE_UNKNOWN');
  });

  it('permits idle at any temperature', () => {
    assert.equal(validateActionTemperature('idle', { tempC: 70 }, lfp), null);
  });
});

describe('getChargeDeratingFactor', () => {
  const cases = [
    [null, 0],
    [0, 0],
    [5, 0.5],
    [25, 1],
    [42.5, 0.75],
    [45, 0],
  ];
  for (const [tempC, expectedFactor] of cases) {
    it(`returns ${expectedFactor} for tempC ${tempC}`, () => {
      assert.equal(getChargeDeratingFactor({ tempC }, lfp), expectedFactor);
    });
  }
});
