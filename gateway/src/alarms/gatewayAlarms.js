import { MINUTE_MS } from '@komora/domain/time';

function createPcsAlarm(code, severity) {
  return { source: 'pcs', code, severity, params: {} };
}

const ALARM_BY_DEVICE_FAULT = {
  hasConflict: createPcsAlarm('SETTINGS_CONFLICT', 'warning'),
  isWrongFamily: createPcsAlarm('INVERTER_MISMATCH', 'warning'),
  isRefusingWrites: createPcsAlarm('INVERTER_WRITE_FAILED', 'critical'),
  isUnreachable: createPcsAlarm('INVERTER_UNREACHABLE', 'warning'),
};

export const STATE_RESET_ALARM = createPcsAlarm('GATEWAY_STATE_RESET', 'warning');

export function listDeviceFaultAlarms(faults) {
  return Object.entries(ALARM_BY_DEVICE_FAULT)
    .filter(([fault]) => faults[fault])
    .map(([, alarm]) => alarm);
}

export function listGridAlarms(grid, socPct) {
  return grid.online === false
    ? [{ source: 'outage', code: 'GRID_LOST', severity: 'warning', params: { socPct } }]
    : [];
}

export function listGridEvents(previousGrid, grid) {
  if (previousGrid.online !== false || !grid.online) {
    return [];
  }
  const durationMs = Math.max(0, grid.changedAtMs - previousGrid.changedAtMs);
  const params = { durationMin: Math.round(durationMs / MINUTE_MS) };
  return [{ source: 'outage', code: 'GRID_RESTORED', severity: 'info', params }];
}
