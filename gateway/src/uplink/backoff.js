import { waitUnlessAborted } from '../duration.js';

const INITIAL_DELAY_MS = 250;
// Shorter than the 20 s lifetime of a command, so one sent after a reconnection still arrives.
const MAX_DELAY_MS = 15_000;

/** Doubles with each failure. `jitter` (0 to 1) spreads the sites that one outage disconnected. */
export function calculateRetryDelayMs(failureCount, jitter) {
  const ceilingMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return (ceilingMs * (1 + jitter)) / 2;
}

/** Runs `task` repeatedly until `signal` aborts, with a growing delay after each failure. */
export async function repeatWithBackoff(task, { signal, logger }) {
  let failureCount = 0;
  while (!signal.aborted) {
    try {
      await task();
      if (failureCount > 0) {
        logger.info({ task: task.name, failureCount }, 'Backend connection recovered');
      }
      failureCount = 0;
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      failureCount += 1;
      const level = failureCount === 1 ? 'warn' : 'debug';
      logger[level]({ task: task.name, err: error }, 'Backend request failed; retrying');
      await waitUnlessAborted(calculateRetryDelayMs(failureCount, Math.random()), signal);
    }
  }
}
