import { toIsoString } from '@komora/domain/time';
import { createFormat } from '../../src/utils/createFormat';
import { describeNextOutage } from '../../src/utils/describeNextOutage';
import { filterGroups } from '../../src/utils/outageText';
import { buildDays, buildOutages, buildWindow, toKyivMs } from '../support/outageBuilders';

describe('filterGroups', () => {
  it.each([
    ['', ['3.1', '13.1', '31.1']],
    ['3', ['3.1', '31.1']],
    ['3,1', ['3.1']],
    [' черга 3 1 ', ['3.1']],
    ['7', []],
  ])('matches "%s" to %j', (query, expectedGroups) => {
    expect(filterGroups(['3.1', '13.1', '31.1'], query)).toEqual(expectedGroups);
  });
});

describe('describeNextOutage', () => {
  const timezone = 'Europe/Kyiv';
  const format = createFormat({ language: 'en', timezone, todayDate: '2027-01-12' });

  it.each([
    ['Next outage 16:00–\u206019:30', {}],
    ['Outage until 19:30', { time: '17:00', gridOnline: false }],
    ['Outage until 19:30', { time: '15:45', gridOnline: false }],
    ['Possible outage until 19:30', { time: '17:00' }],
    ['Unscheduled outage', { gridOnline: false }],
    ['No more outages today', { time: '19:30' }],
    [
      'Outage tomorrow 08:00–\u206011:00',
      { windows: [buildWindow('08:00', '11:00', { date: '2027-01-13' })] },
    ],
    ['Emergency outages', { emergencyUntil: toIsoString(toKyivMs('24:00')) }],
    ['Schedule not published yet', { days: buildDays('unpublished'), windows: [] }],
    ['Outage schedule unavailable', { time: '20:00', days: [], windows: [] }],
    ['Confirm your outage group', { groupNeedsConfirmation: true }],
  ])('says "%s" for %j', (expectedTitle, { time = '13:20', gridOnline = true, ...outages }) => {
    const { title } = describeNextOutage(format, {
      outages: buildOutages(outages),
      findCoverage: () => undefined,
      nowMs: toKyivMs(time),
      gridOnline,
      timezone,
    });
    expect(title).toBe(expectedTitle);
  });
});
