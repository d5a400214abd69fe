import { getBucketStartMs } from '@komora/domain/history';
import { HOUR_MS } from '@komora/domain/time';
import * as partitionRepository from '../repositories/partitionRepository.js';
import { TELEMETRY_TABLES } from '../repositories/telemetryTables.js';
import { rollUpTelemetry } from './rollupService.js';

/**
 * Creates the next two partitions. PostgreSQL refuses a partition whose range has rows in the
 * default one, so a range that has begun, or is about to, is left to the default partition.
 */
async function createUpcomingPartitions(pool, { table, existingStartsMs, nowMs }) {
  const currentStartMs = getBucketStartMs(nowMs + HOUR_MS, table.partitionMs);
  for (const offset of [1, 2]) {
    const startMs = currentStartMs + offset * table.partitionMs;
    if (!existingStartsMs.includes(startMs)) {
      await partitionRepository.createPartition(pool, { table, startMs });
    }
  }
}

async function removeExpiredRows(pool, { table, existingStartsMs, nowMs }) {
  const beforeMs = getBucketStartMs(nowMs - table.retentionMs, HOUR_MS);
  for (const startMs of existingStartsMs) {
    if (startMs + table.partitionMs <= beforeMs) {
      await partitionRepository.dropPartition(pool, { table, startMs });
    }
  }
  await partitionRepository.deleteDefaultPartitionRows(pool, { table, beforeMs });
}

/** Prepares partitions and removes expired telemetry, after rolling up what is still pending. */
export async function maintainTelemetryTables(context) {
  await rollUpTelemetry(context);
  const { pool, clock } = context;
  const nowMs = clock.now();
  for (const table of TELEMETRY_TABLES) {
    const existingStartsMs = await partitionRepository.listPartitionStartsMs(pool, { table });
    await createUpcomingPartitions(pool, { table, existingStartsMs, nowMs });
    await removeExpiredRows(pool, { table, existingStartsMs, nowMs });
  }
}
