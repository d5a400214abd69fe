import { decodeUnsigned, formatHex, listSetBits } from '../modbus/decoding.js';
import { listAddresses } from '../modbus/registerBlocks.js';
import { createAlarm } from '../readings.js';

// F13 marks a change of operating mode and F35 a grid outage; neither is an equipment fault.
const IGNORED_DEVICE_CODES = ['F13', 'F35'];

// Keyed by the code on the inverter's display. Other codes are reported by number.
const CODE_BY_DEVICE_CODE = {
  W02: 'PCS_FAN_FAULT',
  W03: 'PCS_GRID_PHASE',
  W04: 'PCS_METER_LOST',
  W31: 'BMS_COMMUNICATION_LOST',
  W32: 'PCS_PARALLEL_FAULT',
  F18: 'PCS_OVERLOAD',
  F20: 'PCS_OVERLOAD',
  F22: 'PCS_SHUTDOWN',
  F23: 'PCS_GROUND_FAULT',
  F24: 'PCS_GROUND_FAULT',
  F26: 'PCS_DC_VOLTAGE',
  F29: 'PCS_PARALLEL_FAULT',
  F40: 'BMS_OVER_CURRENT',
  F41: 'PCS_PARALLEL_FAULT',
  F42: 'PCS_GRID_UNDER_VOLTAGE',
  F46: 'BMS_FAULT',
  F47: 'PCS_GRID_FREQUENCY',
  F48: 'PCS_GRID_FREQUENCY',
  F49: 'BMS_FAULT',
  F56: 'PCS_DC_VOLTAGE',
  F58: 'BMS_COMMUNICATION_LOST',
  F61: 'PCS_SHUTDOWN',
  F63: 'PCS_ARC_FAULT',
  F64: 'PCS_OVER_TEMPERATURE',
};

function decodeWords(registers, firstAddress, count) {
  return listAddresses(firstAddress, count).map(address => decodeUnsigned(registers[address]));
}

function listDeviceCodes(prefix, words) {
  return listSetBits(words).map(bitIndex => prefix + String(bitIndex + 1).padStart(2, '0'));
}

function createInverterAlarm(deviceCode) {
  const isFault = deviceCode.startsWith('F');
  const code = CODE_BY_DEVICE_CODE[deviceCode] ?? (isFault ? 'PCS_FAULT' : 'PCS_WARNING');
  // A poor grid is routine around outages, and the inverter handles it by itself.
  const isCritical = isFault && !code.startsWith('PCS_GRID_');
  return createAlarm(code, isCritical ? 'critical' : 'warning', deviceCode);
}

function decodeInverterAlarms(registers, addresses) {
  const faultWords = decodeWords(registers, addresses.faults, 4);
  const warningWords = decodeWords(registers, addresses.warnings, 2);
  if (faultWords.every(word => word === null)) {
    return null;
  }
  return [...listDeviceCodes('F', faultWords), ...listDeviceCodes('W', warningWords)]
    .filter(deviceCode => !IGNORED_DEVICE_CODES.includes(deviceCode))
    .map(createInverterAlarm);
}

// The bit meanings of both BMS words are unpublished, so the alarm carries the whole word.
function decodeBmsAlarms(registers, addresses) {
  const alarmWord = decodeUnsigned(registers[addresses.bmsAlarm]);
  const faultWord = decodeUnsigned(registers[addresses.bmsFault]);
  if (faultWord === null && alarmWord === null) {
    return null;
  }
  return [
    ...(faultWord ? [createAlarm('BMS_FAULT', 'critical', formatHex(faultWord))] : []),
    ...(alarmWord ? [createAlarm('BMS_ALARM', 'warning', formatHex(alarmWord))] : []),
  ];
}

/** Returns the active alarms per register block; null for one that is unread or holds 0xFFFF. */
export function decodeDeyeAlarms(registers, addresses) {
  return {
    inverter: decodeInverterAlarms(registers, addresses),
    bms: decodeBmsAlarms(registers, addresses),
  };
}
