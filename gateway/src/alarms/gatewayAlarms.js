import { ALARM_CODES } from '@komora/domain/alarmCodes';
import { MINUTE_MS } from '@komora/domain/time';

export function createGatewayAlarm(code, severity, params = {}) {
  return { source: ALARM_CODES[code].source, code, severity, params };
}

const ALARM_BY_DEVICE_FAULT = {
  hasConflict: createGatewayAlarm('SETTINGS_CONFLICT', 'warning'),
  isWrongFamily: createGatewayAlarm('INVERTER_MISMATCH', 'warning'),
  isRefusingWrites: createGatewayAlarm('INVERTER_WRITE_FAILED', 'critical'),
  isUnreachable: createGatewayAlarm('INVERTER_UNREACHABLE', 'warning'),
};

export const STATE_RESET_ALARM = createGatewayAlarm('GATEWAY_STATE_RESET', 'warning');

export function listDeviceFaultAlarms(faults) {
  return Object.entries(ALARM_BY_DEVICE_FAULT)
    .filter(([fault]) => faults[fault])
    .map(([, alarm]) => alarm);
}

export function listGridAlarms(grid, socPct) {
  return grid.online === false ? [createGatewayAlarm('GRID_LOST', 'warning', { socPct })] : [];
}

export function listGridEvents(previousGrid, grid) {
  if (previousGrid.online !== false || !grid.online) {
    return [];
  }
  const durationMs = Math.max(0, grid.changedAtMs - previousGrid.changedAtMs);
  const params = { durationMin: Math.round(durationMs / MINUTE_MS) };
  return [createGatewayAlarm('GRID_RESTORED', 'info', params)];
}
