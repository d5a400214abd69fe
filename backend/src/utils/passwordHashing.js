import { Algorithm, hash, verify } from '@node-rs/argon2';

// OWASP's minimum for Argon2id: 19 MiB, two passes, one lane.
const ARGON2_OPTIONS = {
  algorithm: Algorithm.Argon2id,
  memoryCost: 19456,
  timeCost: 2,
  parallelism: 1,
};

// Keyboards differ in whether "ї" is one code point or two.
function normalizePassword(password) {
  return password.normalize('NFKC');
}

export function hashPassword(password) {
  return hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** A null `passwordHash` takes as long as a mismatch, so timing does not reveal unknown accounts. */
export async function verifyPassword(password, passwordHash) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, normalizePassword(password));
}
