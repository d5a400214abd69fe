const BMS_MESSAGES = {
  BMS_ALARM: 'The BMS reports a warning',
  BMS_FAULT: 'The BMS reports a fault',
  BMS_COMMUNICATION_LOST: 'The inverter has no link to the BMS',
  BMS_OVER_TEMPERATURE: 'The BMS reports over-temperature',
  BMS_UNDER_TEMPERATURE: 'The BMS reports under-temperature',
  BMS_OVER_VOLTAGE: 'Pack or cell voltage is too high',
  BMS_UNDER_VOLTAGE: 'Pack or cell voltage is too low',
  BMS_OVER_CURRENT: 'Battery current is too high',
  BMS_CELL_IMBALANCE: 'Cells are out of balance',
  BMS_CONTACTOR_FAULT: 'A battery contactor or fuse has failed',
  SOC_STUCK: 'SOC does not follow the energy flow',
  TEMPERATURE_LOW: 'Battery temperature is low',
  CHARGE_BLOCKED_COLD: 'Low temperature blocks forced charging',
  TEMPERATURE_LOW_CRITICAL: 'Low temperature blocks all forced actions',
  TEMPERATURE_HIGH: 'Battery temperature is high',
  CHARGE_BLOCKED_HOT: 'High temperature blocks forced charging',
  TEMPERATURE_HIGH_CRITICAL: 'High temperature blocks all forced actions',
  CELL_SPREAD_HIGH: 'Cell temperature spread is high',
  CELL_SPREAD_CRITICAL: 'Cell temperature spread is critical',
  TEMPERATURE_FAST_RISE: 'Battery temperature is rising fast',
  TEMPERATURE_SENSOR_LOST: 'No battery temperature reading',
};

const PCS_MESSAGES = {
  PCS_WARNING: 'The inverter reports a warning',
  PCS_FAULT: 'The inverter reports a fault',
  PCS_OVER_TEMPERATURE: 'The inverter reports over-temperature',
  PCS_OVERLOAD: 'The inverter reports overload or over-current',
  PCS_FAN_FAULT: 'An inverter fan has failed',
  PCS_GROUND_FAULT: 'The inverter reports leakage current or an insulation fault',
  PCS_ARC_FAULT: 'The inverter has detected an arc',
  PCS_DC_VOLTAGE: 'DC voltage is out of range',
  PCS_GRID_UNDER_VOLTAGE: 'Grid voltage is too low',
  PCS_GRID_FREQUENCY: 'Grid frequency is out of range',
  PCS_GRID_PHASE: 'A grid phase is missing or out of sequence',
  PCS_METER_LOST: 'The inverter has no link to the energy meter',
  PCS_PARALLEL_FAULT: 'Parallel operation has failed',
  PCS_SHUTDOWN: 'The inverter was stopped by a switch',
  BMS_LIMIT_EXCEEDED: 'Inverter power exceeds the BMS limit',
  CHARGE_STALLED: 'No power flows during a forced charge',
  SETTINGS_CONFLICT: 'Another controller keeps changing the inverter settings',
  INVERTER_UNREACHABLE: 'The inverter does not answer the gateway',
  INVERTER_WRITE_FAILED: 'The inverter does not accept writes',
  INVERTER_MISMATCH: 'The inverter is not of the configured family',
  GATEWAY_STATE_RESET: 'The gateway replaced its damaged state file with defaults',
  SYSTEM_OFFLINE: 'The gateway has stopped uploading telemetry',
  SYSTEM_ONLINE: 'The gateway uploads telemetry again',
};

const MESSAGES_BY_SOURCE = {
  bms: BMS_MESSAGES,
  pcs: PCS_MESSAGES,
  schedule: {
    SLOT_DONE: 'A slot ran',
    SLOT_SKIPPED: 'A slot was skipped',
    SLOT_FAILED: 'A slot failed',
  },
  outage: {
    GRID_LOST: 'The grid is off',
    GRID_RESTORED: 'The grid is on again',
    OUTAGE_SCHEDULE_CHANGED: 'The outage windows of the group have changed',
    OUTAGE_SCHEDULE_WITHDRAWN: 'The source no longer publishes the outage windows of the group',
    OUTAGE_EMERGENCY: 'Emergency outages have begun',
    OUTAGE_GROUPS_CHANGED: 'The grid operator has renumbered its groups',
  },
  soc: { LOW_SOC: "SOC is below the user's threshold" },
};

// Events have no duration and are stored with clearedAt equal to ts. Other codes are episodes.
const EVENT_CODES = [
  ...Object.keys(MESSAGES_BY_SOURCE.schedule),
  'GATEWAY_STATE_RESET',
  'SYSTEM_ONLINE',
  'GRID_RESTORED',
  'OUTAGE_SCHEDULE_CHANGED',
  'OUTAGE_SCHEDULE_WITHDRAWN',
  'OUTAGE_EMERGENCY',
  'OUTAGE_GROUPS_CHANGED',
];

export const ALARM_SOURCES = Object.keys(MESSAGES_BY_SOURCE);

/** `{source, message, isEvent}` by code. `message` is for API clients; the app has its own texts. */
export const ALARM_CODES = Object.fromEntries(
  ALARM_SOURCES.flatMap(source =>
    Object.entries(MESSAGES_BY_SOURCE[source]).map(([code, message]) => [
      code,
      { source, message, isEvent: EVENT_CODES.includes(code) },
    ]),
  ),
);

/** A newer gateway may send a code that this version does not know. */
export function getAlarmMessage(code) {
  return ALARM_CODES[code]?.message ?? code;
}

/** Tells whether `alarm` counts towards the tab badge. Outages are routine and never do. */
export function isAlarmOpen({ acknowledged, severity, source }) {
  return !acknowledged && severity !== 'info' && source !== 'outage';
}

/** A viewer may acknowledge only low-SOC alarms, which belong to one user. */
export function canAcknowledgeAlarm({ source }, role) {
  return role !== 'viewer' || source === 'soc';
}

export function isActiveCritical({ severity, clearedAt }) {
  return severity === 'critical' && !clearedAt;
}

/** An active critical alarm has to be opened and acknowledged by itself. */
export function isBulkAcknowledgeable(alarm) {
  return alarm.canAcknowledge && !alarm.acknowledged && !isActiveCritical(alarm);
}
