import { isIntegerInRange } from './limits.js';

export const PASSWORD_LENGTH_RANGE = { min: 10, max: 128 };
export const ACCOUNT_DELETION_PERIOD_DAYS = 14;

/** Checks a new password. Its length is counted in code points; any character is allowed. */
export function validatePassword(password) {
  return isIntegerInRange(Array.from(password).length, PASSWORD_LENGTH_RANGE)
    ? null
    : { code: 'PASSWORD_LENGTH', params: PASSWORD_LENGTH_RANGE };
}
