/** Lists the sites that have neither a sample since `cutoffMs` nor an active SYSTEM_OFFLINE alarm. */
export async function listNewlyOfflineSites(db, { cutoffMs }) {
  const { rows } = await db.query(
    `SELECT site_id AS "siteId", ts AS "lastSeenAt"
     FROM latest_telemetry
     WHERE ts < $1 AND NOT EXISTS (
       SELECT FROM alarms
       WHERE site_id = latest_telemetry.site_id AND code = 'SYSTEM_OFFLINE' AND cleared_at IS NULL)
     ORDER BY site_id`,
    [new Date(cutoffMs)],
  );
  return rows;
}

/** Returns `{sample, evaluatedSocPct}` and keeps both from changing until the transaction ends. */
export async function lockLatestSample(db, { siteId }) {
  const { rows } = await db.query(
    `SELECT sample, evaluated_soc_pct AS "evaluatedSocPct" FROM latest_telemetry
     WHERE site_id = $1 FOR NO KEY UPDATE`,
    [siteId],
  );
  return rows[0];
}

export async function updateEvaluatedSoc(db, { siteId, socPct }) {
  await db.query('UPDATE latest_telemetry SET evaluated_soc_pct = $2 WHERE site_id = $1', [
    siteId,
    socPct,
  ]);
}

export async function listSiteStatuses(db, { userId, cutoffMs }) {
  const { rows } = await db.query(
    `SELECT site_id AS "siteId", sample -> 'socPct' AS "socPct",
            sample -> 'gridOnline' AS "gridOnline", coalesce(ts >= $2, false) AS online
     FROM site_members LEFT JOIN latest_telemetry USING (site_id)
     WHERE user_id = $1`,
    [userId, new Date(cutoffMs)],
  );
  return rows;
}
