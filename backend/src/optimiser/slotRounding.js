import { toChargedPct, toDischargedPct } from '@komora/domain/batteryEstimates';
import { findActiveReserve, HOLD_BAND_PCT } from '@komora/domain/outageReserve';
import { toIsoString } from '@komora/domain/time';

import { forecastSocAt } from './planForecast.js';
import { applyPower, findPowerKW, sumEnergyKWh } from './slotPower.js';

const POWER_STEPS_PER_KW = 100;
const MIN_SLOT_CAPACITY_SHARE = 0.01;

/** Returns the solved SOC, except that a discharge ends before the gateway would cut it short. */
function getTargetSocPct({ action, endMs, periods }, { site, reserves }) {
  const { endSocPct } = periods.at(-1);
  const reserve = findActiveReserve(reserves, { instantMs: endMs });
  return action === 'discharge' && site.chargeBeforeOutages && reserve
    ? Math.max(endSocPct, reserve.targetSocPct + HOLD_BAND_PCT + 1)
    : endSocPct;
}

/** Rounds with `roundSteps`; toFixed keeps a solver result such as 4.9999999999 kW at 5 kW. */
function roundPowerKW(powerKW, roundSteps) {
  return roundSteps(Number((powerKW * POWER_STEPS_PER_KW).toFixed(6))) / POWER_STEPS_PER_KW;
}

/**
 * Returns the power that takes the battery from `socPct` to `targetSocPct`. Rounding favours the
 * higher SOC, up to `socMax`, so that it never costs part of a reserve.
 */
function selectPowerKW(draft, { socPct, targetSocPct }, scenario) {
  if (draft.action === 'discharge') {
    const energyKWh = (socPct - targetSocPct) / toDischargedPct(1, scenario);
    return roundPowerKW(findPowerKW(draft, energyKWh), Math.floor);
  }
  const [powerKW, maxPowerKW] = [targetSocPct, scenario.telemetry.socMax].map(endSocPct =>
    findPowerKW(draft, (endSocPct - socPct) / toChargedPct(1, scenario)),
  );
  return Math.min(roundPowerKW(powerKW, Math.ceil), roundPowerKW(maxPowerKW, Math.floor));
}

/**
 * Gives each draft its power and drops the negligible ones. A slot aims at the solved SOC, not at
 * the solved energy, so that it makes up for rounding and for dropped slots before it.
 */
export function toSlots(drafts, scenario) {
  const minEnergyKWh = scenario.site.capacityKWh * MIN_SLOT_CAPACITY_SHARE;
  const slots = [];
  for (const draft of drafts) {
    const { action, startMs, endMs } = draft;
    const socPct = forecastSocAt(scenario, slots, startMs);
    const targetSocPct = getTargetSocPct(draft, scenario);

    const powerKW = selectPowerKW(draft, { socPct, targetSocPct }, scenario);
    if (sumEnergyKWh(applyPower(draft, powerKW)) >= minEnergyKWh) {
      slots.push({ start: toIsoString(startMs), end: toIsoString(endMs), action, powerKW });
    }
  }
  return slots;
}
