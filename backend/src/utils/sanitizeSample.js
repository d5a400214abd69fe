import { ACTIONS, MODES } from '@komora/domain/commands';
import { isIntegerInRange } from '@komora/domain/limits';
import { TEMPERATURE_CONDITIONS } from '@komora/domain/temperatureMonitor';
import { toIsoString } from '@komora/domain/time';

const CONTROL_STATES = ['enabled', 'monitoringOnly', 'conflict'];
const ACTION_ORIGINS = [
  'manual',
  'userSlot',
  'optimiserSlot',
  'outagePrecharge',
  'outageRecharge',
  'backupReserve',
];
const PERCENT_RANGE = { min: 0, max: 100 };
const VOLTAGE_RANGE_V = { min: 0, max: 1500 };
const CURRENT_RANGE_A = { min: -3000, max: 3000 };
const POWER_RANGE_KW = { min: -3000, max: 3000 };
const POWER_LIMIT_RANGE_KW = { min: 0, max: 3000 };
const TEMPERATURE_RANGE_C = { min: -60, max: 200 };
const INSTANT_PATTERN = /^[1-8]\d{3}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;
const CODE_PATTERN = /^[A-Z][A-Z0-9_]{0,63}$/;

function readNumber(value, { min, max }) {
  const isValid = typeof value === 'number' && value >= min && value <= max;
  // Rounding bounds the size of the reply, and PostgreSQL refuses values that underflow `real`.
  return isValid ? Math.round(value * 1000) / 1000 : null;
}

function readInteger(value, range) {
  return isIntegerInRange(value, range) ? value : null;
}

function readEnum(value, allowedValues) {
  return allowedValues.includes(value) ? value : null;
}

function readString(value, pattern) {
  return typeof value === 'string' && pattern.test(value) ? value : null;
}

function readInstant(value) {
  const instantMs = Date.parse(readString(value, INSTANT_PATTERN));
  return Number.isNaN(instantMs) ? null : toIsoString(instantMs);
}

function readConditions(value) {
  return Array.isArray(value) ? TEMPERATURE_CONDITIONS.filter(name => value.includes(name)) : [];
}

function readRunningAction(value) {
  if (!ACTIONS.includes(value?.type) || !ACTION_ORIGINS.includes(value.origin)) {
    return null;
  }
  return {
    type: value.type,
    origin: value.origin,
    powerKW: readNumber(value.powerKW, POWER_LIMIT_RANGE_KW),
    startedAt: readInstant(value.startedAt),
    endsAt: readInstant(value.endsAt),
    priorMode: readEnum(value.priorMode, MODES),
    suspendedReason: readString(value.suspendedReason, CODE_PATTERN),
  };
}

/** Returns every field of a Sample, with null in place of each missing or invalid value. */
export function sanitizeSample(sample) {
  return {
    ts: readInstant(sample.ts),
    socPct: readNumber(sample.socPct, PERCENT_RANGE),
    voltageV: readNumber(sample.voltageV, VOLTAGE_RANGE_V),
    currentA: readNumber(sample.currentA, CURRENT_RANGE_A),
    tempC: readNumber(sample.tempC, TEMPERATURE_RANGE_C),
    powerKW: readNumber(sample.powerKW, POWER_RANGE_KW),
    mode: readEnum(sample.mode, MODES),
    socMin: readInteger(sample.socMin, PERCENT_RANGE),
    socMax: readInteger(sample.socMax, PERCENT_RANGE),
    rechargeSocPct: readInteger(sample.rechargeSocPct, PERCENT_RANGE),
    gridOnline: readEnum(sample.gridOnline, [true, false]),
    gridChangedAt: readInstant(sample.gridChangedAt),
    loadPowerKW: readNumber(sample.loadPowerKW, POWER_RANGE_KW),
    cutoffSocPct: readNumber(sample.cutoffSocPct, PERCENT_RANGE),
    sohPct: readNumber(sample.sohPct, PERCENT_RANGE),
    cellTempMinC: readNumber(sample.cellTempMinC, TEMPERATURE_RANGE_C),
    cellTempMaxC: readNumber(sample.cellTempMaxC, TEMPERATURE_RANGE_C),
    inverterTempC: readNumber(sample.inverterTempC, TEMPERATURE_RANGE_C),
    chargeLimitKW: readNumber(sample.chargeLimitKW, POWER_LIMIT_RANGE_KW),
    dischargeLimitKW: readNumber(sample.dischargeLimitKW, POWER_LIMIT_RANGE_KW),
    controlState: readEnum(sample.controlState, CONTROL_STATES),
    temperatureConditions: readConditions(sample.temperatureConditions),
    runningAction: readRunningAction(sample.runningAction),
  };
}
