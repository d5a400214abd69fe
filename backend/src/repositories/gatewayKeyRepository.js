const KEY_COLUMNS = 'id, site_id AS "siteId", created_at AS "createdAt", expires_at AS "expiresAt"';

export async function insertGatewayKey(db, { siteId, keyHash, nowMs }) {
  const { rows } = await db.query(
    `INSERT INTO gateway_keys (site_id, key_hash, created_at) VALUES ($1, $2, $3)
     RETURNING ${KEY_COLUMNS}`,
    [siteId, keyHash, new Date(nowMs)],
  );
  return rows[0];
}

export async function listGatewayKeys(db, { siteId }) {
  const { rows } = await db.query(
    `SELECT ${KEY_COLUMNS} FROM gateway_keys WHERE site_id = $1 ORDER BY created_at`,
    [siteId],
  );
  return rows;
}

/** Sets the expiry of the site's keys; an earlier expiry is kept. */
export async function expireGatewayKeys(db, { siteId, expiresAtMs }) {
  await db.query('UPDATE gateway_keys SET expires_at = least(expires_at, $2) WHERE site_id = $1', [
    siteId,
    new Date(expiresAtMs),
  ]);
}

export async function deleteGatewayKey(db, { gatewayKeyId }) {
  const { rows } = await db.query(
    `DELETE FROM gateway_keys WHERE id = $1 RETURNING ${KEY_COLUMNS}`,
    [gatewayKeyId],
  );
  return rows[0] ?? null;
}
