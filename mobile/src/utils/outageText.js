import {
  findCurrentWindow,
  isOutageDataStale,
  omitSwitchoverWindows,
} from '@komora/domain/outageWindows';

export const COVERAGE_APPEARANCE = {
  covered: { icon: 'check-circle', tone: 'success' },
  tight: { icon: 'alert', tone: 'warning' },
  short: { icon: 'alert-circle', tone: 'error' },
};

export const WINDOW_ICONS = { planned: 'transmission-tower-off', possible: 'help-circle-outline' };

export const DAY_APPEARANCE = {
  scheduled: { icon: 'transmission-tower', tone: 'success' },
  noOutages: { icon: 'transmission-tower', tone: 'success' },
  unpublished: { icon: 'calendar-clock', tone: 'muted' },
  emergency: { icon: 'alert-octagon', tone: 'error' },
  unknown: { icon: 'calendar-question', tone: 'muted' },
  unmarked: { icon: 'calendar-edit', tone: 'muted' },
};

/**
 * Returns the source's status for `date`, 'unmarked' without a connected source, or 'unknown' where
 * the data is too old to claim that the operator has published nothing.
 */
export function getDayStatus({ region, days, fetchedAt }, { date, nowMs }) {
  if (!region.sourceConnected) {
    return 'unmarked';
  }
  const status = days.find(day => day.date === date)?.status ?? 'unpublished';
  return status === 'unpublished' && isOutageDataStale(fetchedAt, nowMs) ? 'unknown' : status;
}

/** Returns whether the grid is off outside every window of the schedule. */
export function isUnscheduledOutage({ outages, gridOnline, nowMs }) {
  return gridOnline === false && !findCurrentWindow(omitSwitchoverWindows(outages.windows), nowMs);
}

/** Returns the `name` and `sourceName` of the API's Region in `language`. */
export function localizeRegion(region, language) {
  return language === 'uk'
    ? { name: region.nameUk, sourceName: region.sourceNameUk }
    : { name: region.nameEn, sourceName: region.sourceNameEn };
}

/** Lists the groups that begin with the number in `query`, however it is typed: "3,1", "черга 3". */
export function filterGroups(groups, query) {
  const prefix = query.trim().replace(/^\D+/, '').replace(/\D+/g, '.');
  return groups.filter(group => group.startsWith(prefix));
}
