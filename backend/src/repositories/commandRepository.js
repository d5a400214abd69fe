// $1 is the current time. A command counts as timed out from its deadline on, whether or not
// expireOverdueCommands has stored that yet.
const SELECT_COMMANDS = `
  SELECT commands.id, site_id AS "siteId", type, power_kw AS "powerKW",
    duration_min AS "durationMin", mode, soc_min AS "socMin", soc_max AS "socMax",
    CASE WHEN status = 'pending' AND expires_at <= $1 THEN 'timedOut' ELSE status END AS status,
    reason, reason_params AS "reasonParams", commands.created_at AS "createdAt",
    (SELECT json_build_object('id', id, 'name', name) FROM users WHERE id = created_by) AS "createdBy",
    expires_at AS "expiresAt", resolved_at AS "resolvedAt",
    status = 'confirmed' AND resolved_at >= expires_at AS "confirmedLate"
  FROM commands`;

export async function findCommand(db, { commandId, nowMs }) {
  const { rows } = await db.query(`${SELECT_COMMANDS} WHERE id = $2`, [new Date(nowMs), commandId]);
  return rows[0] ?? null;
}

export async function findMemberCommand(db, { commandId, userId, nowMs }) {
  const { rows } = await db.query(
    `${SELECT_COMMANDS} JOIN site_members USING (site_id) WHERE id = $2 AND user_id = $3`,
    [new Date(nowMs), commandId, userId],
  );
  return rows[0] ?? null;
}

/** Lists commands newest first, starting below `afterCommandId` if that is given. */
export async function listCommands(db, { siteId, afterCommandId, limit, nowMs }) {
  const { rows } = await db.query(
    `${SELECT_COMMANDS}
     WHERE site_id = $2
       AND ($3::uuid IS NULL OR sequence_number < (SELECT sequence_number FROM commands WHERE id = $3))
     ORDER BY sequence_number DESC LIMIT $4`,
    [new Date(nowMs), siteId, afterCommandId, limit],
  );
  return rows;
}

export async function expireOverdueCommands(db, { siteId, nowMs }) {
  await db.query(
    `UPDATE commands SET status = 'timedOut'
     WHERE site_id = $1 AND status = 'pending' AND expires_at <= $2`,
    [siteId, new Date(nowMs)],
  );
}

/** Returns false if the id exists or the site has a pending command. */
export async function insertCommand(db, { command, siteId, userId, nowMs, expiresAtMs }) {
  const { id, type, powerKW, durationMin, mode, socMin, socMax } = command;
  const parameters = [powerKW, durationMin, mode, socMin, socMax];
  const { rowCount } = await db.query(
    `INSERT INTO commands (id, type, site_id, created_by, created_at, expires_at,
       power_kw, duration_min, mode, soc_min, soc_max)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11) ON CONFLICT DO NOTHING`,
    [id, type, siteId, userId, new Date(nowMs), new Date(expiresAtMs), ...parameters],
  );
  return rowCount > 0;
}

/**
 * Stores the gateway's first result and returns whether it did. A late confirmation replaces a
 * timeout, because the command is running; a late rejection only adds its reason.
 */
export async function resolveCommand(db, { commandId, result, nowMs }) {
  const { rowCount } = await db.query(
    `UPDATE commands
     SET status = CASE WHEN $3 = 'rejected' AND expires_at <= $2 THEN 'timedOut' ELSE $3 END,
       resolved_at = $2, reason = $4, reason_params = $5
     WHERE id = $1 AND resolved_at IS NULL`,
    [commandId, new Date(nowMs), result.status, result.reason, result.reasonParams],
  );
  return rowCount > 0;
}
