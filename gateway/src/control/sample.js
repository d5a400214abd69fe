import { toIsoString } from '@komora/domain/time';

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
const RESERVE_ORIGINS = ['backupReserve', 'outagePrecharge'];

function toNullableIsoString(instantMs) {
  return instantMs === null ? null : toIsoString(instantMs);
}

function buildRunningAction({ selection, ownerSettings }) {
  if (!selection?.request.origin) {
    return null;
  }
  const { request, violation, startedAtMs } = selection;
  // A reserve that has been reached is being held, not suspended.
  const isHoldingReserve =
    RESERVE_ORIGINS.includes(request.origin) && violation?.code === 'SOC_AT_MAXIMUM';
  const type = isHoldingReserve ? 'idle' : request.action;
  return {
    type,
    origin: request.origin,
    powerKW: type === 'idle' ? null : request.powerKW,
    startedAt: toIsoString(startedAtMs),
    endsAt: toNullableIsoString(request.endsAtMs),
    priorMode: request.origin === 'manual' ? ownerSettings.mode : null,
    suspendedReason: isHoldingReserve ? null : (violation?.code ?? null),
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
    controlState,
    temperatureConditions: state.temperatureConditions,
    runningAction: buildRunningAction(state),
  };
}
