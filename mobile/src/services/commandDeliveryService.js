import { COMMAND_TIMEOUT_MS } from '@komora/domain/commands';
import { fetchCommand, postCommand } from './commandService';

const POLL_INTERVAL_MS = 500;
const PENDING_OUTCOME = { status: 'pending' };

function waitFor(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Only a 4xx proves that the command was refused. After any other failure it may still run. */
async function submitCommand(api, { siteId, command }) {
  try {
    return await postCommand(api, { siteId, command });
  } catch ({ status, code, details }) {
    if (status >= 400 && status < 500) {
      return {
        status: 'rejected',
        reason: status === 403 ? 'FORBIDDEN' : code,
        reasonParams: details,
      };
    }
    return PENDING_OUTCOME;
  }
}

async function pollUntilResolved(api, { commandId, submission, signal }) {
  let outcome = await submission;
  while (outcome.status === 'pending') {
    await waitFor(POLL_INTERVAL_MS);
    if (signal.aborted) {
      break;
    }
    outcome = await fetchCommand(api, commandId).catch(() => PENDING_OUTCOME);
  }
  return outcome;
}

/**
 * Resolves to `{status, reason, reasonParams}` within `timeoutMs`. `submission` is the outcome of
 * the command's POST, if this process sent it.
 */
export async function waitForOutcome(api, { commandId, timeoutMs, submission = PENDING_OUTCOME }) {
  const abortController = new AbortController();
  let timeoutId;
  const timeout = new Promise(resolve => {
    timeoutId = setTimeout(() => resolve({ status: 'timedOut' }), timeoutMs);
  });
  const polling = pollUntilResolved(api, { commandId, submission, signal: abortController.signal });

  const { status, reason = null, reasonParams = null } = await Promise.race([polling, timeout]);
  clearTimeout(timeoutId);
  abortController.abort();
  return { status, reason, reasonParams };
}

/** Sends `command` once and resolves to its outcome. */
export function deliverCommand(api, { siteId, command }) {
  const submission = submitCommand(api, { siteId, command });
  return waitForOutcome(api, { commandId: command.id, timeoutMs: COMMAND_TIMEOUT_MS, submission });
}
