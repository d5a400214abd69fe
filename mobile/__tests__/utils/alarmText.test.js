import { ALARM_CODES, ALARM_SOURCES } from '@komora/domain/alarmCodes';
import { ALARM_GUIDES } from '../../src/config/alarmGuides';
import { describeAlarm } from '../../src/utils/alarmText';
import { buildAlarm, buildAlarmFormat } from '../support/alarmBuilders';

const PERIOD = { start: '2027-01-12T00:00:00Z', end: '2027-01-12T02:00:00Z' };
const ALL_PARAMS = {
  ...PERIOD,
  socPct: 18,
  thresholdPct: 20,
  tempC: 56.1,
  spreadC: 9,
  rateCPerMin: 1.2,
  powerKW: 5,
  limitKW: 2,
  energyKWh: 4,
  durationMin: 204,
  lastSeenAt: PERIOD.start,
  date: '2027-01-13',
  windows: [PERIOD],
  action: 'charge',
  reason: 'GRID_OFFLINE',
};
// An untranslated key, an unfilled placeholder or a missing value.
const DEFECT_PATTERN = /alarmCodes\.|slotReasons\.|\{\{|undefined|NaN|—/;

function describeFields(fields, language) {
  return describeAlarm(buildAlarm(fields), buildAlarmFormat({ language }));
}

describe.each(['en', 'uk'])('alarm texts in %s', language => {
  it.each(Object.keys(ALARM_CODES))('are complete for %s', code => {
    const texts = describeFields({ code, params: ALL_PARAMS }, language);

    expect(JSON.stringify(texts)).not.toMatch(DEFECT_PATTERN);
  });

  it.each(ALARM_SOURCES)('are complete for an unknown code from source %s', source => {
    const texts = describeFields({ code: 'FUTURE_CODE', source }, language);

    expect(JSON.stringify(texts)).not.toMatch(DEFECT_PATTERN);
  });
});

describe('describeAlarm', () => {
  it("has a guide for exactly the catalogue's codes", () => {
    expect(Object.keys(ALARM_GUIDES)).toEqual(Object.keys(ALARM_CODES));
  });

  it('rounds SOC down, so that it stays below the threshold', () => {
    const { title } = describeFields({ code: 'LOW_SOC', params: { socPct: 19.6 } });

    expect(title).toMatch(/^Charge fell to 19\s%$/);
  });

  it('does not present an unknown SOC as 0 %', () => {
    const { description } = describeFields({ code: 'GRID_LOST', params: { socPct: null } });

    expect(description).toBe('The grid went off.');
  });

  it('calls a day without windows cancelled', () => {
    const params = { date: '2027-01-13', windows: [] };

    expect(describeFields({ code: 'OUTAGE_SCHEDULE_CHANGED', params }).title).toBe(
      'Outages are cancelled',
    );
  });

  it('explains a slot whose reason is unknown to this version', () => {
    const params = { ...ALL_PARAMS, reason: 'FUTURE_REASON' };

    expect(describeFields({ code: 'SLOT_FAILED', params }).description).not.toMatch(DEFECT_PATTERN);
  });

  it('still describes an alarm whose params are malformed', () => {
    const params = { start: 'soon', windows: 3, lastSeenAt: {} };

    expect(describeFields({ code: 'BMS_FAULT', params }).title).toBe('Battery fault');
  });
});
