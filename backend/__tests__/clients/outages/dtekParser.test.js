import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseDtekSchedule } from '../../../src/clients/outages/dtekParser.js';
import {
  buildDtekFact,
  buildDtekPage,
  CHALLENGE_PAGE,
  describeWindows,
  FORMAT_ERROR,
  getDayStatus,
  NOW_MS,
} from '../../support/outagePayloads.js';

const TODAY = '2027-01-12T00:00:00+02:00';
const TOMORROW = '2027-01-13T00:00:00+02:00';
const EVENING_OUTAGE = { [TODAY]: { 17: 'second', 18: 'no', 19: 'first' } };

const parseText = (text, options) => parseDtekSchedule(text, { nowMs: NOW_MS, ...options });
const parsePage = (...pageArguments) => parseText(buildDtekPage(...pageArguments));

describe('parseDtekSchedule', () => {
  it('joins half-hour and full-hour codes', () => {
    assert.deepEqual(describeWindows(parsePage(EVENING_OUTAGE)), ['12 16:30/12 18:30 planned']);
  });

  it('reads the three "possibly" codes as a possible window', () => {
    const schedule = parsePage({ [TODAY]: { 1: 'msecond', 2: 'maybe', 3: 'mfirst' } });
    assert.deepEqual(describeWindows(schedule), ['12 00:30/12 02:30 possible']);
  });

  it('reads the extracted JSON like the page', () => {
    const text = JSON.stringify({ fact: buildDtekFact(EVENING_OUTAGE) });
    assert.deepEqual(parseText(text), parsePage(EVENING_OUTAGE));
  });

  it('dates both days correctly around the 25-hour day', () => {
    const schedule = parsePage({
      '2026-10-25T00:00:00+03:00': { 24: 'no' },
      '2026-10-26T00:00:00+02:00': { 1: 'no' },
    });
    assert.deepEqual(describeWindows(schedule), ['25 23:00/26 01:00 planned']);
  });

  it('reports an all-yes today as no outages', () => {
    assert.equal(getDayStatus(parsePage({ [TODAY]: {} })), 'noOutages');
  });

  it('reports an all-yes tomorrow as unpublished', () => {
    assert.equal(getDayStatus(parsePage({ [TOMORROW]: {} }), '2027-01-13'), 'unpublished');
  });

  it('reports an empty array as unpublished, with the notice', () => {
    const notice = 'Можливі відключення.';
    const schedule = parsePage({}, notice);
    assert.deepEqual([getDayStatus(schedule), schedule.notice], ['unpublished', notice]);
  });

  it('keeps the known groups when the schedule is empty and its stamp is days old', () => {
    const knownGroups = ['1.1', '1.2'];
    assert.deepEqual(parseText(buildDtekPage({}), { knownGroups }).groups, knownGroups);
  });

  it('suspends the schedule during a regional emergency', () => {
    const schedule = parsePage(EVENING_OUTAGE, 'Введені екстрені відключення. Графіки не діють.');
    assert.deepEqual([getDayStatus(schedule), describeWindows(schedule)], ['emergency', []]);
  });

  it('sees an emergency whose sentence adds that the schedule does not apply', () => {
    const notice = 'Введені екстрені відключення, графіки не застосовуються.';
    assert.equal(getDayStatus(parsePage(EVENING_OUTAGE, notice)), 'emergency');
  });

  it('keeps the schedule and shows the notice when an emergency covers one district', () => {
    const notice = 'В частині одного району застосовуються екстрені відключення.';
    assert.deepEqual(parsePage(EVENING_OUTAGE, notice), { ...parsePage(EVENING_OUTAGE), notice });
  });

  for (const notice of [
    'Заощаджуйте, щоб уникнути екстрених відключень.',
    'Екстрені відключення скасовано.',
  ]) {
    it(`sees no emergency in "${notice}"`, () => {
      assert.equal(getDayStatus(parsePage(EVENING_OUTAGE, notice)), 'scheduled');
    });
  }

  it('reports a challenge page as blocked', () => {
    assert.throws(() => parseText(CHALLENGE_PAGE), { code: 'BLOCKED' });
  });

  it('rejects a maintenance page', () => {
    assert.throws(() => parseText('<html>Тривають технічні роботи</html>'), FORMAT_ERROR);
  });

  it('rejects an unknown hour code', () => {
    assert.throws(() => parsePage({ [TODAY]: { 5: 'third' } }), FORMAT_ERROR);
  });

  it('rejects a script expression instead of evaluating it', () => {
    const page = '<script>DisconSchedule.fact = {"data": [].concat([])}</script>';
    assert.throws(() => parseText(page), FORMAT_ERROR);
  });
});
