const SNAPSHOT_COLUMNS = `
  region_id AS "regionId", outage_groups AS groups, notice, fetched_at AS "fetchedAt",
  parser_state AS "parserState"`;

/** Lists the result of each region's last successful fetch. */
export async function listRegionSnapshots(db) {
  const { rows } = await db.query(`SELECT ${SNAPSHOT_COLUMNS} FROM outage_regions`);
  return rows;
}

export async function findRegionSnapshot(db, { regionId }) {
  const { rows } = await db.query(
    `SELECT ${SNAPSHOT_COLUMNS} FROM outage_regions WHERE region_id = $1`,
    [regionId],
  );
  return rows[0] ?? null;
}

/** Serializes the transactions that store one region's schedule. */
export async function lockRegion(db, { regionId }) {
  await db.query('SELECT FROM outage_regions WHERE region_id = $1 FOR UPDATE', [regionId]);
}

export async function upsertSchedule(db, { regionId, schedule, nowMs }) {
  await db.query(
    `INSERT INTO outage_regions (region_id, outage_groups, notice, fetched_at, parser_state)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (region_id) DO UPDATE
     SET outage_groups = $2, notice = $3, fetched_at = $4, parser_state = $5`,
    [regionId, schedule.groups, schedule.notice, new Date(nowMs), schedule.parserState],
  );
  await db.query('DELETE FROM outage_days WHERE region_id = $1 AND outage_group <> ALL($2)', [
    regionId,
    schedule.groups,
  ]);
  await db.query(
    `INSERT INTO outage_days (region_id, outage_group, date, status, windows)
     SELECT $1, day.*
     FROM jsonb_to_recordset($2) AS day("group" text, date date, status text, windows jsonb)
     ON CONFLICT (region_id, outage_group, date) DO UPDATE
     SET status = excluded.status, windows = excluded.windows
     WHERE (outage_days.status, outage_days.windows) <> (excluded.status, excluded.windows)`,
    [regionId, JSON.stringify(schedule.days)],
  );
}

/** Lists `{group, date, status, windows}` from `fromDate` on, for one `group` or for all. */
export async function listDays(db, { regionId, group = null, fromDate }) {
  const { rows } = await db.query(
    `SELECT outage_group AS "group", date, status, windows FROM outage_days
     WHERE region_id = $1 AND ($2::text IS NULL OR outage_group = $2) AND date >= $3
     ORDER BY date`,
    [regionId, group, fromDate],
  );
  return rows;
}

export async function deleteDaysBefore(db, { date }) {
  await db.query('DELETE FROM outage_days WHERE date < $1', [date]);
}
