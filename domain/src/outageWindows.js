import {
  addDays,
  getDayRange,
  getLocalDate,
  getOverlapMs,
  HOUR_MS,
  KYIV_TIME_ZONE,
  MINUTE_MS,
  toIsoString,
  toRange,
} from './time.js';

export const OUTAGE_DATA_STALE_AFTER_MS = 6 * HOUR_MS;
export const MAX_MARKED_WINDOW_COUNT = 16;

/** Operators switch groups over up to 30 minutes around the published time. */
export const SWITCHOVER_TOLERANCE_MS = 30 * MINUTE_MS;

/** Returns today's and tomorrow's dates in `timeZone`, the two days that schedules cover. */
export function listScheduleDates(nowMs, timeZone) {
  const today = getLocalDate(nowMs, timeZone);
  return [today, addDays(today, 1)];
}

/** Orders `windows` by start and joins those of one kind that touch or overlap. */
export function mergeOutageWindows(windows) {
  const orderedWindows = [...windows].sort(
    (first, second) => Date.parse(first.start) - Date.parse(second.start),
  );
  const mergedWindows = [];
  const latestWindowByKind = {};
  for (const window of orderedWindows) {
    const previous = latestWindowByKind[window.kind];
    if (!previous || Date.parse(window.start) > Date.parse(previous.end)) {
      latestWindowByKind[window.kind] = { ...window };
      mergedWindows.push(latestWindowByKind[window.kind]);
    } else if (Date.parse(window.end) > Date.parse(previous.end)) {
      previous.end = window.end;
    }
  }
  return mergedWindows;
}

/** Lists the windows that overlap `range`, also those that begin before it and end after it. */
export function listWindowsInRange(windows, range) {
  return windows.filter(window => getOverlapMs(toRange(window), range) > 0);
}

/** Lists the windows that are underway or still to come. */
export function listRemainingWindows(windows, nowMs) {
  return listWindowsInRange(windows, { startMs: nowMs, endMs: Infinity });
}

export function listPlannedWindows(windows) {
  return windows.filter(window => window.kind === 'planned');
}

/** Finds the window that explains a grid loss at `instantMs`, allowing for early switching. */
export function findCurrentWindow(windows, instantMs) {
  return listRemainingWindows(windows, instantMs).find(
    window => Date.parse(window.start) - SWITCHOVER_TOLERANCE_MS <= instantMs,
  );
}

/** Leaves out the short possible windows with which Mykolaiv marks the switchover of an outage. */
export function omitSwitchoverWindows(windows) {
  const plannedWindows = listPlannedWindows(windows);
  return windows.filter(({ start, end, kind }) => {
    const isShort = Date.parse(end) - Date.parse(start) <= SWITCHOVER_TOLERANCE_MS;
    const isAdjacent = plannedWindows.some(
      planned => planned.start === end || planned.end === start,
    );
    return !(kind === 'possible' && isShort && isAdjacent);
  });
}

/** Returns the time inside `range` that `windows` cover. */
export function sumWindowDurationMs(windows, range) {
  return windows.reduce((totalMs, window) => totalMs + getOverlapMs(toRange(window), range), 0);
}

/** Returns the end of the emergency that is in force at `nowMs` as an ISO string, or null. */
export function getEmergencyUntil(days, nowMs) {
  const [today, tomorrow] = listScheduleDates(nowMs, KYIV_TIME_ZONE);
  const isEmergency = date => days.some(day => day.date === date && day.status === 'emergency');
  if (!isEmergency(today)) {
    return null;
  }
  return toIsoString(getDayRange(isEmergency(tomorrow) ? tomorrow : today, KYIV_TIME_ZONE).endMs);
}

/** Staleness counts from the last successful fetch, whatever the source says about its own age. */
export function isOutageDataStale(fetchedAt, nowMs) {
  return fetchedAt != null && nowMs - Date.parse(fetchedAt) > OUTAGE_DATA_STALE_AFTER_MS;
}

/** Checks a window that the owner marks beside `markedWindows`. It may run past midnight. */
export function validateMarkedWindow(window, { markedWindows, timezone, nowMs }) {
  const range = toRange(window);
  const [today, tomorrow] = listScheduleDates(nowMs, timezone);
  if (!(range.endMs > range.startMs && range.endMs - range.startMs <= 25 * HOUR_MS)) {
    return { code: 'OUTAGE_WINDOW_DURATION', params: {} };
  }
  if (range.endMs <= nowMs) {
    return { code: 'OUTAGE_WINDOW_ENDED', params: {} };
  }
  if (![today, tomorrow].includes(getLocalDate(range.startMs, timezone))) {
    return { code: 'OUTAGE_WINDOW_DATE', params: {} };
  }
  const [overlappingWindow] = listWindowsInRange(markedWindows, range);
  if (overlappingWindow) {
    const { start, end } = overlappingWindow;
    return { code: 'OUTAGE_WINDOW_OVERLAP', params: { start, end } };
  }
  return listRemainingWindows(markedWindows, nowMs).length >= MAX_MARKED_WINDOW_COUNT
    ? { code: 'OUTAGE_WINDOW_LIMIT', params: { max: MAX_MARKED_WINDOW_COUNT } }
    : null;
}
