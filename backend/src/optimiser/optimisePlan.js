import { calculateEnergyKWh, toChargedPct, toDischargedPct } from '@komora/domain/batteryEstimates';
import { listOutageReserves } from '@komora/domain/outageReserve';
import { getPriceRange } from '@komora/domain/prices';
import { calculateSaving } from '@komora/domain/saving';
import { ceilToQuarterHour } from '@komora/domain/slots';
import { HOUR_MS, MINUTE_MS, toIsoString, toRange } from '@komora/domain/time';

import { solveDispatch } from './dispatch.js';
import { listPeriods } from './periods.js';
import { forecastSocAt, forecastSocCurve } from './planForecast.js';
import { mergeIntoSlots } from './slotMerging.js';
import { explainSlot } from './slotReasons.js';

// Time to accept the plan and deliver it to the gateway before its first slot.
const MIN_LEAD_MS = 3 * MINUTE_MS;
const UNSCHEDULED_OUTAGE_DURATION_MS = 4 * HOUR_MS;
const POWER_STEPS_PER_KW = 100;
const MIN_SLOT_SOC_CHANGE_PCT = 1;

/** Returns the earliest start of a slot planned at `nowMs`. */
export function getPlanStartMs(nowMs) {
  return ceilToQuarterHour(nowMs + MIN_LEAD_MS);
}

/** Returns the end of the last published price. */
export function getPlanEndMs(prices) {
  return Math.max(...prices.map(price => getPriceRange(price).endMs));
}

/** Adds a window for a grid loss that no schedule announced, whose end is unknown. */
function addUnscheduledOutage(outages, { telemetry, nowMs }) {
  const isScheduled = outages.windows
    .map(toRange)
    .some(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs);
  if (telemetry.gridOnline !== false || isScheduled) {
    return outages;
  }
  const end = toIsoString(ceilToQuarterHour(nowMs + UNSCHEDULED_OUTAGE_DURATION_MS));
  return { ...outages, windows: [{ start: toIsoString(nowMs), end }, ...outages.windows] };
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

/** Rounds each power down, so that no slot runs into a SOC limit, and drops negligible slots. */
function roundSlots(mergedSlots, scenario) {
  const { socMin, socMax } = scenario.telemetry;
  const slots = [];
  for (const { action, powerKW: solvedPowerKW, ...range } of mergedSlots) {
    const socPct = forecastSocAt(scenario, slots, range.startMs);
    const toSocChangePct = action === 'charge' ? toChargedPct : toDischargedPct;
    const pctPerKW = toSocChangePct(calculateEnergyKWh(range, 1), scenario);
    const headroomPct = action === 'charge' ? socMax - socPct : socPct - socMin;
    const powerSteps = Math.min(solvedPowerKW, headroomPct / pctPerKW) * POWER_STEPS_PER_KW;
    // toFixed keeps a solver result such as 4.9999999999 kW from rounding down.
    const powerKW = Math.floor(Number(powerSteps.toFixed(6))) / POWER_STEPS_PER_KW;
    if (powerKW * pctPerKW >= MIN_SLOT_SOC_CHANGE_PCT) {
      const [start, end] = [range.startMs, range.endMs].map(toIsoString);
      slots.push({ start, end, action, powerKW });
    }
  }
  return slots;
}

function listReserveShortfalls(scenario, slots) {
  const { reserves, range } = scenario;
  return reserves
    .filter(({ startMs }) => range.startMs < startMs && startMs <= range.endMs)
    .map(({ startMs, endMs, targetSocPct }) => ({
      start: toIsoString(startMs),
      end: toIsoString(endMs),
      targetSocPct,
      socPct: Math.round(forecastSocAt(scenario, slots, startMs)),
    }))
    .filter(({ socPct, targetSocPct }) => targetSocPct - socPct > MIN_SLOT_SOC_CHANGE_PCT);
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

  const slots = roundSlots(mergeIntoSlots(await solvePeriods(scenario)), scenario);

  return {
    slots: slots.map(slot => ({ ...slot, planReason: explainSlot(slot, slots, scenario) })),
    savingUah: calculateSaving(slots, prices),
    socCurve: forecastSocCurve(scenario, slots),
    reserveShortfalls: listReserveShortfalls(scenario, slots),
  };
}
