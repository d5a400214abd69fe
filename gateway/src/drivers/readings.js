import { ALARM_CODES } from '@komora/domain/alarmCodes';

/** What a working sensor can report. A value outside its range is a missing reading. */
export const VALID_RANGES = {
  socPct: { min: 0, max: 100 },
  nonZeroPct: { min: 1, max: 100 },
  batteryVoltageV: { min: 8, max: 70 },
  batteryTempC: { min: -50, max: 100 },
  inverterTempC: { min: -50, max: 150 },
};

/** Without a battery voltage, the zeros in the registers beside it are not measurements. */
export const NO_BATTERY_READING = { socPct: null, voltageV: null, currentA: null, powerKW: null };

/** Returns `value` if it lies in the range, otherwise null. It never clamps. */
export function keepInRange(value, { min, max }) {
  return value !== null && value >= min && value <= max ? value : null;
}

/** Converts a BMS current limit to kW at `voltageV`; null if either is unknown. */
export function toLimitKW(currentA, voltageV) {
  return currentA === null || voltageV === null
    ? null
    : Math.round((currentA * voltageV) / 10) / 100;
}

export function createAlarm(code, severity, deviceCode) {
  return { source: ALARM_CODES[code].source, code, severity, params: { deviceCode } };
}

/** Returns one alarm per code, with the highest severity and all device codes of that code. */
export function mergeAlarms(alarms) {
  return [...new Set(alarms.map(alarm => alarm.code))].map(code => {
    const matches = alarms.filter(alarm => alarm.code === code);
    const isCritical = matches.some(alarm => alarm.severity === 'critical');
    const deviceCodes = matches.map(alarm => alarm.params.deviceCode);
    return createAlarm(code, isCritical ? 'critical' : 'warning', deviceCodes.join(', '));
  });
}
