import { toIsoString } from '@komora/domain/time';

export const KYIV_REGION = {
  id: 'kyiv',
  nameUk: 'Київ',
  nameEn: 'Kyiv',
  groups: ['3.1', '4.1', '31.1'],
  sourceConnected: true,
  sourceNameUk: 'YASNO',
  sourceNameEn: 'YASNO',
};

export const ODESA_REGION = {
  ...KYIV_REGION,
  id: 'odesa',
  nameUk: 'Одеса',
  nameEn: 'Odesa',
  groups: [],
  sourceConnected: false,
};

/** Converts a Kyiv wall-clock time, by default on the day of START_TIME_MS, to epoch milliseconds. */
export function toKyivMs(time, date = '2027-01-12') {
  return Date.parse(`${date}T${time}:00+02:00`);
}

export function buildWindow(startTime, endTime, { kind = 'planned', date } = {}) {
  const [start, end] = [startTime, endTime].map(time => toIsoString(toKyivMs(time, date)));
  return { start, end, kind };
}

export function buildDays(todayStatus, tomorrowStatus = 'unpublished') {
  return [
    { date: '2027-01-12', status: todayStatus },
    { date: '2027-01-13', status: tomorrowStatus },
  ];
}

export function buildOutages(overrides) {
  return {
    region: KYIV_REGION,
    group: '3.1',
    fetchedAt: toIsoString(toKyivMs('13:05')),
    notice: null,
    emergencyUntil: null,
    groupNeedsConfirmation: false,
    days: buildDays('scheduled'),
    windows: [buildWindow('16:00', '19:30')],
    markedWindows: [],
    ...overrides,
  };
}
