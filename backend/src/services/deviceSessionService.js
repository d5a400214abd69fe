import { DAY_MS } from '@komora/domain/time';
import { withTransaction } from '../db/transaction.js';
import { createNotFoundError, createUnauthenticatedError, RequestError } from '../errors.js';
import * as sessionRepository from '../repositories/deviceSessionRepository.js';
import { generateSecret, hashSecret } from '../utils/secrets.js';
import { signAccessToken } from './accessTokenService.js';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
export const MAX_SESSIONS_PER_USER = 50;

const MAX_SUCCESSOR_COUNT = 10;

// A refresh token is "<family>.<secret>". Rotation keeps the family, so a retired token still
// identifies its session although its hash is no longer stored.
function generateRefreshToken(family = generateSecret()) {
  return `${family}.${generateSecret()}`;
}

function parseRefreshToken(refreshToken) {
  const [family] = refreshToken.split('.');
  return { family, familyHash: hashSecret(family), refreshTokenHash: hashSecret(refreshToken) };
}

function buildTokenPair(context, { userId, sessionId, refreshToken }) {
  const refreshTokenHash = hashSecret(refreshToken);
  return {
    accessToken: signAccessToken(context, { userId, sessionId, refreshTokenHash }),
    refreshToken,
  };
}

/** Creates a session in the transaction of `db` and returns its first token pair. */
export async function createSession(context, db, { userId, deviceName }) {
  const refreshToken = generateRefreshToken();
  const { familyHash, refreshTokenHash } = parseRefreshToken(refreshToken);
  const sessionId = await sessionRepository.insertSession(db, {
    userId,
    deviceName,
    familyHash,
    refreshTokenHash,
    nowMs: context.clock.now(),
  });
  await sessionRepository.deleteOtherSessions(db, {
    userId,
    keptSessionId: sessionId,
    keptCount: MAX_SESSIONS_PER_USER - 1,
  });
  return buildTokenPair(context, { userId, sessionId, refreshToken });
}

/** Returns the next token pair, or null; it does not throw, so that a revocation commits. */
async function rotateRefreshToken(context, db, presentedToken) {
  const { family, familyHash, refreshTokenHash } = parseRefreshToken(presentedToken);
  const session = await sessionRepository.lockSessionByFamily(db, { familyHash });
  const nowMs = context.clock.now();
  if (!session || nowMs - Date.parse(session.lastUsedAt) > SESSION_IDLE_TIMEOUT_MS) {
    return null;
  }

  const { id: sessionId, userId } = session;
  const isSuccessor = session.successorTokenHashes.includes(refreshTokenHash);
  if (!isSuccessor && refreshTokenHash !== session.refreshTokenHash) {
    context.logger.warn({ userId, sessionId }, 'Retired refresh token reused; session revoked');
    await sessionRepository.deleteSession(db, { userId, sessionId });
    return null;
  }

  // After a repeated request it is unknown which reply the device received, so all stay valid.
  const earlierHashes = isSuccessor ? [] : session.successorTokenHashes;
  const refreshToken = generateRefreshToken(family);
  const successorTokenHashes = [...earlierHashes, hashSecret(refreshToken)].slice(
    -MAX_SUCCESSOR_COUNT,
  );
  await sessionRepository.updateSessionTokens(db, {
    sessionId,
    refreshTokenHash,
    successorTokenHashes,
    nowMs,
  });
  return buildTokenPair(context, { userId, sessionId, refreshToken });
}

/**
 * Exchanges `refreshToken` for a new pair. The old token stays valid until the device uses either
 * token of the new pair, which proves that the reply arrived. Using it later revokes the session.
 */
export async function refreshSession(context, { refreshToken }) {
  const tokens = await withTransaction(context.pool, db =>
    rotateRefreshToken(context, db, refreshToken),
  );
  if (!tokens) {
    throw new RequestError(401, 'INVALID_REFRESH_TOKEN', 'refreshToken is expired or revoked');
  }
  return tokens;
}

/** Throws if the session was revoked. Returns `{siteId, role}`, both null for a non-member. */
export async function verifySession(
  { pool, sessionAccessLoader },
  { sessionId, refreshTokenHash, siteId },
) {
  const access = await sessionAccessLoader.load({ sessionId, refreshTokenHash, siteId });
  if (!access) {
    throw createUnauthenticatedError();
  }
  if (access.isSuccessor) {
    await sessionRepository.promoteSuccessorToken(pool, { sessionId, refreshTokenHash });
  }
  return { siteId: access.siteId, role: access.role };
}

export function listDevices({ pool }, { userId, sessionId }) {
  return sessionRepository.listSessions(pool, { userId, currentSessionId: sessionId });
}

export async function revokeDevice({ pool }, { userId, deviceId }) {
  if (!(await sessionRepository.deleteSession(pool, { userId, sessionId: deviceId }))) {
    throw createNotFoundError('Device');
  }
}

export function signOut({ pool }, { refreshToken }) {
  const { familyHash } = parseRefreshToken(refreshToken);
  return sessionRepository.deleteSessionByFamily(pool, { familyHash });
}

export function pruneSessions({ pool, clock }) {
  return sessionRepository.deleteIdleSessions(pool, {
    lastUsedBeforeMs: clock.now() - SESSION_IDLE_TIMEOUT_MS,
  });
}
