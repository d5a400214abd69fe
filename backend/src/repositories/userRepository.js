const USER_COLUMNS = `id, login, email, name, created_at AS "createdAt",
  deletion_scheduled_for AS "deletionScheduledFor"`;

/** Returns the user, or null if the login or the email is taken. */
export async function insertUser(db, { login, email, name, passwordHash, nowMs }) {
  const { rows } = await db.query(
    `INSERT INTO users (login, email, name, password_hash, created_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING RETURNING ${USER_COLUMNS}`,
    [login, email, name, passwordHash, new Date(nowMs)],
  );
  return rows[0] ?? null;
}
