import { SECOND_MS } from '@komora/domain/time';
import { packBytes, toRegisterBlock } from './registerEncoding.js';
import { EXCEPTION_CODES, ModbusException } from './startModbusServer.js';

const UNIT_IDS = { system: 100, battery: 225, vebus: 227 };
const PORTAL_ID = '02000000c0de';
const SETPOINT_TIMEOUT_MS = 60 * SECOND_MS;
const SETPOINT_ADDRESSES = [37, 40, 41];
const MINIMUM_SOC_ADDRESS = 2901;
const ESS_MODE_ADDRESS = 2902;
const EXTERNAL_CONTROL_MODE = 3;
const RECHARGE_MARGIN_PCT = 5;

function getUnitId(address) {
  if (address < 256) {
    return UNIT_IDS.vebus;
  }
  return address < 800 ? UNIT_IDS.battery : UNIT_IDS.system;
}

function encodeActiveInput({ gridOnline, generatorActive }) {
  if (generatorActive) {
    return 2;
  }
  return gridOnline ? 1 : 240;
}

function encodeMeasurements({ state, reading }, phaseCount) {
  const encodeTemperature = tempC => (tempC ?? 0) * 10;
  const encodeLimit = powerKW => Math.ceil((powerKW * 10000) / reading.voltageV);
  const phaseLoadW = (reading.loadPowerKW * 1000) / phaseCount;
  return {
    ...toRegisterBlock(23, Array(phaseCount).fill(phaseLoadW / 10)),
    28: phaseCount,
    ...toRegisterBlock(31, state.inverterFault ? [2, 17] : [3, 0]),
    262: encodeTemperature(reading.tempC),
    ...toRegisterBlock(304, [reading.sohPct * 10, 560]),
    ...toRegisterBlock(307, [reading.chargeLimitKW, reading.dischargeLimitKW].map(encodeLimit)),
    ...toRegisterBlock(318, [reading.cellTempMinC, reading.cellTempMaxC].map(encodeTemperature)),
    323: state.bmsFault ? 2 : 0,
    ...toRegisterBlock(800, packBytes(PORTAL_ID)),
    ...toRegisterBlock(817, Array(phaseCount).fill(phaseLoadW)),
    826: encodeActiveInput(state),
    840: reading.voltageV * 10,
    841: reading.currentA * 10,
    842: reading.powerKW * 1000,
    843: reading.socPct,
  };
}

/** Returns the behaviour of a Cerbo GX with ESS, a CAN battery and all loads on the AC output. */
export function createVictronSystem({ phaseCount = 1 }) {
  const settings = {
    2900: 10,
    [MINIMUM_SOC_ADDRESS]: 300,
    [ESS_MODE_ADDRESS]: 1,
    5423: 0,
    ...Object.fromEntries(SETPOINT_ADDRESSES.map(address => [address, 0])),
  };
  let setpointWrittenAtMs = -Infinity;
  let isRecharging = false;

  function selectAutomaticTarget({ socPct, maxPowerKW }) {
    const socMin = settings[MINIMUM_SOC_ADDRESS] / 10;
    isRecharging = socPct < socMin - (isRecharging ? 0 : RECHARGE_MARGIN_PCT);
    return isRecharging
      ? { action: 'charge', powerKW: maxPowerKW, socMax: socMin }
      : { action: 'selfConsumption', socMin };
  }

  function selectTarget({ state, loadPowerKW, nowMs }) {
    if (settings[ESS_MODE_ADDRESS] !== EXTERNAL_CONTROL_MODE) {
      return selectAutomaticTarget(state);
    }
    // Without a fresh setpoint the inverter goes to pass-through.
    if (nowMs - setpointWrittenAtMs >= SETPOINT_TIMEOUT_MS) {
      return { action: 'idle' };
    }
    const setpointsW = Int16Array.from(SETPOINT_ADDRESSES, address => settings[address]);
    const powerKW = setpointsW.reduce((sum, powerW) => sum + powerW) / 1000 - loadPowerKW;
    // External control ignores the minimum SOC.
    return powerKW > 0
      ? { action: 'charge', powerKW, socMax: 100 }
      : { action: 'discharge', powerKW: -powerKW, socMin: 0, exportAllowed: true };
  }

  function writeRegister({ address, value, nowMs }) {
    if (!(address in settings)) {
      throw new ModbusException(EXCEPTION_CODES.illegalAddress);
    }
    settings[address] = value;
    if (SETPOINT_ADDRESSES.includes(address)) {
      setpointWrittenAtMs = nowMs;
    }
  }

  return {
    selectTarget,
    getRegisters: snapshot => ({ ...settings, ...encodeMeasurements(snapshot, phaseCount) }),
    getUnitId,
    isPersistent: address => !SETPOINT_ADDRESSES.includes(address),
    writeRegister,
  };
}
