import { withTransaction } from '../db/transaction.js';
import { createNotFoundError, createUnauthenticatedError } from '../errors.js';
import { wakeGateways } from '../repositories/gatewayConfigRepository.js';
import * as gatewayKeyRepository from '../repositories/gatewayKeyRepository.js';
import { generateSecret, hashSecret } from '../utils/secrets.js';

// The prefix lets people and secret scanners recognize a key.
const KEY_PREFIX = 'kgw_';

async function insertNewKey(db, { siteId, nowMs }) {
  const key = KEY_PREFIX + generateSecret();
  const keyHash = hashSecret(key);
  return { ...(await gatewayKeyRepository.insertGatewayKey(db, { siteId, keyHash, nowMs })), key };
}

/** Returns the key's record with `key`, the secret itself, which is not stored. */
export function createGatewayKey({ pool, clock }, { siteId }) {
  return insertNewKey(pool, { siteId, nowMs: clock.now() });
}

/** Creates a key and lets the site's other keys expire after `overlapMs`. */
export function rotateGatewayKey({ pool, clock }, { siteId, overlapMs }) {
  const nowMs = clock.now();
  return withTransaction(pool, async db => {
    await gatewayKeyRepository.expireGatewayKeys(db, { siteId, expiresAtMs: nowMs + overlapMs });
    await wakeGateways(db, [siteId]);
    return insertNewKey(db, { siteId, nowMs });
  });
}

export function listGatewayKeys({ pool }, { siteId }) {
  return gatewayKeyRepository.listGatewayKeys(pool, { siteId });
}

/** Deletes the key and ends the long poll that it holds. */
export function revokeGatewayKey({ pool }, { gatewayKeyId }) {
  return withTransaction(pool, async db => {
    const deletedKey = await gatewayKeyRepository.deleteGatewayKey(db, { gatewayKeyId });
    if (!deletedKey) {
      throw createNotFoundError(`Gateway key ${gatewayKeyId}`);
    }
    await wakeGateways(db, [deletedKey.siteId]);
  });
}

export async function authenticateGateway({ gatewayKeyLoader }, key) {
  const gateway = await gatewayKeyLoader.load(hashSecret(key));
  if (!gateway) {
    throw createUnauthenticatedError();
  }
  return gateway;
}
