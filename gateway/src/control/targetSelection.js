import { HOUR_MS } from '@komora/domain/time';
import { hasPower } from '../drivers/target.js';
import { selectActionRequest } from './actionRequest.js';
import { isHoldingReserve, selectDeviceReserve } from './deviceReserve.js';
import { getPowerViolation, updatePowerLimit } from './powerLimit.js';
import { findSuspension } from './suspension.js';

// Under these suspensions the inverter runs by itself. Under the others the battery idles, which
// keeps its charge for the next outage.
const AUTONOMOUS_CODES = ['GRID_OFFLINE', 'GRID_UNKNOWN', 'GRID_UNSTABLE'];
// Longer than any manual action or slot, so those never need a renewal.
const DEVICE_LEASE_MS = 6 * HOUR_MS;

/** Returns the end that the device enforces if the gateway dies. A long action is renewed. */
function getDeviceEndMs({ request, startedAtMs }, action, nowMs) {
  const isForced = request.origin !== null && action === request.action;
  if (!isForced) {
    return null;
  }
  const leaseCount = Math.floor((nowMs - startedAtMs) / DEVICE_LEASE_MS) + 1;
  return Math.min(request.endsAtMs ?? Infinity, startedAtMs + leaseCount * DEVICE_LEASE_MS);
}

function getTargetAction(request, violation) {
  if (!violation) {
    return request.action;
  }
  return AUTONOMOUS_CODES.includes(violation.code) ? 'selfConsumption' : 'idle';
}

/**
 * Decides what the inverter must do. `snapshot` is `{nowMs, site, slots, outages, mode,
 * manualAction, grid, telemetry}`. The result has the winning `request`, the `violation` that
 * suspends it (or null) and the driver's `target`; pass it back as `previousSelection`, which
 * carries the hysteresis.
 */
export function selectTarget(snapshot, previousSelection = null) {
  const { nowMs } = snapshot;
  const request = selectActionRequest(snapshot, previousSelection?.request);
  const previous = previousSelection?.request.id === request.id ? previousSelection : null;
  const startedAtMs = previous?.startedAtMs ?? nowMs;

  const { socMin } = snapshot.telemetry;
  const socMax = Math.min(snapshot.telemetry.socMax, request.targetSocPct ?? Infinity);
  const requestSnapshot = { ...snapshot, telemetry: { ...snapshot.telemetry, socMax } };
  const suspension = findSuspension(request.action, requestSnapshot, previous?.suspension);
  const powerLimit =
    hasPower(request.action) && !suspension
      ? updatePowerLimit(request, snapshot, previous?.powerLimit)
      : null;
  const violation =
    powerLimit?.powerKW === 0 ? getPowerViolation(request.action, snapshot) : suspension;

  const action = getTargetAction(request, violation);
  const target = {
    action,
    powerKW: hasPower(action) ? powerLimit.powerKW : null,
    socMin,
    socMax: action === 'charge' ? socMax : snapshot.telemetry.socMax,
    endsAtMs: getDeviceEndMs({ request, startedAtMs }, action, nowMs),
    reserve: isHoldingReserve({ request, violation })
      ? selectDeviceReserve(socMax, snapshot, previous)
      : null,
  };
  return { request, startedAtMs, suspension, powerLimit, violation, target };
}
