import { COMMAND_TIMEOUT_MS } from '@komora/domain/commands';
import { applyCommand, findCommandViolation } from './commandRules.js';
import { buildSnapshot } from './observation.js';
import { selectTarget } from './targetSelection.js';

/** The driver checks this signal before its first write, so a slow link cannot start late. */
function createExpirySignal(command, nowMs) {
  const remainingMs = Math.min(Date.parse(command.expiresAt) - nowMs, COMMAND_TIMEOUT_MS);
  return remainingMs > 0 ? AbortSignal.timeout(remainingMs) : AbortSignal.abort();
}

/** Validates, persists, writes and reads back. Resolves to the violation, or null on success. */
async function attemptCommand(command, cycle, { device, store, clock, logger }) {
  const { reading, nowMs, unavailableReason } = cycle;
  if (unavailableReason) {
    return { code: unavailableReason, params: {} };
  }
  const state = store.getState();
  const violation = findCommandViolation(command, buildSnapshot(state, cycle));
  if (violation) {
    return violation;
  }
  try {
    await store.commitState({ acceptedCommand: command });
  } catch (error) {
    logger.error({ err: error }, 'Could not persist the command');
    return { code: 'GATEWAY_STORAGE_FAILED', params: {} };
  }

  const ownerSettings = applyCommand(state.ownerSettings, command, nowMs);
  const snapshot = buildSnapshot({ ...state, ownerSettings }, cycle);
  const selection = selectTarget(snapshot, state.selection);
  const signal = createExpirySignal(command, clock.now());
  const context = { reading, site: snapshot.site, nowMs, signal };
  if (!(await device.applyTarget(selection.target, context))) {
    return { code: signal.aborted ? 'COMMAND_EXPIRED' : 'DEVICE_WRITE_FAILED', params: {} };
  }
  // The settings change only now, so after a failure or a crash the previous target is reapplied.
  store.updateState({ ownerSettings, selection });
  return null;
}

/** Executes `command` at most once and queues its result. Resolves to true if it took effect. */
export async function executeCommand(command, cycle, dependencies) {
  const { store, logger } = dependencies;
  if (command.id === store.getState().lastCommandId) {
    return false;
  }
  const violation = await attemptCommand(command, cycle, dependencies);
  const result = violation
    ? { status: 'rejected', reason: violation.code, reasonParams: violation.params }
    : { status: 'confirmed' };
  store.updateState({ acceptedCommand: null, lastCommandId: command.id });
  store.addToOutbox('commandResults', [{ commandId: command.id, ...result }]);
  logger.info({ commandId: command.id, type: command.type, ...result }, 'Resolved a command');
  return !violation;
}
