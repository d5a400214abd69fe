import { getPowerDirection } from '@komora/domain/telemetry';
import { HOUR_MS, MINUTE_MS } from '@komora/domain/time';
import { MAX_READING_GAP_MS } from '../duration.js';
import { createGatewayAlarm } from './gatewayAlarms.js';

// SOC registers step by at most 1 %, so this much energy without a step means a frozen value.
const STUCK_SOC_CAPACITY_SHARE = 0.1;
// Below this C-rate the offset of the current sensor dominates.
const MIN_MEASURABLE_C_RATE = 0.02;
const FULL_SOC_PCT = 99;
const OVERLOAD_TOLERANCE_FACTOR = 1.1;
const OVERLOAD_TOLERANCE_KW = 0.2;
const OVERLOAD_ALARM_DELAY_MS = MINUTE_MS;
const STALL_ALARM_DELAY_MS = 10 * MINUTE_MS;
// A BMS may end a charge this far below its target.
const STALL_TOLERANCE_PCT = 5;

export const INITIAL_PLAUSIBILITY_STATE = {
  updatedAtMs: null,
  socPct: null,
  energySinceSocChangeKWh: 0,
  isSocStuck: false,
  overloadDurationMs: 0,
  stallDurationMs: 0,
};

function getMeasurablePowerKW({ powerKW, socPct }, capacityKWh) {
  // A full battery keeps absorbing energy while it balances its cells.
  const isBalancing = powerKW > 0 && socPct >= FULL_SOC_PCT;
  const isMeasurable = Math.abs(powerKW ?? 0) >= MIN_MEASURABLE_C_RATE * capacityKWh;
  return socPct != null && isMeasurable && !isBalancing ? powerKW : 0;
}

function getBmsLimitKW({ powerKW, chargeLimitKW, dischargeLimitKW }) {
  return powerKW > 0 ? chargeLimitKW : dischargeLimitKW;
}

function isOverloaded(reading) {
  const limitKW = getBmsLimitKW(reading) ?? Infinity;
  return (
    Math.abs(reading.powerKW ?? 0) > limitKW * OVERLOAD_TOLERANCE_FACTOR + OVERLOAD_TOLERANCE_KW
  );
}

function isChargeStalled({ powerKW, socPct }, target) {
  return (
    target?.action === 'charge' &&
    socPct < target.socMax - STALL_TOLERANCE_PCT &&
    getPowerDirection(powerKW) !== 'charge'
  );
}

/** Advances by one reading the checks that compare readings with each other and with `target`. */
export function updatePlausibilityState(state, reading, { capacityKWh, target, nowMs }) {
  const gapMs = nowMs - (state.updatedAtMs ?? nowMs);
  const elapsedMs = gapMs > 0 && gapMs <= MAX_READING_GAP_MS ? gapMs : 0;
  const socPct = reading.socPct ?? state.socPct;
  const hasSocChanged = socPct !== state.socPct;
  const energyKWh = (getMeasurablePowerKW(reading, capacityKWh) * elapsedMs) / HOUR_MS;
  const energySinceSocChangeKWh = hasSocChanged ? 0 : state.energySinceSocChangeKWh + energyKWh;
  const isEnergyImplausible =
    Math.abs(energySinceSocChangeKWh) >= STUCK_SOC_CAPACITY_SHARE * capacityKWh;
  return {
    updatedAtMs: nowMs,
    socPct,
    energySinceSocChangeKWh,
    isSocStuck: !hasSocChanged && (state.isSocStuck || isEnergyImplausible),
    overloadDurationMs: isOverloaded(reading) ? state.overloadDurationMs + elapsedMs : 0,
    stallDurationMs: isChargeStalled(reading, target) ? state.stallDurationMs + elapsedMs : 0,
  };
}

export function listPlausibilityAlarms(state, reading) {
  const alarms = [];
  if (state.isSocStuck) {
    const energyKWh = Number(Math.abs(state.energySinceSocChangeKWh).toFixed(1));
    const params = { socPct: state.socPct, energyKWh };
    alarms.push(createGatewayAlarm('SOC_STUCK', 'critical', params));
  }
  if (state.overloadDurationMs >= OVERLOAD_ALARM_DELAY_MS) {
    const params = { powerKW: Math.abs(reading.powerKW), limitKW: getBmsLimitKW(reading) };
    alarms.push(createGatewayAlarm('BMS_LIMIT_EXCEEDED', 'critical', params));
  }
  if (state.stallDurationMs >= STALL_ALARM_DELAY_MS) {
    alarms.push(createGatewayAlarm('CHARGE_STALLED', 'warning'));
  }
  return alarms;
}
