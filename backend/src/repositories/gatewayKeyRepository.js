const KEY_COLUMNS = 'id, site_id AS "siteId", created_at AS "createdAt", expires_at AS "expiresAt"';

export async function insertGatewayKey(db, { siteId, keyHash, nowMs }) {
  const { rows } = await db.query(
    `INSERT INTO gateway_keys (site_id, key_hash, created_at) VALUES ($1, $2, $3)
     RETURNING ${KEY_COLUMNS}`,
    [siteId, keyHash, new Date(nowMs)],
  );
  return rows[0];
}

export async function findValidGatewayKey(db, { keyHash, nowMs }) {
  const { rows } = await db.query({
    name: 'findValidGatewayKey',
    text: `SELECT id AS "gatewayKeyId", site_id AS "siteId" FROM gateway_keys
           WHERE key_hash = $1 AND (expires_at IS NULL OR expires_at > $2)`,
    values: [keyHash, new Date(nowMs)],
  });
  return rows[0] ?? null;
}
