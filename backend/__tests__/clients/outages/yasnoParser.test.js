import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseYasnoSchedule } from '../../../src/clients/outages/yasnoParser.js';
import {
  buildYasnoDay,
  buildYasnoReply,
  CHALLENGE_PAGE,
  describeWindows,
  FORMAT_ERROR,
  getDayStatus,
  NOW_MS,
} from '../../support/outagePayloads.js';

const parseText = text => parseYasnoSchedule(text, { nowMs: NOW_MS });
const parseDays = (...days) => parseText(buildYasnoReply(...days));
const parseToday = (slots, status) => parseDays(buildYasnoDay('2027-01-12', slots, status));

function listInstants(date, slots) {
  const { days } = parseDays(buildYasnoDay(date, slots));
  return days.find(day => day.date === date).windows.flatMap(({ start, end }) => [start, end]);
}

describe('parseYasnoSchedule', () => {
  it('reads Definite as planned, Possible as possible and NotPlanned as power on', () => {
    const schedule = parseToday([
      [0, 510, 'NotPlanned'],
      [510, 720],
      [720, 780, 'Possible'],
    ]);
    assert.deepEqual(describeWindows(schedule), [
      '12 08:30/12 12:00 planned',
      '12 12:00/12 13:00 possible',
    ]);
  });

  it('dates each day from the payload when `today` is still yesterday', () => {
    const schedule = parseDays(
      buildYasnoDay('2027-01-11', [[60, 120]]),
      buildYasnoDay('2027-01-12', [[180, 240]]),
    );
    assert.deepEqual(describeWindows(schedule), [
      '11 01:00/11 02:00 planned',
      '12 03:00/12 04:00 planned',
    ]);
  });

  it('reads a midnight that is written in UTC', () => {
    const day = { ...buildYasnoDay('2027-01-12', [[60, 120]]), date: '2027-01-11T22:00:00Z' };
    assert.deepEqual(describeWindows(parseDays(day)), ['12 01:00/12 02:00 planned']);
  });

  it('merges an outage across midnight', () => {
    const schedule = parseDays(
      buildYasnoDay('2027-01-12', [[1080, 1440]]),
      buildYasnoDay('2027-01-13', [[0, 90]]),
    );
    assert.deepEqual(describeWindows(schedule), ['12 18:00/13 01:30 planned']);
  });

  it('reports EmergencyShutdowns with empty slots as an emergency', () => {
    assert.equal(getDayStatus(parseToday([], 'EmergencyShutdowns')), 'emergency');
  });

  it('ignores the provisional slots of WaitingForSchedule', () => {
    const schedule = parseToday([[60, 120]], 'WaitingForSchedule');
    assert.deepEqual([getDayStatus(schedule), describeWindows(schedule)], ['unpublished', []]);
  });

  it('takes the groups from the payload and orders them by number', () => {
    const days = { today: buildYasnoDay('2027-01-12', []) };
    const { groups } = parseText(JSON.stringify({ 60.1: days, 10.1: days, 9.1: days }));
    assert.deepEqual(groups, ['9.1', '10.1', '60.1']);
  });

  it('reads minutes as wall-clock time on the 25-hour day', () => {
    assert.deepEqual(listInstants('2026-10-25', [[120, 360]]), [
      '2026-10-24T23:00:00.000Z',
      '2026-10-25T04:00:00.000Z',
    ]);
  });

  it('reads minutes as wall-clock time on the 23-hour day', () => {
    assert.deepEqual(listInstants('2027-03-28', [[120, 360]]), [
      '2027-03-28T00:00:00.000Z',
      '2027-03-28T03:00:00.000Z',
    ]);
  });

  it('drops a slot inside the hour that DST skips', () => {
    assert.deepEqual(listInstants('2027-03-28', [[180, 210]]), []);
  });

  it('rejects an unknown status', () => {
    assert.throws(() => parseToday([], 'Maintenance'), FORMAT_ERROR);
  });

  it('rejects an unknown slot type', () => {
    assert.throws(() => parseToday([[0, 60, 'Probable']]), FORMAT_ERROR);
  });

  it('rejects a reply without groups', () => {
    assert.throws(() => parseText('{}'), FORMAT_ERROR);
  });

  it('reports a challenge page as blocked', () => {
    assert.throws(() => parseText(CHALLENGE_PAGE), { code: 'BLOCKED' });
  });
});
