import { getBucketStartMs } from '@komora/domain/history';
import { withTransaction } from '../db/transaction.js';
import * as rollupRepository from '../repositories/rollupRepository.js';
import { FIVE_MINUTE_ROLLUP_TABLE, HOURLY_ROLLUP_TABLE } from '../repositories/telemetryTables.js';

async function rollUpSite(db, siteId) {
  // The row lock makes a concurrent upload wait, and then mark its own samples as pending.
  const pendingFromMs = await rollupRepository.findPendingFromMs(db, { siteId, lockRow: true });
  if (pendingFromMs === null) {
    return;
  }
  await rollupRepository.upsertFiveMinuteRollups(db, {
    siteId,
    fromMs: getBucketStartMs(pendingFromMs, FIVE_MINUTE_ROLLUP_TABLE.bucketMs),
  });
  await rollupRepository.upsertHourlyRollups(db, {
    siteId,
    fromMs: getBucketStartMs(pendingFromMs, HOURLY_ROLLUP_TABLE.bucketMs),
  });
  await rollupRepository.clearPendingRollup(db, { siteId });
}

/** Rebuilds each site's buckets from its oldest new sample on, so repeating it changes nothing. */
export async function rollUpTelemetry({ pool }) {
  for (const siteId of await rollupRepository.listPendingSiteIds(pool)) {
    await withTransaction(pool, db => rollUpSite(db, siteId));
  }
}
