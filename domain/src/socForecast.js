import {
  calculateEnergyKWh,
  estimateChargePowerKW,
  estimateDischargePowerKW,
  listLoadIntervals,
  toChargedPct,
  toDischargedPct,
} from './batteryEstimates.js';
import { findActiveReserve, getRechargeTargetPct, listOutageReserves } from './outageReserve.js';
import { listPlannedWindows } from './outageWindows.js';
import { toRange } from './time.js';

// Absorbs floating-point error when an SOC is compared with a target.
const SOC_EPSILON_PCT = 1e-6;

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

// A flow is `{cause, powerKW, limitSocPct}`: grid-side power, positive while charging, that lasts
// until the SOC reaches the limit. `cause` is outage, reserve, action or mode.

function getRequestedFlow(battery, { activeAction, loadKW }) {
  if (!activeAction) {
    const powerByModeKW = {
      selfConsumption: -loadKW,
      backupReserve: estimateChargePowerKW(battery, loadKW),
    };
    return { cause: 'mode', powerKW: powerByModeKW[battery.telemetry.mode] ?? 0 };
  }
  const powerByActionKW = {
    charge: Math.min(activeAction.powerKW, estimateChargePowerKW(battery, loadKW)),
    discharge: -Math.min(activeAction.powerKW, estimateDischargePowerKW(battery, loadKW)),
    idle: 0,
  };
  return { cause: 'action', powerKW: powerByActionKW[activeAction.action] };
}

/** Follows the gateway's precedence: the user's own action, the reserve, then automation. */
function getGridFlow(battery, { socPct, loadKW, activeAction, reserveSocPct }) {
  const { socMin, socMax } = battery.telemetry;
  const isUserAction = activeAction && activeAction.origin !== 'optimiser';
  const floorSocPct = isUserAction ? 0 : reserveSocPct;
  if (socPct < floorSocPct - SOC_EPSILON_PCT) {
    const powerKW = estimateChargePowerKW(battery, loadKW);
    return { cause: 'reserve', powerKW, limitSocPct: floorSocPct };
  }
  const flow = getRequestedFlow(battery, { activeAction, loadKW });
  return { ...flow, limitSocPct: flow.powerKW > 0 ? socMax : Math.max(socMin, floorSocPct) };
}

/** Runs `flow` over `range`. A step that reaches the reserve ends there, for the next flow. */
function applyFlow(battery, { cause, powerKW, limitSocPct }, { range, startSocPct }) {
  const toSocChangePct = powerKW > 0 ? toChargedPct : toDischargedPct;
  const energyKWh = calculateEnergyKWh(range, powerKW);
  const changePct = toSocChangePct(energyKWh, battery);
  const activeShare =
    changePct === 0 ? 1 : Math.min(1, Math.max(0, (limitSocPct - startSocPct) / changePct));
  const settledAtMs = Math.round(range.startMs + (range.endMs - range.startMs) * activeShare);
  return {
    startMs: range.startMs,
    endMs: cause === 'reserve' ? settledAtMs : range.endMs,
    settledAtMs,
    startSocPct,
    endSocPct: startSocPct + changePct * activeShare,
    cause,
    energyKWh: Math.abs(energyKWh) * activeShare,
  };
}

/**
 * Forecasts the SOC from `telemetry.ts` to `endMs` as consecutive steps `{startMs, endMs,
 * settledAtMs, startSocPct, endSocPct, cause, energyKWh}`; the energy flows until `settledAtMs`.
 * The grid is off during `outageRanges`, whose optional `minLoadKW` overrides a lower profile.
 * `actions` are `{start, end, action, powerKW, origin}` in order of precedence. Solar production
 * is not counted.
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
  let instantMs = startMs;
  let rechargeSocPct = telemetry.rechargeSocPct ?? 0;
  while (instantMs < endMs) {
    const { loadKW, endMs: intervalEndMs } = findRangeAt(intervals, instantMs);
    const outage = findRangeAt(outageRanges, instantMs);
    let flow;
    if (outage) {
      const socBeforeOutagePct = Math.max(rechargeSocPct, socPct + SOC_EPSILON_PCT);
      rechargeSocPct = getRechargeTargetPct(socBeforeOutagePct, telemetry);
      const powerKW = -Math.max(loadKW, outage.minLoadKW ?? 0);
      flow = { cause: 'outage', powerKW, limitSocPct: cutoffSocPct ?? socMin };
    } else {
      rechargeSocPct = socPct < rechargeSocPct - SOC_EPSILON_PCT ? rechargeSocPct : 0;
      const reserve = findActiveReserve(reserves, { emergencyUntil, socMax, instantMs });
      flow = getGridFlow(battery, {
        socPct,
        loadKW,
        activeAction: findRangeAt(actionRanges, instantMs),
        reserveSocPct: Math.max(reserve?.targetSocPct ?? 0, rechargeSocPct),
      });
    }
    const range = { startMs: instantMs, endMs: intervalEndMs };
    const step = applyFlow(battery, flow, { range, startSocPct: socPct });
    steps.push(step);
    socPct = step.endSocPct;
    instantMs = step.endMs;
  }
  return steps;
}
