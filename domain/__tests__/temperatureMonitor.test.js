import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { DEFAULT_TEMPERATURE_THRESHOLDS } from '../src/temperature.js';
import {
  INITIAL_TEMPERATURE_STATE,
  listTemperatureAlarms,
  updateTemperatureState,
} from '../src/temperatureMonitor.js';

const thresholds = DEFAULT_TEMPERATURE_THRESHOLDS.lfp;
const READ_INTERVAL_MS = 2000;
const READS_PER_MINUTE = 30;

/** Feeds readings (or pack temperatures) to the monitor, through JSON as the gateway stores it. */
function runMonitor(inputs) {
  let state = INITIAL_TEMPERATURE_STATE;
  let nowMs = Date.parse('2027-01-08T10:00:00Z');
  let alarms = [];
  const raisedCodes = [];
  for (const input of inputs) {
    const reading = input instanceof Object ? input : { tempC: input };
    nowMs += reading.delayMs ?? READ_INTERVAL_MS;
    state = JSON.parse(
      JSON.stringify(updateTemperatureState(state, reading, { thresholds, nowMs })),
    );
    const previousCodes = alarms.map(alarm => alarm.code);
    alarms = listTemperatureAlarms(state, reading);
    const activeCodes = alarms.map(alarm => alarm.code);
    raisedCodes.push(...activeCodes.filter(code => !previousCodes.includes(code)));
  }
  return { conditions: state.conditions, alarms, raisedCodes };
}

function repeatInput(input, count = 3) {
  return Array(count).fill(input);
}

function buildRamp({ startC, rateCPerMin, durationMin }) {
  return Array.from(
    { length: durationMin * READS_PER_MINUTE },
    (_, index) => startC + (rateCPerMin * index) / READS_PER_MINUTE,
  );
}

describe('temperature level alarms', () => {
  it('raises nothing on two samples past a trigger', () => {
    assert.deepEqual(runMonitor([41, 41, 39, 41, 41]).raisedCodes, []);
  });

  it('raises an alarm on the third consecutive sample', () => {
    assert.deepEqual(runMonitor([41, 41, 41.5]).alarms, [
      { source: 'bms', code: 'TEMPERATURE_HIGH', severity: 'warning', params: { tempC: 41.5 } },
    ]);
  });

  it('holds an alarm between its trigger and clear levels', () => {
    assert.equal(runMonitor([...repeatInput(41), ...repeatInput(37.1)]).alarms.length, 1);
  });

  it('clears an alarm after three samples at its clear level', () => {
    assert.deepEqual(runMonitor([...repeatInput(41), ...repeatInput(37)]).alarms, []);
  });

  it('raises a second alarm for a second episode', () => {
    const { raisedCodes } = runMonitor([4, 7, 4].flatMap(tempC => repeatInput(tempC)));
    assert.deepEqual(raisedCodes, ['TEMPERATURE_LOW', 'TEMPERATURE_LOW']);
  });

  it('does not repeat a warning when a frozen battery thaws', () => {
    const { raisedCodes } = runMonitor([4, -2, 4].flatMap(tempC => repeatInput(tempC)));
    assert.deepEqual(raisedCodes, ['TEMPERATURE_LOW', 'CHARGE_BLOCKED_COLD']);
  });

  it('raises no alarm for a reduced charge rate', () => {
    assert.deepEqual(runMonitor(repeatInput(8)).raisedCodes, []);
  });

  it('reports the difference between cells', () => {
    const { alarms } = runMonitor(repeatInput({ tempC: 25, cellTempMinC: 20, cellTempMaxC: 29 }));
    assert.deepEqual(alarms, [
      { source: 'bms', code: 'CELL_SPREAD_HIGH', severity: 'warning', params: { spreadC: 9 } },
    ]);
  });

  const codeByCondition = {
    lowWarning: 'TEMPERATURE_LOW',
    chargeBlockedLow: 'CHARGE_BLOCKED_COLD',
    dischargeBlockedLow: 'TEMPERATURE_LOW_CRITICAL',
    highWarning: 'TEMPERATURE_HIGH',
    chargeBlockedHigh: 'CHARGE_BLOCKED_HOT',
    dischargeBlockedHigh: 'TEMPERATURE_HIGH_CRITICAL',
  };
  for (const [condition, expectedCode] of Object.entries(codeByCondition)) {
    it(`raises ${expectedCode} once for any noise around its trigger`, () => {
      const { trigger, clear } = thresholds[condition];
      const amplitudeC = Math.abs(trigger - clear) - 0.1;
      const noise = fc.array(
        fc.integer({ min: -100, max: 100 }).map(share => trigger + (amplitudeC * share) / 100),
        { maxLength: 200, size: 'max' },
      );
      const property = fc.property(noise, noise, (noiseBefore, noiseAfter) => {
        const { raisedCodes } = runMonitor([
          ...noiseBefore,
          ...repeatInput(trigger),
          ...noiseAfter,
        ]);
        assert.equal(raisedCodes.filter(code => code === expectedCode).length, 1);
      });
      fc.assert(property, { seed: 4, numRuns: 30 });
    });
  }
});

