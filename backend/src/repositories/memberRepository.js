export async function upsertMember(db, { siteId, userId, role }) {
  await db.query(
    `INSERT INTO site_members (site_id, user_id, role) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, site_id) DO UPDATE SET role = excluded.role`,
    [siteId, userId, role],
  );
}

export async function listMembers(db, { siteId }) {
  const { rows } = await db.query(
    `SELECT user_id AS "userId", name, email, role
     FROM site_members JOIN users ON users.id = user_id
     WHERE site_id = $1
     ORDER BY array_position(ARRAY['owner', 'operator', 'viewer'], role), name, user_id`,
    [siteId],
  );
  return rows;
}

/** Returns the role that the user had, or null if the user was not a member. */
export async function deleteMember(db, { siteId, userId }) {
  const { rows } = await db.query(
    'DELETE FROM site_members WHERE site_id = $1 AND user_id = $2 RETURNING role',
    [siteId, userId],
  );
  return rows[0]?.role ?? null;
}
