import { createUnauthenticatedError } from '../errors.js';
import * as gatewayKeyRepository from '../repositories/gatewayKeyRepository.js';
import { generateSecret, hashSecret } from '../utils/secrets.js';

// The prefix lets people and secret scanners recognize a key.
const KEY_PREFIX = 'kgw_';

/** Returns the key's record with `key`, the secret itself, which is not stored. */
export async function createGatewayKey({ pool, clock }, { siteId }) {
  const key = KEY_PREFIX + generateSecret();
  const record = await gatewayKeyRepository.insertGatewayKey(pool, {
    siteId,
    keyHash: hashSecret(key),
    nowMs: clock.now(),
  });
  return { ...record, key };
}

export async function authenticateGateway({ pool, clock }, key) {
  const gateway = await gatewayKeyRepository.findValidGatewayKey(pool, {
    keyHash: hashSecret(key),
    nowMs: clock.now(),
  });
  if (!gateway) {
    throw createUnauthenticatedError();
  }
  return gateway;
}
