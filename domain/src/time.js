import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const KYIV_TIME_ZONE = 'Europe/Kyiv';

const formatterByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formatterByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      // Phones with tzdata older than 2022b know only the alias; newer ones know both names.
      timeZone: timeZone === KYIV_TIME_ZONE ? 'Europe/Kiev' : timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    formatterByTimeZone.set(timeZone, formatter);
  }
  return formatterByTimeZone.get(timeZone);
}

/** Returns the UTC offset of `timeZone` at `instantMs`, positive east of Greenwich. */
export function getUtcOffsetMs(instantMs, timeZone) {
  // dayjs.tz and formatToParts are unreliable on Hermes, so the digits of format() are parsed.
  const digitGroups = getFormatter(timeZone).format(instantMs).match(/\d+/g);
  const [month, day, year, hour, minute] = digitGroups.map(Number);
  const minuteStartMs = Math.floor(instantMs / MINUTE_MS) * MINUTE_MS;
  return Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStartMs;
}

/** Returns a UTC-mode dayjs object whose fields equal the wall clock of `timeZone`. */
export function toWallClock(instantMs, timeZone) {
  return dayjs.utc(instantMs + getUtcOffsetMs(instantMs, timeZone));
}

export function toIsoString(instantMs) {
  return new Date(instantMs).toISOString();
}

/** Returns the calendar date in `timeZone` as YYYY-MM-DD. */
export function getLocalDate(instantMs, timeZone) {
  return toWallClock(instantMs, timeZone).format('YYYY-MM-DD');
}

/** Adds `dayCount` calendar days to a YYYY-MM-DD date. */
export function addDays(date, dayCount) {
  return dayjs.utc(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

/**
 * Converts `minuteOfDay` on the wall clock of `date` (YYYY-MM-DD) to epoch milliseconds; 1440 is
 * the next midnight. A repeated time resolves to its first occurrence, and a skipped time moves
 * forward by the length of the gap.
 */
export function toInstantMs(date, minuteOfDay, timeZone) {
  const wallClockMs = dayjs.utc(date).valueOf() + minuteOfDay * MINUTE_MS;
  const offsetsMs = [-DAY_MS, DAY_MS].map(shiftMs =>
    getUtcOffsetMs(wallClockMs + shiftMs, timeZone),
  );
  const validOffsetMs = offsetsMs.find(
    offsetMs => getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? offsetsMs[0]);
}

/** Returns the bounds of `date` in `timeZone`: 23, 24 or 25 hours, `endMs` exclusive. */
export function getDayRange(date, timeZone) {
  return { startMs: toInstantMs(date, 0, timeZone), endMs: toInstantMs(date, 1440, timeZone) };
}

/** Converts an API object with ISO `start` and `end` to `{startMs, endMs}`. */
export function toRange({ start, end }) {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

/** Returns the length of the intersection of two `{startMs, endMs}` ranges, 0 if disjoint. */
export function getOverlapMs(firstRange, secondRange) {
  const startMs = Math.max(firstRange.startMs, secondRange.startMs);
  return Math.max(0, Math.min(firstRange.endMs, secondRange.endMs) - startMs);
}
