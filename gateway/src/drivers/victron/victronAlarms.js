import { createAlarm } from '../readings.js';
import { VEBUS_REGISTERS } from './victronRegisters.js';

const VEBUS_FAULT_STATE = 2;
const SEVERITY_BY_LEVEL = { 1: 'warning', 2: 'critical' };

// Each entry is [address, code, Victron's name for the alarm]. Low SOC is the backend's alarm.
const ALARM_REGISTERS = [
  [268, 'BMS_UNDER_VOLTAGE', 'LowVoltage'],
  [269, 'BMS_OVER_VOLTAGE', 'HighVoltage'],
  [273, 'BMS_UNDER_TEMPERATURE', 'LowTemperature'],
  [274, 'BMS_OVER_TEMPERATURE', 'HighTemperature'],
  [278, 'BMS_CONTACTOR_FAULT', 'FuseBlown'],
  [279, 'BMS_OVER_TEMPERATURE', 'HighInternalTemperature'],
  [320, 'BMS_OVER_CURRENT', 'HighChargeCurrent'],
  [321, 'BMS_OVER_CURRENT', 'HighDischargeCurrent'],
  [322, 'BMS_CELL_IMBALANCE', 'CellImbalance'],
  [323, 'BMS_FAULT', 'InternalFailure'],
  [324, 'BMS_OVER_TEMPERATURE', 'HighChargeTemperature'],
  [325, 'BMS_UNDER_TEMPERATURE', 'LowChargeTemperature'],
  [326, 'BMS_UNDER_VOLTAGE', 'LowCellVoltage'],
  [327, 'BMS_COMMUNICATION_LOST', 'BmsCable'],
  [328, 'BMS_CONTACTOR_FAULT', 'Contactor'],
  [329, 'BMS_OVER_CURRENT', 'HighCurrent'],
  [34, 'PCS_OVER_TEMPERATURE', 'VE.Bus HighTemperature'],
  [35, 'BMS_UNDER_VOLTAGE', 'VE.Bus LowBattery'],
  [36, 'PCS_OVERLOAD', 'VE.Bus Overload'],
  [42, 'PCS_WARNING', 'VE.Bus TemperatureSensor'],
  [60, 'BMS_ALARM', 'VE.Bus BmsError'],
];

function decodeAlarmLevel(level, code, deviceCode) {
  if (level === undefined) {
    return null;
  }
  const severity = SEVERITY_BY_LEVEL[level];
  return severity ? [createAlarm(code, severity, deviceCode)] : [];
}

function decodeVebusFault(registers) {
  const errorCode = registers[VEBUS_REGISTERS.errorCode];
  if (errorCode === undefined) {
    return null;
  }
  const hasFault = errorCode !== 0 || registers[VEBUS_REGISTERS.state] === VEBUS_FAULT_STATE;
  return hasFault ? [createAlarm('PCS_FAULT', 'critical', `VE.Bus ${errorCode}`)] : [];
}

/** Returns the active alarms per register; null for a register that was not read. */
export function decodeVictronAlarms(registers) {
  const entries = ALARM_REGISTERS.map(([address, code, deviceCode]) => [
    deviceCode,
    decodeAlarmLevel(registers[address], code, deviceCode),
  ]);
  return { ...Object.fromEntries(entries), vebusFault: decodeVebusFault(registers) };
}
