import { listScheduleDates } from '@komora/domain/outageWindows';
import { DAY_MS, getLocalDate, KYIV_TIME_ZONE, MINUTE_MS, toWallClock } from '@komora/domain/time';

// The schedule that both the fake sources and the fake API serve.

const MINUTES_PER_DAY = 1440;
const TWELVE_GROUPS = [1, 2, 3, 4, 5, 6].flatMap(queue => [`${queue}.1`, `${queue}.2`]);
const GROUP_COUNT_BY_REGION_ID = { kyiv: 60, dnipro: 18 };

// Outage hours of group 3.1 on alternate days; other groups are shifted.
const DAILY_PATTERNS = [
  [
    [4, 7, 'planned'],
    [16, 19.5, 'planned'],
    [22.5, 24, 'possible'],
  ],
  [
    [8, 11.5, 'planned'],
    [18.5, 22, 'planned'],
  ],
];

export function buildOutageScenarioState(nowMs) {
  return {
    firstDate: getLocalDate(nowMs, KYIV_TIME_ZONE),
    dayStatuses: ['scheduled', 'scheduled'],
    onlyOutage: null,
    isRenumbered: false,
    blockedSinceMs: null,
  };
}

function listGroups(regionId, { isRenumbered }) {
  const groupCount = isRenumbered ? 24 : GROUP_COUNT_BY_REGION_ID[regionId];
  return groupCount
    ? Array.from({ length: groupCount }, (_, index) => `${index + 1}.1`)
    : TWELVE_GROUPS;
}

function listUnclippedRanges({ firstDate, onlyOutage }, { group, date }) {
  if (onlyOutage) {
    const wallClockMs = toWallClock(onlyOutage.startMs, KYIV_TIME_ZONE).valueOf();
    const startMinute = Math.round((wallClockMs - Date.parse(date)) / MINUTE_MS);
    return [{ startMinute, endMinute: startMinute + onlyOutage.durationMin, kind: 'planned' }];
  }
  const [queue, subgroup] = group.split('.').map(Number);
  const shiftHours = ((queue % 6) - 3) * 1.5 + (subgroup - 1) / 2;
  const dayIndex = Math.abs(Date.parse(date) - Date.parse(firstDate)) / DAY_MS;
  return DAILY_PATTERNS[dayIndex % DAILY_PATTERNS.length].map(([startHour, endHour, kind]) => ({
    startMinute: (startHour + shiftHours) * 60,
    endMinute: (endHour + shiftHours) * 60,
    kind,
  }));
}

function listRanges(state, day) {
  return listUnclippedRanges(state, day)
    .map(({ startMinute, endMinute, kind }) => ({
      startMinute: Math.max(0, startMinute),
      endMinute: Math.min(MINUTES_PER_DAY, endMinute),
      kind,
    }))
    .filter(({ startMinute, endMinute }) => startMinute < endMinute);
}

/** Returns today and tomorrow as `{date, status, rows: [{group, ranges}]}`. */
export function listFakeDays(state, { regionId, nowMs }) {
  return listScheduleDates(nowMs, KYIV_TIME_ZONE).map((date, index) => {
    const status = state.dayStatuses[index];
    const rows = listGroups(regionId, state).map(group => ({
      group,
      ranges: status === 'scheduled' ? listRanges(state, { group, date }) : [],
    }));
    return { date, status, rows };
  });
}

/** `getChanges(nowMs, body)` returns the fields to merge into the scenario state. */
export const OUTAGE_SCENARIOS = [
  {
    id: 'outage-soon',
    label: 'Outage in 45 minutes',
    getChanges: (nowMs, { startsInMin = 45, durationMin = 210 } = {}) => ({
      dayStatuses: ['scheduled', 'scheduled'],
      onlyOutage: { startMs: nowMs + startsInMin * MINUTE_MS, durationMin },
    }),
  },
  {
    id: 'outage-emergency',
    label: 'Emergency outages',
    getChanges: () => ({ dayStatuses: ['emergency', 'unpublished'] }),
  },
  {
    id: 'outage-none',
    label: 'No outages, tomorrow unpublished',
    getChanges: () => ({ dayStatuses: ['noOutages', 'unpublished'] }),
  },
  {
    id: 'outage-renumbering',
    label: 'Operators renumber their groups',
    getChanges: () => ({ isRenumbered: true }),
  },
  {
    id: 'outage-sources-blocked',
    label: 'Outage sources fail',
    getChanges: nowMs => ({ blockedSinceMs: nowMs }),
  },
  { id: 'outage-usual', label: 'Usual outage schedule', getChanges: buildOutageScenarioState },
].map(scenario => ({ ...scenario, group: 'Outages' }));
