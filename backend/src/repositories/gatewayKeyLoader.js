import DataLoader from 'dataloader';

const FIND_VALID_KEYS_SQL = `
  SELECT (
    SELECT json_build_object('gatewayKeyId', id, 'siteId', site_id) FROM gateway_keys
    WHERE key_hash = requested_hash AND (expires_at IS NULL OR expires_at > $2)
  ) AS gateway
  FROM jsonb_array_elements_text($1) WITH ORDINALITY AS requests (requested_hash, request_index)
  ORDER BY request_index`;

/**
 * `load(keyHash)` resolves to `{gatewayKeyId, siteId}`, or to null for an unknown or expired key.
 * The calls of one event loop iteration share one query, and nothing is cached.
 */
export function createGatewayKeyLoader(pool, clock) {
  async function findValidKeys(keyHashes) {
    const { rows } = await pool.query({
      name: 'findValidGatewayKeys',
      text: FIND_VALID_KEYS_SQL,
      values: [JSON.stringify(keyHashes), new Date(clock.now())],
    });
    return rows.map(row => row.gateway);
  }

  return new DataLoader(findValidKeys, { cache: false, batchScheduleFn: setImmediate });
}
