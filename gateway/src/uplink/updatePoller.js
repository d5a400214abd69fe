import { HOUR_MS } from '@komora/domain/time';

const TIME_SYNC_INTERVAL_MS = HOUR_MS;

/**
 * Receives time, config and commands from the backend. `onCommand` resolves once the command's
 * result has been uploaded, because the backend redelivers a command until then.
 */
export function createUpdatePoller({ connection, clock, onConfig, onCommand }) {
  let configVersion = 0;
  let syncDueAtMonotonicMs = -Infinity;
  let lastCommandId = null;

  async function receiveReply(sendRequest) {
    const sentAtMonotonicMs = clock.monotonicNow();
    const { serverTime, config, command } = await sendRequest();
    clock.synchronizeTime({
      serverTimeMs: Date.parse(serverTime),
      roundTripMs: clock.monotonicNow() - sentAtMonotonicMs,
    });
    if (config) {
      await onConfig(config);
      configVersion = config.version;
    }
    return command;
  }

  /** The reply comes at once, so it bounds the server time more tightly than a long poll does. */
  async function synchronizeConfig(timeoutMs) {
    await receiveReply(() => connection.fetchConfig(timeoutMs));
    syncDueAtMonotonicMs = clock.monotonicNow() + TIME_SYNC_INTERVAL_MS;
  }

  async function receiveUpdates() {
    if (clock.monotonicNow() >= syncDueAtMonotonicMs) {
      return synchronizeConfig();
    }
    const command = await receiveReply(() => connection.pollUpdates(configVersion));
    if (!command) {
      return;
    }
    if (command.id === lastCommandId) {
      throw new Error(`Command ${command.id} is still pending after its result was uploaded`);
    }
    await onCommand(command);
    lastCommandId = command.id;
  }

  return { synchronizeConfig, receiveUpdates };
}
