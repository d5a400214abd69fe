import { listScheduleDates, mergeOutageWindows } from '@komora/domain/outageWindows';
import {
  addDays,
  getLocalDate,
  HOUR_MS,
  KYIV_TIME_ZONE,
  toInstantMs,
  toIsoString,
} from '@komora/domain/time';
import { lazy, object } from 'yup';
import { createFormatError } from '../payloads.js';

// Every parser returns a schedule: {groups, days: [{group, date, status, windows}], notice}.
// It may add a `parserState`, which is stored and handed to its next run.

export const MINUTES_PER_DAY = 1440;

const GROUP_PATTERN = /^\d{1,4}(\.\d{1,2})?$/;
const DATE_PATTERN = /^2\d{3}-\d{2}-\d{2}$/;
const compareGroups = new Intl.Collator('en', { numeric: true }).compare;

/** Builds the schema of an object with arbitrary keys whose values all match `valueSchema`. */
export function buildRecordSchema(valueSchema) {
  return lazy(record => {
    const fields = Object.keys(record ?? {}).map(key => [key, valueSchema]);
    return object(Object.fromEntries(fields)).typeError('${path} must be an object').required();
  });
}

/** Returns the Kyiv date that begins at `midnight`. Reading it at noon tolerates a wrong offset. */
export function getDateOfMidnight(midnight) {
  return getLocalDate(Date.parse(midnight) + 12 * HOUR_MS, KYIV_TIME_ZONE);
}

function parseMinuteOfDay(time) {
  const [hour, minute] = time.split(/[:.]/).map(Number);
  if (!(minute < 60 && hour * 60 + minute <= MINUTES_PER_DAY)) {
    throw createFormatError(`time must be between 00:00 and 24:00, received ${time}`);
  }
  return hour * 60 + minute;
}

/** Converts two H:mm times to minutes of the day. An end of 23:59 or 00:00 is the next midnight. */
export function parseTimeRange(startTime, endTime) {
  const startMinute = parseMinuteOfDay(startTime);
  const endMinute = parseMinuteOfDay(endTime);
  const endsAtMidnight = endMinute === MINUTES_PER_DAY - 1 || (endMinute === 0 && startMinute > 0);
  return { startMinute, endMinute: endsAtMidnight ? MINUTES_PER_DAY : endMinute };
}

/**
 * Reads the ranges in the `description` of one group's row. A row must hold only complete ranges
 * or match `noOutagePattern`, so that a typo never becomes "no outages".
 */
export function parseRowRanges(description, { rangePattern, noOutagePattern }) {
  const ranges = [...description.matchAll(rangePattern)].map(([, startTime, endTime]) =>
    parseTimeRange(startTime, endTime),
  );
  const hasUnreadDigits = /\d/.test(description.replace(rangePattern, ''));
  if (hasUnreadDigits || (ranges.length === 0 && !noOutagePattern.test(description))) {
    throw createFormatError(`a group row must list time ranges, received "${description}"`);
  }
  return ranges;
}

function toKyivInstantMs(date, minuteOfDay) {
  // Capping at the next full hour maps a time that DST skips to the end of the skipped hour.
  const instantsMs = [minuteOfDay, Math.ceil(minuteOfDay / 60) * 60].map(minute =>
    toInstantMs(date, minute, KYIV_TIME_ZONE),
  );
  return Math.min(...instantsMs);
}

function toWindow(date, { startMinute, endMinute, kind = 'planned' }) {
  if (endMinute <= startMinute) {
    throw createFormatError(
      `a range on ${date} must end after it starts, received minutes ${startMinute} to ${endMinute}`,
    );
  }
  const [start, end] = [startMinute, endMinute].map(minute =>
    toIsoString(toKyivInstantMs(date, minute)),
  );
  return { start, end, kind };
}

/**
 * Builds one group's day from Kyiv wall-clock `ranges` (`{startMinute, endMinute, kind}`). Without
 * `status`, the day is 'scheduled' or 'noOutages'.
 */
export function buildDay({ group, date, status, ranges = [] }) {
  if (!GROUP_PATTERN.test(group)) {
    throw createFormatError(`group must look like 3.1, received "${group}"`);
  }
  if (!DATE_PATTERN.test(date) || addDays(date, 0) !== date) {
    throw createFormatError(`date must be a calendar date, received "${date}"`);
  }
  const windows = mergeOutageWindows(
    ranges.map(range => toWindow(date, range)).filter(({ start, end }) => start < end),
  );
  const scheduleStatus = windows.length > 0 ? 'scheduled' : 'noOutages';
  return { group, date, status: status ?? scheduleStatus, windows };
}

/**
 * Completes `days` to a schedule in which each group has today and tomorrow, 'unpublished' where
 * the source is silent. `fallbackGroups` apply when `days` names no group.
 */
export function buildSchedule(days, { fallbackGroups = [], notice = null, nowMs }) {
  const groups = [...new Set(days.length > 0 ? days.map(day => day.group) : fallbackGroups)];
  const unpublishedDays = listScheduleDates(nowMs, KYIV_TIME_ZONE).flatMap(date =>
    groups.map(group => buildDay({ group, date, status: 'unpublished' })),
  );
  const dayByKey = new Map(
    [...unpublishedDays, ...days].map(day => [`${day.group} ${day.date}`, day]),
  );
  return {
    groups: groups.sort(compareGroups),
    days: [...dayByKey.values()].sort(
      (first, second) =>
        compareGroups(first.group, second.group) || first.date.localeCompare(second.date),
    ),
    notice,
  };
}

/** Converts `schedule` to flat lists of day statuses and of windows merged across midnight. */
export function flattenSchedule({ groups, days }) {
  return {
    days: days.map(({ group, date, status }) => ({ group, date, status })),
    windows: groups.flatMap(group => {
      const windows = days.filter(day => day.group === group).flatMap(day => day.windows);
      return mergeOutageWindows(windows).map(window => ({ group, ...window }));
    }),
  };
}
