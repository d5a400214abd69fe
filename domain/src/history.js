import {
  addDays,
  DAY_MS,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toWallClock,
} from './time.js';

/** Length and resolution of each chart range. None has more than 400 buckets. */
export const HISTORY_RANGES = {
  '1h': { durationMs: HOUR_MS, bucketMs: 30 * SECOND_MS },
  '24h': { durationMs: DAY_MS, bucketMs: 5 * MINUTE_MS },
  '7d': { durationMs: 7 * DAY_MS, bucketMs: HOUR_MS },
  '30d': { durationMs: 30 * DAY_MS, bucketMs: 2 * HOUR_MS },
};

export const LOAD_PROFILE_PERIOD_MS = 14 * DAY_MS;

/** Buckets are aligned to the Unix epoch. */
export function getBucketStartMs(instantMs, bucketMs) {
  return Math.floor(instantMs / bucketMs) * bucketMs;
}

/** Returns the period of `range` that ends at `nowMs`, extended back to a bucket boundary. */
export function getHistoryPeriod(range, nowMs) {
  const { durationMs, bucketMs } = HISTORY_RANGES[range];
  return { startMs: getBucketStartMs(nowMs - durationMs, bucketMs), endMs: nowMs, bucketMs };
}

/** Lists the last `dayCount` calendar dates in `timeZone`, ending with today's. */
export function listRecentDates(dayCount, nowMs, timeZone) {
  const today = getLocalDate(nowMs, timeZone);
  return Array.from({ length: dayCount }, (_, index) => addDays(today, index + 1 - dayCount));
}

/**
 * Averages hourly `{ts, loadPowerKW}` buckets by local hour. Returns null until each of the 24
 * hours has a reading.
 */
export function calculateLoadProfileKW(hourlyBuckets, timeZone) {
  const loadsByHourKW = Array.from({ length: 24 }, () => []);
  for (const { ts, loadPowerKW } of hourlyBuckets) {
    if (loadPowerKW !== null) {
      loadsByHourKW[toWallClock(Date.parse(ts), timeZone).hour()].push(loadPowerKW);
    }
  }
  if (loadsByHourKW.some(loadsKW => loadsKW.length === 0)) {
    return null;
  }
  return loadsByHourKW.map(loadsKW => {
    const meanKW = loadsKW.reduce((sum, loadKW) => sum + loadKW) / loadsKW.length;
    // Solar panels on the load side can make the measured load negative.
    return Math.max(0, Number(meanKW.toFixed(3)));
  });
}
