import { MINUTE_MS, SECOND_MS } from '@komora/domain/time';
import jwt from 'jsonwebtoken';
import { createUnauthenticatedError } from '../errors.js';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

const ALGORITHM = 'HS256';

function getEpochSeconds(clock) {
  return Math.floor(clock.now() / SECOND_MS);
}

/** `refreshTokenHash` identifies the refresh token that is sent in the same reply. */
export function signAccessToken({ config, clock }, { userId, sessionId, refreshTokenHash }) {
  const claims = {
    sub: userId,
    sid: sessionId,
    jti: refreshTokenHash,
    iat: getEpochSeconds(clock),
  };
  return jwt.sign(claims, config.accessTokenKey, {
    algorithm: ALGORITHM,
    expiresIn: ACCESS_TOKEN_LIFETIME_MS / SECOND_MS,
  });
}

/** Checks signature and expiry. Whether the session still exists is checked by `verifySession`. */
export function verifyAccessToken({ config, clock }, accessToken) {
  try {
    const claims = jwt.verify(accessToken, config.accessTokenKey, {
      algorithms: [ALGORITHM],
      clockTimestamp: getEpochSeconds(clock),
    });
    return { userId: claims.sub, sessionId: claims.sid, refreshTokenHash: claims.jti };
  } catch {
    throw createUnauthenticatedError();
  }
}
