// A draft is a slot without its power: `{startMs, endMs, action, followsLoad, periods}`. A discharge
// without export permission `followsLoad`: its power is a ceiling, and each period takes its load.

import { HOUR_MS, getOverlapMs } from '@komora/domain/time';

function getOverlapHours(period, draft) {
  return getOverlapMs(period, draft) / HOUR_MS;
}

function getMaxPowerKW({ action, followsLoad, periods }) {
  const limitsKW = periods.map(period => period.limitsKW[action]);
  return followsLoad ? Math.max(...limitsKW) : Math.min(...limitsKW);
}

export function sumEnergyKWh(periods) {
  return periods.reduce((total, { energyKWh }) => total + energyKWh, 0);
}

/** Lists `{priceUahPerKWh, energyKWh}` for each period of `draft` when it runs at `powerKW`. */
export function applyPower(draft, powerKW) {
  return draft.periods.map(period => ({
    priceUahPerKWh: period.priceUahPerKWh,
    energyKWh: Math.min(powerKW, period.limitsKW[draft.action]) * getOverlapHours(period, draft),
  }));
}

/** Returns the lowest power at which `draft` moves `energyKWh`, or as much of it as it can. */
export function findPowerKW(draft, energyKWh) {
  const getLimitKW = period => period.limitsKW[draft.action];
  const lowerPeriods = draft.periods
    .toSorted((first, second) => getLimitKW(first) - getLimitKW(second))
    .slice(0, -1);
  let remainingKWh = energyKWh;
  let remainingHours = (draft.endMs - draft.startMs) / HOUR_MS;
  // A period whose limit is below the power leaves the rest of the energy to the others.
  for (const period of lowerPeriods) {
    if (getLimitKW(period) < remainingKWh / remainingHours) {
      remainingKWh -= getLimitKW(period) * getOverlapHours(period, draft);
      remainingHours -= getOverlapHours(period, draft);
    }
  }
  return Math.min(remainingKWh / remainingHours, getMaxPowerKW(draft));
}
