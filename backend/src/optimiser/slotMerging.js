import { calculateEnergyKWh } from '@komora/domain/batteryEstimates';
import { MAX_SLOT_DURATION_MS, MIN_SLOT_DURATION_MS, QUARTER_HOUR_MS } from '@komora/domain/slots';
import { getOverlapMs } from '@komora/domain/time';

import { groupConsecutive } from './periods.js';

const SOLVER_TOLERANCE = 1e-6;

// The part of a slot's energy value that may be given up to have one slot instead of two.
const MAX_MERGE_LOSS_RATIO = 0.005;

function sumValues(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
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
 * Returns the best slot of constant power that moves the energy of `run`, or null if each one
 * breaks a power limit or loses too much.
 */
function fitSlot(run) {
  const { action } = run[0];
  const energyKWh = sumValues(run, period => period.energyKWh);
  const valueUah = sumValues(run, period => period.energyKWh * period.priceUahPerKWh);
  const limitKW = Math.min(...run.map(period => period.limitsKW[action]));
  let bestSlot = null;
  let maxLossUah = MAX_MERGE_LOSS_RATIO * Math.abs(valueUah) + SOLVER_TOLERANCE;

  for (const range of listCandidateRanges(run)) {
    const powerKW = energyKWh / calculateEnergyKWh(range, 1);
    const meanPrice =
      sumValues(run, period => getOverlapMs(period, range) * period.priceUahPerKWh) /
      (range.endMs - range.startMs);
    const lossUah = (energyKWh * meanPrice - valueUah) * (action === 'charge' ? 1 : -1);
    if (powerKW <= limitKW + SOLVER_TOLERANCE && lossUah < maxLossUah) {
      bestSlot = { ...range, action, powerKW };
      // Longer ranges come first, and win ties because a lower power wears the battery less.
      maxLossUah = lossUah - SOLVER_TOLERANCE;
    }
  }
  return bestSlot;
}

/** Merges the solved periods outside fixed slots into a few `{startMs, endMs, action, powerKW}`. */
export function mergeIntoSlots(periods) {
  const tradingPeriods = periods.filter(
    period => !period.slot && period.energyKWh > SOLVER_TOLERANCE,
  );
  const canJoin = (run, period) =>
    period.action === run[0].action &&
    period.startMs === run.at(-1).endMs &&
    fitSlot([...run, period]) !== null;
  return groupConsecutive(tradingPeriods, canJoin).flatMap(run => fitSlot(run) ?? []);
}
