import {
  calculateEnergyKWh,
  estimateChargePowerKW,
  estimateDischargePowerKW,
  listLoadIntervals,
  toChargedPct,
  toDischargedPct,
} from '@komora/domain/batteryEstimates';
import { listWindowsInRange } from '@komora/domain/outageWindows';
import { QUARTER_HOUR_MS, ceilToQuarterHour } from '@komora/domain/slots';

import { getExpectedLoadKW } from './planForecast.js';

/** Splits `range` at each quarter hour and wherever one of `periods` starts or ends. */
function splitRange(range, periods) {
  const boundariesMs = periods.flatMap(({ start, end }) => [start, end].map(Date.parse));
  for (let ms = ceilToQuarterHour(range.startMs); ms < range.endMs; ms += QUARTER_HOUR_MS) {
    boundariesMs.push(ms);
  }
  const startsMs = [...new Set([range.startMs, ...boundariesMs])]
    .filter(startMs => range.startMs <= startMs && startMs < range.endMs)
    .sort((first, second) => first - second);
  return startsMs.map((startMs, index) => ({ startMs, endMs: startsMs[index + 1] ?? range.endMs }));
}

/** Returns the most SOC that `step` can take while a recharge is due; negative if it adds SOC. */
function estimateDrainPct(step, battery) {
  const { isOutage, slot, loadKW, limitsKW } = step;
  if (isOutage || slot?.action === 'discharge') {
    const powerKW = isOutage ? loadKW : Math.min(slot.powerKW, limitsKW.discharge);
    return toDischargedPct(calculateEnergyKWh(step, powerKW), battery);
  }
  return slot ? 0 : -toChargedPct(calculateEnergyKWh(step, limitsKW.charge), battery);
}

/**
 * Adds `isUnavailable`, true in an outage and while the gateway then recharges to the SOC that the
 * outage began with, at least `socMin`.
 */
function markUnavailableSteps(steps, battery) {
  const { socPct, socMin, socMax, rechargeSocPct } = battery.telemetry;
  // No slot is chosen yet, so a battery below socMin is assumed to stay there until an outage.
  let deficitPct = Math.max(0, (rechargeSocPct ?? socMin) - socPct);
  let isRechargeDue = rechargeSocPct != null;
  return steps.map(step => {
    isRechargeDue = step.isOutage || (isRechargeDue && deficitPct > 0);
    if (isRechargeDue) {
      deficitPct = Math.min(socMax, Math.max(0, deficitPct + estimateDrainPct(step, battery)));
    }
    return { ...step, isUnavailable: step.isOutage || (isRechargeDue && !step.slot) };
  });
}

/**
 * Splits the horizon into steps of at most 15 minutes, each with `limitsKW` by action,
 * `isUnavailable`, and its fixed `slot` if any.
 */
export function listSteps(scenario) {
  const { site, slots, outages, range } = scenario;
  const load = { loadProfileKW: getExpectedLoadKW(scenario), timezone: site.timezone };
  const intervals = splitRange(range, [...slots, ...outages.windows]).flatMap(part =>
    listLoadIntervals(part, load),
  );
  const steps = intervals.map(interval => ({
    ...interval,
    slot: listWindowsInRange(slots, interval)[0],
    isOutage: listWindowsInRange(outages.windows, interval).length > 0,
    limitsKW: {
      charge: estimateChargePowerKW(scenario, interval.loadKW),
      discharge: estimateDischargePowerKW(scenario, interval.loadKW),
    },
  }));
  return markUnavailableSteps(steps, scenario);
}
