import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { createGatewayKey } from '@komora/backend/src/services/gatewayKeyService.js';
import { getLatestTelemetry } from '@komora/backend/src/services/telemetryService.js';
import { createDriver } from '@komora/gateway/src/drivers/createDriver.js';
import { startGateway } from '@komora/gateway/src/startGateway.js';
import { startSimulator } from '../simulator/startSimulator.js';

const FIRST_SAMPLE_TIMEOUT_MS = 30_000;

async function waitForNewSample(context, { siteId, ts: previousTs }) {
  const deadlineMs = performance.now() + FIRST_SAMPLE_TIMEOUT_MS;
  while ((await getLatestTelemetry(context, { siteId })).ts === previousTs) {
    if (performance.now() > deadlineMs) {
      throw new Error(`Site ${siteId} sent no sample within ${FIRST_SAMPLE_TIMEOUT_MS} ms`);
    }
    await delay(25);
  }
}

/** Starts the simulator of `site` and a real gateway that controls it, and awaits its first sample. */
export async function startSimulatedSite(context, options) {
  const { site, simulatorOptions, stateOverrides, gatewayOptions, stateDirectory, cleanups } =
    options;
  const { clock } = context;
  const { capacityKWh, maxPowerKW, timezone } = site;
  // The battery continues from the last stored sample, so the history has no jump.
  const latestTelemetry = await getLatestTelemetry(context, { siteId: site.id });
  const socPct = latestTelemetry.socPct ?? simulatorOptions.state.socPct;
  const simulator = await startSimulator({
    ...simulatorOptions,
    clock,
    state: {
      capacityKWh,
      maxPowerKW,
      timezone,
      ...simulatorOptions.state,
      socPct,
      ...stateOverrides,
    },
  });
  cleanups.add(simulator.close);

  const { key: gatewayKey } = await createGatewayKey(context, { siteId: site.id });
  const gateway = await startGateway({
    driver: createDriver(simulator.deviceOptions),
    gatewayKey,
    stateDirectory: path.join(stateDirectory, site.id),
    controlEnabled: true,
    clock,
    logger: context.logger.child({ gateway: site.name }),
    ...gatewayOptions,
  });
  cleanups.add(gateway.stop);
  await waitForNewSample(context, latestTelemetry);
  return { site, simulator, gatewayKey };
}
