import { readBattery } from './batteryModel.js';
import { packBytes, toRegisterBlock } from './registerEncoding.js';

const UNIT_ID = 1;
const SERIAL_NUMBER = 'SIM0000001';
const SLOT_INDEXES = [0, 1, 2, 3, 4, 5];
// Sunday first, as dayjs counts.
const WEEKDAY_FLAGS = [0x80, 0x02, 0x04, 0x08, 0x10, 0x20, 0x40];
const EXPORT_FIRST_MODE = 0;
const AUXILIARY_SUPPLY_FAULT_WORD = 1 << 9;
const BMS_FAULT_WORD = 0x0004;

function encodeTemperature(tempC) {
  return tempC === null ? 0 : 1000 + tempC * 10;
}

function encodeBmsBlock(state, reading) {
  const toCurrentA = powerKW => (powerKW * 1000) / reading.voltageV;
  const voltageLimits = [5600, 4600];
  const currentLimits = [reading.chargeLimitKW, reading.dischargeLimitKW].map(toCurrentA);
  return [
    ...voltageLimits,
    ...currentLimits.map(Math.ceil),
    reading.socPct,
    reading.voltageV * 100,
    reading.currentA,
    encodeTemperature(reading.tempC),
    ...currentLimits,
    0,
    state.bmsFault ? BMS_FAULT_WORD : 0,
  ];
}

function encodeMeasurements({ state, reading, wallClock }) {
  const ratedPower = state.maxPowerKW * 10000;
  return {
    ratedPower: [ratedPower % 0x10000, Math.floor(ratedPower / 0x10000)],
    clock: packBytes(wallClock.format('YY M D H m s').split(' ').map(Number)),
    soc: reading.socPct,
    soh: reading.sohPct,
    shutdownSoc: reading.cutoffSocPct,
    batteryTemp: encodeTemperature(reading.tempC),
    batteryVoltage: reading.voltageV * 100,
    // Deye counts discharge as positive.
    batteryPower: -reading.powerKW * 1000,
    batteryCurrent: -reading.currentA * 100,
    heatSinkTemp: encodeTemperature(reading.inverterTempC),
    isGridRelayClosed: state.gridOnline && !state.inverterFault,
    gridVoltage: state.gridOnline ? 2300 : 0,
    loadPower: reading.loadPowerKW * 1000,
    generatorPower: state.generatorActive ? reading.loadPowerKW * 1000 : 0,
    faults: [state.inverterFault ? AUXILIARY_SUPPLY_FAULT_WORD : 0],
    bms: encodeBmsBlock(state, reading),
  };
}

/** Returns the behaviour of a Deye hybrid with a Deye battery, for one register `layout`. */
export function createDeyeInverter(layout, { maxPowerKW, cutoffSocPct }) {
  const addresses = layout.settings;
  const fillSlots = (address, value) => toRegisterBlock(address, Array(6).fill(value));
  const settings = {
    [addresses.maxChargeCurrent]: maxPowerKW * 24,
    [addresses.controlBasis]: 1,
    [addresses.lowSoc]: cutoffSocPct,
    [addresses.gridChargeCurrent]: 40,
    [addresses.gridChargeEnable]: 1,
    [addresses.workMode]: 2,
    [addresses.exportLimit]: maxPowerKW * 1000,
    [addresses.timeOfUseEnable]: 0x00ff,
    ...toRegisterBlock(addresses.slotStart, [100, 500, 900, 1300, 1700, 2100]),
    ...fillSlots(addresses.slotPower, maxPowerKW * 1000),
    ...fillSlots(addresses.slotSoc, 30),
    ...fillSlots(addresses.slotFlags, 0),
  };

  function getActiveSlot(wallClock) {
    const requiredFlags = 1 | WEEKDAY_FLAGS[wallClock.day()];
    // With the table off, the inverter keeps the battery full for backup.
    if ((settings[addresses.timeOfUseEnable] & requiredFlags) !== requiredFlags) {
      return { socPct: 100, powerKW: 0, chargesFromGrid: true };
    }
    const hhmm = wallClock.hour() * 100 + wallClock.minute();
    // The last slot runs past midnight until the first one starts.
    const index = SLOT_INDEXES.findLast(slot => settings[addresses.slotStart + slot] <= hhmm) ?? 5;
    return {
      socPct: settings[addresses.slotSoc + index] & 0xff,
      powerKW: settings[addresses.slotPower + index] / 1000,
      chargesFromGrid: (settings[addresses.slotFlags + index] & 1) === 1,
    };
  }

  function selectTarget({ state, loadPowerKW, wallClock }) {
    const slot = getActiveSlot(wallClock);
    const mayCharge = slot.chargesFromGrid && settings[addresses.gridChargeEnable] === 1;
    if (mayCharge && state.socPct < slot.socPct) {
      const powerKW = (settings[addresses.gridChargeCurrent] * readBattery(state).voltageV) / 1000;
      return { action: 'charge', powerKW, socMax: slot.socPct };
    }
    const exportLimitKW = settings[addresses.exportLimit] / 1000;
    return {
      action: 'discharge',
      powerKW: Math.min(slot.powerKW, loadPowerKW + exportLimitKW),
      socMin: slot.socPct,
      exportAllowed: settings[addresses.workMode] === EXPORT_FIRST_MODE,
    };
  }

  function getRegisters(snapshot) {
    const { cellTempMaxC, cellTempMinC } = snapshot.reading;
    return {
      ...settings,
      0: layout.deviceType,
      ...toRegisterBlock(3, packBytes(SERIAL_NUMBER)),
      ...layout.mapMeasurements(encodeMeasurements(snapshot)),
      10002: 1,
      ...toRegisterBlock(10043, [cellTempMaxC, cellTempMinC].map(encodeTemperature)),
    };
  }

  return {
    selectTarget,
    getRegisters,
    getUnitId: () => UNIT_ID,
    isPersistent: () => true,
    writeRegister({ address, value }) {
      settings[address] = value;
    },
  };
}
