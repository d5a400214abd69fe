import { toInstantMs, toIsoString } from '@komora/domain/time';

// A period is `{startMinute, endMinute}` in wall-clock minutes of the day. An end before the start
// is on the next day.

const MINUTES_PER_DAY = 24 * 60;

export function buildPeriod(startMinute, durationMin) {
  return { startMinute, endMinute: (startMinute + durationMin) % MINUTES_PER_DAY };
}

function getDurationMin({ startMinute, endMinute }) {
  return (endMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Moves `period` to `startMinute` and keeps its duration. */
export function movePeriod(period, startMinute) {
  return buildPeriod(startMinute, getDurationMin(period));
}

/** Returns the `{start, end}` instants of a `period` that starts on `date` (YYYY-MM-DD). */
export function toInstants(period, date, timezone) {
  const toInstant = minute => toIsoString(toInstantMs(date, minute, timezone));
  return {
    start: toInstant(period.startMinute),
    end: toInstant(period.startMinute + getDurationMin(period)),
  };
}
