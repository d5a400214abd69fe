import { DAY_MS, MINUTE_MS } from '@komora/domain/time';
import { isWithinDuration } from '../duration.js';

const INITIAL_BACKOFF_MS = 30 * MINUTE_MS;
const BACKOFF_FACTOR = 4;
const MAX_BACKOFF_MS = DAY_MS;

/**
 * Returns `{detectedAtMs, backoffMs}` for a new conflict. Each attempt to take control back costs
 * EEPROM writes and an alarm, so the backoff grows until a day of control passes without conflict.
 */
export function createConflict(previousConflict, nowMs) {
  const isRepeated =
    previousConflict &&
    isWithinDuration(nowMs, previousConflict.detectedAtMs, previousConflict.backoffMs + DAY_MS);
  const backoffMs = isRepeated
    ? Math.min(previousConflict.backoffMs * BACKOFF_FACTOR, MAX_BACKOFF_MS)
    : INITIAL_BACKOFF_MS;
  return { detectedAtMs: nowMs, backoffMs };
}

export function isConflictActive(conflict, nowMs) {
  return Boolean(conflict) && isWithinDuration(nowMs, conflict.detectedAtMs, conflict.backoffMs);
}
