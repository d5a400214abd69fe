import { KYIV_TIME_ZONE, SECOND_MS, toWallClock } from '@komora/domain/time';
import { createBatteryState, readBattery, stepBattery } from './batteryModel.js';
import { getHouseholdLoadKW } from './householdLoad.js';

const MAX_STEP_MS = 10 * SECOND_MS;

/** Returns the battery model's state plus the inputs that only a running simulation has. */
export function createSimulationState(overrides) {
  return createBatteryState({
    // null follows the household profile, multiplied by loadScale.
    fixedLoadKW: null,
    loadScale: 1,
    // A number is reported as the SOC whatever the battery holds.
    stuckSocPct: null,
    deviceClockOffsetMs: 0,
    timezone: KYIV_TIME_ZONE,
    ...overrides,
  });
}

/** Runs the battery under the control of `inverter`. It has no timer: each call catches up. */
export function createSimulation({ inverter, initialState, clock }) {
  let state = initialState;
  let simulatedMs = clock.now();

  function getWallClock() {
    return toWallClock(simulatedMs + state.deviceClockOffsetMs, state.timezone);
  }

  function runStep(elapsedMs) {
    const loadPowerKW =
      state.fixedLoadKW ?? state.loadScale * getHouseholdLoadKW(simulatedMs, state.timezone);
    const inputs = { state, loadPowerKW, wallClock: getWallClock(), nowMs: simulatedMs };
    state = stepBattery(state, { target: inverter.selectTarget(inputs), loadPowerKW, elapsedMs });
    simulatedMs += elapsedMs;
  }

  function takeSnapshot() {
    const nowMs = clock.now();
    while (simulatedMs < nowMs) {
      runStep(Math.min(nowMs - simulatedMs, MAX_STEP_MS));
    }
    simulatedMs = nowMs;
    // A step of no duration makes the power reflect the latest settings.
    runStep(0);
    const reading = { ...readBattery(state), socPct: state.stuckSocPct ?? state.socPct };
    return { state, reading, wallClock: getWallClock(), nowMs };
  }

  function setState(changes) {
    const unknownKey = Object.keys(changes).find(key => !(key in state));
    if (unknownKey) {
      throw new Error(`The simulation state has no field ${unknownKey}`);
    }
    state = { ...takeSnapshot().state, ...changes };
  }

  return { takeSnapshot, setState };
}
