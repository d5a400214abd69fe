import { RateLimiterPostgres } from 'rate-limiter-flexible';

/** Creates a limiter whose counters all replicas share. */
export function createAttemptLimiter(pool, { name, attemptCount, windowSeconds }) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'password_attempts',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: attemptCount,
    duration: windowSeconds,
  });
}

export async function deleteExpiredAttempts(db, { nowMs }) {
  await db.query('DELETE FROM password_attempts WHERE expire < $1', [nowMs]);
}
