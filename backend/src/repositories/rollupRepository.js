import { TELEMETRY_STALE_AFTER_MS } from '@komora/domain/telemetry';
import { toIsoString } from '@komora/domain/time';
import { FIVE_MINUTE_ROLLUP_TABLE, HOURLY_ROLLUP_TABLE } from './telemetryTables.js';

// A longer interval between two samples is a gap, to which no energy or outage time is attributed.
const MAX_SAMPLE_INTERVAL = `interval '${TELEMETRY_STALE_AFTER_MS} milliseconds'`;

// Presents each sample as a rollup row of one sample. The enclosing query supplies `pending`, the
// site and the instant from which to read.
const SAMPLES_AS_ROLLUPS = `
  SELECT site_id, ts, 1 AS sample_count,
    num_nonnulls(battery_temp_c) AS temp_count, battery_temp_c AS temp_sum_c,
    coldest_c AS temp_min_c, hottest_c AS temp_max_c,
    num_nonnulls(soc_pct) AS soc_count, soc_pct AS soc_sum_pct,
    soc_pct AS soc_min_pct, soc_pct AS soc_max_pct,
    num_nonnulls(power_kw) AS power_count, power_kw AS power_sum_kw,
    power_kw AS power_min_kw, power_kw AS power_max_kw,
    num_nonnulls(load_power_kw) AS load_count, load_power_kw AS load_sum_kw,
    soh_pct AS soh_min_pct,
    GREATEST(power_kw, 0) * duration_seconds / 3600 AS charged_kwh,
    GREATEST(-power_kw, 0) * duration_seconds / 3600 AS discharged_kwh,
    CASE WHEN NOT grid_online THEN duration_seconds ELSE 0 END AS outage_seconds
  FROM (
    SELECT *,
      LEAST(temp_c, cell_temp_min_c, cell_temp_max_c) AS coldest_c,
      GREATEST(temp_c, cell_temp_min_c, cell_temp_max_c) AS hottest_c,
      ts - lag(ts) OVER (ORDER BY ts) AS elapsed
    FROM telemetry_samples
    WHERE site_id = pending.site_id AND ts >= pending.from_ts - ${MAX_SAMPLE_INTERVAL}
  ) AS samples,
  LATERAL (
    SELECT COALESCE(temp_c, (coldest_c + hottest_c) / 2) AS battery_temp_c,
      CASE WHEN elapsed <= ${MAX_SAMPLE_INTERVAL} THEN date_part('epoch', elapsed) ELSE 0 END
        AS duration_seconds
  ) AS derived
  WHERE ts >= pending.from_ts`;

const AGGREGATE_BY_COLUMN = {
  sample_count: 'sum',
  temp_count: 'sum',
  temp_sum_c: 'sum',
  temp_min_c: 'min',
  temp_max_c: 'max',
  soc_count: 'sum',
  soc_sum_pct: 'sum',
  soc_min_pct: 'min',
  soc_max_pct: 'max',
  power_count: 'sum',
  power_sum_kw: 'sum',
  power_min_kw: 'min',
  power_max_kw: 'max',
  load_count: 'sum',
  load_sum_kw: 'sum',
  soh_min_pct: 'min',
  charged_kwh: 'sum',
  discharged_kwh: 'sum',
  outage_seconds: 'sum',
};
const ROLLUP_COLUMNS = Object.keys(AGGREGATE_BY_COLUMN);

function buildBucketStartSql(bucketMs, column = 'ts') {
  return `date_bin('${bucketMs} milliseconds', ${column}, 'epoch')`;
}

/**
 * Rebuilds the buckets of `table` from `sourceSql`. A stored bucket is kept if it has more samples
 * than the rebuilt one, which happens when a sample arrives after its neighbours have expired.
 */
async function upsertRollups(db, { table, sourceSql, siteIds }) {
  const aggregates = ROLLUP_COLUMNS.map(column => `${AGGREGATE_BY_COLUMN[column]}(${column})`);
  await db.query(
    `INSERT INTO ${table.name} AS stored (site_id, ts, ${ROLLUP_COLUMNS})
     SELECT pending.site_id, buckets.*
     FROM (
       SELECT site_id, ${buildBucketStartSql(table.bucketMs, 'pending_rollup_from')} AS from_ts
       FROM latest_telemetry WHERE site_id = ANY($1) AND pending_rollup_from IS NOT NULL
     ) AS pending, LATERAL (
       SELECT ${buildBucketStartSql(table.bucketMs)}, ${aggregates}
       FROM (${sourceSql}) AS source GROUP BY 1
     ) AS buckets
     ON CONFLICT (site_id, ts) DO UPDATE
     SET ${ROLLUP_COLUMNS.map(column => `${column} = excluded.${column}`)}
     WHERE excluded.sample_count >= stored.sample_count`,
    [siteIds],
  );
}

export function upsertFiveMinuteRollups(db, { siteIds }) {
  const table = FIVE_MINUTE_ROLLUP_TABLE;
  return upsertRollups(db, { table, sourceSql: SAMPLES_AS_ROLLUPS, siteIds });
}

