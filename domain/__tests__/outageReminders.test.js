import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { listOutageReminders } from '../src/outageReminders.js';
import { toIsoString } from '../src/time.js';
import { buildWindow, toKyivMs } from './support/outageFixtures.js';

const WINDOWS_ACROSS_MIDNIGHT = [
  buildWindow('22:00', '24:00'),
  buildWindow('24:00', '24:00', { end: toIsoString(toKyivMs('01:30', '2027-01-13')) }),
];

function listReminderTimes(windows, time = '12:00') {
  return listOutageReminders(windows, { leadMin: 30, nowMs: toKyivMs(time) }).map(
    reminder => reminder.remindAtMs,
  );
}

describe('listOutageReminders', () => {
  it('reminds at the start minus the lead time', () => {
    assert.deepEqual(listReminderTimes([buildWindow('12:45', '16:00')]), [toKyivMs('12:15')]);
  });

  it('gives no reminder for a window that is underway', () => {
    assert.deepEqual(listReminderTimes([buildWindow('12:00', '16:00')]), []);
  });

  it('gives no reminder for a possible window', () => {
    assert.deepEqual(listReminderTimes([buildWindow('15:00', '16:00', { kind: 'possible' })]), []);
  });

  it('gives one reminder for an outage across midnight', () => {
    assert.deepEqual(listReminderTimes(WINDOWS_ACROSS_MIDNIGHT), [toKyivMs('21:30')]);
  });

  it('gives no reminder for the second part of an outage that is underway', () => {
    assert.deepEqual(listReminderTimes(WINDOWS_ACROSS_MIDNIGHT, '23:00'), []);
  });

  it('keeps an overdue reminder for a window inside its lead time', () => {
    assert.deepEqual(listReminderTimes([buildWindow('12:10', '16:00')]), [toKyivMs('11:40')]);
  });
});
