import { calculateEnergyKWh } from './batteryEstimates.js';
import { calculateMeanPrice } from './prices.js';
import { isSlotActive } from './slots.js';
import { getOverlapMs, toRange } from './time.js';

const SAVING_SIGN = { charge: -1, discharge: 1 };

/** Returns the sum of `values`, or null if one of them is unknown. */
function sumKnownValues(values) {
  return values.includes(null) ? null : values.reduce((sum, value) => sum + value, 0);
}

/**
 * Lists the energy of `slot` as `{startMs, endMs, energyKWh}`: measured once it has finished, else
 * its `expectedFlows`, else power × duration.
 */
function listFlows(slot) {
  const range = toRange(slot);
  if (slot.action === 'idle') {
    return [];
  }
  if (slot.status && !isSlotActive(slot)) {
    return [{ ...range, energyKWh: slot.energyKWh ?? 0 }];
  }
  if (slot.expectedFlows) {
    return slot.expectedFlows.map(flow => ({ ...toRange(flow), energyKWh: flow.energyKWh }));
  }
  return [{ ...range, energyKWh: calculateEnergyKWh(range, slot.powerKW) }];
}

function clipFlows(flows, range) {
  return flows
    .map(flow => ({
      startMs: Math.max(flow.startMs, range.startMs),
      endMs: Math.min(flow.endMs, range.endMs),
      energyKWh: flow.energyKWh * (getOverlapMs(flow, range) / (flow.endMs - flow.startMs)),
    }))
    .filter(flow => flow.energyKWh > 0);
}

/** A running slot that was cut short still has the flows of its original length. */
function listSlotFlows(slot) {
  return clipFlows(listFlows(slot), toRange(slot));
}

/** Returns the measured energy of a finished slot and the expected energy of any other. */
export function getSlotEnergyKWh(slot) {
  return sumKnownValues(listSlotFlows(slot).map(flow => flow.energyKWh));
}

/**
 * Returns what the part of `slot` inside `range` earns (positive) or costs (negative) in UAH,
 * priced hour by hour. Null if energy flows in an unpublished hour.
 */
export function calculateSlotSaving(slot, prices, range = toRange(slot)) {
  const savingsUah = clipFlows(listSlotFlows(slot), range).map(flow => {
    const meanPrice = calculateMeanPrice(prices, flow);
    return meanPrice === null ? null : SAVING_SIGN[slot.action] * flow.energyKWh * meanPrice;
  });
  return sumKnownValues(savingsUah);
}

/**
 * Returns Σ(discharged kWh × price) − Σ(charged kWh × price) in UAH, or null if a price is
 * unpublished. With a `range`, such as a day, only the parts of `slots` inside it count.
 */
export function calculateSaving(slots, prices, range) {
  return sumKnownValues(slots.map(slot => calculateSlotSaving(slot, prices, range)));
}
