export async function insertSession(
  db,
  { userId, deviceName, familyHash, refreshTokenHash, nowMs },
) {
  const { rows } = await db.query(
    `INSERT INTO sessions
       (user_id, device_name, token_family_hash, refresh_token_hash, created_at, last_used_at)
     VALUES ($1, $2, $3, $4, $5, $5) RETURNING id`,
    [userId, deviceName, familyHash, refreshTokenHash, new Date(nowMs)],
  );
  return rows[0].id;
}

/** Reads the session and its user's role at `siteId` in one query; null if it was revoked. */
export async function findSessionAccess(db, { sessionId, refreshTokenHash, siteId }) {
  const { rows } = await db.query({
    name: 'findSessionAccess',
    text: `SELECT site_id AS "siteId", role, $2 = ANY(successor_token_hashes) AS "isSuccessor"
           FROM sessions
           LEFT JOIN site_members ON site_members.user_id = sessions.user_id AND site_id = $3
           WHERE sessions.id = $1`,
    values: [sessionId, refreshTokenHash, siteId],
  });
  return rows[0] ?? null;
}
