const WINDOW_COLUMNS = 'id, start_at AS start, end_at AS "end"';

export async function listMarkedWindows(db, { siteId, endsAfterMs }) {
  const { rows } = await db.query(
    `SELECT ${WINDOW_COLUMNS} FROM marked_outage_windows
     WHERE site_id = $1 AND end_at > $2 ORDER BY start_at`,
    [siteId, new Date(endsAfterMs)],
  );
  return rows;
}

export async function insertMarkedWindow(db, { siteId, start, end }) {
  const { rows } = await db.query(
    `INSERT INTO marked_outage_windows (site_id, start_at, end_at) VALUES ($1, $2, $3)
     RETURNING ${WINDOW_COLUMNS}`,
    [siteId, new Date(start), new Date(end)],
  );
  return rows[0];
}

/** Returns whether the window existed. */
export async function deleteMarkedWindow(db, { siteId, windowId }) {
  const { rowCount } = await db.query(
    'DELETE FROM marked_outage_windows WHERE site_id = $1 AND id = $2',
    [siteId, windowId],
  );
  return rowCount > 0;
}

export async function deleteMarkedWindowsBefore(db, { instantMs }) {
  await db.query('DELETE FROM marked_outage_windows WHERE end_at < $1', [new Date(instantMs)]);
}

/** Lists the ids of the region's sites, in one `group` or in all. */
export async function listRegionSiteIds(db, { regionId, group = null }) {
  const { rows } = await db.query(
    `SELECT id FROM sites WHERE region_id = $1 AND ($2::text IS NULL OR outage_group = $2)
     ORDER BY id`,
    [regionId, group],
  );
  return rows.map(row => row.id);
}

export async function listChosenGroups(db, { regionId }) {
  const { rows } = await db.query('SELECT DISTINCT outage_group FROM sites WHERE region_id = $1', [
    regionId,
  ]);
  return rows.map(row => row.outage_group);
}

export async function markGroupsUnconfirmed(db, { regionId }) {
  await db.query(
    `INSERT INTO unconfirmed_outage_groups SELECT id FROM sites WHERE region_id = $1
     ON CONFLICT DO NOTHING`,
    [regionId],
  );
}

export async function confirmGroup(db, { siteId }) {
  await db.query('DELETE FROM unconfirmed_outage_groups WHERE site_id = $1', [siteId]);
}

export async function isGroupUnconfirmed(db, { siteId }) {
  const { rowCount } = await db.query('SELECT FROM unconfirmed_outage_groups WHERE site_id = $1', [
    siteId,
  ]);
  return rowCount > 0;
}
