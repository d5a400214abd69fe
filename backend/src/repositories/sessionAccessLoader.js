import DataLoader from 'dataloader';

const FIND_ACCESS_SQL = `
  SELECT (
    SELECT json_build_object(
      'siteId', site_id,
      'role', role,
      'isSuccessor', request->>'refreshTokenHash' = ANY(successor_token_hashes)
    )
    FROM sessions
    LEFT JOIN site_members
      ON site_members.user_id = sessions.user_id AND site_id = (request->>'siteId')::uuid
    WHERE sessions.id = (request->>'sessionId')::uuid
  ) AS access
  FROM jsonb_array_elements($1) WITH ORDINALITY AS requests (request, request_index)
  ORDER BY request_index`;

/**
 * `load({sessionId, refreshTokenHash, siteId})` resolves to `{siteId, role, isSuccessor}`, or to
 * null for a revoked session. The calls of one event loop iteration share one query. Nothing is
 * cached, so a revocation applies to the next request.
 */
export function createSessionAccessLoader(pool) {
  async function findAccess(requests) {
    const { rows } = await pool.query({
      name: 'findSessionAccess',
      text: FIND_ACCESS_SQL,
      values: [JSON.stringify(requests)],
    });
    return rows.map(row => row.access);
  }

  return new DataLoader(findAccess, { cache: false, batchScheduleFn: setImmediate });
}
