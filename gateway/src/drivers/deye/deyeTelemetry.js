import { decodeSigned, decodeUnsigned } from '../modbus/decoding.js';
import { keepInRange, NO_BATTERY_READING, toLimitKW, VALID_RANGES } from '../readings.js';
import { decodeDeyeAlarms } from './deyeAlarms.js';

const STANDARD_TEMPERATURE_OFFSET = 1000;
/** Some firmware omits the offset from the battery temperature register. */
export const TEMPERATURE_OFFSETS = [STANDARD_TEMPERATURE_OFFSET, 0];
const USABLE_GRID_VOLTAGE_RANGE_V = { min: 195, max: 253 };
const GENERATOR_INPUT_MODE = 0;
const MIN_GENERATOR_POWER_W = 100;

/** Decodes tenths of a degree above `offset`. Raw 0 and 0xFFFF mean that there is no reading. */
export function decodeTemperature(
  raw,
  { offset = STANDARD_TEMPERATURE_OFFSET, range = VALID_RANGES.batteryTempC } = {},
) {
  return decodeUnsigned(raw) ? keepInRange((decodeSigned(raw) - offset) / 10, range) : null;
}

/** Returns 10 on single-phase models that count in 0.1 A and 10 W; null if that is unknown. */
function getScaleFactor(registers, { scaleSelector }) {
  if (scaleSelector === undefined) {
    return 1;
  }
  if (registers[scaleSelector] === undefined) {
    return null;
  }
  return registers[scaleSelector] === 10 ? 10 : 1;
}

function decodeScaled(raw, divisor, scaleFactor) {
  return scaleFactor === null ? null : decodeSigned(raw, divisor / scaleFactor);
}

function decodeVoltage(raw) {
  return keepInRange(decodeUnsigned(raw, 100), VALID_RANGES.batteryVoltageV);
}

function decodeBattery(registers, addresses, scaleFactor) {
  const voltageV = decodeVoltage(registers[addresses.batteryVoltage]);
  if (voltageV === null) {
    return NO_BATTERY_READING;
  }
  // The registers are positive while discharging; currentA and powerKW are positive while charging.
  return {
    socPct: keepInRange(decodeUnsigned(registers[addresses.soc]), VALID_RANGES.socPct),
    voltageV,
    currentA: decodeScaled(registers[addresses.batteryCurrent], -100, scaleFactor),
    powerKW: decodeSigned(registers[addresses.batteryPower], -1000),
  };
}

function decodeGridState(registers, { telemetry: addresses, isGridRelayClosed }) {
  const relayValue = decodeUnsigned(registers[addresses.gridRelay]);
  if (relayValue === null) {
    return null;
  }
  // The relay is also open while the inverter has a fault, so the voltage decides then.
  const hasUsableVoltage = addresses.gridVoltages
    .map(address => decodeUnsigned(registers[address], 10))
    .every(voltageV => keepInRange(voltageV, USABLE_GRID_VOLTAGE_RANGE_V) !== null);
  return isGridRelayClosed(relayValue) || hasUsableVoltage;
}

// 0xFFFF is the value of a sleeping device. As −1 W it would free the whole import limit.
function decodeLoadPowerKW(raw, scaleFactor) {
  return decodeUnsigned(raw) === null ? null : decodeScaled(raw, 1000, scaleFactor);
}

// The generator port can also feed a smart load or take a microinverter.
function isGeneratorActive(registers, addresses, scaleFactor) {
  const powerW = decodeScaled(registers[addresses.generatorPower], 1, scaleFactor) ?? 0;
  const isGeneratorInput = registers[addresses.generatorPortMode] === GENERATOR_INPUT_MODE;
  return isGeneratorInput && Math.abs(powerW) >= MIN_GENERATOR_POWER_W;
}

function decodeCellTemperatures(rawValues) {
  const readingsC = rawValues.map(raw => decodeTemperature(raw)).filter(tempC => tempC !== null);
  return readingsC.length === 0
    ? { cellTempMinC: null, cellTempMaxC: null }
    : { cellTempMinC: Math.min(...readingsC), cellTempMaxC: Math.max(...readingsC) };
}

/** Decodes `registers`, keyed by address. A register that is absent nulls the fields that need it. */
export function decodeDeyeTelemetry(registers, map, { temperatureOffset, rawCellTemperatures }) {
  const addresses = map.telemetry;
  const getRaw = name => registers[addresses[name]];
  const scaleFactor = getScaleFactor(registers, addresses);
  // Without a BMS link the BMS block reads 0, which must not become a limit of 0 kW.
  const bmsVoltageV = decodeVoltage(getRaw('bmsVoltage'));
  return {
    ...decodeBattery(registers, addresses, scaleFactor),
    tempC:
      decodeTemperature(getRaw('bmsTemp')) ??
      decodeTemperature(getRaw('batteryTemp'), { offset: temperatureOffset }),
    ...decodeCellTemperatures(rawCellTemperatures),
    inverterTempC: decodeTemperature(getRaw('heatSinkTemp'), { range: VALID_RANGES.inverterTempC }),
    gridOnline: decodeGridState(registers, map),
    generatorActive: isGeneratorActive(registers, addresses, scaleFactor),
    loadPowerKW: decodeLoadPowerKW(getRaw('loadPower'), scaleFactor),
    cutoffSocPct: keepInRange(decodeUnsigned(getRaw('shutdownSoc')), VALID_RANGES.nonZeroPct),
    sohPct: keepInRange(decodeUnsigned(getRaw('soh')), VALID_RANGES.nonZeroPct),
    chargeLimitKW: toLimitKW(decodeUnsigned(getRaw('bmsChargeLimit')), bmsVoltageV),
    dischargeLimitKW: toLimitKW(decodeUnsigned(getRaw('bmsDischargeLimit')), bmsVoltageV),
    alarmGroups: decodeDeyeAlarms(registers, addresses),
  };
}
