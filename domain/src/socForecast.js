import {
  calculateEnergyKWh,
  estimateChargePowerKW,
  listLoadIntervals,
  toChargedPct,
  toDischargedPct,
} from './batteryEstimates.js';
import { findActiveReserve, listOutageReserves } from './outageReserve.js';
import { listPlannedWindows } from './outageWindows.js';
import { toRange } from './time.js';

function findRangeAt(ranges, instantMs) {
  return ranges.find(({ startMs, endMs }) => startMs <= instantMs && instantMs < endMs);
}

/** Splits `intervals` so that none of `boundariesMs` lies inside one. */
function splitIntervals(intervals, boundariesMs) {
  const orderedBoundariesMs = [...new Set(boundariesMs)].sort((first, second) => first - second);
  return intervals.flatMap(interval => {
    const innerBoundariesMs = orderedBoundariesMs.filter(
      boundaryMs => interval.startMs < boundaryMs && boundaryMs < interval.endMs,
    );
    return [interval.startMs, ...innerBoundariesMs].map((startMs, index) => ({
      ...interval,
      startMs,
      endMs: innerBoundariesMs[index] ?? interval.endMs,
    }));
  });
}

function getDefaultAction({ site, telemetry }, loadKW) {
  const actionByMode = {
    selfConsumption: { action: 'discharge', powerKW: loadKW },
    backupReserve: { action: 'charge', powerKW: site.maxPowerKW },
  };
  return actionByMode[telemetry.mode] ?? { action: 'idle' };
}

function getChargeChange(battery, interval, { powerKW, limitSocPct }) {
  const effectivePowerKW = Math.min(powerKW, estimateChargePowerKW(battery, interval.loadKW));
  const changePct = toChargedPct(calculateEnergyKWh(interval, effectivePowerKW), battery);
  return { changePct, limitSocPct };
}

function getDischargeChange(battery, interval, { powerKW, limitSocPct }) {
  const changePct = -toDischargedPct(calculateEnergyKWh(interval, powerKW), battery);
  return { changePct, limitSocPct };
}

/** Follows the gateway's precedence: the user's own action, the reserve, then automation. */
function getGridChange(battery, interval, { socPct, activeAction, reserveSocPct }) {
  const { site, telemetry } = battery;
  const isUserAction = activeAction && activeAction.origin !== 'optimiser';
  const floorSocPct = isUserAction ? 0 : reserveSocPct;
  const { action, powerKW } = activeAction ?? getDefaultAction(battery, interval.loadKW);

  if (Math.round(socPct) < Math.round(floorSocPct)) {
    return getChargeChange(battery, interval, { powerKW: Infinity, limitSocPct: floorSocPct });
  }
  if (action === 'charge') {
    return getChargeChange(battery, interval, { powerKW, limitSocPct: telemetry.socMax });
  }
  if (action === 'discharge') {
    return getDischargeChange(battery, interval, {
      powerKW: site.exportAllowed ? powerKW : Math.min(powerKW, interval.loadKW),
      limitSocPct: Math.max(telemetry.socMin, floorSocPct),
    });
  }
  return { changePct: 0, limitSocPct: socPct };
}

/** Applies a linear SOC change over `interval`; `settledAtMs` is when it reaches its limit. */
function applyChange({ startMs, endMs }, startSocPct, { changePct, limitSocPct }) {
  const activeShare =
    changePct === 0 ? 1 : Math.min(1, Math.max(0, (limitSocPct - startSocPct) / changePct));
  return {
    startMs,
    endMs,
    startSocPct,
    endSocPct: startSocPct + changePct * activeShare,
    settledAtMs: Math.round(startMs + (endMs - startMs) * activeShare),
  };
}

/**
 * Forecasts the SOC from `telemetry.ts` to `endMs` as consecutive steps `{startMs, endMs,
 * startSocPct, endSocPct, settledAtMs}`. The grid is off during `outageRanges`. `actions` are
 * `{start, end, action, powerKW, origin}` in order of precedence. Solar production is not counted.
 */
export function forecastSoc(
  { site, telemetry, loadProfileKW, outages, actions = [] },
  { outageRanges, endMs },
) {
  const battery = { site, telemetry };
  const { socMin, socMax, cutoffSocPct } = telemetry;
  const startMs = Date.parse(telemetry.ts);
  const actionRanges = actions.map(action => ({ ...action, ...toRange(action) }));
  const { windows = [], emergencyUntil = null } = (site.chargeBeforeOutages && outages) || {};
  const reserves = listOutageReserves(
    { windows: listPlannedWindows(windows), loadProfileKW },
    { ...battery, nowMs: startMs },
  );
  const intervals = splitIntervals(
    listLoadIntervals({ startMs, endMs }, { loadProfileKW, timezone: site.timezone }),
    [
      ...[...outageRanges, ...actionRanges].flatMap(range => [range.startMs, range.endMs]),
      ...reserves.map(reserve => reserve.chargeStartMs),
    ],
  );

  const steps = [];
  let { socPct } = telemetry;
  // After an outage the gateway recharges to the SOC that the outage began with.
  let rechargeSocPct = 0;
  for (const interval of intervals) {
    const instantMs = interval.startMs;
    let change;
    if (findRangeAt(outageRanges, instantMs)) {
      rechargeSocPct = Math.min(socMax, Math.max(rechargeSocPct, socPct, socMin));
      change = getDischargeChange(battery, interval, {
        powerKW: interval.loadKW,
        limitSocPct: cutoffSocPct ?? socMin,
      });
    } else {
      rechargeSocPct = Math.round(socPct) < Math.round(rechargeSocPct) ? rechargeSocPct : 0;
      const reserve = findActiveReserve(reserves, { emergencyUntil, socMax, instantMs });
      change = getGridChange(battery, interval, {
        socPct,
        activeAction: findRangeAt(actionRanges, instantMs),
        reserveSocPct: Math.max(reserve?.targetSocPct ?? 0, rechargeSocPct),
      });
    }
    const step = applyChange(interval, socPct, change);
    steps.push(step);
    socPct = step.endSocPct;
  }
  return steps;
}
