import { getRechargeTargetPct } from '@komora/domain/outageReserve';
import { MINUTE_MS } from '@komora/domain/time';
import { isWithinDuration } from '../duration.js';

const GRID_STABILIZATION_MS = 2 * MINUTE_MS;

/** `socBeforeOutagePct` is set from the start of an outage until the battery has been recharged. */
export const INITIAL_GRID_STATE = { online: null, changedAtMs: null, socBeforeOutagePct: null };

/** Returns the SOC to recharge to after an outage, or null when no recharge is due. */
export function getRechargeSocPct({ socBeforeOutagePct }, limits) {
  return socBeforeOutagePct === null ? null : getRechargeTargetPct(socBeforeOutagePct, limits);
}

export function isGridStabilizing({ changedAtMs }, nowMs) {
  return changedAtMs !== null && isWithinDuration(nowMs, changedAtMs, GRID_STABILIZATION_MS);
}

/** Advances the grid state by one reading. An unknown `gridOnline` changes nothing. */
export function updateGridState(grid, telemetry, nowMs) {
  const { gridOnline, socPct } = telemetry;
  if (gridOnline === false && grid.online !== false) {
    // An outage that interrupts a recharge keeps the earlier, higher target.
    const socBeforeOutagePct = Math.max(grid.socBeforeOutagePct ?? 0, socPct ?? 0);
    return { online: false, changedAtMs: nowMs, socBeforeOutagePct };
  }
  if (gridOnline !== true) {
    return grid;
  }
  const rechargeSocPct = getRechargeSocPct(grid, telemetry);
  const isRechargeDue = rechargeSocPct !== null && (socPct == null || socPct < rechargeSocPct);
  return {
    online: true,
    changedAtMs: grid.online === false ? nowMs : grid.changedAtMs,
    socBeforeOutagePct: isRechargeDue ? grid.socBeforeOutagePct : null,
  };
}
