// `inputs` throughout are those of optimisePlan, except that `slots` holds all of the site's slots.

import { createHash, randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { isSlotActive } from '@komora/domain/slots';
import { isSiteOnline } from '@komora/domain/telemetry';
import { HOUR_MS, toIsoString } from '@komora/domain/time';
import { getPlanEndMs, getPlanStartMs, optimisePlan } from './optimisePlan.js';
import { canForecastSoc } from './planForecast.js';

// Part of the fingerprint: raising it makes every stored plan stale.
const PLAN_FORMAT_VERSION = 1;
const MAX_PLAN_AGE_MS = HOUR_MS;
const MAX_SOC_DRIFT_PCT = 5;

function describeSlots(slots) {
  return slots.map(({ start, end, action, powerKW }) => [start, end, action, powerKW]);
}

/** Returns the optimiser slots that a new plan replaces: those that are not about to start. */
export function listReplaceableSlots({ slots, nowMs }) {
  return slots.filter(
    ({ origin, start }) => origin === 'optimiser' && Date.parse(start) >= getPlanStartMs(nowMs),
  );
}

function listFixedSlots(inputs) {
  const replaceableSlots = listReplaceableSlots(inputs);
  return inputs.slots.filter(slot => isSlotActive(slot) && !replaceableSlots.includes(slot));
}

/** Hashes the inputs whose every change makes a plan stale. SOC and load drift all the time. */
function calculateFingerprint(inputs) {
  const { name, autoAcceptPlan, ...site } = inputs.site;
  const { loadProfileKW, ...outages } = inputs.outages;
  const { socMin, socMax, gridOnline, temperatureConditions } = inputs.telemetry;
  const parts = [
    [PLAN_FORMAT_VERSION, site, outages, inputs.prices, inputs.wearCostUahPerKWh],
    [socMin, socMax, gridOnline, temperatureConditions],
    describeSlots(listFixedSlots(inputs)),
  ];
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex');
}

/** Returns the code of the reason why no plan can be made, or null. */
export function findUnavailableReason({ telemetry, prices, nowMs }) {
  if (!isSiteOnline(telemetry, nowMs)) {
    return 'SITE_OFFLINE';
  }
  if (!canForecastSoc(telemetry)) {
    return 'SOC_UNKNOWN';
  }
  return getPlanEndMs(prices) > getPlanStartMs(nowMs) ? null : 'PRICES_UNPUBLISHED';
}

/**
 * Plans around the fixed slots. If that misses an outage reserve while an optimiser discharge is
 * underway, plans again with it ended early, which `shortenedSlot` (`{slotId, end}`) records.
 */
async function optimiseSchedule(inputs) {
  const fixedSlots = listFixedSlots(inputs);
  const plan = await optimisePlan({ ...inputs, slots: fixedSlots });
  const end = toIsoString(getPlanStartMs(inputs.nowMs));
  const discharge = fixedSlots.find(
    slot => slot.origin === 'optimiser' && slot.action === 'discharge' && slot.end > end,
  );
  if (!discharge || plan.reserveShortfalls.length === 0) {
    return plan;
  }
  const slots = fixedSlots.map(slot => (slot === discharge ? { ...slot, end } : slot));
  const shortenedSlot = { slotId: discharge.id, end };
  return { ...(await optimisePlan({ ...inputs, slots })), shortenedSlot };
}

/** Optimises, and adds what `isPlanCurrent` needs. */
export async function createPlan(inputs) {
  return {
    ...(await optimiseSchedule(inputs)),
    id: randomUUID(),
    createdAt: toIsoString(inputs.nowMs),
    fingerprint: calculateFingerprint(inputs),
  };
}

export function isPlanCurrent(plan, inputs) {
  const { telemetry, nowMs } = inputs;
  return (
    plan?.fingerprint === calculateFingerprint(inputs) &&
    nowMs - Date.parse(plan.createdAt) < MAX_PLAN_AGE_MS &&
    plan.slots.every(({ start }) => Date.parse(start) > nowMs) &&
    Math.abs(telemetry.socPct - plan.socCurve[0].socPct) <= MAX_SOC_DRIFT_PCT
  );
}

/** Returns the API's Suggestion for the stored `plan`, which may be null. */
export function describeSuggestion(plan, inputs) {
  const reason = findUnavailableReason(inputs);
  if (reason || !isPlanCurrent(plan, inputs)) {
    return { status: reason ? 'unavailable' : 'pending', reason, plan: null };
  }
  const { fingerprint, shortenedSlot, ...fields } = plan;
  const isAccepted =
    !shortenedSlot &&
    isDeepStrictEqual(describeSlots(plan.slots), describeSlots(listReplaceableSlots(inputs)));
  return { status: 'ready', reason: null, plan: { ...fields, isAccepted } };
}
