import { LOW_SOC_THRESHOLD_RANGE } from './preferences.js';

const REARM_MARGIN_PCT = 5;

/**
 * Returns 'raise', 'clear' or null for one user's low-SOC alarm. `isActive` tells whether that
 * alarm is raised now. A rising SOC raises nothing, even below a threshold that was just increased.
 */
export function getLowSocTransition({ previousSocPct, socPct, thresholdPct, isActive }) {
  if (socPct == null) {
    return null;
  }
  if (isActive) {
    return socPct >= thresholdPct + REARM_MARGIN_PCT ? 'clear' : null;
  }
  return socPct < thresholdPct && socPct < (previousSocPct ?? Infinity) ? 'raise' : null;
}

/** Thresholds are whole numbers in a fixed range, so most samples can cross none of them. */
export function canCrossLowSocLevel(previousSocPct, socPct) {
  if (socPct == null || previousSocPct == null) {
    return socPct != null;
  }
  return (
    Math.floor(previousSocPct) !== Math.floor(socPct) &&
    Math.min(previousSocPct, socPct) < LOW_SOC_THRESHOLD_RANGE.max + REARM_MARGIN_PCT
  );
}
