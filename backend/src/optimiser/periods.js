import { findActiveReserve } from '@komora/domain/outageReserve';
import { SWITCHOVER_TOLERANCE_MS } from '@komora/domain/outageWindows';
import { findPriceAt, toUahPerKWh } from '@komora/domain/prices';
import { MAX_SLOT_DURATION_MS, MIN_SLOT_DURATION_MS, QUARTER_HOUR_MS } from '@komora/domain/slots';
import { HOUR_MS } from '@komora/domain/time';

import { listSteps } from './steps.js';

const NO_POWER_KW = { charge: 0, discharge: 0 };

// Neighbouring hours share their lowest limit while it is at least this part of the highest.
const MIN_SHARED_LIMIT_RATIO = 0.7;

/** Splits `items` into runs; an item joins the last run while `canJoin(run, item)` holds. */
export function groupConsecutive(items, canJoin) {
  const runs = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && canJoin(run, item)) {
      run.push(item);
    } else {
      runs.push([item]);
    }
  }
  return runs;
}

/** Returns a function that gives the lowest SOC to plan for at an instant. */
function createFloorLookup({ site, telemetry: { socMin, socMax }, outages, reserves }) {
  const { emergencyUntil } = outages;
  const dueReserves = reserves.map(reserve => {
    // Reaching the reserve before the gateway would begin its own charge leaves the choice of
    // hours to the optimiser.
    const dueMs = site.chargeBeforeOutages
      ? reserve.chargeStartMs
      : reserve.startMs - SWITCHOVER_TOLERANCE_MS;
    return { ...reserve, chargeStartMs: dueMs - (dueMs % QUARTER_HOUR_MS) };
  });
  return instantMs =>
    findActiveReserve(dueReserves, { emergencyUntil, socMax, instantMs })?.targetSocPct ?? socMin;
}

function getFixedLimitsKW({ slot, limitsKW, isUnavailable }) {
  if (isUnavailable || !slot || slot.action === 'idle') {
    return NO_POWER_KW;
  }
  return { ...NO_POWER_KW, [slot.action]: Math.min(slot.powerKW, limitsKW[slot.action]) };
}

function toPeriod(steps, { prices, planStartMs }) {
  const [{ startMs, slot, limitsKW, isUnavailable }] = steps;
  const { endMs, floorSocPct } = steps.at(-1);
  const price = findPriceAt(prices, startMs);
  const fitsSlot = startMs >= planStartMs && endMs - startMs >= MIN_SLOT_DURATION_MS;
  const isTradable = fitsSlot && price !== null && !slot && !isUnavailable;
  return {
    startMs,
    endMs,
    slot,
    floorSocPct,
    isTradable,
    priceUahPerKWh: price && toUahPerKWh(price),
    limitsKW: isTradable ? limitsKW : getFixedLimitsKW(steps[0]),
  };
}

/** Levels an import limit that follows the hourly load, so that one charge can span several hours. */
function levelChargeLimits(periods) {
  const listLimitsKW = run => run.map(period => period.limitsKW.charge);
  const canJoin = (run, period) => {
    const limitsKW = listLimitsKW([...run, period]);
    return (
      run[0].isTradable &&
      period.isTradable &&
      period.endMs - run[0].startMs <= MAX_SLOT_DURATION_MS &&
      Math.min(...limitsKW) >= MIN_SHARED_LIMIT_RATIO * Math.max(...limitsKW)
    );
  };
  return groupConsecutive(periods, canJoin).flatMap(run => {
    const limitKW = Math.min(...listLimitsKW(run));
    return run.map(period => ({ ...period, limitsKW: { ...period.limitsKW, charge: limitKW } }));
  });
}

/**
 * Divides the horizon into the periods of the programme: hours, cut where a fixed slot, an outage
 * or a reserve begins or ends. Each has `priceUahPerKWh` (null if unpublished), `limitsKW` by
 * action, its fixed `slot` if any, and the `floorSocPct` due at its end. A period `isTradable` if
 * it can hold a new slot; none before `planStartMs` can.
 */
export function listPeriods(scenario, planStartMs) {
  const getFloorSocPct = createFloorLookup(scenario);
  const steps = listSteps(scenario).map(step => ({
    ...step,
    floorSocPct: getFloorSocPct(step.endMs),
  }));
  const canJoin = ([firstStep], step) =>
    step.startMs % HOUR_MS !== 0 &&
    step.startMs !== planStartMs &&
    step.slot === firstStep.slot &&
    step.isUnavailable === firstStep.isUnavailable &&
    getFloorSocPct(step.startMs) === getFloorSocPct(firstStep.startMs);
  const periods = groupConsecutive(steps, canJoin).map(run =>
    toPeriod(run, { prices: scenario.prices, planStartMs }),
  );
  return levelChargeLimits(periods);
}
