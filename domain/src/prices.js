import { HOUR_MS, getOverlapMs } from './time.js';

export const KWH_PER_MWH = 1000;

/** Returns the hour that a price point covers. */
export function getPriceRange({ start }) {
  const startMs = Date.parse(start);
  return { startMs, endMs: startMs + HOUR_MS };
}

export function toUahPerKWh({ priceUahPerMWh }) {
  return priceUahPerMWh / KWH_PER_MWH;
}

/** Returns the price point that covers `instantMs`, or null if that hour is unpublished. */
export function findPriceAt(prices, instantMs) {
  const coversInstant = ({ startMs, endMs }) => startMs <= instantMs && instantMs < endMs;
  return prices.find(price => coversInstant(getPriceRange(price))) ?? null;
}

/** Returns the time-weighted price of `range` in UAH/kWh, or null if any part is unpublished. */
export function calculateMeanPrice(prices, range) {
  let pricedMs = 0;
  let weightedSum = 0;
  for (const price of prices) {
    const overlapMs = getOverlapMs(getPriceRange(price), range);
    pricedMs += overlapMs;
    weightedSum += overlapMs * toUahPerKWh(price);
  }
  return pricedMs > 0 && pricedMs >= range.endMs - range.startMs ? weightedSum / pricedMs : null;
}
