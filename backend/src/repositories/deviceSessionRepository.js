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

export async function lockSessionByFamily(db, { familyHash }) {
  const { rows } = await db.query(
    `SELECT id, user_id AS "userId", refresh_token_hash AS "refreshTokenHash",
       successor_token_hashes AS "successorTokenHashes", last_used_at AS "lastUsedAt"
     FROM sessions WHERE token_family_hash = $1 FOR NO KEY UPDATE`,
    [familyHash],
  );
  return rows[0] ?? null;
}

export async function updateSessionTokens(
  db,
  { sessionId, refreshTokenHash, successorTokenHashes, nowMs },
) {
  await db.query(
    `UPDATE sessions SET refresh_token_hash = $2, successor_token_hashes = $3, last_used_at = $4
     WHERE id = $1`,
    [sessionId, refreshTokenHash, successorTokenHashes, new Date(nowMs)],
  );
}

/** Makes a successor the session's only valid refresh token. */
export async function promoteSuccessorToken(db, { sessionId, refreshTokenHash }) {
  await db.query(
    `UPDATE sessions SET refresh_token_hash = $2, successor_token_hashes = '{}'
     WHERE id = $1 AND $2 = ANY(successor_token_hashes)`,
    [sessionId, refreshTokenHash],
  );
}

export async function listSessions(db, { userId, currentSessionId }) {
  const { rows } = await db.query(
    `SELECT id, device_name AS "deviceName", created_at AS "createdAt",
       last_used_at AS "lastUsedAt", id = $2 AS "current"
     FROM sessions WHERE user_id = $1 ORDER BY "current" DESC, last_used_at DESC, id`,
    [userId, currentSessionId],
  );
  return rows;
}

/** Returns whether the user had that session. */
export async function deleteSession(db, { userId, sessionId }) {
  const { rowCount } = await db.query('DELETE FROM sessions WHERE user_id = $1 AND id = $2', [
    userId,
    sessionId,
  ]);
  return rowCount > 0;
}

export async function deleteSessionByFamily(db, { familyHash }) {
  await db.query('DELETE FROM sessions WHERE token_family_hash = $1', [familyHash]);
}

/** Deletes the user's sessions but `keptSessionId` and the `keptCount` most recently used others. */
export async function deleteOtherSessions(db, { userId, keptSessionId, keptCount = 0 }) {
  await db.query(
    `DELETE FROM sessions WHERE id IN (
       SELECT id FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2
       ORDER BY last_used_at DESC OFFSET $3
     )`,
    [userId, keptSessionId, keptCount],
  );
}

export async function deleteIdleSessions(db, { lastUsedBeforeMs }) {
  await db.query('DELETE FROM sessions WHERE last_used_at < $1', [new Date(lastUsedBeforeMs)]);
}
