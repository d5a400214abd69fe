import { SECOND_MS } from '@komora/domain/time';
import pino from 'pino';
import { openSiteController } from './control/siteController.js';
import { waitUnlessAborted } from './duration.js';
import { openSampleBuffer } from './storage/sampleBuffer.js';
import { systemClock } from './systemClock.js';
import { createBackendConnection } from './uplink/backendConnection.js';
import { repeatWithBackoff } from './uplink/backoff.js';
import { createSampleSchedule } from './uplink/sampleSchedule.js';
import { createUpdatePoller } from './uplink/updatePoller.js';
import { createUploader } from './uplink/uploader.js';

export const DEFAULT_READ_INTERVAL_MS = 2 * SECOND_MS;
export const DEFAULT_UPLOAD_INTERVAL_MS = 5 * SECOND_MS;
const STARTUP_SYNC_TIMEOUT_MS = 3 * SECOND_MS;

/**
 * Starts the control loop and the uplink of one site, and resolves after the first cycle. `stop()`
 * restores the inverter's settings and closes `driver`; it resolves to false if the restore failed.
 */
export async function startGateway({
  driver,
  backendUrl,
  gatewayKey,
  stateDirectory,
  controlEnabled = false,
  clock: localClock = systemClock,
  logger = pino({ level: 'silent' }),
  readIntervalMs = DEFAULT_READ_INTERVAL_MS,
  uploadIntervalMs = DEFAULT_UPLOAD_INTERVAL_MS,
}) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const connection = createBackendConnection({ backendUrl, gatewayKey, signal });
  const controller = await openSiteController({
    driver,
    stateDirectory,
    controlEnabled,
    clock: localClock,
    logger,
  });
  const { clock, store } = controller;
  const sampleBuffer = openSampleBuffer({ stateDirectory, logger });
  const uploader = createUploader({ connection, store, sampleBuffer, signal, logger });
  const isSampleDue = createSampleSchedule({ clock, uploadIntervalMs });

  async function runCycle(command) {
    const sample = await controller.runCycle(command);
    // A sample with an unreliable timestamp would corrupt the history.
    const isDue = sample !== null && clock.isReliable() && isSampleDue(sample, store.getState());
    uploader.requestUpload(isDue ? sample : null);
  }

  async function runControlLoop() {
    while (await waitUnlessAborted(readIntervalMs, signal)) {
      await runCycle().catch(error => logger.error({ err: error }, 'Control cycle failed'));
    }
  }

  const poller = createUpdatePoller({
    connection,
    clock,
    onConfig: controller.applyConfig,
    async onCommand(command) {
      await runCycle(command);
      await uploader.flushCurrentData();
      // The command's own sample was read before the write; this one shows the battery's response.
      await runCycle();
    },
  });

  // The first cycle should use the server's time and config, but must not depend on them.
  await poller
    .synchronizeConfig(STARTUP_SYNC_TIMEOUT_MS)
    .catch(error => logger.warn({ err: error }, 'Starting without the backend'));
  if (controlEnabled && store.getState().config?.site.gridImportLimitKW === null) {
    logger.warn('The site has no gridImportLimitKW, so charging can trip the main breaker');
  }
  await runCycle();
  const loops = [
    runControlLoop(),
    repeatWithBackoff(poller.receiveUpdates, { signal, logger }),
    repeatWithBackoff(uploader.uploadPendingData, { signal, logger }),
  ];

  async function stopGateway() {
    abortController.abort();
    await Promise.all(loops);
    uploader.bufferLiveSample();
    try {
      await controller.close();
      return true;
    } catch (error) {
      logger.error({ err: error }, 'Could not restore the inverter settings and save the state');
      return false;
    }
  }

  let stopResult;
  return { stop: () => (stopResult ??= stopGateway()) };
}
