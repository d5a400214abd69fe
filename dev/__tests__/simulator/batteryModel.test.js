import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR_MS } from '@komora/domain/time';
import { createBatteryState, readBattery, stepBattery } from '../../simulator/batteryModel.js';

const LIMITS = { socMin: 20, socMax: 90 };
const CHARGE = { action: 'charge', powerKW: 2, ...LIMITS };
const SELF_CONSUMPTION = { action: 'selfConsumption', ...LIMITS };
const IDLE = { action: 'idle', ...LIMITS };

function simulateHours(hourCount, target, overrides) {
  const inputs = { target, loadPowerKW: 0.95, elapsedMs: hourCount * HOUR_MS };
  return stepBattery(createBatteryState(overrides), inputs);
}

describe('stepBattery', () => {
  const socCases = [
    ['stores 95 % of the charged energy', [1, CHARGE], 69],
    ['draws more than the load receives', [1, SELF_CONSUMPTION], 40],
    ['stops charging at socMax', [9, CHARGE], 90],
    ['stops discharging at socMin', [9, SELF_CONSUMPTION], 20],
    ['leaves an SOC below socMin as it is', [1, SELF_CONSUMPTION, { socPct: 18 }], 18],
    ['holds the SOC in idle', [1, IDLE], 50],
    ['runs down to the cut-off in an outage', [9, IDLE, { gridOnline: false }], 10],
    ['lets solar power charge past socMax', [9, SELF_CONSUMPTION, { solarPowerKW: 3 }], 100],
    ['does not charge in hard frost', [1, CHARGE, { tempC: -10 }], 50],
    ['moves no energy during a BMS fault', [1, SELF_CONSUMPTION, { bmsFault: true }], 50],
    ['moves no energy during an inverter fault', [1, CHARGE, { inverterFault: true }], 50],
  ];
  for (const [title, simulationArguments, expectedSocPct] of socCases) {
    it(title, () => {
      assert.equal(simulateHours(...simulationArguments).socPct, expectedSocPct);
    });
  }

  it('reports no power once it has reached the limit', () => {
    assert.equal(simulateHours(9, CHARGE).powerKW, 0);
  });

  it('heats the cells while power flows', () => {
    assert.ok(simulateHours(1, CHARGE).tempC > simulateHours(1, IDLE).tempC);
  });

  it('approaches the ambient temperature at rest', () => {
    assert.equal(Math.round(simulateHours(24, IDLE, { ambientC: 5 }).tempC), 5);
  });
});

describe('readBattery', () => {
  const readVoltageV = overrides => readBattery(createBatteryState(overrides)).voltageV;

  it('spans 46 V to 55.2 V from empty to full', () => {
    assert.deepEqual([readVoltageV({ socPct: 0 }), readVoltageV({ socPct: 100 })], [46, 55.2]);
  });

  it('reports a higher voltage while charging', () => {
    assert.ok(readVoltageV({ powerKW: 3 }) > readVoltageV({ powerKW: 0 }));
  });
});
