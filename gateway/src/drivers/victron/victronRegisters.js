// Addresses from Victron's Modbus TCP register list. They are unique across units.

export const SYSTEM_UNIT_ID = 100;

export const SYSTEM_REGISTERS = {
  serialNumber: 800,
  acSolarPower: 808,
  loadPower: 817,
  activeInput: 826,
  batteryVoltage: 840,
  batteryCurrent: 841,
  batteryPower: 842,
  soc: 843,
  batteryLifeState: 2900,
  minimumSoc: 2901,
  essMode: 2902,
  dynamicEssMode: 5423,
};

export const BATTERY_REGISTERS = {
  temperature: 262,
  soh: 304,
  chargeVoltageLimit: 305,
  chargeLimit: 307,
  dischargeLimit: 308,
  minCellTemp: 318,
  maxCellTemp: 319,
};

export const VEBUS_REGISTERS = {
  outputPower: 23,
  phaseCount: 28,
  state: 31,
  errorCode: 32,
  setpoints: [37, 40, 41],
};

/** Returns the blocks of one reading. A single unmapped address fails its whole block. */
export function listTelemetryBlocks({ batteryUnitId, vebusUnitId }) {
  return [
    { unitId: SYSTEM_UNIT_ID, address: 840, count: 4 },
    { unitId: SYSTEM_UNIT_ID, address: 817, count: 10 },
    { unitId: batteryUnitId, address: 262, count: 18 },
    { unitId: batteryUnitId, address: 304, count: 5 },
    { unitId: batteryUnitId, address: 318, count: 9 },
    // The most recently added alarms have their own block, in case the firmware lacks them.
    { unitId: batteryUnitId, address: 327, count: 3 },
    { unitId: vebusUnitId, address: 31, count: 30 },
  ];
}
