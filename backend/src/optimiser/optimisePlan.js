import { calculateEnergyKWh, toChargedPct, toDischargedPct } from '@komora/domain/batteryEstimates';
import { listOutageReserves } from '@komora/domain/outageReserve';
import { getPriceRange } from '@komora/domain/prices';
import { calculateSaving } from '@komora/domain/saving';
import { forecastSlots, getForecastSocPct } from '@komora/domain/slotForecast';
import { ceilToQuarterHour } from '@komora/domain/slots';
import { HOUR_MS, MINUTE_MS, toIsoString, toRange } from '@komora/domain/time';

import { solveDispatch } from './dispatch.js';
import { listPeriods } from './periods.js';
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

function forecastPlan(scenario, plannedSlots) {
  const slots = plannedSlots.map(slot => ({ ...slot, origin: 'optimiser', status: 'planned' }));
  return forecastSlots({ ...scenario, slots: [...scenario.slots, ...slots] });
}

function solvePeriods(scenario) {
  const { telemetry, range } = scenario;
  // The programme cannot represent the solar surplus above socMax, so it plans without it.
  const socPct = Math.min(telemetry.socPct, telemetry.socMax);
  const baseline = forecastSlots({ ...scenario, telemetry: { ...telemetry, socPct } });
  const allPeriods = listPeriods(scenario, getPlanStartMs(range.startMs));
  const firstIndex = allPeriods.findIndex(period => period.isTradable);
  if (firstIndex === -1) {
    return [];
  }
  const periods = allPeriods.slice(firstIndex);
  return solveDispatch(periods, {
    initialSocPct: getForecastSocPct(baseline, periods[0].startMs),
    finalSocPct: Math.min(socPct, getForecastSocPct(baseline, range.endMs)),
    scenario,
  });
}

/** Rounds each power down, so that no slot runs into a SOC limit, and drops negligible slots. */
function roundSlots(mergedSlots, scenario) {
  const { socMin, socMax } = scenario.telemetry;
  const slots = [];
  for (const { action, powerKW: solvedPowerKW, ...range } of mergedSlots) {
    const socPct = getForecastSocPct(forecastPlan(scenario, slots), range.startMs);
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

function listReserveShortfalls(reserves, forecast) {
  const [{ startMs: nowMs }] = forecast;
  return reserves
    .filter(({ startMs }) => nowMs < startMs && startMs <= forecast.at(-1).endMs)
    .map(({ startMs, endMs, targetSocPct }) => ({
      start: toIsoString(startMs),
      end: toIsoString(endMs),
      targetSocPct,
      socPct: Math.round(getForecastSocPct(forecast, startMs)),
    }))
    .filter(({ socPct, targetSocPct }) => targetSocPct - socPct > MIN_SLOT_SOC_CHANGE_PCT);
}

function toSocCurve(forecast) {
  const toPoint = (instantMs, socPct) => ({
    ts: toIsoString(instantMs),
    socPct: Number(socPct.toFixed(1)),
  });
  const [{ startMs, startSocPct }] = forecast;
  return [
    toPoint(startMs, startSocPct),
    ...forecast.map(step => toPoint(step.endMs, step.endSocPct)),
  ];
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
  const scenario = { ...inputs, outages, range: { startMs: nowMs, endMs: getPlanEndMs(prices) } };

  const slots = roundSlots(mergeIntoSlots(await solvePeriods(scenario)), scenario);

  const forecast = forecastPlan(scenario, slots);
  const reserves = listOutageReserves(outages, { site, telemetry, nowMs });
  return {
    slots: slots.map(slot => ({
      ...slot,
      reason: explainSlot(slot, { slots, forecast, reserves, scenario }),
    })),
    savingUah: calculateSaving(slots, prices),
    socCurve: toSocCurve(forecast),
    reserveShortfalls: listReserveShortfalls(reserves, forecast),
  };
}
