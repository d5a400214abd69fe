import { getHistoryPeriod } from '@komora/domain/history';
import { SECOND_MS, toIsoString } from '@komora/domain/time';
import { START_TIME_MS } from './builders';

const DEFAULT_POINT = {
  tempC: 25,
  tempMinC: 24,
  tempMaxC: 26,
  socPct: 50,
  socMinPct: 49,
  socMaxPct: 51,
  powerKW: 0,
  powerMinKW: 0,
  powerMaxKW: 0,
  loadPowerKW: 0.6,
  outageSeconds: 0,
};

/** Builds the API's History. `buckets` overrides its first points in order; null leaves a gap. */
export function buildHistory(range, buckets = [{}]) {
  const { startMs, endMs, bucketMs } = getHistoryPeriod(range, START_TIME_MS);
  return {
    range,
    start: toIsoString(startMs),
    end: toIsoString(endMs),
    bucketSeconds: bucketMs / SECOND_MS,
    points: buckets.flatMap((overrides, index) =>
      overrides
        ? { ...DEFAULT_POINT, ts: toIsoString(startMs + index * bucketMs), ...overrides }
        : [],
    ),
  };
}

export function buildDailyEnergy(date, overrides) {
  return { date, chargedKWh: 8, dischargedKWh: 5.8, outageSeconds: 0, sohPct: 98, ...overrides };
}