export function upsertHourlyRollups(db, { siteIds }) {
  const sourceSql = `SELECT * FROM ${FIVE_MINUTE_ROLLUP_TABLE.name}
    WHERE site_id = pending.site_id AND ts >= pending.from_ts`;
  return upsertRollups(db, { table: HOURLY_ROLLUP_TABLE, sourceSql, siteIds });
}

/** Lists `{siteId, pendingMs}`, the length of the period that each site's rollups lack. */
export async function listPendingSites(db) {
  const { rows } = await db.query(
    `SELECT site_id AS "siteId", date_part('epoch', ts - pending_rollup_from) * 1000 AS "pendingMs"
     FROM latest_telemetry WHERE pending_rollup_from IS NOT NULL`,
  );
  return rows;
}

/** Returns the time of the oldest sample that the rollups lack, in epoch ms, or null. */
export async function findPendingFromMs(db, { siteId }) {
  const { rows } = await db.query(
    `SELECT pending_rollup_from FROM latest_telemetry
     WHERE site_id = $1 AND pending_rollup_from IS NOT NULL`,
    [siteId],
  );
  return rows.length > 0 ? Date.parse(rows[0].pending_rollup_from) : null;
}

/** Locks in id order, which prevents a deadlock between concurrent runs. */
export async function lockPendingRollups(db, { siteIds }) {
  await db.query(
    'SELECT FROM latest_telemetry WHERE site_id = ANY($1) ORDER BY site_id FOR NO KEY UPDATE',
    [siteIds],
  );
}

export async function clearPendingRollups(db, { siteIds }) {
  await db.query('UPDATE latest_telemetry SET pending_rollup_from = NULL WHERE site_id = ANY($1)', [
    siteIds,
  ]);
}

/** Selects site $1 from instant $3 on: rollups of `table` before instant $2, samples after it. */
function buildCombinedSourceSql(table) {
  return `SELECT * FROM ${table.name} WHERE site_id = $1 AND ts >= $3 AND ts < $2
    UNION ALL SELECT samples.*
    FROM (SELECT $1::uuid AS site_id, $2::timestamptz AS from_ts) AS pending,
      LATERAL (${SAMPLES_AS_ROLLUPS}) AS samples`;
}

// Rounds to two decimals without the cast to numeric, which would take most of a query's time.
function buildMeanSql(sumColumn, countColumn) {
  return `round(100 * (sum(${sumColumn}) / NULLIF(sum(${countColumn}), 0))) / 100`;
}

/** Lists the buckets of `bucketMs` that have samples, from `startMs` on. */
export async function listHistoryPoints(db, { siteId, table, startMs, samplesFromMs, bucketMs }) {
  const { rows } = await db.query(
    `SELECT ${buildBucketStartSql(bucketMs)} AS ts,
       ${buildMeanSql('temp_sum_c', 'temp_count')} AS "tempC",
       min(temp_min_c) AS "tempMinC", max(temp_max_c) AS "tempMaxC",
       ${buildMeanSql('soc_sum_pct', 'soc_count')} AS "socPct",
       min(soc_min_pct) AS "socMinPct", max(soc_max_pct) AS "socMaxPct",
       ${buildMeanSql('power_sum_kw', 'power_count')} AS "powerKW",
       min(power_min_kw) AS "powerMinKW", max(power_max_kw) AS "powerMaxKW",
       ${buildMeanSql('load_sum_kw', 'load_count')} AS "loadPowerKW",
       round(sum(outage_seconds)) AS "outageSeconds"
     FROM (${buildCombinedSourceSql(table)}) AS source GROUP BY 1 ORDER BY 1`,
    [siteId, toIsoString(samplesFromMs), toIsoString(startMs)],
  );
  return rows;
}

/** Lists `{ts, loadPowerKW}` for each hour that has samples, from `startMs` on. */
export async function listHourlyLoads(db, { siteId, startMs, samplesFromMs }) {
  const { rows } = await db.query(
    `SELECT ${buildBucketStartSql(HOURLY_ROLLUP_TABLE.bucketMs)} AS ts,
       ${buildMeanSql('load_sum_kw', 'load_count')} AS "loadPowerKW"
     FROM (${buildCombinedSourceSql(HOURLY_ROLLUP_TABLE)}) AS source GROUP BY 1`,
    [siteId, toIsoString(samplesFromMs), toIsoString(startMs)],
  );
  return rows;
}

/** Lists the totals of those `dates` that have samples; `dayStartsMs` holds the start of each. */
export async function listDailyTotals(db, { siteId, dates, dayStartsMs, samplesFromMs }) {
  const dayStarts = dayStartsMs.map(toIsoString);
  const { rows } = await db.query(
    `SELECT ($4::date[])[width_bucket(ts, $5::timestamptz[])] AS date,
       round(sum(charged_kwh)::numeric, 2) AS "chargedKWh",
       round(sum(discharged_kwh)::numeric, 2) AS "dischargedKWh",
       round(sum(outage_seconds)) AS "outageSeconds",
       min(soh_min_pct) AS "sohPct"
     FROM (${buildCombinedSourceSql(HOURLY_ROLLUP_TABLE)}) AS source GROUP BY 1 ORDER BY 1`,
    [siteId, toIsoString(samplesFromMs), dayStarts[0], dates, dayStarts],
  );
  return rows;
}
