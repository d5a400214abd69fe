import { isDatabaseUnavailable } from '../db/databaseErrors.js';

const UNDEFINED_TABLE_SQLSTATE = '42P01';

/** Describes a fatal error in one line for the terminal. */
export function describeError(error) {
  if (isDatabaseUnavailable(error)) {
    return `cannot connect to the database at DATABASE_URL: ${error.message || error.code}`;
  }
  if (error.code === UNDEFINED_TABLE_SQLSTATE) {
    return `${error.message}; run the "migrate" command first`;
  }
  return error.message;
}
