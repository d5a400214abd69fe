/**
 * Enqueues a job in the transaction of `db`. A job with the `jobKey` of a waiting job replaces it.
 * A failed job is retried with exponential backoff.
 */
export async function enqueueJob(db, name, payload = {}, { jobKey, runAtMs, maxAttempts } = {}) {
  await db.query(
    'SELECT graphile_worker.add_job($1, $2, job_key => $3, run_at => $4, max_attempts => $5)',
    [name, JSON.stringify(payload), jobKey, runAtMs && new Date(runAtMs), maxAttempts],
  );
}

/** Has the site's suggested plan recalculated; requests that are still waiting merge into one. */
export function enqueueReplan(db, siteId) {
  return enqueueJob(db, 'replanSite', { siteId }, { jobKey: `replanSite:${siteId}` });
}
