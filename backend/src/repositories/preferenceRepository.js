const SELECT_PREFERENCES = `
  SELECT users.id AS "userId", overrides,
         EXISTS (SELECT FROM site_members WHERE user_id = users.id AND role = 'operator')
           AS "isOperator"
  FROM users LEFT JOIN user_preferences ON user_preferences.user_id = users.id`;

export async function findPreferences(db, { userId }) {
  const { rows } = await db.query(`${SELECT_PREFERENCES} WHERE users.id = $1`, [userId]);
  return rows[0];
}

export async function listMemberPreferences(db, { siteId }) {
  const { rows } = await db.query(
    `${SELECT_PREFERENCES} WHERE users.id IN (SELECT user_id FROM site_members WHERE site_id = $1)`,
    [siteId],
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
