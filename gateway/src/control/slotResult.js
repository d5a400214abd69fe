import { findTerminationReason } from '@komora/domain/temperatureMonitor';
import { toIsoString, toRange } from '@komora/domain/time';
import { findCurrentSlot } from './actionRequest.js';

const SOC_LIMIT_REASONS = ['SOC_AT_MAXIMUM', 'SOC_AT_MINIMUM'];
const OVERRIDE_REASONS = [
  'MODE_NOT_ARBITRAGE',
  'MANUAL_OVERRIDE',
  'OUTAGE_RESERVE',
  'SLOT_REMOVED',
];
// A slot that never starts for one of these reasons is skipped; any other reason is a failure.
const SKIP_REASONS = [
  ...SOC_LIMIT_REASONS,
  ...OVERRIDE_REASONS,
  'GRID_OFFLINE',
  'GRID_UNSTABLE',
  'MONITORING_ONLY',
  'GATEWAY_OFFLINE',
];
const MAX_INTERRUPTED_SHARE = 0.2;
const MIN_ENERGY_KWH = 0.01;

function evaluateRun({ slot, hasStarted, energyKWh, blockedMsByReason }) {
  const reasons = Object.keys(blockedMsByReason).toSorted(
    (first, second) => blockedMsByReason[second] - blockedMsByReason[first],
  );
  if (!hasStarted) {
    return { status: SKIP_REASONS.includes(reasons[0]) ? 'skipped' : 'failed', reason: reasons[0] };
  }
  const socLimitReason = reasons.find(reason => SOC_LIMIT_REASONS.includes(reason));
  if (socLimitReason) {
    return { status: 'done', reason: socLimitReason };
  }
  const { startMs, endMs } = toRange(slot);
  const blockedMs = Object.values(blockedMsByReason).reduce((sum, value) => sum + value, 0);
  if (blockedMs > MAX_INTERRUPTED_SHARE * (endMs - startMs)) {
    const status = OVERRIDE_REASONS.includes(reasons[0]) ? 'skipped' : 'failed';
    return { status, reason: reasons[0] };
  }
  return slot.action !== 'idle' && energyKWh < MIN_ENERGY_KWH
    ? { status: 'failed', reason: 'NO_ENERGY_FLOW' }
    : { status: 'done', reason: null };
}

export function buildSlotResult(run, { status, reason }, nowMs) {
  const hasEnergy = run.hasStarted && run.slot.action !== 'idle';
  const energyKWh = hasEnergy ? Number(run.energyKWh.toFixed(3)) : null;
  return { slotId: run.slot.id, status, energyKWh, reason, ts: toIsoString(nowMs) };
}

/** Returns the final result of `run`, or null while its slot can still be executed. */
export function findFinalResult(run, { slots, temperature, nowMs }) {
  if (nowMs >= toRange(run.slot).endMs) {
    return buildSlotResult(run, evaluateRun(run), nowMs);
  }
  if (findCurrentSlot(slots, nowMs)?.id !== run.slot.id) {
    return buildSlotResult(run, { status: 'skipped', reason: 'SLOT_REMOVED' }, nowMs);
  }
  // A slot that something else has displaced, such as another mode, has not failed.
  const reason = findTerminationReason(temperature, run.slot.action);
  return reason && reason === run.blockingReason
    ? buildSlotResult(run, { status: 'failed', reason }, nowMs)
    : null;
}
