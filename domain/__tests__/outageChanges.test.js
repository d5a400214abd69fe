import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { listOutageChangeAlarms } from '../src/outageChanges.js';
import { buildWindow, toKyivMs } from './support/outageFixtures.js';

function buildDay(windows, status = 'scheduled') {
  return { date: '2027-01-12', status, windows };
}

function listCodes(previousDay, day, previousFetchMs = toKyivMs('11:55')) {
  const options = { previousDays: [previousDay], previousFetchMs, nowMs: toKyivMs('12:00') };
  return listOutageChangeAlarms([day], options).map(alarm => alarm.code);
}

describe('listOutageChangeAlarms', () => {
  const afternoon = buildDay([buildWindow('14:00', '16:00')]);
  const emergency = buildDay([], 'emergency');

  it('reports a moved window', () => {
    assert.deepEqual(listCodes(afternoon, buildDay([buildWindow('16:30', '18:00')])), [
      'OUTAGE_SCHEDULE_CHANGED',
    ]);
  });

  it('reports a cancellation', () => {
    assert.deepEqual(listCodes(afternoon, buildDay([], 'noOutages')), ['OUTAGE_SCHEDULE_CHANGED']);
  });

  it('tells a withdrawn schedule from a cancellation', () => {
    assert.deepEqual(listCodes(afternoon, buildDay([], 'unpublished')), [
      'OUTAGE_SCHEDULE_WITHDRAWN',
    ]);
  });

  it('ignores a change to hours that have passed', () => {
    const previousDay = buildDay([buildWindow('10:00', '14:00')]);
    assert.deepEqual(listCodes(previousDay, buildDay([buildWindow('10:30', '14:00')])), []);
  });

  it('reports the start of an emergency', () => {
    assert.deepEqual(listCodes(afternoon, emergency), ['OUTAGE_EMERGENCY']);
  });

  it('does not repeat an emergency that continues past midnight', () => {
    const previousDay = { ...emergency, date: '2027-01-11' };
    assert.deepEqual(listCodes(previousDay, emergency, toKyivMs('23:55', '2027-01-11')), []);
  });
});
