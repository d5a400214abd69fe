import { publishTopics } from './topicRepository.js';

export function getGatewayTopic(siteId) {
  return `gateway:${siteId}`;
}

/** Has the long polls of the gateways of `siteIds` query again once the transaction commits. */
export function wakeGateways(db, siteIds) {
  return publishTopics(db, siteIds.map(getGatewayTopic));
}

/** Makes the gateways of `siteIds` download their configuration once the transaction commits. */
export async function bumpGatewayConfig(db, siteIds) {
  // Locking in id order prevents a deadlock between calls with overlapping sites.
  await db.query(
    `UPDATE sites SET gateway_config_version = gateway_config_version + 1
     WHERE id IN (SELECT id FROM sites WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE)`,
    [siteIds],
  );
  await wakeGateways(db, siteIds);
}

/** Returns `{configVersion, pendingCommandId}` for the key's site, or null for an invalid key. */
export async function findGatewayState(db, { gatewayKeyId, nowMs }) {
  const { rows } = await db.query({
    name: 'findGatewayState',
    text: `SELECT gateway_config_version AS "configVersion", commands.id AS "pendingCommandId"
           FROM gateway_keys
           JOIN sites ON sites.id = gateway_keys.site_id
           LEFT JOIN commands
             ON commands.site_id = sites.id AND status = 'pending' AND commands.expires_at > $2
           WHERE gateway_keys.id = $1
             AND (gateway_keys.expires_at IS NULL OR gateway_keys.expires_at > $2)`,
    values: [gatewayKeyId, new Date(nowMs)],
  });
  return rows[0] ?? null;
}
