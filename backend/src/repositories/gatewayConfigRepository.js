import { publishTopics } from './topicRepository.js';

export function getGatewayTopic(siteId) {
  return `gateway:${siteId}`;
}

/** Makes the gateways of `siteIds` download their configuration once the transaction commits. */
export async function bumpGatewayConfig(db, siteIds) {
  // Locking in id order prevents a deadlock between calls with overlapping sites.
  await db.query(
    `UPDATE sites SET gateway_config_version = gateway_config_version + 1
     WHERE id IN (SELECT id FROM sites WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE)`,
    [siteIds],
  );
  await publishTopics(db, siteIds.map(getGatewayTopic));
}
