import {
  calculateEnergyKWh,
  estimateChargePowerKW,
  listLoadIntervals,
  toChargedPct,
  toDischargedPct,
} from './batteryEstimates.js';
import { SWITCHOVER_TOLERANCE_MS } from './outageWindows.js';
import { DAY_MS, HOUR_MS, toRange } from './time.js';

// The reserve exceeds the expected consumption, since the profile is a mean and outages overrun.
const RESERVE_MARGIN_FACTOR = 1.25;

const CHARGE_TIME_MARGIN_FACTOR = 1.2;
const HOLD_HYSTERESIS_PCT = 1;

/** Up to this far above the target, "Charge before outages" lets no automation discharge. */
export const HOLD_BAND_PCT = 2;

/** Returns the load's expected energy during `window` (`{start, end}`); null without a profile. */
export function calculateOutageEnergyKWh(window, { loadProfileKW, timezone }) {
  if (!loadProfileKW) {
    return null;
  }
  return listLoadIntervals(toRange(window), { loadProfileKW, timezone }).reduce(
    (totalKWh, interval) => totalKWh + calculateEnergyKWh(interval, interval.loadKW),
    0,
  );
}

/**
 * Lists, in order, `{chargeStartMs, startMs, endMs, targetSocPct}` for each of `windows` that has
 * not ended. A target includes what the next window needs and the gap before it cannot restore.
 * Without a load profile every target is `socMax`.
 */
export function listOutageReserves({ windows, loadProfileKW }, { site, telemetry, nowMs }) {
  const battery = { site, telemetry };
  const cutoffSocPct = telemetry.cutoffSocPct ?? 0;
  const floorSocPct = Math.max(telemetry.socMin, cutoffSocPct);
  const peakLoadKW = Math.max(...(loadProfileKW ?? [0]));
  const chargePctPerMs =
    toChargedPct(estimateChargePowerKW(battery, peakLoadKW), battery) / HOUR_MS;

  const latestWindowsFirst = windows
    .filter(window => Date.parse(window.end) > nowMs)
    .sort((first, second) => Date.parse(second.start) - Date.parse(first.start));
  const reserves = [];
  for (const window of latestWindowsFirst) {
    const { startMs, endMs } = toRange(window);
    const [nextReserve] = reserves;
    const carriedSocPct = nextReserve
      ? nextReserve.targetSocPct -
        Math.max(0, nextReserve.startMs - endMs - SWITCHOVER_TOLERANCE_MS) * chargePctPerMs
      : 0;
    const energyKWh = calculateOutageEnergyKWh(window, { loadProfileKW, timezone: site.timezone });
    const requiredSocPct =
      Math.max(floorSocPct, carriedSocPct) +
      toDischargedPct((energyKWh ?? Infinity) * RESERVE_MARGIN_FACTOR, battery);
    const targetSocPct = Math.min(telemetry.socMax, Math.ceil(requiredSocPct));

    // The duration assumes an empty battery. One that depended on socPct would shrink while the
    // battery charges, and the charge would stop and start repeatedly.
    const chargeDurationMs =
      (Math.max(1, targetSocPct - cutoffSocPct) / chargePctPerMs) * CHARGE_TIME_MARGIN_FACTOR;
    const chargeStartMs = startMs - SWITCHOVER_TOLERANCE_MS - Math.min(DAY_MS, chargeDurationMs);
    reserves.unshift({ chargeStartMs: Math.floor(chargeStartMs), startMs, endMs, targetSocPct });
  }
  return reserves;
}

/** Returns the SOC to recharge to after an outage that began at `socBeforeOutagePct`. */
export function getRechargeTargetPct(socBeforeOutagePct, { socMin, socMax }) {
  return Math.min(socMax, Math.max(socMin, Math.floor(socBeforeOutagePct)));
}

/** Returns the `{targetSocPct, endMs}` that the battery must hold at `instantMs`, or null. */
export function findActiveReserve(reserves, { emergencyUntil, socMax, instantMs }) {
  if (emergencyUntil && instantMs < Date.parse(emergencyUntil)) {
    return { targetSocPct: socMax, endMs: Date.parse(emergencyUntil) };
  }
  // A reserve stays active through its window, because the outage can begin late.
  const reserve = reserves.find(({ endMs }) => instantMs < endMs);
  return reserve && instantMs >= reserve.chargeStartMs ? reserve : null;
}

/**
 * Selects what "Charge before outages" requires at `nowMs`: a charge to `targetSocPct`, 'idle' to
 * keep the battery from falling below it, or null while there is charge to spare. `powerKW` is a
 * request; the caller applies the temperature, BMS and import limits.
 */
export function selectPrechargeTarget({ outages, site, telemetry, nowMs }) {
  const { socPct, socMax, runningAction } = telemetry;
  if (!outages.chargeBeforeOutages || socPct == null) {
    return null;
  }
  const reserve = findActiveReserve(listOutageReserves(outages, { site, telemetry, nowMs }), {
    emergencyUntil: outages.emergencyUntil,
    socMax,
    instantMs: nowMs,
  });
  if (!reserve || socPct > reserve.targetSocPct + HOLD_BAND_PCT) {
    return null;
  }

  // Standby drain would otherwise restart the charge at each fraction of a percent.
  const isHolding = runningAction?.origin === 'outagePrecharge' && runningAction.type === 'idle';
  const needsCharge = socPct < reserve.targetSocPct - (isHolding ? HOLD_HYSTERESIS_PCT : 0);
  return {
    action: needsCharge ? 'charge' : 'idle',
    targetSocPct: reserve.targetSocPct,
    powerKW: needsCharge ? site.maxPowerKW : null,
    endsAtMs: reserve.endMs,
  };
}
