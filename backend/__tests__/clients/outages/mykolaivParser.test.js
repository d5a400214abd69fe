import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseMykolaivSchedule } from '../../../src/clients/outages/mykolaivParser.js';
import {
  buildMykolaivReply,
  describeWindows,
  FORMAT_ERROR,
  getDayStatus,
  MYKOLAIV_CATALOGUES,
  NOW_MS,
} from '../../support/outagePayloads.js';

const parseText = text => parseMykolaivSchedule(text, { ...MYKOLAIV_CATALOGUES, nowMs: NOW_MS });
const parseRows = typeByPeriodId => parseText(buildMykolaivReply(typeByPeriodId));

describe('parseMykolaivSchedule', () => {
  it('joins half hours, of which the last ends at midnight', () => {
    assert.deepEqual(describeWindows(parseRows({ 47: 'OFF', 48: 'SURE_OFF' })), [
      '12 23:00/13 00:00 planned',
    ]);
  });

  it('reads PROBABLY_OFF as possible and ENABLE as power on', () => {
    assert.deepEqual(describeWindows(parseRows({ 46: 'PROBABLY_OFF', 47: 'ENABLE' })), [
      '12 22:30/12 23:00 possible',
    ]);
  });

  it('reports a group without rows as no outages', () => {
    assert.equal(getDayStatus(parseRows({ 47: 'OFF' }), '2027-01-12', '1.2'), 'noOutages');
  });

  it('reports an empty array as unpublished', () => {
    assert.equal(getDayStatus(parseText('[]')), 'unpublished');
  });

  it('rejects an id that its catalogue lacks', () => {
    assert.throws(() => parseRows({ 99: 'OFF' }), FORMAT_ERROR);
  });

  it('rejects an unknown row type', () => {
    assert.throws(() => parseRows({ 47: 'LIMITED' }), FORMAT_ERROR);
  });
});
