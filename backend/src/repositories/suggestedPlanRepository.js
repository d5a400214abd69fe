import { enqueueBackgroundReplans } from './jobRepository.js';

export async function findSuggestedPlan(db, { siteId }) {
  const { rows } = await db.query('SELECT plan FROM suggested_plans WHERE site_id = $1', [siteId]);
  return rows[0]?.plan ?? null;
}

export async function saveSuggestedPlan(db, { siteId, plan }) {
  await db.query(
    `INSERT INTO suggested_plans (site_id, plan) VALUES ($1, $2)
     ON CONFLICT (site_id) DO UPDATE SET plan = EXCLUDED.plan`,
    [siteId, plan],
  );
}

/** Has the sites that accept plans automatically replanned: all, or those in `priceZone`. */
export async function enqueueAutomaticReplans(db, { priceZone } = {}) {
  const { rows } = await db.query(
    `SELECT id FROM sites
     WHERE auto_accept_plan AND price_zone = COALESCE($1, price_zone) ORDER BY id`,
    [priceZone],
  );
  await enqueueBackgroundReplans(
    db,
    rows.map(row => row.id),
  );
}
