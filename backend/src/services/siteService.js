import { withTransaction } from '../db/transaction.js';
import { createNotFoundError } from '../errors.js';
import { bumpGatewayConfig } from '../repositories/gatewayConfigRepository.js';
import { enqueueReplan } from '../repositories/jobRepository.js';
import * as siteRepository from '../repositories/siteRepository.js';

export function createSite({ pool }, fields) {
  return siteRepository.insertSite(pool, fields);
}

/** Returns the API's Site without the caller's `role`. */
export async function getSite({ pool }, { siteId }) {
  const site = await siteRepository.findSite(pool, { siteId });
  if (!site) {
    throw createNotFoundError(`Site ${siteId}`);
  }
  return site;
}

export function listSites({ pool }) {
  return siteRepository.listSites(pool);
}

export function listUserSites({ pool }, { userId }) {
  return siteRepository.listUserSites(pool, { userId });
}

/** Applies `changes`, sends them to the gateway and has the site's plan recalculated. */
export function updateSite({ pool }, { siteId, changes }) {
  return withTransaction(pool, async db => {
    const site = await siteRepository.updateSite(db, { siteId, changes });
    if (!site) {
      throw createNotFoundError(`Site ${siteId}`);
    }
    await bumpGatewayConfig(db, [site.id]);
    await enqueueReplan(db, site.id);
    return site;
  });
}
