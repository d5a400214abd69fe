import { ACCOUNT_DELETION_PERIOD_DAYS } from '@komora/domain/account';
import { DAY_MS } from '@komora/domain/time';
import { withTransaction } from '../db/transaction.js';
import { createNotFoundError, RequestError } from '../errors.js';
import { deleteSiteHistory } from '../repositories/sampleRepository.js';
import * as userRepository from '../repositories/userRepository.js';
import { confirmPassword, hashNewPassword } from './passwordService.js';

/** Returns the stored form of a login or an email. */
export function normalizeLogin(login) {
  return login.normalize('NFKC').trim().toLowerCase();
}

export async function createUser({ pool, clock }, { login, email, name, password }) {
  const user = await userRepository.insertUser(pool, {
    login: normalizeLogin(login),
    email: normalizeLogin(email),
    name,
    passwordHash: await hashNewPassword(password),
    nowMs: clock.now(),
  });
  if (!user) {
    throw new RequestError(409, 'USER_EXISTS', `Login ${login} or email ${email} is already taken`);
  }
  return user;
}

export function getUser({ pool }, { userId }) {
  return userRepository.findUser(pool, { userId });
}

/** `login` is a login or an email. Returns the user or null. */
export function findUserByLogin({ pool }, { login }) {
  return userRepository.findUserByLogin(pool, { login: normalizeLogin(login) });
}

export async function getUserByLogin(context, { login }) {
  const user = await findUserByLogin(context, { login });
  if (!user) {
    throw createNotFoundError(`User ${login}`);
  }
  return user;
}

export function listUsers({ pool }) {
  return userRepository.listUsers(pool);
}

export async function requestDeletion(context, { userId, password }) {
  await confirmPassword(context, { userId, password });
  const scheduledForMs = context.clock.now() + ACCOUNT_DELETION_PERIOD_DAYS * DAY_MS;
  return userRepository.scheduleDeletion(context.pool, { userId, scheduledForMs });
}

export function cancelDeletion({ pool }, { userId }) {
  return userRepository.cancelDeletion(pool, { userId });
}

export async function eraseDueAccounts({ pool, clock, logger }) {
  const erasedUserIds = await withTransaction(pool, async db => {
    const { userIds, siteIds } = await userRepository.deleteDueUsers(db, { nowMs: clock.now() });
    // The partitioned history tables have no foreign key to cascade through.
    await deleteSiteHistory(db, { siteIds });
    return userIds;
  });
  erasedUserIds.forEach(userId => logger.info({ userId }, 'Account erased'));
}
