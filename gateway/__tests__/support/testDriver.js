import { createDriver } from '../../src/drivers/createDriver.js';

/** Connects a driver to `simulator`, without the delays that a real inverter needs. */
export function createTestDriver(simulator, options) {
  return createDriver({
    ...simulator.deviceOptions,
    writeGapMs: 0,
    readBackRetryDelayMs: 0,
    ...options,
  });
}
