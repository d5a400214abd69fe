import { HOUR_MS } from '@komora/domain/time';
import { withTransaction } from '../db/transaction.js';
import * as rollupRepository from '../repositories/rollupRepository.js';
import { FIVE_MINUTE_ROLLUP_TABLE } from '../repositories/telemetryTables.js';

// The uploads of a batch's sites wait for its transaction, so a batch is limited by the time that
// its samples cover: about 50 sites that are up to date, or one with a backlog.
const BATCH_COVERAGE_MS = 8 * HOUR_MS;

function splitIntoBatches(pendingSites) {
  const batches = [];
  let remainingMs = 0;
  for (const { siteId, pendingMs } of pendingSites) {
    // The first bucket is rebuilt from its start.
    const coverageMs = pendingMs + FIVE_MINUTE_ROLLUP_TABLE.bucketMs;
    if (coverageMs > remainingMs) {
      batches.push([]);
      remainingMs = BATCH_COVERAGE_MS;
    }
    batches.at(-1).push(siteId);
    remainingMs -= coverageMs;
  }
  return batches;
}

async function rollUpSites(db, { siteIds }) {
  // The lock makes a concurrent upload wait, and then mark its own samples as pending.
  await rollupRepository.lockPendingRollups(db, { siteIds });
  await rollupRepository.upsertFiveMinuteRollups(db, { siteIds });
  await rollupRepository.upsertHourlyRollups(db, { siteIds });
  await rollupRepository.clearPendingRollups(db, { siteIds });
}

/** Rebuilds each site's buckets from its oldest new sample on, so repeating it changes nothing. */
export async function rollUpTelemetry({ pool }) {
  for (const siteIds of splitIntoBatches(await rollupRepository.listPendingSites(pool))) {
    await withTransaction(pool, db => rollUpSites(db, { siteIds }));
  }
}
