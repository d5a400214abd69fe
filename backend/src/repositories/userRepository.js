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

export async function findUser(db, { userId }) {
  const { rows } = await db.query(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
  return rows[0] ?? null;
}

export async function findUserByLogin(db, { login }) {
  const { rows } = await db.query(
    `SELECT ${USER_COLUMNS} FROM users WHERE login = $1 OR email = $1`,
    [login],
  );
  return rows[0] ?? null;
}

export async function listUsers(db) {
  const { rows } = await db.query(`SELECT ${USER_COLUMNS} FROM users ORDER BY login`);
  return rows;
}

export async function findPasswordHash(db, { userId }) {
  const { rows } = await db.query('SELECT password_hash FROM users WHERE id = $1', [userId]);
  return rows[0]?.password_hash ?? null;
}

/** Returns the password hash and keeps it from changing until the transaction ends. */
export async function lockPasswordHash(db, { userId }) {
  const { rows } = await db.query(
    'SELECT password_hash FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [userId],
  );
  return rows[0]?.password_hash ?? null;
}

export async function updatePasswordHash(db, { userId, passwordHash }) {
  await db.query('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
}

/** A deletion that is already scheduled keeps its time. */
export async function scheduleDeletion(db, { userId, scheduledForMs }) {
  const { rows } = await db.query(
    `UPDATE users SET deletion_scheduled_for = coalesce(deletion_scheduled_for, $2)
     WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, new Date(scheduledForMs)],
  );
  return rows[0];
}

export async function cancelDeletion(db, { userId }) {
  const { rows } = await db.query(
    `UPDATE users SET deletion_scheduled_for = NULL WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId],
  );
  return rows[0];
}

/** Deletes the users that are due, and the sites that only they could access. */
export async function deleteDueUsers(db, { nowMs }) {
  const { rows } = await db.query(
    `WITH deleted_users AS (
       DELETE FROM users WHERE deletion_scheduled_for <= $1 RETURNING id
     ), deleted_sites AS (
       DELETE FROM sites
       WHERE id IN (SELECT site_id FROM site_members WHERE user_id IN (TABLE deleted_users))
         AND NOT EXISTS (
           SELECT FROM site_members
           WHERE site_id = sites.id AND user_id NOT IN (TABLE deleted_users)
         )
       RETURNING id
     )
     SELECT ARRAY(TABLE deleted_users) AS "userIds", ARRAY(TABLE deleted_sites) AS "siteIds"`,
    [new Date(nowMs)],
  );
  return rows[0];
}
