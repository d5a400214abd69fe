const STATUS_COLUMNS = `
  source_id AS "sourceId", last_success_at AS "lastSuccessAt", last_error_at AS "lastErrorAt",
  last_error AS "lastError", failure_count AS "failureCount"`;

export async function findSourceStatus(db, { sourceId }) {
  const { rows } = await db.query(
    `SELECT ${STATUS_COLUMNS} FROM source_statuses WHERE source_id = $1`,
    [sourceId],
  );
  return rows[0] ?? null;
}

export async function listSourceStatuses(db) {
  const { rows } = await db.query(`SELECT ${STATUS_COLUMNS} FROM source_statuses ORDER BY 1`);
  return rows;
}

export async function recordSourceSuccess(db, { sourceId, nowMs }) {
  await db.query(
    `INSERT INTO source_statuses (source_id, last_success_at) VALUES ($1, $2)
     ON CONFLICT (source_id) DO UPDATE SET last_success_at = $2, failure_count = 0`,
    [sourceId, new Date(nowMs)],
  );
}

export async function recordSourceFailure(db, { sourceId, message, nowMs }) {
  await db.query(
    `INSERT INTO source_statuses (source_id, last_error_at, last_error, failure_count)
     VALUES ($1, $2, $3, 1)
     ON CONFLICT (source_id) DO UPDATE
     SET last_error_at = $2, last_error = $3, failure_count = source_statuses.failure_count + 1`,
    [sourceId, new Date(nowMs), message],
  );
}
