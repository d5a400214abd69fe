import { hash, randomBytes } from 'node:crypto';

export function generateSecret() {
  return randomBytes(32).toString('base64url');
}

/** A fast unsalted hash is sufficient for 256 random bits; passwords use Argon2id instead. */
export function hashSecret(secret) {
  return hash('sha256', secret, 'base64url');
}
