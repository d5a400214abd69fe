import { setTimeout as delay } from 'node:timers/promises';
import { DeviceError } from '../drivers/DeviceError.js';
import { checkBackend } from './checkBackend.js';
import { reportFailure } from './checkResult.js';
import { evaluateDevice } from './deviceChecks.js';

/** Reads until SOC changes or `watchMs` has passed. */
async function watchSocTrend(driver, firstReading, { watchMs, readIntervalMs }) {
  const powersKW = [firstReading.powerKW];
  let socChangePct = 0;
  for (let elapsedMs = 0; elapsedMs < watchMs && socChangePct === 0; elapsedMs += readIntervalMs) {
    await delay(readIntervalMs);
    const { socPct, powerKW } = await driver.readTelemetry();
    if (socPct !== null && firstReading.socPct !== null) {
      powersKW.push(powerKW);
      socChangePct = socPct - firstReading.socPct;
    }
  }
  const meanPowerKW = powersKW.reduce((sum, powerKW) => sum + powerKW, 0) / powersKW.length;
  return { socChangePct, meanPowerKW };
}

async function observeDevice(driver, { getNowMs, ...watchOptions }) {
  const identity = await driver.identifyDevice();
  if (!identity.matchesFamily) {
    return { identity };
  }
  const reading = await driver.readTelemetry();
  const diagnostics = await driver.readDiagnostics();
  const nowMs = getNowMs();
  const trend = await watchSocTrend(driver, reading, watchOptions);
  return { identity, reading, diagnostics, nowMs, trend };
}

/** Runs the commissioning checks and resolves to `{name, status, message}` for each. */
export async function runChecks(options) {
  const { driver, driverName, clock, watchMs = 0, readIntervalMs = 2000 } = options;
  const { results: backendResults, site, clockOffsetMs } = await checkBackend(options);
  const getNowMs = () => clock.now() + clockOffsetMs;
  try {
    const observation = await observeDevice(driver, { getNowMs, watchMs, readIntervalMs });
    return [...evaluateDevice({ ...observation, driverName, site }), ...backendResults];
  } catch (error) {
    if (error instanceof DeviceError) {
      return [{ name: 'inverter', ...reportFailure(error.message) }, ...backendResults];
    }
    throw error;
  }
}
