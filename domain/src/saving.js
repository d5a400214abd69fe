import { calculateMeanPrice } from './prices.js';
import { isSlotActive } from './slots.js';
import { HOUR_MS, getOverlapMs, toRange } from './time.js';

const SAVING_SIGN = { charge: -1, discharge: 1 };

/** Returns the measured energy of a finished slot and the planned energy of any other. */
export function getSlotEnergyKWh(slot) {
  if (slot.action === 'idle') {
    return 0;
  }
  if (slot.status && !isSlotActive(slot)) {
    return slot.energyKWh ?? 0;
  }
  const { startMs, endMs } = toRange(slot);
  return (slot.powerKW * (endMs - startMs)) / HOUR_MS;
}

/**
 * Returns what the part of `slot` inside `range` earns (positive) or costs (negative) in UAH, with
 * its energy spread evenly and priced hour by hour. Null if one of those hours is unpublished.
 */
export function calculateSlotSaving(slot, prices, range = toRange(slot)) {
  const slotRange = toRange(slot);
  const overlapMs = getOverlapMs(slotRange, range);
  const energyKWh = (getSlotEnergyKWh(slot) * overlapMs) / (slotRange.endMs - slotRange.startMs);
  if (energyKWh === 0) {
    return 0;
  }
  const startMs = Math.max(slotRange.startMs, range.startMs);
  const meanPrice = calculateMeanPrice(prices, { startMs, endMs: startMs + overlapMs });
  return meanPrice === null ? null : SAVING_SIGN[slot.action] * energyKWh * meanPrice;
}

/**
 * Returns Σ(discharged kWh × price) − Σ(charged kWh × price) in UAH, or null if a price is
 * unpublished. With a `range`, such as a day, only the parts of `slots` inside it count.
 */
export function calculateSaving(slots, prices, range) {
  const savingsUah = slots.map(slot => calculateSlotSaving(slot, prices, range));
  return savingsUah.includes(null) ? null : savingsUah.reduce((sum, saving) => sum + saving, 0);
}
