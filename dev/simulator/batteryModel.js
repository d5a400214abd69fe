import { ONE_WAY_EFFICIENCY } from '@komora/domain/energy';
import { HOUR_MS } from '@komora/domain/time';

// Open-circuit voltage of 16 LFP cells in series, as [socPct, voltageV].
const VOLTAGE_CURVE = [
  [0, 46],
  [10, 50.6],
  [20, 51.4],
  [50, 52.4],
  [90, 53.4],
  [100, 55.2],
];
const INTERNAL_RESISTANCE_OHM = 0.01;
const THERMAL_TIME_CONSTANT_MS = 2 * HOUR_MS;
const FULL_POWER_CELL_HEATING_C = 12;
const FULL_POWER_HEAT_SINK_HEATING_C = 25;
const IDLE_HEAT_SINK_HEATING_C = 12;

/** Returns the state of a 10 kWh, 5 kW battery at rest, with `overrides` applied. */
export function createBatteryState(overrides = {}) {
  return {
    capacityKWh: 10,
    maxPowerKW: 5,
    cutoffSocPct: 10,
    sohPct: 98,
    socPct: 50,
    powerKW: 0,
    loadPowerKW: 0,
    solarPowerKW: 0,
    gridOnline: true,
    generatorActive: false,
    tempC: 22,
    ambientC: 21,
    cellSpreadC: 1.6,
    temperatureSensorFailed: false,
    bmsFault: false,
    inverterFault: false,
    ...overrides,
  };
}

function clampValue(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

function getOpenCircuitVoltageV(socPct) {
  const upperIndex = VOLTAGE_CURVE.findIndex(([pointPct]) => pointPct > 0 && pointPct >= socPct);
  const [lowerPct, lowerV] = VOLTAGE_CURVE[upperIndex - 1];
  const [upperPct, upperV] = VOLTAGE_CURVE[upperIndex];
  return lowerV + ((upperV - lowerV) * (socPct - lowerPct)) / (upperPct - lowerPct);
}

// Like a real BMS, this one trips later than Komora's own temperature limits.
function getChargeLimitKW({ bmsFault, tempC, socPct, maxPowerKW }) {
  if (bmsFault || tempC <= -5 || tempC >= 55 || socPct >= 100) {
    return 0;
  }
  return tempC < 5 || tempC >= 50 ? maxPowerKW / 2 : maxPowerKW;
}

function getDischargeLimitKW({ bmsFault, tempC, maxPowerKW }) {
  return bmsFault || tempC <= -25 || tempC >= 60 ? 0 : maxPowerKW;
}

/** Returns the power that the inverter requests and the SOC at which that flow stops. */
function selectFlow(state, target, loadPowerKW) {
  const surplusKW = state.solarPowerKW - loadPowerKW;
  const followLoad = (floorSocPct, limitKW = Infinity) =>
    surplusKW > 0
      ? { powerKW: surplusKW, stopSocPct: 100 }
      : { powerKW: Math.max(surplusKW, -limitKW), stopSocPct: floorSocPct };
  const holdFlow = followLoad(100);

  if (!state.gridOnline) {
    return state.generatorActive ? holdFlow : followLoad(state.cutoffSocPct);
  }
  const floorSocPct = Math.max(target.socMin ?? 0, state.cutoffSocPct);
  switch (target.action) {
    case 'charge':
      return state.socPct < target.socMax
        ? { powerKW: Math.max(target.powerKW, surplusKW), stopSocPct: target.socMax }
        : holdFlow;
    case 'discharge':
      return target.exportAllowed
        ? { powerKW: -target.powerKW, stopSocPct: floorSocPct }
        : followLoad(floorSocPct, target.powerKW);
    case 'idle':
      return holdFlow;
    default:
      return followLoad(floorSocPct);
  }
}

function integrateSoc(state, { powerKW, stopSocPct }, elapsedMs) {
  const storedKW = powerKW > 0 ? powerKW * ONE_WAY_EFFICIENCY : powerKW / ONE_WAY_EFFICIENCY;
  const socPct = state.socPct + (100 * storedKW * (elapsedMs / HOUR_MS)) / state.capacityKWh;
  const boundedSocPct =
    powerKW > 0
      ? clampValue(stopSocPct, state.socPct, socPct)
      : clampValue(stopSocPct, socPct, state.socPct);
  const isFlowing = (stopSocPct - boundedSocPct) * powerKW > 0;
  return { socPct: boundedSocPct, powerKW: isFlowing ? powerKW : 0 };
}

/**
 * Returns the state after `elapsedMs` at a constant load. `target` is `{action, powerKW, socMin,
 * socMax, exportAllowed}`; without the grid it is ignored and the battery supplies the load.
 */
export function stepBattery(state, { target, loadPowerKW, elapsedMs }) {
  const flow = selectFlow(state, target, loadPowerKW);
  const limitedPowerKW = state.inverterFault
    ? 0
    : clampValue(flow.powerKW, -getDischargeLimitKW(state), getChargeLimitKW(state));
  const { socPct, powerKW } = integrateSoc(state, { ...flow, powerKW: limitedPowerKW }, elapsedMs);

  const steadyStateC =
    state.ambientC + FULL_POWER_CELL_HEATING_C * (powerKW / state.maxPowerKW) ** 2;
  const decay = Math.exp(-elapsedMs / THERMAL_TIME_CONSTANT_MS);
  const tempC = steadyStateC + (state.tempC - steadyStateC) * decay;
  return { ...state, socPct, powerKW, loadPowerKW, tempC };
}

/** Returns the unrounded sensor readings of `state`, with the field names of a sample. */
export function readBattery(state) {
  const { socPct, powerKW, loadPowerKW, gridOnline, cutoffSocPct, sohPct } = state;
  const openCircuitV = getOpenCircuitVoltageV(socPct);
  const voltageV = openCircuitV + ((powerKW * 1000) / openCircuitV) * INTERNAL_RESISTANCE_OHM;
  const readCellSensor = offsetC => (state.temperatureSensorFailed ? null : state.tempC + offsetC);
  const powerShare = Math.abs(powerKW) / state.maxPowerKW;
  return {
    socPct,
    voltageV,
    currentA: (powerKW * 1000) / voltageV,
    powerKW,
    loadPowerKW,
    gridOnline,
    cutoffSocPct,
    sohPct,
    tempC: readCellSensor(0),
    cellTempMinC: readCellSensor(-state.cellSpreadC / 2),
    cellTempMaxC: readCellSensor(state.cellSpreadC / 2),
    inverterTempC:
      state.ambientC + IDLE_HEAT_SINK_HEATING_C + FULL_POWER_HEAT_SINK_HEATING_C * powerShare,
    chargeLimitKW: getChargeLimitKW(state),
    dischargeLimitKW: getDischargeLimitKW(state),
  };
}
