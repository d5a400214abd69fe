import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { MINUTE_MS } from '@komora/domain/time';

/** Power is assumed constant between two readings, but not for longer than this. */
export const MAX_READING_GAP_MS = 5 * MINUTE_MS;

/** Compares in both directions, so a clock correction into the past cannot prolong a delay. */
export function isWithinDuration(firstMs, secondMs, durationMs) {
  return Math.abs(firstMs - secondMs) < durationMs;
}

/** Resolves to true after `durationMs`, or to false as soon as `signal` aborts. */
export function waitUnlessAborted(durationMs, signal) {
  return waitForTimeout(durationMs, true, { signal }).catch(() => false);
}
