const PREFERENCE_COLUMNS = `
  (SELECT overrides FROM user_preferences WHERE user_id = users.id) AS overrides,
  EXISTS (SELECT FROM site_members WHERE user_id = users.id AND role = 'operator') AS "isOperator"`;

export async function findPreferences(db, { userId }) {
  const { rows } = await db.query(`SELECT ${PREFERENCE_COLUMNS} FROM users WHERE id = $1`, [
    userId,
  ]);
  return rows[0];
}

export async function listMemberPreferences(db, { siteIds }) {
  const { rows } = await db.query(
    `SELECT site_id AS "siteId", user_id AS "userId", ${PREFERENCE_COLUMNS}
     FROM site_members JOIN users ON users.id = user_id WHERE site_id = ANY($1)`,
    [siteIds],
  );
  return rows;
}

/** Merges in one statement, so concurrent changes to different keys all survive. */
export async function mergePreferences(db, { userId, changes }) {
  await db.query(
    `INSERT INTO user_preferences (user_id, overrides) VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE SET overrides = user_preferences.overrides || $2`,
    [userId, changes],
  );
}
