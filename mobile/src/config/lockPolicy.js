export const LOCK_AFTER_BACKGROUND_MS = 5 * 60_000;

/** One failure is one rejected prompt; the system hides the single mismatches inside a prompt. */
export const MAX_UNLOCK_FAILURES = 3;
