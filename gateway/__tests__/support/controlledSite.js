import { startSimulator } from '@komora/dev/simulator/startSimulator.js';
import { getPowerDirection } from '@komora/domain/telemetry';
import { MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import { openSiteController } from '../../src/control/siteController.js';
import { buildCommand, buildConfig, SILENT_LOGGER, START_MS } from './controlBuilders.js';
import { createManualClock } from './manualClock.js';
import { createStateDirectory } from './stateDirectory.js';
import { createTestDriver } from './testDriver.js';

/**
 * Connects a site controller to a simulator through a real driver, without a backend. Time passes
 * only in `runCycleAfter` and in `runMinutes`.
 */
export async function startControlledSite(testContext, options = {}) {
  const { driver: driverName, battery, config, driverOptions } = options;
  const clock = createManualClock(START_MS);
  const stateDirectory = createStateDirectory();
  const simulator = await startSimulator({
    driver: driverName,
    // The inverter is not affected by a step of the gateway's system clock.
    clock: { now: () => START_MS + clock.monotonicNow() },
    state: { fixedLoadKW: 1, ...battery },
  });
  let driver;
  let controller;

  async function openController({ controlEnabled = true }) {
    driver = createTestDriver(simulator, driverOptions);
    const logger = SILENT_LOGGER;
    controller = await openSiteController({
      driver,
      stateDirectory,
      controlEnabled,
      clock,
      logger,
    });
    await controller.applyConfig(buildConfig(config));
  }

  await openController(options);
  testContext.after(() => Promise.all([driver.close(), simulator.close()]));
  const originalSettings = driverOptions ? null : await driver.readSettings();
  await controller.runCycle();

  return {
    clock,
    simulator,
    stateDirectory,
    originalSettings,
    readSettings: () => driver.readSettings(),
    runCycle: () => controller.runCycle(),
    listOutbox: queueName => controller.store.listOutbox(queueName),
    listAlarmCodes: () => controller.store.listOutbox('alarms').map(alarm => alarm.code),
    getDirection: () => getPowerDirection(simulator.getState().powerKW),
    stopController: () => controller.close(),

    /** Runs one cycle per `stepMs` and resolves to the samples. */
    async runMinutes(minuteCount, stepMs = 30 * SECOND_MS) {
      const samples = [];
      for (let elapsedMs = 0; elapsedMs < minuteCount * MINUTE_MS; elapsedMs += stepMs) {
        clock.advanceTime(stepMs);
        samples.push(await controller.runCycle());
      }
      return samples;
    },

    /** Runs a single cycle `minuteCount` minutes later and resolves to its sample. */
    runCycleAfter(minuteCount) {
      clock.advanceTime(minuteCount * MINUTE_MS);
      return controller.runCycle();
    },

    /** Resolves to the command's `{status, reason}` and the `sample` of its cycle. */
    async sendCommand(fields) {
      const sample = await controller.runCycle(buildCommand(fields, clock.now()));
      return { ...controller.store.listOutbox('commandResults').at(-1), sample };
    },

    /** Starts a controller from the stored state. Without `stopController`, this is a crash. */
    async restartController(restartOptions = {}) {
      await driver.close();
      await openController(restartOptions);
      return controller.runCycle();
    },
  };
}
