import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { OUTAGE_SOURCES } from '../../../src/clients/outages/sources.js';
import { SourceError } from '../../../src/clients/SourceError.js';
import * as payloads from '../../support/outagePayloads.js';
import { startSourceServer } from '../../support/sourceServer.js';

const SCHEDULE_POST = [
  '2027-01-11T20:00',
  payloads.buildKharkivScheduleText('12 січня', '1.1 05:30-09:00; 23:00-24:00'),
];

const TEXT_BY_SOURCE = {
  yasno: payloads.buildYasnoReply(payloads.buildYasnoDay('2027-01-12', [[510, 720]])),
  dtek: payloads.buildDtekPage(
    { '2027-01-12T00:00:00+02:00': { 5: 'no' } },
    'Екстрені відключення',
  ),
  kharkiv: payloads.buildKharkivPage([
    SCHEDULE_POST,
    ['2027-01-12T07:00', 'ГПВ скасовано до 08:00'],
  ]),
  lviv: JSON.stringify(
    payloads.buildLvivItem('08:00', 'Група 1.1. Електроенергії немає з 09:30 до 12:00.'),
  ),
  mykolaiv: payloads.buildMykolaivReply({ 46: 'PROBABLY_OFF', 47: 'OFF' }),
};

const TOKEN_PATTERN = /("[^"]*"|\d+|\p{L}+)/u;
const REPLACEMENTS = [
  '',
  'null',
  '0',
  '-1',
  '99',
  '1e999',
  '[]',
  '{}',
  '""',
  '"',
  '"__proto__"',
  '<',
  '\n',
];
const mutationsArbitrary = fc.array(fc.tuple(fc.nat(), fc.constantFrom(...REPLACEMENTS)), {
  minLength: 1,
  maxLength: 3,
});

function mutateText(text, mutations) {
  const tokens = text.split(TOKEN_PATTERN);
  for (const [index, replacement] of mutations) {
    tokens[index % tokens.length] = replacement;
  }
  return tokens.join('');
}

function isScheduleOrSourceError(source, text) {
  try {
    const options = { ...payloads.MYKOLAIV_CATALOGUES, nowMs: payloads.NOW_MS };
    const { days } = OUTAGE_SOURCES[source].parseSchedule(text, options);
    return days.flatMap(day => day.windows).every(({ start, end }) => start < end);
  } catch (error) {
    return error instanceof SourceError;
  }
}

describe('parseSchedule', () => {
  for (const [source, text] of Object.entries(TEXT_BY_SOURCE)) {
    it(`gives a schedule or a SourceError for mutated ${source} replies`, () => {
      const texts = mutationsArbitrary.map(mutations => mutateText(text, mutations));
      fc.assert(
        fc.property(texts, mutatedText => isScheduleOrSourceError(source, mutatedText)),
        { seed: 6, numRuns: 400 },
      );
    });
  }
});

describe('parseSchedule with deep nesting', () => {
  const deepHtml = '<div>'.repeat(100_000);
  const deepJson = `${'['.repeat(100_000)}${']'.repeat(100_000)}`;

  for (const [source, format, text] of [
    ['dtek', 'HTML', payloads.buildDtekPage({}, deepHtml)],
    ['kharkiv', 'HTML', payloads.buildKharkivPage([['2027-01-12T07:00', deepHtml]])],
    ['lviv', 'HTML', JSON.stringify(payloads.buildLvivItem('08:00', deepHtml))],
    ['yasno', 'JSON', `{"1.1": {"today": ${deepJson}}}`],
    ['mykolaiv', 'JSON', deepJson],
  ]) {
    it(`gives a format error for ${format} from ${source}`, () => {
      const options = { ...payloads.MYKOLAIV_CATALOGUES, nowMs: payloads.NOW_MS };
      assert.throws(
        () => OUTAGE_SOURCES[source].parseSchedule(text, options),
        payloads.FORMAT_ERROR,
      );
    });
  }
});

describe('kharkiv fetchSchedule', () => {
  it("pages back when news has pushed today's schedule off the first page", async test => {
    const olderPage = payloads.buildKharkivPage([['2027-01-10T12:00', 'Новина'], SCHEDULE_POST]);
    const firstPage = payloads.buildKharkivPage([['2027-01-12T09:00', 'Новина']]);
    const url = await startSourceServer(test, (request, response) =>
      response.end(request.url.endsWith('?before=1') ? olderPage : firstPage),
    );

    const schedule = await OUTAGE_SOURCES.kharkiv.fetchSchedule(url, { nowMs: payloads.NOW_MS });

    assert.equal(payloads.getDayStatus(schedule), 'scheduled');
  });
});
