import { MINUTE_MS } from '@komora/domain/time';
import { SourceError } from '../clients/SourceError.js';
import * as sourceStatusRepository from '../repositories/sourceStatusRepository.js';
import { describeError } from '../utils/describeError.js';

// Shorter than the 5-minute period, so that one failure does not skip the next run.
const INITIAL_BACKOFF_MS = 4 * MINUTE_MS;
const MAX_BACKOFF_MS = 29 * MINUTE_MS;

function isBackingOff(status, nowMs) {
  if (!status?.failureCount) {
    return false;
  }
  const backoffMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (status.failureCount - 1));
  return nowMs < Date.parse(status.lastErrorAt) + backoffMs;
}

/**
 * Runs `refresh`, which fetches and stores one source's data, and records the outcome. A failing
 * source is skipped for a growing time. Only errors other than SourceError are rethrown.
 */
export async function refreshSource({ pool, clock, logger }, { sourceId, refresh }) {
  const nowMs = clock.now();
  if (isBackingOff(await sourceStatusRepository.findSourceStatus(pool, { sourceId }), nowMs)) {
    return;
  }
  try {
    await refresh();
    await sourceStatusRepository.recordSourceSuccess(pool, { sourceId, nowMs });
  } catch (error) {
    const message = describeError(error);
    await sourceStatusRepository.recordSourceFailure(pool, { sourceId, message, nowMs });
    if (!(error instanceof SourceError)) {
      throw error;
    }
    logger.warn({ sourceId, error }, 'Source refresh failed; its last data is kept');
  }
}

export function listSourceStatuses({ pool }) {
  return sourceStatusRepository.listSourceStatuses(pool);
}
