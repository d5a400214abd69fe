import { createDeviceControl } from './deviceControl.js';
import { createDeyeDevice } from './deye/createDeyeDevice.js';
import { SINGLE_PHASE_MAP, THREE_PHASE_MAP } from './deye/registerMaps.js';
import { createModbusConnection } from './modbus/modbusConnection.js';
import { mergeAlarms } from './readings.js';
import { createVictronDevice } from './victron/createVictronDevice.js';

const DEVICE_FACTORIES = {
  'deye-three-phase': options => createDeyeDevice(THREE_PHASE_MAP, options),
  'deye-single-phase': options => createDeyeDevice(SINGLE_PHASE_MAP, options),
  'victron-gx': createVictronDevice,
};

export const DRIVER_NAMES = Object.keys(DEVICE_FACTORIES);

export const DEFAULT_DEVICE_OPTIONS = {
  transport: 'tcp',
  port: 502,
  baudRate: 9600,
  timeoutMs: 3000,
  batteryUnitId: 225,
  temperatureOffset: 1000,
  // Deye inverters lose writes that follow each other more closely.
  writeGapMs: 50,
  readBackRetryDelayMs: 150,
};

/** Returns the driver that `deviceOptions.driver` names. docs/inverters.md has its interface. */
export function createDriver(deviceOptions) {
  const options = { ...DEFAULT_DEVICE_OPTIONS, ...deviceOptions };
  if (!DRIVER_NAMES.includes(options.driver)) {
    throw new Error(`driver must be one of ${DRIVER_NAMES.join(', ')}, received ${options.driver}`);
  }
  const connection = createModbusConnection(options);
  const device = DEVICE_FACTORIES[options.driver]({ ...options, connection });
  const lastAlarmGroups = {};

  async function readTelemetry() {
    const { alarmGroups, ...reading } = await device.readTelemetry();
    // An alarm has not cleared merely because its registers could not be read.
    for (const [groupName, alarms] of Object.entries(alarmGroups)) {
      lastAlarmGroups[groupName] = alarms ?? lastAlarmGroups[groupName] ?? [];
    }
    return { ...reading, alarms: mergeAlarms(Object.values(lastAlarmGroups).flat()) };
  }

  return {
    identifyDevice: device.identifyDevice,
    readTelemetry,
    readDiagnostics: device.readDiagnostics,
    ...createDeviceControl(device, options.driver),
    close: connection.close,
  };
}
