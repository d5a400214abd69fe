import { setTimeout as waitForTimeout } from 'node:timers/promises';

/** Compares in both directions, so a clock correction into the past cannot prolong a delay. */
export function isWithinDuration(firstMs, secondMs, durationMs) {
  return Math.abs(firstMs - secondMs) < durationMs;
}

/** Resolves to true after `durationMs`, or to false as soon as `signal` aborts. */
export function waitUnlessAborted(durationMs, signal) {
  return waitForTimeout(durationMs, true, { signal }).catch(() => false);
}
