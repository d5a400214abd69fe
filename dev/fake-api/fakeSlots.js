import { randomUUID } from 'node:crypto';

import { calculateMeanPrice } from '@komora/domain/prices';
import { getSlotEnergyKWh } from '@komora/domain/saving';
import { isSlotActive, toUserSlot } from '@komora/domain/slots';
import { getLocalDate, getOverlapMs, toInstantMs, toIsoString, toRange } from '@komora/domain/time';

import { listFakePrices } from '../fake-sources/fakePrices.js';

export function buildSlot(fields) {
  const defaults = { origin: 'optimiser', status: 'planned', energyKWh: null, message: null };
  return { ...defaults, ...fields, id: fields.id ?? randomUUID() };
}

/** Builds a usual day around the slot that `runningAction` belongs to, and a charge for tomorrow. */
export function buildSlotFixtures({ id: siteId, timezone }, { runningAction, nowMs }) {
  const today = getLocalDate(nowMs, timezone);
  function buildFields(action, startHour) {
    const [start, end] = [startHour, startHour + 2].map(hour =>
      toIsoString(toInstantMs(today, hour * 60, timezone)),
    );
    const priceUahPerKWh = calculateMeanPrice(listFakePrices(today), toRange({ start, end }));
    const code = action === 'charge' ? 'LOW_PRICE' : 'HIGH_PRICE';
    return { start, end, action, powerKW: 2, planReason: { code, params: { priceUahPerKWh } } };
  }
  const { startedAt: start, endsAt: end, type: action, powerKW } = runningAction;
  const runningSlot = toUserSlot({ start, end, action, powerKW });
  const otherSlots = [
    buildFields('charge', 2),
    buildFields('discharge', 8),
    buildFields('discharge', 20),
    toUserSlot(buildFields('charge', 24 + 2)),
  ].filter(slot => getOverlapMs(toRange(slot), toRange(runningSlot)) === 0);
  return [runningSlot, ...otherSlots].map(fields => buildSlot({ ...fields, siteId }));
}

/** Gives the slots that have begun the results of a gateway that meets no obstacle. */
export function advanceSlots({ state, clock }) {
  for (const slot of state.slots.filter(isSlotActive)) {
    const { startMs, endMs } = toRange(slot);
    if (endMs <= clock.now()) {
      Object.assign(slot, { status: 'done', energyKWh: getSlotEnergyKWh(slot) });
    } else if (startMs <= clock.now()) {
      slot.status = 'running';
    }
  }
}
