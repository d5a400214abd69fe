import { validatePassword } from '@komora/domain/account';
import { withTransaction } from '../db/transaction.js';
import { RequestError } from '../errors.js';
import { deleteOtherSessions } from '../repositories/deviceSessionRepository.js';
import { findPasswordHash, updatePasswordHash } from '../repositories/userRepository.js';
import { hashPassword, verifyPassword } from '../utils/passwordHashing.js';
import { ATTEMPT_LIMITS, consumeAttempt, resetAttempts } from './attemptLimitService.js';

export function hashNewPassword(password) {
  const violation = validatePassword(password);
  if (violation) {
    const { min, max } = violation.params;
    const message = `New password must have ${min} to ${max} characters`;
    throw new RequestError(422, violation.code, message, violation.params);
  }
  return hashPassword(password);
}

/** Checks the password of a signed-in user. A mismatch is not a 401, which would sign the app out. */
export async function confirmPassword(context, { userId, password }) {
  const attempts = { limit: ATTEMPT_LIMITS.confirmation, key: userId };
  await consumeAttempt(context, attempts);
  if (!(await verifyPassword(password, await findPasswordHash(context.pool, { userId })))) {
    throw new RequestError(422, 'PASSWORD_INCORRECT', 'Password is incorrect');
  }
  await resetAttempts(context, attempts);
}

/** Sets the password, revokes every session but `keptSessionId` and lifts a sign-in block. */
export async function setPassword(context, { userId, password, keptSessionId }) {
  const passwordHash = await hashNewPassword(password);
  await withTransaction(context.pool, async db => {
    await updatePasswordHash(db, { userId, passwordHash });
    await deleteOtherSessions(db, { userId, keptSessionId });
  });
  await resetAttempts(context, { limit: ATTEMPT_LIMITS.account, key: userId });
}

export async function changePassword(context, { userId, sessionId, currentPassword, newPassword }) {
  await confirmPassword(context, { userId, password: currentPassword });
  await setPassword(context, { userId, password: newPassword, keptSessionId: sessionId });
}
