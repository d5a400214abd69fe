/**
 * Skips an alarm whose id exists, or whose code is that of a still active episode of the backend.
 * Returns `{id, siteId, userId, source}` for each inserted one.
 */
export async function insertAlarms(db, alarms) {
  const { rows } = await db.query(
    `INSERT INTO alarms (id, site_id, user_id, source, code, severity, params, ts, cleared_at)
     SELECT * FROM json_to_recordset($1) AS alarm (
       id uuid, "siteId" uuid, "userId" uuid, source text, code text, severity text, params jsonb,
       ts timestamptz, "clearedAt" timestamptz)
     ON CONFLICT DO NOTHING
     RETURNING id, site_id AS "siteId", user_id AS "userId", source`,
    [JSON.stringify(alarms)],
  );
  return rows;
}

export async function clearAlarmById(db, { id, siteId, clearedAt }) {
  await db.query(
    `UPDATE alarms SET cleared_at = greatest(ts, $3)
     WHERE id = $1 AND site_id = $2 AND cleared_at IS NULL`,
    [id, siteId, clearedAt],
  );
}

/** Returns the `{params}` of the episode that it ended, or null if none was active. */
export async function clearAlarmByCode(db, { siteId, userId = null, code, nowMs }) {
  const { rows } = await db.query(
    `UPDATE alarms SET cleared_at = $4
     WHERE site_id = $1 AND user_id IS NOT DISTINCT FROM $2 AND code = $3 AND cleared_at IS NULL
     RETURNING params`,
    [siteId, userId, code, new Date(nowMs)],
  );
  return rows[0] ?? null;
}

/** Ends the site's episodes that began before `ts`, except those with `keptCodes`. */
export async function clearAlarmsBefore(db, { siteId, ts, keptCodes }) {
  await db.query(
    `UPDATE alarms SET cleared_at = $2
     WHERE site_id = $1 AND cleared_at IS NULL AND ts < $2 AND code <> ALL($3)`,
    [siteId, ts, keptCodes],
  );
}

export async function listActiveAlarmUserIds(db, { siteId, code }) {
  const { rows } = await db.query(
    'SELECT user_id FROM alarms WHERE site_id = $1 AND code = $2 AND cleared_at IS NULL',
    [siteId, code],
  );
  return rows.map(row => row.user_id);
}

export async function acknowledgeAlarm(db, { alarmId, userId, nowMs }) {
  await db.query(
    `UPDATE alarms SET acknowledged_at = $3, acknowledged_by = $2
     WHERE id = $1 AND acknowledged_at IS NULL`,
    [alarmId, userId, new Date(nowMs)],
  );
}

export async function acknowledgeAlarmsUntil(db, { userId, until, source = null, nowMs }) {
  await db.query(
    `UPDATE alarms SET acknowledged_at = $4, acknowledged_by = $1
     FROM site_members
     WHERE site_members.user_id = $1 AND site_members.site_id = alarms.site_id
       AND (alarms.user_id = $1 OR (alarms.user_id IS NULL AND role <> 'viewer'))
       AND acknowledged_at IS NULL AND ts <= $2 AND ($3::text IS NULL OR source = $3)
       AND NOT (severity = 'critical' AND cleared_at IS NULL)`,
    [userId, until, source, new Date(nowMs)],
  );
}

export async function deleteAlarmsClearedBefore(db, { beforeMs }) {
  await db.query('DELETE FROM alarms WHERE cleared_at < $1', [new Date(beforeMs)]);
}
