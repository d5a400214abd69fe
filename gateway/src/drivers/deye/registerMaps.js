// Zero-based holding register addresses of Deye and Sunsynk low-voltage hybrids. The two families
// use the same addresses for different things. A `slot…` address is the first of six registers.
// Only the addresses under `settings` are ever written.

export const DEVICE_TYPE_ADDRESS = 0;
export const SERIAL_NUMBER_BLOCK = { address: 3, count: 5 };

/** Per-pack data, which only Deye-brand batteries provide. */
export const PACK_REGISTERS = { count: 10002, firstMaxCellTemp: 10043, stride: 38 };

export const THREE_PHASE_MAP = {
  deviceTypes: [5, 0x0500],
  ratedPower: 20,
  clock: 62,
  // The first two blocks are the requests that a real inverter is known to answer.
  telemetryBlocks: [
    { address: 586, count: 6 },
    { address: 514, count: 45 },
    { address: 598, count: 3 },
    { address: 653, count: 15 },
    { address: 210, count: 15 },
    { address: 115, count: 19 },
  ],
  telemetry: {
    batteryTemp: 586,
    batteryVoltage: 587,
    soc: 588,
    batteryPower: 590,
    batteryCurrent: 591,
    heatSinkTemp: 541,
    gridRelay: 552,
    warnings: 553,
    faults: 555,
    gridVoltages: [598, 599, 600],
    loadPower: 653,
    generatorPower: 667,
    bmsChargeLimit: 212,
    bmsDischargeLimit: 213,
    bmsVoltage: 215,
    // Positive while charging. The sign of the single-phase equivalent is not documented.
    bmsCurrent: 216,
    bmsTemp: 217,
    bmsAlarm: 220,
    bmsFault: 221,
    soh: 224,
    shutdownSoc: 115,
    generatorPortMode: 133,
  },
  isGridRelayClosed: value => (value & (1 << 2)) !== 0,
  batterySettings: { maxChargeCurrent: 108, controlBasis: 111, lowSoc: 117 },
  settings: {
    gridChargeCurrent: 128,
    gridChargeEnable: 130,
    workMode: 142,
    solarExportEnable: 145,
    timeOfUseEnable: 146,
    slotStart: 148,
    slotPower: 154,
    slotSoc: 166,
    slotFlags: 172,
  },
  slotExportFlag: 1 << 5,
};

export const SINGLE_PHASE_MAP = {
  deviceTypes: [3, 0x0300],
  ratedPower: 16,
  clock: 22,
  telemetryBlocks: [
    { address: 178, count: 20 },
    { address: 91, count: 16 },
    { address: 150, count: 17 },
    { address: 54, count: 1 },
    { address: 312, count: 12 },
    { address: 217, count: 19 },
  ],
  telemetry: {
    scaleSelector: 54,
    batteryTemp: 182,
    batteryVoltage: 183,
    soc: 184,
    batteryPower: 190,
    batteryCurrent: 191,
    heatSinkTemp: 91,
    gridRelay: 194,
    warnings: 101,
    faults: 103,
    gridVoltages: [150],
    loadPower: 178,
    generatorPower: 166,
    bmsChargeLimit: 314,
    bmsDischargeLimit: 315,
    bmsVoltage: 317,
    bmsTemp: 319,
    bmsAlarm: 322,
    bmsFault: 323,
    soh: 197,
    shutdownSoc: 217,
    generatorPortMode: 235,
  },
  isGridRelayClosed: value => value === 1,
  batterySettings: { maxChargeCurrent: 210, controlBasis: 213, lowSoc: 219 },
  settings: {
    gridChargeCurrent: 230,
    gridChargeEnable: 232,
    workMode: 244,
    solarExportEnable: 247,
    timeOfUseEnable: 248,
    slotStart: 250,
    slotPower: 256,
    slotSoc: 268,
    slotFlags: 274,
  },
  slotExportFlag: 1 << 6,
};
