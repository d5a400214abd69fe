import { decodeSigned, decodeUnsigned } from '../modbus/decoding.js';
import { listAddresses } from '../modbus/registerBlocks.js';
import { keepInRange, NO_BATTERY_READING, toLimitKW, VALID_RANGES } from '../readings.js';
import { decodeVictronAlarms } from './victronAlarms.js';
import { BATTERY_REGISTERS as BATTERY, SYSTEM_REGISTERS as SYSTEM } from './victronRegisters.js';

const GENERATOR_INPUT = 2;
// 1 is grid, 3 shore power and 240 disconnected; 0 means that the input type is not configured.
const GRID_ONLINE_BY_ACTIVE_INPUT = { 1: true, [GENERATOR_INPUT]: false, 3: true, 240: false };
const MAX_STEP_TO_ZERO = 2;

/** The GX reports an unavailable value as 0, so 0 counts only when it was approached gradually. */
function rejectAbruptZero(value, previousValue) {
  const wasNearZero = previousValue != null && Math.abs(previousValue) <= MAX_STEP_TO_ZERO;
  return value === 0 && !wasNearZero ? null : value;
}

/** Sums `count` unsigned registers from `firstAddress`; null if one of them is unavailable. */
export function sumRegisters(registers, firstAddress, count) {
  const values = listAddresses(firstAddress, count).map(address =>
    decodeUnsigned(registers[address]),
  );
  return values.includes(null) ? null : values.reduce((sum, value) => sum + value);
}

function decodeBattery(registers, previousReading) {
  const voltageV = keepInRange(
    decodeUnsigned(registers[SYSTEM.batteryVoltage], 10),
    VALID_RANGES.batteryVoltageV,
  );
  if (voltageV === null) {
    return NO_BATTERY_READING;
  }
  const socPct = keepInRange(decodeUnsigned(registers[SYSTEM.soc]), VALID_RANGES.socPct);
  return {
    socPct: rejectAbruptZero(socPct, previousReading?.socPct),
    voltageV,
    currentA: decodeSigned(registers[SYSTEM.batteryCurrent], 10),
    powerKW: decodeSigned(registers[SYSTEM.batteryPower], 1000),
  };
}

/** Decodes `registers`, keyed by address. A register that is absent nulls the fields that need it. */
export function decodeVictronTelemetry(registers, previousReading) {
  const battery = decodeBattery(registers, previousReading);
  const decodeTemperature = (address, field) =>
    rejectAbruptZero(
      keepInRange(decodeSigned(registers[address], 10), VALID_RANGES.batteryTempC),
      previousReading?.[field],
    );
  // A battery monitor without a BMS sends no limits, so they read 0 like its charge voltage.
  const decodeLimitKW = address =>
    registers[BATTERY.chargeVoltageLimit]
      ? toLimitKW(decodeUnsigned(registers[address], 10), battery.voltageV)
      : null;
  const loadPowerW = sumRegisters(registers, SYSTEM.loadPower, 3);

  return {
    ...battery,
    tempC: decodeTemperature(BATTERY.temperature, 'tempC'),
    cellTempMinC: decodeTemperature(BATTERY.minCellTemp, 'cellTempMinC'),
    cellTempMaxC: decodeTemperature(BATTERY.maxCellTemp, 'cellTempMaxC'),
    // VE.Bus has no temperature register, and it shuts down by voltage, not by SOC.
    inverterTempC: null,
    cutoffSocPct: null,
    gridOnline: GRID_ONLINE_BY_ACTIVE_INPUT[registers[SYSTEM.activeInput]] ?? null,
    generatorActive: registers[SYSTEM.activeInput] === GENERATOR_INPUT,
    loadPowerKW: loadPowerW === null ? null : loadPowerW / 1000,
    sohPct: keepInRange(decodeUnsigned(registers[BATTERY.soh], 10), VALID_RANGES.nonZeroPct),
    chargeLimitKW: decodeLimitKW(BATTERY.chargeLimit),
    dischargeLimitKW: decodeLimitKW(BATTERY.dischargeLimit),
    alarmGroups: decodeVictronAlarms(registers),
  };
}
