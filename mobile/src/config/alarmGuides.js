const HOT_BATTERY_STEPS = ['ventilateBattery', 'leaveIfSmoke', 'callInstallerIfRepeated'];
const FAULT_STEPS = ['checkDisplay', 'leaveIfSmoke', 'callInstaller'];
const GRID_QUALITY_STEPS = ['waitForGrid', 'callGridOperator'];

/** The icon of each alarm code and its "What to do" steps, as keys of `alarmCodes.steps`. */
export const ALARM_GUIDES = {
  BMS_ALARM: { icon: 'battery-alert', steps: ['checkDisplay', 'callInstallerIfRepeated'] },
  BMS_FAULT: { icon: 'battery-alert', steps: FAULT_STEPS },
  BMS_COMMUNICATION_LOST: { icon: 'link-off', steps: ['checkBatteryCable', 'callInstaller'] },
  BMS_OVER_TEMPERATURE: { icon: 'thermometer-high', steps: HOT_BATTERY_STEPS },
  BMS_UNDER_TEMPERATURE: { icon: 'snowflake', steps: ['warmRoom'] },
  BMS_OVER_VOLTAGE: { icon: 'flash-alert', steps: ['stopCharging', 'callInstallerIfRepeated'] },
  BMS_UNDER_VOLTAGE: { icon: 'battery-outline', steps: ['reduceLoad', 'chargeBattery'] },
  BMS_OVER_CURRENT: { icon: 'flash-alert', steps: ['reduceLoad', 'lowerPower'] },
  BMS_CELL_IMBALANCE: {
    icon: 'scale-unbalanced',
    steps: ['chargeFully', 'callInstallerIfRepeated'],
  },
  BMS_CONTACTOR_FAULT: { icon: 'fuse', steps: ['keepAway', 'callInstaller'] },
  SOC_STUCK: { icon: 'battery-unknown', steps: ['checkBatteryCable', 'callInstaller'] },
  TEMPERATURE_LOW: { icon: 'thermometer-low', steps: ['warmRoom'] },
  CHARGE_BLOCKED_COLD: { icon: 'snowflake', steps: ['warmRoom'] },
  TEMPERATURE_LOW_CRITICAL: { icon: 'snowflake', steps: ['warmRoom', 'callInstaller'] },
  TEMPERATURE_HIGH: { icon: 'thermometer-high', steps: ['ventilateBattery', 'lowerPower'] },
  CHARGE_BLOCKED_HOT: { icon: 'thermometer-high', steps: ['ventilateBattery', 'reduceLoad'] },
  TEMPERATURE_HIGH_CRITICAL: { icon: 'thermometer-high', steps: HOT_BATTERY_STEPS },
  CELL_SPREAD_HIGH: { icon: 'thermometer-alert', steps: ['ventilateBattery', 'lowerPower'] },
  CELL_SPREAD_CRITICAL: {
    icon: 'thermometer-alert',
    steps: ['stopCharging', 'leaveIfSmoke', 'callInstaller'],
  },
  TEMPERATURE_FAST_RISE: { icon: 'thermometer-chevron-up', steps: HOT_BATTERY_STEPS },
  TEMPERATURE_SENSOR_LOST: {
    icon: 'thermometer-off',
    steps: ['checkBatteryCable', 'callInstaller'],
  },

  PCS_WARNING: { icon: 'sine-wave', steps: ['checkDisplay', 'callInstallerIfRepeated'] },
  PCS_FAULT: { icon: 'sine-wave', steps: FAULT_STEPS },
  PCS_OVER_TEMPERATURE: { icon: 'thermometer-high', steps: ['reduceLoad', 'ventilateInverter'] },
  PCS_OVERLOAD: { icon: 'speedometer', steps: ['reduceLoad', 'callInstallerIfRepeated'] },
  PCS_FAN_FAULT: { icon: 'fan-alert', steps: ['ventilateInverter', 'callInstaller'] },
  PCS_GROUND_FAULT: { icon: 'flash-alert', steps: ['keepAway', 'callInstaller'] },
  PCS_ARC_FAULT: { icon: 'flash-alert', steps: ['keepAway', 'leaveIfSmoke', 'callInstaller'] },
  PCS_DC_VOLTAGE: { icon: 'current-dc', steps: ['checkBatteryCable', 'callInstaller'] },
  PCS_GRID_UNDER_VOLTAGE: { icon: 'sine-wave', steps: GRID_QUALITY_STEPS },
  PCS_GRID_FREQUENCY: { icon: 'sine-wave', steps: GRID_QUALITY_STEPS },
  PCS_GRID_PHASE: { icon: 'sine-wave', steps: GRID_QUALITY_STEPS },
  PCS_METER_LOST: { icon: 'meter-electric', steps: ['callInstaller'] },
  PCS_PARALLEL_FAULT: { icon: 'link-off', steps: ['reduceLoad', 'callInstaller'] },
  PCS_SHUTDOWN: { icon: 'power', steps: ['confirmShutdown'] },
  BMS_LIMIT_EXCEEDED: { icon: 'speedometer', steps: ['reduceLoad', 'callInstaller'] },
  CHARGE_STALLED: { icon: 'battery-unknown', steps: ['checkDisplay', 'callInstaller'] },
  SETTINGS_CONFLICT: { icon: 'sync-alert', steps: ['disableOtherApp', 'callInstallerIfRepeated'] },
  INVERTER_UNREACHABLE: { icon: 'link-off', steps: ['checkInverterCable', 'restartGateway'] },
  INVERTER_WRITE_FAILED: { icon: 'sync-alert', steps: ['checkDisplay', 'callInstaller'] },
  INVERTER_MISMATCH: { icon: 'help-circle-outline', steps: ['callInstaller'] },
  GATEWAY_STATE_RESET: { icon: 'restore-alert', steps: ['restoreSettings'] },
  SYSTEM_OFFLINE: { icon: 'access-point-off', steps: ['checkRouter'] },
  SYSTEM_ONLINE: { icon: 'access-point-check', steps: [] },

  SLOT_DONE: { icon: 'calendar-check', steps: [] },
  SLOT_SKIPPED: { icon: 'calendar-remove', steps: ['reviewPlan'] },
  SLOT_FAILED: { icon: 'calendar-alert', steps: ['reviewPlan', 'callInstallerIfRepeated'] },

  GRID_LOST: { icon: 'transmission-tower-off', steps: ['reduceLoad'] },
  GRID_RESTORED: { icon: 'transmission-tower', steps: [] },
  OUTAGE_SCHEDULE_CHANGED: { icon: 'calendar-clock', steps: [] },
  OUTAGE_SCHEDULE_WITHDRAWN: { icon: 'calendar-question', steps: ['chargeBattery'] },
  OUTAGE_EMERGENCY: { icon: 'transmission-tower-off', steps: ['chargeBattery'] },
  OUTAGE_GROUPS_CHANGED: { icon: 'map-marker-question', steps: ['confirmGroup'] },

  LOW_SOC: { icon: 'battery-low', steps: ['reduceLoad', 'chargeBattery'] },
};

export const UNKNOWN_ALARM_GUIDE = {
  icon: 'bell-alert',
  steps: ['checkDisplay', 'updateApp', 'callInstallerIfRepeated'],
};

export const SEVERITY_TONES = { info: 'primary', warning: 'warning', critical: 'error' };
export const CRITICAL_ICON = 'alert-octagon';