describe('blocking conditions', () => {
  it('holds a block that a single sample triggered', () => {
    assert.ok(runMonitor([44.9, 45, 44.9]).conditions.includes('chargeBlockedHigh'));
  });

  it('raises the alarm of a block that a single sample triggered', () => {
    assert.ok(runMonitor([45, 44.9, 44.8]).raisedCodes.includes('CHARGE_BLOCKED_HOT'));
  });

  it('releases the block of an isolated outlier on the next sample', () => {
    assert.deepEqual(runMonitor([25, 60, 25]).conditions, []);
  });
});

describe('sensor loss', () => {
  it('ignores two missing readings', () => {
    assert.deepEqual(runMonitor([25, null, null, 25]).raisedCodes, []);
  });

  it('raises only the sensor alarm after three missing readings', () => {
    assert.deepEqual(runMonitor([25, ...repeatInput(null)]).raisedCodes, [
      'TEMPERATURE_SENSOR_LOST',
    ]);
  });

  it('clears the sensor alarm when readings return', () => {
    assert.deepEqual(runMonitor([...repeatInput(null), ...repeatInput(25)]).alarms, []);
  });

  it('continues a heat episode across a sensor failure', () => {
    const { raisedCodes } = runMonitor([41, null, 41].flatMap(tempC => repeatInput(tempC)));
    assert.deepEqual(raisedCodes, ['TEMPERATURE_HIGH', 'TEMPERATURE_SENSOR_LOST']);
  });

  it('accepts cell sensors in place of the pack sensor', () => {
    const reading = { tempC: null, cellTempMinC: 20, cellTempMaxC: 22 };
    assert.deepEqual(runMonitor(repeatInput(reading)).raisedCodes, []);
  });
});

describe('rate of rise', () => {
  const fastRamp = buildRamp({ startC: 20, rateCPerMin: 1.5, durationMin: 6 });
  const steadyPeriod = repeatInput(20, 6 * READS_PER_MINUTE);

  it('raises an alarm with the fitted rate', () => {
    assert.deepEqual(runMonitor(fastRamp).alarms[0].params, { rateCPerMin: 1.5 });
  });

  it('clears the alarm once the temperature levels off', () => {
    assert.deepEqual(runMonitor([...fastRamp, ...repeatInput(29, 150)]).alarms, []);
  });

  it('ignores a slow rise on a sensor that steps in whole degrees', () => {
    const ramp = buildRamp({ startC: 20, rateCPerMin: 0.6, durationMin: 20 }).map(Math.round);
    assert.deepEqual(runMonitor(ramp).raisedCodes, []);
  });

  const discontinuities = {
    'a gap in the readings': [{ tempC: 30, delayMs: 90_000 }, ...repeatInput(30, 150)],
    'a backward clock step': [{ tempC: 30, delayMs: -60_000 }, ...repeatInput(30, 150)],
    'a change of sensors': repeatInput({ tempC: 20, cellTempMaxC: 27 }, 150),
  };
  for (const [cause, readings] of Object.entries(discontinuities)) {
    it(`ignores a jump across ${cause}`, () => {
      assert.deepEqual(runMonitor([...steadyPeriod, ...readings]).raisedCodes, []);
    });
  }
});
