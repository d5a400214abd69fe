import { listOutageReserves } from '@komora/domain/outageReserve';
import { getPriceRange } from '@komora/domain/prices';
import { calculateSaving } from '@komora/domain/saving';
import { ceilToQuarterHour } from '@komora/domain/slots';
import { MINUTE_MS, toIsoString } from '@komora/domain/time';

import { solveDispatch } from './dispatch.js';
import { listPeriods } from './periods.js';
import {
  addUnscheduledOutage,
  forecastPlan,
  forecastSocAt,
  listExpectedFlows,
  toSocCurve,
} from './planForecast.js';
import { mergeIntoDrafts } from './slotMerging.js';
import { explainSlot } from './slotReasons.js';
import { toSlots } from './slotRounding.js';

// Time to accept the plan and deliver it to the gateway before its first slot.
const MIN_LEAD_MS = 3 * MINUTE_MS;

// The gateway recharges to a whole SOC point after an outage, which can cost the next reserve one.
const MAX_UNREPORTED_SHORTFALL_PCT = 1.001;

/** Returns the earliest start of a slot planned at `nowMs`. */
export function getPlanStartMs(nowMs) {
  return ceilToQuarterHour(nowMs + MIN_LEAD_MS);
}

/** Returns the end of the last published price. */
export function getPlanEndMs(prices) {
  return Math.max(...prices.map(price => getPriceRange(price).endMs));
}

function solvePeriods(scenario) {
  const { telemetry, range } = scenario;
  // The programme cannot represent the solar surplus above socMax, so it plans without it.
  const socPct = Math.min(telemetry.socPct, telemetry.socMax);
  const baseline = { ...scenario, telemetry: { ...telemetry, socPct } };
  const allPeriods = listPeriods(scenario, getPlanStartMs(range.startMs));
  const firstIndex = allPeriods.findIndex(period => period.isTradable);
  if (firstIndex === -1) {
    return [];
  }
  const periods = allPeriods.slice(firstIndex);
  return solveDispatch(periods, {
    initialSocPct: forecastSocAt(baseline, [], periods[0].startMs),
    finalSocPct: Math.min(socPct, forecastSocAt(baseline, [], range.endMs)),
    scenario,
  });
}

function listReserveShortfalls(scenario, slots) {
  const { reserves, range } = scenario;
  return reserves
    .filter(({ startMs }) => range.startMs < startMs && startMs <= range.endMs)
    .map(reserve => ({ ...reserve, socPct: forecastSocAt(scenario, slots, reserve.startMs) }))
    .filter(({ socPct, targetSocPct }) => targetSocPct - socPct > MAX_UNREPORTED_SHORTFALL_PCT)
    .map(({ startMs, endMs, targetSocPct, socPct }) => ({
      start: toIsoString(startMs),
      end: toIsoString(endMs),
      targetSocPct,
      socPct: Math.round(socPct),
    }));
}

/**
 * Plans optimiser slots from `nowMs` to the end of `prices`, which must lie ahead.
 *
 * `inputs` is `{site, telemetry, prices, slots, outages, wearCostUahPerKWh, nowMs}`, where `slots`
 * stay as they are and `outages` is as in the gateway config. Resolves to
 * `{slots, savingUah, socCurve, reserveShortfalls}`.
 */
export async function optimisePlan(inputs) {
  const { site, telemetry, prices, nowMs } = inputs;
  const outages = addUnscheduledOutage(inputs.outages, inputs);
  const scenario = {
    ...inputs,
    outages,
    reserves: listOutageReserves(outages, { site, telemetry, nowMs }),
    range: { startMs: nowMs, endMs: getPlanEndMs(prices) },
  };

  const roundedSlots = toSlots(mergeIntoDrafts(await solvePeriods(scenario), site), scenario);
  const forecast = forecastPlan(scenario, roundedSlots, scenario.range.endMs);
  const slots = roundedSlots.map(slot => ({
    ...slot,
    planReason: explainSlot(slot, { slots: roundedSlots, forecast, scenario }),
    expectedFlows: listExpectedFlows(forecast, slot),
  }));

  return {
    slots,
    savingUah: calculateSaving(slots, prices),
    socCurve: toSocCurve(forecast),
    reserveShortfalls: listReserveShortfalls(scenario, slots),
  };
}
