import { toIsoString } from '@komora/domain/time';
import { isHoldingReserve } from './deviceReserve.js';
import { getRechargeSocPct } from './gridState.js';

const READING_FIELDS = [
  'socPct',
  'voltageV',
  'currentA',
  'tempC',
  'powerKW',
  'gridOnline',
  'loadPowerKW',
  'cutoffSocPct',
  'sohPct',
  'cellTempMinC',
  'cellTempMaxC',
  'inverterTempC',
  'chargeLimitKW',
  'dischargeLimitKW',
];

function toNullableIsoString(instantMs) {
  return instantMs === null ? null : toIsoString(instantMs);
}

function buildRunningAction({ selection, ownerSettings }) {
  if (!selection?.request.origin) {
    return null;
  }
  const { request, violation, startedAtMs } = selection;
  const type = isHoldingReserve(selection) ? 'idle' : request.action;
  return {
    type,
    origin: request.origin,
    powerKW: type === 'idle' ? null : request.powerKW,
    startedAt: toIsoString(startedAtMs),
    endsAt: toNullableIsoString(request.endsAtMs),
    priorMode: request.origin === 'manual' ? ownerSettings.mode : null,
    suspendedReason: isHoldingReserve(selection) ? null : (violation?.code ?? null),
  };
}

/** Builds the API's Sample from one device reading and the state after that cycle. */
export function buildSample(state, { reading, nowMs, controlState }) {
  const { mode, socMin, socMax, manualAction } = state.ownerSettings;
  return {
    ts: toIsoString(nowMs),
    ...Object.fromEntries(READING_FIELDS.map(field => [field, reading[field] ?? null])),
    mode: manualAction ? 'manual' : mode,
    socMin,
    socMax,
    gridChangedAt: toNullableIsoString(state.grid.changedAtMs),
    rechargeSocPct:
      controlState === 'enabled' ? getRechargeSocPct(state.grid, { socMin, socMax }) : null,
    controlState,
    temperatureConditions: state.temperatureConditions,
    runningAction: buildRunningAction(state),
  };
}
