import { KWH_PER_MWH } from './prices.js';
import { HOUR_MS, toIsoString, toWallClock, KYIV_TIME_ZONE } from './time.js';

export const DAY_AHEAD_ZONE = 'dayAhead';

/** The rate bands of each household meter. The rates themselves are data. */
export const TARIFF_BANDS = {
  fixed: ['day'],
  twoZone: ['night', 'day'],
  threeZone: ['night', 'day', 'peak'],
};

export const PRICE_ZONES = [DAY_AHEAD_ZONE, ...Object.keys(TARIFF_BANDS)];

// Kyiv wall-clock hours; every other hour is in the day band.
const BAND_HOURS = { night: [23, 0, 1, 2, 3, 4, 5, 6], peak: [8, 9, 10, 20, 21] };

function getTariffBand(zone, instantMs) {
  const hour = toWallClock(instantMs, KYIV_TIME_ZONE).hour();
  return TARIFF_BANDS[zone].find(band => BAND_HOURS[band]?.includes(hour)) ?? 'day';
}

/** Expands `ratesUahPerKWh`, keyed by band, to a price point for each hour that `range` touches. */
export function buildTariffPrices(zone, ratesUahPerKWh, range) {
  const prices = [];
  const firstHourMs = Math.floor(range.startMs / HOUR_MS) * HOUR_MS;
  for (let startMs = firstHourMs; startMs < range.endMs; startMs += HOUR_MS) {
    const rateUahPerKWh = ratesUahPerKWh[getTariffBand(zone, startMs)];
    const priceUahPerMWh = Number((rateUahPerKWh * KWH_PER_MWH).toFixed(2));
    prices.push({ zone, start: toIsoString(startMs), priceUahPerMWh });
  }
  return prices;
}
