import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MINUTE_MS } from '@komora/domain/time';
import {
  INITIAL_PLAUSIBILITY_STATE,
  listPlausibilityAlarms,
  updatePlausibilityState,
} from '../../src/alarms/plausibility.js';

/** Feeds `getReading(minute)` of a 10 kWh battery once a minute, and lists the final alarm codes. */
function listAlarmCodes(durationMin, getReading) {
  let state = INITIAL_PLAUSIBILITY_STATE;
  for (let minute = 0; minute <= durationMin; minute += 1) {
    state = updatePlausibilityState(state, getReading(minute), {
      capacityKWh: 10,
      nowMs: minute * MINUTE_MS,
    });
  }
  return listPlausibilityAlarms(state, getReading(durationMin)).map(alarm => alarm.code);
}

// https://github.com/dalathegreat/Battery-Emulator/issues/873
describe('SOC_STUCK', () => {
  const cases = [
    [
      'is raised after a tenth of the capacity',
      31,
      () => ({ socPct: 100, powerKW: -2 }),
      ['SOC_STUCK'],
    ],
    [
      'is not raised while SOC moves',
      120,
      minute => ({ socPct: 90 - Math.floor(minute / 3), powerKW: -2 }),
      [],
    ],
    ['is not raised while a full battery balances', 600, () => ({ socPct: 100, powerKW: 0.3 }), []],
    ['is not raised by a sensor offset', 3000, () => ({ socPct: 90, powerKW: -0.05 }), []],
    [
      'clears when SOC moves again',
      41,
      minute => ({ socPct: minute > 40 ? 85 : 100, powerKW: -2 }),
      [],
    ],
  ];
  for (const [title, durationMin, getReading, expectedCodes] of cases) {
    it(title, () => assert.deepEqual(listAlarmCodes(durationMin, getReading), expectedCodes));
  }
});

describe('BMS_LIMIT_EXCEEDED', () => {
  const getOverloadReading = () => ({ socPct: 50, powerKW: -1, dischargeLimitKW: 0 });

  it('is raised when a discharge ignores a zero limit for a minute', () => {
    assert.deepEqual(listAlarmCodes(1, getOverloadReading), ['BMS_LIMIT_EXCEEDED']);
  });

  it('is not raised by a single reading', () => {
    assert.deepEqual(listAlarmCodes(0, getOverloadReading), []);
  });

  it('is not raised within the measurement tolerance', () => {
    assert.deepEqual(
      listAlarmCodes(5, () => ({ socPct: 50, powerKW: 2.2, chargeLimitKW: 2 })),
      [],
    );
  });
});
