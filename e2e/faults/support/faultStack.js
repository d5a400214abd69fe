import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTestSite } from '@komora/backend/__tests__/support/builders.js';
import { startSimulator } from '@komora/dev/simulator/startSimulator.js';
import { createCleanupStack } from '@komora/dev/stack/createCleanupStack.js';
import { getPowerDirection } from '@komora/domain/telemetry';
import { createStateDirectory } from '@komora/gateway/__tests__/support/stateDirectory.js';
import { CHARGE_COMMAND, createOwnerClient } from './ownerClient.js';
import { startRestartableProcess } from './restartableProcess.js';
import { backend, context } from './sharedBackend.js';
import { startUplinkProxy } from './uplinkProxy.js';

const GATEWAY_SCRIPT_PATH = path.join(import.meta.dirname, 'gatewayProcess.js');

function buildGatewayEnvironment({ driver, transport, host, port }) {
  return {
    GATEWAY_DRIVER: driver,
    GATEWAY_TRANSPORT: transport,
    GATEWAY_HOST: host,
    GATEWAY_PORT: port,
    GATEWAY_CONTROL: 'enabled',
    // Shorter than in production, so that a fault and its recovery take seconds.
    GATEWAY_READ_INTERVAL_MS: 100,
    GATEWAY_UPLOAD_INTERVAL_MS: 100,
    GATEWAY_TIMEOUT_MS: 1000,
  };
}

/**
 * Creates a site and starts its gateway as a child process. The simulator and the uplink to the API
 * process run in the test process. Resolves after the first sample.
 */
export async function startFaultStack(testContext, { driver } = {}) {
  const cleanups = createCleanupStack();
  testContext.after(cleanups.run);

  const { site, owner, gateway: gatewayKey } = await createTestSite(context);
  const uplink = await startUplinkProxy(backend.getUrl);
  cleanups.add(uplink.close);
  const simulator = await startSimulator({ driver, state: { fixedLoadKW: 1 } });
  cleanups.add(simulator.close);

  const stateDirectory = createStateDirectory();
  const clockOffsetPath = path.join(stateDirectory, 'clock-offset');
  const setGatewayClockOffset = offsetMs => writeFileSync(clockOffsetPath, String(offsetMs));
  setGatewayClockOffset(0);
  const certificatePath = path.join(stateDirectory, 'uplink.pem');
  writeFileSync(certificatePath, uplink.certificate);
  const gateway = await startRestartableProcess(GATEWAY_SCRIPT_PATH, {
    ...buildGatewayEnvironment(simulator.deviceOptions),
    GATEWAY_BACKEND_URL: uplink.url,
    GATEWAY_KEY: gatewayKey.getToken(),
    GATEWAY_STATE_DIRECTORY: stateDirectory,
    NODE_EXTRA_CA_CERTS: certificatePath,
    CLOCK_OFFSET_FILE: clockOffsetPath,
  });
  cleanups.add(gateway.kill);

  const app = createOwnerClient({ getBackendUrl: backend.getUrl, owner, site });
  await app.waitForTelemetry();
  return {
    app,
    gateway,
    simulator,
    site,
    stateDirectory,
    uplink,
    setGatewayClockOffset,
    getDirection: () => getPowerDirection(simulator.getState().powerKW),
  };
}

/** Starts the stack with a confirmed 3 kW charge, which the result has as `runningAction`. */
export async function startChargingStack(testContext, options) {
  const stack = await startFaultStack(testContext, options);
  await stack.app.runCommand(CHARGE_COMMAND);
  const { runningAction } = await stack.app.waitForTelemetry(({ powerKW }) => powerKW > 0);
  return { ...stack, runningAction };
}
