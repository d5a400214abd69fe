/** Lists the sites whose latest sample disagrees with the state of their SYSTEM_OFFLINE alarm. */
export async function listOnlineStatusChanges(db, { cutoffMs }) {
  const { rows } = await db.query(
    `SELECT site_id AS "siteId", ts AS "lastSeenAt", ts >= $1 AS online
     FROM latest_telemetry
     WHERE (ts >= $1) = EXISTS (
       SELECT FROM alarms
       WHERE site_id = latest_telemetry.site_id AND code = 'SYSTEM_OFFLINE' AND cleared_at IS NULL)`,
    [new Date(cutoffMs)],
  );
  return rows;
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
