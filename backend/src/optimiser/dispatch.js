import { calculateEnergyKWh, toChargedPct, toDischargedPct } from '@komora/domain/batteryEstimates';
import { toUahPerKWh } from '@komora/domain/prices';

import { createLinearProgramme } from './linearProgramme.js';

// Both penalties exceed any price, so a target is missed only where it cannot be reached.
const FLOOR_PENALTY_UAH_PER_KWH = 10_000;
const FINAL_SOC_PENALTY_UAH_PER_KWH = 1000;

// Between hours of equal price, this prefers charging early and discharging late.
const HOLDING_REWARD_UAH_PER_KWH = 0.00001;

// This outweighs the holding reward, so that equal prices, even 0, cause no cycling.
const MIN_THROUGHPUT_COST_UAH_PER_KWH = 0.001;

/** Requires `soc` to reach `targetSocPct`, at `penaltyUahPerPct` for each point that it lacks. */
function addSoftMinimum(programme, { soc, targetSocPct, penaltyUahPerPct }) {
  const shortfall = programme.addVariable({ cost: penaltyUahPerPct });
  programme.addConstraint({ lower: targetSocPct }, [1, soc], [1, shortfall]);
}

/** A fixed slot moves all of its energy, unless it stops at the SOC limit. */
function addFixedSlot(programme, { action, energy, energyKWh, soc }, { socMin, socMax }) {
  const stopsAtLimit = programme.addVariable({ upper: 1, isInteger: true });
  programme.addConstraint({ lower: energyKWh }, [1, energy], [energyKWh, stopsAtLimit]);
  if (action === 'charge') {
    programme.addConstraint({ lower: 0 }, [1, soc], [-socMax, stopsAtLimit]);
  } else {
    programme.addConstraint({ upper: socMax }, [1, soc], [socMax - socMin, stopsAtLimit]);
  }
}

/** Adds a period's grid-side `charge` and `discharge` in kWh, and the `soc` at its end. */
function addPeriod(programme, { period, previousSoc, scenario }) {
  const { site, telemetry, wearCostUahPerKWh } = scenario;
  const kWhPerPct = site.capacityKWh / 100;
  // In an unpublished hour only a fixed slot moves energy, so its cost decides nothing.
  const priceUahPerKWh = period.priceUahPerKWh ?? 0;
  const getLimitKWh = action => calculateEnergyKWh(period, period.limitsKW[action]);
  const energies = {
    charge: programme.addVariable({
      cost: priceUahPerKWh + MIN_THROUGHPUT_COST_UAH_PER_KWH,
      upper: getLimitKWh('charge'),
    }),
    discharge: programme.addVariable({
      cost: wearCostUahPerKWh - priceUahPerKWh,
      upper: getLimitKWh('discharge'),
    }),
  };
  const soc = programme.addVariable({
    cost: -HOLDING_REWARD_UAH_PER_KWH * kWhPerPct,
    upper: telemetry.socMax,
  });
  programme.addConstraint(
    { lower: 0, upper: 0 },
    [-1, soc],
    [1, previousSoc],
    [toChargedPct(1, scenario), energies.charge],
    [-toDischargedPct(1, scenario), energies.discharge],
  );
  addSoftMinimum(programme, {
    soc,
    targetSocPct: period.floorSocPct,
    penaltyUahPerPct: FLOOR_PENALTY_UAH_PER_KWH * kWhPerPct,
  });
  const action = period.slot?.action;
  if (period.limitsKW[action] > 0) {
    const fixedSlot = { action, energy: energies[action], energyKWh: getLimitKWh(action), soc };
    addFixedSlot(programme, fixedSlot, telemetry);
  }
  return { ...energies, soc };
}

/** Keeps the battery from being emptied only because the prices end. */
function addHorizonEnd(programme, { soc, finalSocPct }, { site, prices }) {
  const kWhPerPct = site.capacityKWh / 100;
  addSoftMinimum(programme, {
    soc,
    targetSocPct: finalSocPct,
    penaltyUahPerPct: FINAL_SOC_PENALTY_UAH_PER_KWH * kWhPerPct,
  });
  // Stored energy is worth the lowest price: after losses, too little to buy more for it and too
  // much to sell at that price.
  const lowestPrice = Math.min(...prices.map(toUahPerKWh));
  const remainder = programme.addVariable({ cost: -lowestPrice * kWhPerPct });
  programme.addConstraint({ lower: 0, upper: 0 }, [1, soc], [-1, remainder]);
}

/**
 * Finds the cheapest use of `periods` that takes the battery from `initialSocPct` to at least
 * `finalSocPct`. Resolves to the periods with `action`, grid-side `energyKWh` and `endSocPct`.
 */
export async function solveDispatch(periods, { initialSocPct, finalSocPct, scenario }) {
  const programme = createLinearProgramme();
  let soc = programme.addVariable({ lower: initialSocPct, upper: initialSocPct });
  const variablesByPeriod = periods.map(period => {
    const variables = addPeriod(programme, { period, previousSoc: soc, scenario });
    soc = variables.soc;
    return variables;
  });
  addHorizonEnd(programme, { soc, finalSocPct }, scenario);

  const solution = await programme.solveProgramme();
  return periods.map((period, index) => {
    const { charge, discharge, soc: endSoc } = variablesByPeriod[index];
    const netEnergyKWh = solution[charge] - solution[discharge];
    const action = netEnergyKWh > 0 ? 'charge' : 'discharge';
    return { ...period, action, energyKWh: Math.abs(netEnergyKWh), endSocPct: solution[endSoc] };
  });
}
