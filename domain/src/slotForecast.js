import {
  calculateEnergyKWh,
  estimateChargePowerKW,
  listLoadIntervals,
  toChargedPct,
  toDischargedPct,
} from './batteryEstimates.js';
import { findActiveReserve, listOutageReserves } from './outageReserve.js';
import { QUARTER_HOUR_MS, ceilToQuarterHour, isSlotActive } from './slots.js';
import { validateActionTemperature } from './temperature.js';
import { toRange } from './time.js';

/** Inverters report whole SOC points, so a smaller difference is not a missed target. */
export const SOC_TOLERANCE_PCT = 0.5;

/** Returns a function that finds the item of `items` (`{start, end}`) covering an instant. */
function createLookup(items) {
  const ranges = items.map(toRange);
  return instantMs =>
    items[ranges.findIndex(({ startMs, endMs }) => startMs <= instantMs && instantMs < endMs)];
}

function splitInterval({ startMs, endMs }, boundariesMs) {
  const cutsMs = new Set([startMs, ...boundariesMs.filter(ms => startMs < ms && ms < endMs)]);
  for (let cutMs = ceilToQuarterHour(startMs); cutMs < endMs; cutMs += QUARTER_HOUR_MS) {
    cutsMs.add(cutMs);
  }
  const startsMs = [...cutsMs].sort((first, second) => first - second);
  return startsMs.map((cutMs, index) => ({ startMs: cutMs, endMs: startsMs[index + 1] ?? endMs }));
}

function estimateDischargePowerKW({ site, telemetry }, loadKW) {
  if (validateActionTemperature('discharge', telemetry, site.temperatureThresholds)) {
    return 0;
  }
  return Math.min(site.maxPowerKW, site.exportAllowed ? Infinity : loadKW);
}

/**
 * Splits `range` into steps of at most 15 minutes, each with its `slot`, `outageWindow`, `loadKW`
 * and `limitsKW` by action. Without a load profile the present load stands for every hour.
 */
export function listForecastSteps({ site, telemetry, slots, outages, range }) {
  const battery = { site, telemetry };
  const activeSlots = slots.filter(isSlotActive);
  const findSlot = createLookup(activeSlots);
  const findOutageWindow = createLookup(outages.windows);
  const boundariesMs = [...activeSlots, ...outages.windows].flatMap(({ start, end }) =>
    [start, end].map(Date.parse),
  );
  const loadProfileKW = outages.loadProfileKW ?? Array(24).fill(telemetry.loadPowerKW ?? 0);

  return listLoadIntervals(range, { loadProfileKW, timezone: site.timezone }).flatMap(interval => {
    const loadKW = Math.max(0, interval.loadKW);
    const limitsKW = {
      charge: estimateChargePowerKW(battery, loadKW),
      discharge: estimateDischargePowerKW(battery, loadKW),
    };
    return splitInterval(interval, boundariesMs).map(step => ({
      ...step,
      loadKW,
      limitsKW,
      slot: findSlot(step.startMs),
      outageWindow: findOutageWindow(step.startMs),
    }));
  });
}

/** Returns the SOC after `action` has run through `step`, stopping at `socMin` or `socMax`. */
function applyAction(socPct, { action, powerKW, socMin, socMax }, { step, battery }) {
  if (action !== 'charge' && action !== 'discharge') {
    return socPct;
  }
  const energyKWh = calculateEnergyKWh(step, Math.min(powerKW, step.limitsKW[action]));
  return action === 'charge'
    ? Math.max(socPct, Math.min(socMax, socPct + toChargedPct(energyKWh, battery)))
    : Math.min(socPct, Math.max(socMin, socPct - toDischargedPct(energyKWh, battery)));
}

/** Follows the gateway's precedence: user slot, then outage reserve, then optimiser slot. */
function selectAction({ slot }, { socPct, reserveSocPct, telemetry: { socMin, socMax } }) {
  if (slot?.origin === 'user') {
    return { ...slot, socMin, socMax };
  }
  if (socPct < reserveSocPct) {
    return { action: 'charge', powerKW: Infinity, socMax: reserveSocPct };
  }
  return { ...slot, socMin: Math.max(socMin, reserveSocPct), socMax };
}

/**
 * Forecasts a site in Arbitrage mode that runs `slots`; `outages` is as in the gateway config.
 * Returns the steps of `listForecastSteps` with `startSocPct`, `endSocPct` and `isDepleted`.
 */
export function forecastSlots(scenario) {
  const { site, telemetry, outages, range } = scenario;
  const { socMin, socMax } = telemetry;
  const battery = { site, telemetry };
  const reserves = listOutageReserves(outages, { ...battery, nowMs: range.startMs });
  const findPrechargeReserve = instantMs =>
    outages.chargeBeforeOutages
      ? findActiveReserve(reserves, { emergencyUntil: outages.emergencyUntil, socMax, instantMs })
      : null;
  let { socPct } = telemetry;
  let rechargeSocPct = 0;

  return listForecastSteps(scenario).map(step => {
    const startSocPct = socPct;
    let isDepleted = false;
    if (step.outageWindow) {
      // After an outage the gateway recharges to the SOC that the outage began with.
      rechargeSocPct = Math.min(socMax, Math.max(socMin, socPct, rechargeSocPct));
      const drainedPct = socPct - toDischargedPct(calculateEnergyKWh(step, step.loadKW), battery);
      socPct = Math.max(drainedPct, Math.min(socPct, telemetry.cutoffSocPct ?? 0));
      isDepleted = socPct > drainedPct;
    } else {
      rechargeSocPct = socPct < rechargeSocPct ? rechargeSocPct : 0;
      const prechargeSocPct = findPrechargeReserve(step.startMs)?.targetSocPct ?? 0;
      const reserveSocPct = Math.max(rechargeSocPct, prechargeSocPct - SOC_TOLERANCE_PCT);
      const action = selectAction(step, { socPct, reserveSocPct, telemetry });
      socPct = applyAction(socPct, action, { step, battery });
    }
    return { ...step, startSocPct, endSocPct: socPct, isDepleted };
  });
}

/** Returns the forecast SOC at `instantMs`, which is the boundary of a step. */
export function getForecastSocPct(forecast, instantMs) {
  const step = forecast.find(({ endMs }) => endMs > instantMs);
  return step ? step.startSocPct : forecast[forecast.length - 1].endSocPct;
}

/**
 * Returns the first outage window in which the battery runs out earlier with the new or edited
 * user `slot` than without it, or null.
 */
export function findOutageUncoveredBySlot(slot, scenario) {
  const otherSlots = scenario.slots.filter(({ id }) => id !== slot.id);
  const depletedSteps = forecastSlots({ ...scenario, slots: otherSlots }).filter(
    step => step.isDepleted,
  );
  const wasDepleted = ({ startMs }) =>
    depletedSteps.some(step => step.startMs <= startMs && startMs < step.endMs);
  // Listed first, the slot overrides the optimiser slots that it overlaps.
  const slots = [{ ...slot, origin: 'user', status: 'planned' }, ...otherSlots];
  const forecast = forecastSlots({ ...scenario, slots });
  return forecast.find(step => step.isDepleted && !wasDepleted(step))?.outageWindow ?? null;
}
