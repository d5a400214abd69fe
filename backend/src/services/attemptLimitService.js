import { RateLimiterRes } from 'rate-limiter-flexible';
import { createRateLimitError } from '../errors.js';
import {
  createAttemptLimiter,
  deleteExpiredAttempts,
} from '../repositories/passwordAttemptRepository.js';

const windowSeconds = 15 * 60;

export const ATTEMPT_LIMITS = {
  account: { name: 'account', attemptCount: 10, windowSeconds },
  // Mobile carriers put many subscribers behind one address.
  address: { name: 'address', attemptCount: 100, windowSeconds },
  // Counted apart from sign-in, so that a stranger's guesses cannot block a password change.
  confirmation: { name: 'confirmation', attemptCount: 10, windowSeconds },
};

/** Counts an attempt before the password is checked, so that parallel guesses cannot exceed it. */
export async function consumeAttempt({ pool }, { limit, key }) {
  try {
    await createAttemptLimiter(pool, limit).consume(key);
  } catch (error) {
    throw error instanceof RateLimiterRes ? createRateLimitError(error.msBeforeNext) : error;
  }
}

export async function refundAttempt({ pool }, { limit, key }) {
  await createAttemptLimiter(pool, limit).reward(key);
}

export async function resetAttempts({ pool }, { limit, key }) {
  await createAttemptLimiter(pool, limit).delete(key);
}

export function pruneAttempts({ pool, clock }) {
  return deleteExpiredAttempts(pool, { nowMs: clock.now() });
}
