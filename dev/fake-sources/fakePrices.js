import {
  HOUR_MS,
  KYIV_TIME_ZONE,
  getDayRange,
  toIsoString,
  toWallClock,
} from '@komora/domain/time';

// A winter day in UAH/kWh by wall-clock hour: a cheap night, a morning peak and an evening peak.
const DAILY_SHAPE = [
  5.2, 4.1, 2.9, 2.7, 3.4, 4.4, 5.6, 6.8, 6.9, 6.4, 5.5, 4.8, 4.3, 4.2, 4.9, 6.1, 6.9, 9.4, 11.2,
  12.4, 12.9, 11.6, 8.8, 6.2,
];
const DAILY_VARIATION = 0.06;

/** Returns the made-up day-ahead prices of `date`; the same date always gives the same prices. */
export function listFakePrices(date) {
  const { startMs, endMs } = getDayRange(date, KYIV_TIME_ZONE);
  return Array.from({ length: (endMs - startMs) / HOUR_MS }, (_, index) => {
    const hourStartMs = startMs + index * HOUR_MS;
    const factor = 1 + DAILY_VARIATION * Math.sin(hourStartMs / HOUR_MS / 2.3);
    const priceUahPerKWh = DAILY_SHAPE[toWallClock(hourStartMs, KYIV_TIME_ZONE).hour()] * factor;
    return {
      start: toIsoString(hourStartMs),
      priceUahPerMWh: Math.round(priceUahPerKWh * 100) * 10,
    };
  });
}
