// graphile-worker runs lower numbers first; its default is 0.
const BACKGROUND_PRIORITY = 1;

/**
 * Enqueues a job in the transaction of `db`. A job with the `jobKey` of a waiting job replaces it.
 * A failed job is retried with exponential backoff.
 */
export async function enqueueJob(db, name, payload = {}, { jobKey } = {}) {
  await db.query('SELECT graphile_worker.add_job($1, $2, job_key => $3)', [
    name,
    JSON.stringify(payload),
    jobKey,
  ]);
}

/** Has the site's suggested plan recalculated; requests that are still waiting merge into one. */
export function enqueueReplan(db, siteId) {
  return enqueueJob(db, 'replanSite', { siteId }, { jobKey: `replanSite:${siteId}` });
}

/** Like `enqueueReplan` for many sites, in one statement. Every other job runs before these. */
export async function enqueueBackgroundReplans(db, siteIds) {
  // Locking in id order prevents a deadlock between calls with overlapping sites.
  await db.query(
    `SELECT FROM (SELECT unnest($1::uuid[]) AS id ORDER BY id) AS sites,
       graphile_worker.add_job('replanSite', json_build_object('siteId', sites.id),
         job_key => 'replanSite:' || sites.id, priority => $2)`,
    [siteIds, BACKGROUND_PRIORITY],
  );
}
