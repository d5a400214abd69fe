import { selectPrechargeTarget } from '@komora/domain/outageReserve';
import { toRange } from '@komora/domain/time';
import { getRechargeSocPct } from './gridState.js';
import { SOC_HYSTERESIS_PCT } from './suspension.js';

// Solar charge this far above the reserve is free to be used again.
const RESERVE_RELEASE_MARGIN_PCT = 5;
const REQUEST_DEFAULTS = { origin: null, powerKW: null, targetSocPct: null, endsAtMs: null };

/** Returns the slot that covers `nowMs`, preferring a user slot, or null. */
export function findCurrentSlot(slots, nowMs) {
  const currentSlots = slots.filter(slot => {
    const { startMs, endMs } = toRange(slot);
    return startMs <= nowMs && nowMs < endMs;
  });
  return currentSlots.find(slot => slot.origin === 'user') ?? currentSlots[0] ?? null;
}

function findManualRequest({ manualAction, nowMs }) {
  return manualAction && nowMs < manualAction.endsAtMs
    ? { ...manualAction, origin: 'manual' }
    : null;
}

function findSlotRequest({ mode, slots, nowMs }, slotOrigin) {
  const slot = findCurrentSlot(slots, nowMs);
  if (mode !== 'arbitrage' || slot?.origin !== slotOrigin) {
    return null;
  }
  const { id, action, powerKW, end } = slot;
  return { id, origin: `${slotOrigin}Slot`, action, powerKW, endsAtMs: Date.parse(end) };
}

function findRechargeRequest({ grid, site, telemetry }) {
  const targetSocPct = getRechargeSocPct(grid, telemetry);
  if (!grid.online || targetSocPct === null) {
    return null;
  }
  const origin = 'outageRecharge';
  return { id: origin, origin, action: 'charge', powerKW: site.maxPowerKW, targetSocPct };
}

function isPrechargeContinuing(request, { outages, telemetry, nowMs }) {
  const scheduledEnds = [outages.emergencyUntil, ...outages.windows.map(window => window.end)];
  return (
    request?.origin === 'outagePrecharge' &&
    outages.chargeBeforeOutages &&
    nowMs < request.endsAtMs &&
    scheduledEnds.some(end => Date.parse(end) === request.endsAtMs) &&
    (telemetry.socPct ?? 0) <= request.targetSocPct + RESERVE_RELEASE_MARGIN_PCT
  );
}

/**
 * The start time and the target depend on temperature and BMS readings. So that their noise cannot
 * switch the inverter back and forth, a started precharge continues and its target never falls.
 */
function findPrechargeRequest(snapshot, previousRequest) {
  const target = selectPrechargeTarget(snapshot);
  const hasTargetRisen = target !== null && target.targetSocPct > previousRequest?.targetSocPct;
  if (isPrechargeContinuing(previousRequest, snapshot) && !hasTargetRisen) {
    return previousRequest;
  }
  const origin = 'outagePrecharge';
  // A charge that has reached `targetSocPct` idles, which holds the reserve.
  return (
    target && { ...target, id: origin, origin, action: 'charge', powerKW: snapshot.site.maxPowerKW }
  );
}

function getModeRequest({ mode, site }) {
  if (mode === 'backupReserve') {
    return { id: mode, origin: mode, action: 'charge', powerKW: site.maxPowerKW };
  }
  return { id: mode, action: mode === 'selfConsumption' ? mode : 'idle' };
}

function selectAutomaticRequest(snapshot, previousRequest) {
  const precharge = findPrechargeRequest(snapshot, previousRequest);
  const fallback = findSlotRequest(snapshot, 'optimiser') ?? getModeRequest(snapshot);
  if (!precharge) {
    return fallback;
  }
  // Holding the reserve must not block charging beyond it.
  const { socPct, socMax } = snapshot.telemetry;
  const hysteresisPct = previousRequest?.id === fallback.id ? SOC_HYSTERESIS_PCT : 0;
  const isReserveReached = socPct >= Math.min(precharge.targetSocPct, socMax) - hysteresisPct;
  return isReserveReached && fallback.action === 'charge' ? fallback : precharge;
}

/**
 * Returns the request with the highest precedence, before any protection applies:
 * `{id, origin, action, powerKW, targetSocPct, endsAtMs}`. `origin` is null when nothing is forced.
 */
export function selectActionRequest(snapshot, previousRequest) {
  const request =
    findManualRequest(snapshot) ??
    findSlotRequest(snapshot, 'user') ??
    findRechargeRequest(snapshot) ??
    selectAutomaticRequest(snapshot, previousRequest);
  return { ...REQUEST_DEFAULTS, ...request };
}
