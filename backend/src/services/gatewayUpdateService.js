import { toIsoString } from '@komora/domain/time';
import { createUnauthenticatedError } from '../errors.js';
import { findCommand } from '../repositories/commandRepository.js';
import { findGatewayState, getGatewayTopic } from '../repositories/gatewayConfigRepository.js';
import { waitForResult } from './longPollService.js';
import { getGatewayOutages } from './siteOutageService.js';
import { getSite } from './siteService.js';
import { listGatewaySlots } from './slotService.js';

async function getGatewayState({ pool, clock }, { gatewayKeyId }) {
  const state = await findGatewayState(pool, { gatewayKeyId, nowMs: clock.now() });
  if (!state) {
    throw createUnauthenticatedError();
  }
  return state;
}

// `version` is read before the content, so a concurrent change is delivered again, never skipped.
async function buildConfig(context, { siteId, version }) {
  const site = await getSite(context, { siteId });
  return {
    version,
    site: {
      id: site.id,
      name: site.name,
      capacityKWh: site.capacityKWh,
      maxPowerKW: site.maxPowerKW,
      timezone: site.timezone,
      exportAllowed: site.exportAllowed,
      gridImportLimitKW: site.gridImportLimitKW,
      temperatureThresholds: site.temperatureThresholds,
    },
    slots: await listGatewaySlots(context, { siteId }),
    outages: await getGatewayOutages(context, { site }),
  };
}

/** Behind a backlog, resolves to null on `nextEvent`, which may be a command or the poll's timeout. */
function buildQueuedConfig(context, { nextEvent, ...configKey }) {
  const { queueConfigBuild } = context;
  if (queueConfigBuild.pendingCount === 0) {
    return queueConfigBuild(() => buildConfig(context, configKey));
  }
  let isCancelled = false;
  const cancellation = nextEvent.then(() => {
    isCancelled = true;
    return null;
  });
  const config = queueConfigBuild(() => (isCancelled ? null : buildConfig(context, configKey)));
  return Promise.race([config, cancellation]);
}

/** Returns the command with its remaining lifetime, or null if it can no longer start. */
async function findDeliverableCommand({ pool, clock }, { commandId }) {
  const command = await findCommand(pool, { commandId, nowMs: clock.now() });
  const remainingMs = Date.parse(command.expiresAt) - clock.now();
  return command.status === 'pending' && remainingMs > 0 ? { ...command, remainingMs } : null;
}

export async function getConfig(context, { gatewayKeyId, siteId }) {
  const { configVersion } = await getGatewayState(context, { gatewayKeyId });
  const config = await buildConfig(context, { siteId, version: configVersion });
  return { serverTime: toIsoString(context.clock.now()), config };
}

/** Waits until the site has a pending command or a configuration other than `knownVersion`. */
export async function waitForUpdates(context, { gatewayKeyId, siteId, knownVersion, signal }) {
  async function findUpdates(nextEvent) {
    const { configVersion: version, pendingCommandId: commandId } = await getGatewayState(context, {
      gatewayKeyId,
    });
    // A command must not wait in the queue.
    const loadConfig = commandId ? buildConfig : buildQueuedConfig;
    const config =
      version === knownVersion ? null : await loadConfig(context, { siteId, version, nextEvent });
    const command = commandId && (await findDeliverableCommand(context, { commandId }));
    return command || config ? { command, config } : null;
  }

  const updates = await waitForResult(context, {
    topic: getGatewayTopic(siteId),
    timeoutMs: context.config.gatewayPollTimeoutMs,
    signal,
    findResult: findUpdates,
  });
  return { serverTime: toIsoString(context.clock.now()), command: null, config: null, ...updates };
}
