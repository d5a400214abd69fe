import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  getEmergencyUntil,
  isOutageDataStale,
  listRemainingWindows,
  listWindowsInRange,
  MAX_MARKED_WINDOW_COUNT,
  mergeOutageWindows,
  omitSwitchoverWindows,
  validateMarkedWindow,
} from '../src/outageWindows.js';
import { KYIV_TIME_ZONE, toIsoString } from '../src/time.js';
import { buildWindow, toKyivMs } from './support/outageFixtures.js';

const toTomorrowIso = time => toIsoString(toKyivMs(time, '2027-01-13'));

describe('mergeOutageWindows', () => {
  it('joins the two parts of an outage across midnight', () => {
    const end = toTomorrowIso('01:30');
    const windows = [buildWindow('24:00', '24:00', { end }), buildWindow('18:00', '24:00')];
    assert.deepEqual(mergeOutageWindows(windows), [buildWindow('18:00', '24:00', { end })]);
  });

  it('keeps adjacent windows of different kinds apart', () => {
    const windows = [
      buildWindow('10:00', '12:00'),
      buildWindow('12:00', '13:00', { kind: 'possible' }),
    ];
    assert.deepEqual(mergeOutageWindows(windows), windows);
  });

  it('absorbs a window that lies inside another', () => {
    const windows = [buildWindow('10:00', '15:00'), buildWindow('11:00', '12:00')];
    assert.deepEqual(mergeOutageWindows(windows), [windows[0]]);
  });
});

describe('listWindowsInRange', () => {
  it('selects a window whose start and end are both outside the range', () => {
    const windows = [buildWindow('00:00', '04:00')];
    const range = { startMs: toKyivMs('01:00'), endMs: toKyivMs('01:01') };
    assert.deepEqual(listWindowsInRange(windows, range), windows);
  });
});

describe('listRemainingWindows', () => {
  it('gives the end of the next window, not its start, as the restoration time', () => {
    const windows = [buildWindow('06:00', '09:00'), buildWindow('16:00', '19:30')];
    const [nextWindow] = listRemainingWindows(windows, toKyivMs('13:00'));
    assert.equal(Date.parse(nextWindow.end), toKyivMs('19:30'));
  });
});

describe('omitSwitchoverWindows', () => {
  const planned = buildWindow('16:00', '18:30');

  it('omits a possible half hour that touches a planned window', () => {
    const switchover = buildWindow('15:30', '16:00', { kind: 'possible' });
    assert.deepEqual(omitSwitchoverWindows([switchover, planned]), [planned]);
  });

  it('keeps a longer possible window', () => {
    const windows = [planned, buildWindow('18:30', '20:00', { kind: 'possible' })];
    assert.deepEqual(omitSwitchoverWindows(windows), windows);
  });
});

describe('getEmergencyUntil', () => {
  const buildDays = (todayStatus, tomorrowStatus) => [
    { date: '2027-01-12', status: todayStatus },
    { date: '2027-01-13', status: tomorrowStatus },
  ];
  const nowMs = toKyivMs('12:00');

  it('ends at midnight when only today is an emergency', () => {
    const days = buildDays('emergency', 'unpublished');
    assert.equal(getEmergencyUntil(days, nowMs), toTomorrowIso('00:00'));
  });

  it('includes tomorrow when the emergency is repeated', () => {
    const days = buildDays('emergency', 'emergency');
    assert.equal(getEmergencyUntil(days, nowMs), toTomorrowIso('24:00'));
  });

  it('is null when today has a schedule', () => {
    assert.equal(getEmergencyUntil(buildDays('scheduled', 'emergency'), nowMs), null);
  });
});

describe('isOutageDataStale', () => {
  const fetchedAt = toIsoString(toKyivMs('06:00'));

  it('is false at six hours', () => {
    assert.equal(isOutageDataStale(fetchedAt, toKyivMs('12:00')), false);
  });

  it('is true after six hours', () => {
    assert.equal(isOutageDataStale(fetchedAt, toKyivMs('12:01')), true);
  });
});

describe('validateMarkedWindow', () => {
  function getCode(window, markedWindows = []) {
    const options = { markedWindows, timezone: KYIV_TIME_ZONE, nowMs: toKyivMs('12:00') };
    return validateMarkedWindow(window, options)?.code ?? null;
  }

  it('accepts a window that is underway', () => {
    assert.equal(getCode(buildWindow('11:00', '14:00')), null);
  });

  it('accepts a window that touches another', () => {
    assert.equal(getCode(buildWindow('14:00', '16:00'), [buildWindow('16:00', '17:00')]), null);
  });

  it('rejects an end before the start', () => {
    assert.equal(getCode(buildWindow('15:00', '14:00')), 'OUTAGE_WINDOW_DURATION');
  });

  it('rejects a window that has ended', () => {
    assert.equal(getCode(buildWindow('09:00', '12:00')), 'OUTAGE_WINDOW_ENDED');
  });

  it('rejects a start after tomorrow', () => {
    const window = { start: '2027-01-14T08:00:00Z', end: '2027-01-14T10:00:00Z' };
    assert.equal(getCode(window), 'OUTAGE_WINDOW_DATE');
  });

  it('rejects an overlap', () => {
    const markedWindows = [buildWindow('15:00', '17:00')];
    assert.equal(getCode(buildWindow('14:00', '16:00'), markedWindows), 'OUTAGE_WINDOW_OVERLAP');
  });

  it('rejects a window past the count limit', () => {
    const markedWindows = Array(MAX_MARKED_WINDOW_COUNT).fill(buildWindow('20:00', '21:00'));
    assert.equal(getCode(buildWindow('14:00', '16:00'), markedWindows), 'OUTAGE_WINDOW_LIMIT');
  });
});
