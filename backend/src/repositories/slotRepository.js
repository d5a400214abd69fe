const SLOT_COLUMNS = `
  id, site_id AS "siteId", starts_at AS start, ends_at AS end, action, power_kw AS "powerKW",
  origin, status, energy_kwh AS "energyKWh", result_code AS message, plan_reason AS "planReason",
  expected_flows AS "expectedFlows"`;

export async function listSlots(db, { siteId, endsAfterMs }) {
  const { rows } = await db.query(
    `SELECT ${SLOT_COLUMNS} FROM slots WHERE site_id = $1 AND ends_at > $2 ORDER BY starts_at, id`,
    [siteId, new Date(endsAfterMs)],
  );
  return rows;
}

/** Inserts a planned slot; `id` is generated unless it is given. */
export async function insertSlot(db, slot) {
  const { id, siteId, start, end, action, powerKW, origin, planReason } = slot;
  const { rows } = await db.query(
    `INSERT INTO slots (id, site_id, starts_at, ends_at, action, power_kw, origin, plan_reason)
     VALUES (COALESCE($1, gen_random_uuid()), $2, $3, $4, $5, $6, $7, $8)
     RETURNING ${SLOT_COLUMNS}`,
    [id, siteId, new Date(start), new Date(end), action, powerKW, origin, planReason],
  );
  return rows[0];
}

export async function updateSlotEnd(db, { slotId, end }) {
  await db.query('UPDATE slots SET ends_at = $2 WHERE id = $1', [slotId, end]);
}

export async function updateExpectedFlows(db, { id, expectedFlows }) {
  // pg would send an array as a PostgreSQL array, not as JSON.
  const flowsJson = JSON.stringify(expectedFlows);
  await db.query('UPDATE slots SET expected_flows = $2 WHERE id = $1', [id, flowsJson]);
}

/** Returns the deleted slots. */
export async function deleteSlots(db, { siteId, slotIds }) {
  const { rows } = await db.query(
    `DELETE FROM slots WHERE site_id = $1 AND id = ANY($2) RETURNING ${SLOT_COLUMNS}`,
    [siteId, slotIds],
  );
  return rows;
}

/**
 * Stores a gateway's result for a slot that starts by `startsByMs` and has no final result of the
 * gateway's yet. Returns the changed slot, or null.
 */
export async function updateSlotResult(db, { siteId, startsByMs, result }) {
  const { slotId, status, energyKWh, reason } = result;
  const { rows } = await db.query(
    `UPDATE slots SET status = $4, energy_kwh = $5, result_code = $6
     WHERE site_id = $1 AND id = $2 AND starts_at <= $3
       AND (status IN ('planned', 'running') OR (result_code = 'NOT_REPORTED' AND $4 <> 'running'))
     RETURNING ${SLOT_COLUMNS}`,
    [siteId, slotId, new Date(startsByMs), status, energyKWh, reason],
  );
  return rows[0] ?? null;
}

/** Marks the slots without a result that ended before `endedBeforeMs` as failed; returns them. */
export async function failUnreportedSlots(db, { endedBeforeMs }) {
  const { rows } = await db.query(
    `UPDATE slots SET status = 'failed', result_code = 'NOT_REPORTED'
     WHERE id IN (
       SELECT id FROM slots WHERE status IN ('planned', 'running') AND ends_at < $1
       FOR UPDATE SKIP LOCKED
     )
     RETURNING ${SLOT_COLUMNS}`,
    [new Date(endedBeforeMs)],
  );
  return rows;
}

export async function deleteEndedSlots(db, { endedBeforeMs }) {
  await db.query('DELETE FROM slots WHERE ends_at < $1', [new Date(endedBeforeMs)]);
}
