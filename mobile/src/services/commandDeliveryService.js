import { COMMAND_TIMEOUT_MS } from '@komora/domain/commands';
import { fetchCommand, postCommand } from './commandService';

const POLL_INTERVAL_MS = 500;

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
    return { status: 'pending' };
  }
}

async function pollUntilResolved(api, { siteId, command, signal }) {
  let outcome = await submitCommand(api, { siteId, command });
  while (outcome.status === 'pending') {
    await waitFor(POLL_INTERVAL_MS);
    if (signal.aborted) {
      break;
    }
    outcome = await fetchCommand(api, command.id).catch(() => ({ status: 'pending' }));
  }
  return outcome;
}

/** Sends `command` once. Resolves to `{status, reason, reasonParams}` within COMMAND_TIMEOUT_MS. */
export async function deliverCommand(api, { siteId, command }) {
  const abortController = new AbortController();
  let timeoutId;
  const timeout = new Promise(resolve => {
    timeoutId = setTimeout(() => resolve({ status: 'timedOut' }), COMMAND_TIMEOUT_MS);
  });
  const polling = pollUntilResolved(api, { siteId, command, signal: abortController.signal });

  const { status, reason = null, reasonParams = null } = await Promise.race([polling, timeout]);
  clearTimeout(timeoutId);
  abortController.abort();
  return { status, reason, reasonParams };
}
