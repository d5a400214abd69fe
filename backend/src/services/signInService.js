import { withTransaction } from '../db/transaction.js';
import { RequestError } from '../errors.js';
import { findPasswordHash, lockPasswordHash } from '../repositories/userRepository.js';
import { verifyPassword } from '../utils/passwordHashing.js';
import { hashSecret } from '../utils/secrets.js';
import { findUserByLogin, normalizeLogin } from './accountService.js';
import {
  ATTEMPT_LIMITS,
  consumeAttempt,
  refundAttempt,
  resetAttempts,
} from './attemptLimitService.js';
import { createSession } from './deviceSessionService.js';

function createCredentialsError() {
  return new RequestError(401, 'INVALID_CREDENTIALS', 'login or password is incorrect');
}

/** Returns a token pair. An unknown account takes the same steps as a wrong password. */
export async function signIn(context, { login, password, deviceName, clientNetwork }) {
  const addressAttempts = { limit: ATTEMPT_LIMITS.address, key: clientNetwork };
  await consumeAttempt(context, addressAttempts);

  const userId = (await findUserByLogin(context, { login }))?.id;
  // An unknown login is hashed because it may be a password typed into the wrong field.
  const accountKey = userId ?? hashSecret(normalizeLogin(login));
  const accountAttempts = { limit: ATTEMPT_LIMITS.account, key: accountKey };
  await consumeAttempt(context, accountAttempts);

  const passwordHash = await findPasswordHash(context.pool, { userId });
  if (!(await verifyPassword(password, passwordHash))) {
    throw createCredentialsError();
  }
  await resetAttempts(context, accountAttempts);
  await refundAttempt(context, addressAttempts);

  return withTransaction(context.pool, async db => {
    // A password change during the verification must not leave a session of the old password.
    if ((await lockPasswordHash(db, { userId })) !== passwordHash) {
      throw createCredentialsError();
    }
    return createSession(context, db, { userId, deviceName: deviceName?.trim() || null });
  });
}
