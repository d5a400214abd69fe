import { DAY_MS, HOUR_MS, MINUTE_MS } from '@komora/domain/time';

export const SAMPLE_TABLE = {
  name: 'telemetry_samples',
  partitionMs: DAY_MS,
  retentionMs: 48 * HOUR_MS,
};

// Outlasts the oldest sample that an upload may bring, whose hour is rebuilt from this table.
export const FIVE_MINUTE_ROLLUP_TABLE = {
  name: 'telemetry_rollups_5m',
  bucketMs: 5 * MINUTE_MS,
  partitionMs: 7 * DAY_MS,
  retentionMs: 31 * DAY_MS,
};

export const HOURLY_ROLLUP_TABLE = {
  name: 'telemetry_rollups_1h',
  bucketMs: HOUR_MS,
  partitionMs: 30 * DAY_MS,
  // The longest run of 13 calendar months.
  retentionMs: 397 * DAY_MS,
};

export const TELEMETRY_TABLES = [SAMPLE_TABLE, FIVE_MINUTE_ROLLUP_TABLE, HOURLY_ROLLUP_TABLE];
