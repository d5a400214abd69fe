import { MAX_SLOT_DURATION_MS, MIN_SLOT_DURATION_MS, QUARTER_HOUR_MS } from '@komora/domain/slots';

import { groupConsecutive } from './periods.js';
import { applyPower, findPowerKW, sumEnergyKWh } from './slotPower.js';

const SOLVER_TOLERANCE = 1e-6;

// The part of a slot's energy value that may be given up to have one slot instead of two. It is
// higher where the energy depends on the load, which the profile predicts only roughly.
const MAX_MERGE_LOSS_RATIO = 0.005;
const MAX_LOAD_FOLLOWING_LOSS_RATIO = 0.03;

function sumValueUah(periods) {
  return periods.reduce((total, period) => total + period.energyKWh * period.priceUahPerKWh, 0);
}

/** Lists the valid slot ranges that `run` gives when quarter hours are cut from its outer periods. */
function listCandidateRanges(run) {
  const [firstPeriod, lastPeriod] = [run[0], run.at(-1)];
  const ranges = [];
  for (let startMs = firstPeriod.startMs; startMs < firstPeriod.endMs; startMs += QUARTER_HOUR_MS) {
    for (let endMs = lastPeriod.endMs; endMs > lastPeriod.startMs; endMs -= QUARTER_HOUR_MS) {
      const durationMs = endMs - startMs;
      if (durationMs >= MIN_SLOT_DURATION_MS && durationMs <= MAX_SLOT_DURATION_MS) {
        ranges.push({ startMs, endMs });
      }
    }
  }
  return ranges;
}

/**
 * Returns the best draft that moves the energy of `periods`, or null if each one breaks a power
 * limit or loses too much.
 */
function fitDraft(periods, { exportAllowed }) {
  const { action } = periods[0];
  const followsLoad = action === 'discharge' && !exportAllowed;
  const energyKWh = sumEnergyKWh(periods);
  const valueUah = sumValueUah(periods);
  const maxLossRatio = followsLoad ? MAX_LOAD_FOLLOWING_LOSS_RATIO : MAX_MERGE_LOSS_RATIO;
  let maxLossUah = maxLossRatio * Math.abs(valueUah) + SOLVER_TOLERANCE;
  let bestDraft = null;

  for (const range of listCandidateRanges(periods)) {
    const draft = { ...range, action, followsLoad, periods };
    const result = applyPower(draft, findPowerKW(draft, energyKWh));
    const lossUah = (sumValueUah(result) - valueUah) * (action === 'charge' ? 1 : -1);
    if (sumEnergyKWh(result) > energyKWh - SOLVER_TOLERANCE && lossUah < maxLossUah) {
      bestDraft = draft;
      // Longer ranges come first, and win ties because a lower power wears the battery less.
      maxLossUah = lossUah - SOLVER_TOLERANCE;
    }
  }
  return bestDraft;
}

/** Covers `run` with drafts, each of as many periods as it can take. */
function splitIntoDrafts(run, site) {
  for (let periodCount = run.length; periodCount > 0; periodCount -= 1) {
    const draft = fitDraft(run.slice(0, periodCount), site);
    if (draft) {
      return [draft, ...splitIntoDrafts(run.slice(periodCount), site)];
    }
  }
  return [];
}

/** Merges the solved periods outside fixed slots into a few drafts, as in slotPower.js. */
export function mergeIntoDrafts(periods, site) {
  const tradingPeriods = periods.filter(
    period => !period.slot && period.energyKWh > SOLVER_TOLERANCE,
  );
  const canJoin = (run, period) =>
    period.action === run[0].action && period.startMs === run.at(-1).endMs;
  return groupConsecutive(tradingPeriods, canJoin).flatMap(run => splitIntoDrafts(run, site));
}
