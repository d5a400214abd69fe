// In every query here, $1 is the id of the user who reads.

const IS_VISIBLE = '(alarms.user_id IS NULL OR alarms.user_id = $1)';

/** Returns a query for the rows of `alarmRows` at the user's sites, with their site's fields. */
function selectAlarms(alarmRows) {
  return `
    SELECT alarms.id, alarms.site_id AS "siteId", sites.name AS "siteName",
           sites.timezone AS "siteTimezone", role, source, code, severity, params, ts,
           cleared_at AS "clearedAt", acknowledged_at AS "acknowledgedAt",
           (SELECT json_build_object('id', users.id, 'name', users.name)
            FROM users WHERE users.id = acknowledged_by) AS "acknowledgedBy"
    FROM site_members
    JOIN sites ON sites.id = site_members.site_id
    JOIN ${alarmRows} AS alarms ON alarms.site_id = site_members.site_id
    WHERE site_members.user_id = $1 AND ${IS_VISIBLE}`;
}

const MATCHES_FILTERS = `${IS_VISIBLE} AND ($3::text IS NULL OR source = $3)
  AND ($4::timestamptz IS NULL OR (alarms.ts, id) < ($4, $5::uuid))`;

// If $6 sites have a matching alarm, their newest ones already fill a page, and nothing older
// needs to be read. Either way a site costs at most $6 index entries, however many alarms it has.
const SELECT_PAGE_IDS = `
  WITH newest_sites AS (
    SELECT site_id, newest.ts
    FROM site_members, LATERAL (
      SELECT ts FROM alarms WHERE alarms.site_id = site_members.site_id AND ${MATCHES_FILTERS}
      ORDER BY ts DESC LIMIT 1
    ) AS newest
    WHERE site_members.user_id = $1 AND ($2::uuid IS NULL OR site_id = $2)
    ORDER BY ts DESC FETCH FIRST $6 ROWS WITH TIES
  )
  SELECT candidates.id
  FROM newest_sites, LATERAL (
    SELECT ts, id FROM alarms
    WHERE alarms.site_id = newest_sites.site_id AND ${MATCHES_FILTERS}
      AND ts >= (SELECT CASE WHEN count(*) >= $6 THEN min(ts) ELSE '-infinity' END FROM newest_sites)
    ORDER BY ts DESC, id DESC LIMIT $6
  ) AS candidates
  ORDER BY candidates.ts DESC, id DESC LIMIT $6`;

export async function listAlarms(db, { userId, siteId = null, source = null, before, limit }) {
  const { rows } = await db.query(
    `${selectAlarms('alarms')} AND alarms.id = ANY(ARRAY(${SELECT_PAGE_IDS}))
     ORDER BY ts DESC, alarms.id DESC`,
    [userId, siteId, source, before?.ts, before?.id, limit],
  );
  return rows;
}

export async function findAlarm(db, { userId, alarmId }) {
  const { rows } = await db.query(`${selectAlarms('alarms')} AND alarms.id = $2`, [
    userId,
    alarmId,
  ]);
  return rows[0] ?? null;
}

export async function listActiveCriticalAlarms(db, { userId, limit }) {
  const { rows } = await db.query(
    `${selectAlarms('alarms')} AND cleared_at IS NULL AND severity = 'critical'
     ORDER BY ts DESC LIMIT $2`,
    [userId, limit],
  );
  return rows;
}

export async function listPendingAlarms(db, { userId, sessionId, limit }) {
  const pendingAlarms = `(
    SELECT alarms.* FROM pending_notifications JOIN alarms ON alarms.id = alarm_id
    WHERE session_id = $2)`;
  const { rows } = await db.query({
    name: 'listPendingAlarms',
    text: `${selectAlarms(pendingAlarms)} ORDER BY ts, alarms.id LIMIT $3`,
    values: [userId, sessionId, limit],
  });
  return rows;
}

/** Returns `{siteId, openAlarmCount}` for each site of the user. Counting stops at `limit`. */
export async function countOpenAlarms(db, { userId, limit }) {
  const { rows } = await db.query(
    `SELECT site_id AS "siteId",
            (SELECT count(*) FROM (
               SELECT FROM open_alarms AS alarms
               WHERE alarms.site_id = site_members.site_id AND ${IS_VISIBLE} LIMIT $2
             ) AS counted) AS "openAlarmCount"
     FROM site_members WHERE user_id = $1`,
    [userId, limit],
  );
  return rows;
}
