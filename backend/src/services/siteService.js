import { validateTemperatureThresholds } from '@komora/domain/temperatureThresholds';
import { withTransaction } from '../db/transaction.js';
import { createNotFoundError, RequestError } from '../errors.js';
import { bumpGatewayConfig } from '../repositories/gatewayConfigRepository.js';
import { enqueueReplan } from '../repositories/jobRepository.js';
import * as siteRepository from '../repositories/siteRepository.js';

const MESSAGE_BY_CODE = {
  THRESHOLD_RANGE: ({ condition, min, max }) =>
    `trigger and clear of ${condition} must be between ${min} and ${max}`,
  THRESHOLD_HYSTERESIS: ({ condition, clearSide }) =>
    `clear of ${condition} must be ${clearSide} its trigger`,
  THRESHOLD_ORDER: ({ lowerCondition, upperCondition }) =>
    `trigger of ${lowerCondition} must not exceed trigger of ${upperCondition}`,
};

function assertValidThresholds({ chemistry, temperatureThresholds }) {
  const violation = validateTemperatureThresholds(temperatureThresholds);
  if (violation) {
    const { code, params } = violation;
    const message = `Invalid temperature thresholds for chemistry ${chemistry}: ${MESSAGE_BY_CODE[code](params)}`;
    throw new RequestError(422, code, message, params);
  }
}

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
    // Checked after the update, because overrides can also conflict with another chemistry's defaults.
    assertValidThresholds(site);
    await bumpGatewayConfig(db, [site.id]);
    await enqueueReplan(db, site.id);
    return site;
  });
}
