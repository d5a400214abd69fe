import { startSimulator } from '@komora/dev/simulator/startSimulator.js';
import { MINUTE_MS } from '@komora/domain/time';
import { createTestDriver } from './testDriver.js';

// 12:02 in Kyiv.
export const START_MS = Date.parse('2026-01-15T10:02:00Z');
export const LOAD_KW = 1;

/** Returns a 3 kW, 30-minute target with limits of 20 % and 90 %. */
export function buildDriverTarget(action, overrides) {
  return {
    action,
    powerKW: action === 'charge' || action === 'discharge' ? 3 : null,
    socMin: 20,
    socMax: 90,
    endsAtMs: action === 'selfConsumption' ? null : START_MS + 30 * MINUTE_MS,
    ...overrides,
  };
}

/** Connects a driver to a simulator on a stopped clock, and closes both after the test. */
export async function startSimulatedDevice(testContext, options = {}) {
  const { driver: driverName, transport, state, driverOptions, startMs = START_MS } = options;
  let nowMs = startMs;
  const clock = { now: () => nowMs, advance: durationMs => (nowMs += durationMs) };
  const simulator = await startSimulator({
    driver: driverName,
    transport,
    clock,
    state: { fixedLoadKW: LOAD_KW, ...state },
  });
  const driver = createTestDriver(simulator, driverOptions);
  testContext.after(() => driver.close().then(simulator.close));

  const site = { maxPowerKW: 5, exportAllowed: true, ...options.site };
  let savedSettings;
  return {
    clock,
    simulator,
    driver,
    overrideRegisters: overrides => simulator.setRegisterFaults({ overrides }),
    getPowerKW: () => Math.round(simulator.getState().powerKW * 10) / 10 + 0,
    restoreSettings: () => driver.restoreSettings(savedSettings),
    /** Runs one control cycle; the first one saves the settings, as the gateway does. */
    async applyTarget(target, context) {
      savedSettings ??= await driver.readSettings();
      const reading = await driver.readTelemetry();
      return driver.applyTarget(target, { reading, savedSettings, site, nowMs, ...context });
    },
  };
}
