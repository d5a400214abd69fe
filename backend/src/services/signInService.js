import { createUnauthenticatedError } from '../errors.js';
import * as sessionRepository from '../repositories/deviceSessionRepository.js';

/** Throws if the session was revoked. Returns `{siteId, role}`, both null for a non-member. */
export async function verifySession({ pool }, { sessionId, refreshTokenHash }, siteId) {
  const access = await sessionRepository.findSessionAccess(pool, {
    sessionId,
    refreshTokenHash,
    siteId,
  });
  if (!access) {
    throw createUnauthenticatedError();
  }
  return access;
}
