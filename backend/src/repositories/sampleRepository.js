import { TELEMETRY_TABLES } from './telemetryTables.js';

// In the column order of telemetry_samples, after site_id.
const STORED_FIELDS = [
  'ts',
  'socPct',
  'voltageV',
  'currentA',
  'powerKW',
  'loadPowerKW',
  'tempC',
  'cellTempMinC',
  'cellTempMaxC',
  'inverterTempC',
  'sohPct',
  'gridOnline',
];

const INSERT_SAMPLES_SQL = `
  WITH inserted_samples AS (
    INSERT INTO telemetry_samples
    SELECT $1, * FROM unnest(
      $5::timestamptz[], $6::real[], $7::real[], $8::real[], $9::real[], $10::real[],
      $11::real[], $12::real[], $13::real[], $14::real[], $15::real[], $16::boolean[]
    )
    ON CONFLICT DO NOTHING
  )
  INSERT INTO latest_telemetry AS stored (site_id, ts, sample, pending_rollup_from)
  VALUES ($1, $2, $3, $4)
  ON CONFLICT (site_id) DO UPDATE SET
    ts = GREATEST(stored.ts, excluded.ts),
    sample = CASE WHEN excluded.ts > stored.ts THEN excluded.sample ELSE stored.sample END,
    pending_rollup_from = LEAST(stored.pending_rollup_from, excluded.pending_rollup_from)
  RETURNING evaluated_soc_pct AS "evaluatedSocPct", EXISTS (
    SELECT FROM alarms WHERE site_id = $1 AND code = 'SYSTEM_OFFLINE' AND cleared_at IS NULL
  ) AS "hasOfflineAlarm"`;

/**
 * Stores `samples`, which are sorted by `ts`, in one statement and skips those already stored.
 * Returns the site's alarm state, `{evaluatedSocPct, hasOfflineAlarm}`, which saves a query.
 */
export async function insertSamples(db, { siteId, samples }) {
  const newestSample = samples.at(-1);
  const columns = STORED_FIELDS.map(field => samples.map(sample => sample[field]));
  const { rows } = await db.query({
    name: 'insertSamples',
    text: INSERT_SAMPLES_SQL,
    values: [siteId, newestSample.ts, newestSample, samples[0].ts, ...columns],
  });
  return rows[0];
}

export async function findLatestSample(db, { siteId }) {
  const { rows } = await db.query({
    name: 'findLatestSample',
    text: 'SELECT sample FROM latest_telemetry WHERE site_id = $1',
    values: [siteId],
  });
  return rows[0]?.sample ?? null;
}

/** Deletes the samples and rollups of sites, which no foreign key does for these tables. */
export async function deleteSiteHistory(db, { siteIds }) {
  for (const table of TELEMETRY_TABLES) {
    await db.query(`DELETE FROM ${table.name} WHERE site_id = ANY($1)`, [siteIds]);
  }
}
