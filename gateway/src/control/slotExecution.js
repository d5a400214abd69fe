import { HOUR_MS, MINUTE_MS, toIsoString, toRange } from '@komora/domain/time';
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
// Power is assumed constant between two readings, but not across a longer gap.
const MAX_INTEGRATION_GAP_MS = 5 * MINUTE_MS;
const MIN_ENERGY_KWH = 0.01;

/** Returns why `slot` is not being executed in this cycle, or null. */
function findBlockingReason(slot, { mode, selection, controlFailure }) {
  if (mode !== 'arbitrage') {
    return 'MODE_NOT_ARBITRAGE';
  }
  if (controlFailure) {
    return controlFailure;
  }
  if (selection.request.id === slot.id) {
    return selection.violation?.code ?? null;
  }
  return selection.request.origin === 'manual' ? 'MANUAL_OVERRIDE' : 'OUTAGE_RESERVE';
}

/** A run begins at the start of its slot, so time before the gateway saw it counts as lost. */
function createRun(slot) {
  return {
    slot,
    hasStarted: false,
    updatedAtMs: toRange(slot).startMs,
    blockingReason: 'GATEWAY_OFFLINE',
    measuredPowerKW: 0,
    energyKWh: 0,
    blockedMsByReason: {},
  };
}

/** Accounts for the time since the previous cycle, in the condition that that cycle recorded. */
function advanceRun(run, nowMs) {
  const { slot, blockingReason, blockedMsByReason } = run;
  const elapsedMs = Math.max(0, Math.min(nowMs, toRange(slot).endMs) - run.updatedAtMs);
  if (blockingReason) {
    const blockedMs = (blockedMsByReason[blockingReason] ?? 0) + elapsedMs;
    return {
      ...run,
      updatedAtMs: nowMs,
      blockedMsByReason: { ...blockedMsByReason, [blockingReason]: blockedMs },
    };
  }
  // Solar surplus can charge the battery during a discharge slot; that is not the slot's energy.
  const powerKW = Math.max(
    0,
    slot.action === 'charge' ? run.measuredPowerKW : -run.measuredPowerKW,
  );
  const energyKWh = (powerKW * Math.min(elapsedMs, MAX_INTEGRATION_GAP_MS)) / HOUR_MS;
  return { ...run, updatedAtMs: nowMs, energyKWh: run.energyKWh + energyKWh };
}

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

function buildResult(run, { status, reason }, nowMs) {
  const hasEnergy = run.hasStarted && run.slot.action !== 'idle';
  const energyKWh = hasEnergy ? Number(run.energyKWh.toFixed(3)) : null;
  return { slotId: run.slot.id, status, energyKWh, reason, ts: toIsoString(nowMs) };
}

/** Returns the final result of `run`, or null while its slot is still the current one. */
function findFinalResult(run, { slots, nowMs }) {
  if (nowMs >= toRange(run.slot).endMs) {
    return buildResult(run, evaluateRun(run), nowMs);
  }
  return findCurrentSlot(slots, nowMs)?.id === run.slot.id
    ? null
    : buildResult(run, { status: 'skipped', reason: 'SLOT_REMOVED' }, nowMs);
}

/** Lists a run for the slot in progress and for each slot that ended without a result. */
function listOpenRuns({ slotRun, finishedSlotIds }, { slots, nowMs }) {
  const currentSlot = findCurrentSlot(slots, nowMs);
  const newRuns = slots
    .filter(slot => slot.id !== slotRun?.slot.id && !finishedSlotIds.includes(slot.id))
    .filter(slot => slot === currentSlot || toRange(slot).endMs <= nowMs)
    .map(createRun);
  if (!slotRun) {
    return newRuns;
  }
  // A new config can shorten the slot that is running.
  const slot = slots.find(({ id }) => id === slotRun.slot.id) ?? slotRun.slot;
  return [{ ...slotRun, slot }, ...newRuns];
}

/**
 * Advances `{slotRun, finishedSlotIds}` by one control cycle, and returns them with the `results`
 * to report. `cycle` is `{nowMs, slots, mode, selection, controlFailure, measuredPowerKW}`.
 */
export function updateSlotExecution(execution, cycle) {
  const { slots, nowMs } = cycle;
  const finishedSlotIds = [...execution.finishedSlotIds];
  const results = [];
  let slotRun = null;

  for (const openRun of listOpenRuns(execution, cycle)) {
    const run = advanceRun(openRun, nowMs);
    const finalResult = findFinalResult(run, cycle);
    if (finalResult) {
      results.push(finalResult);
      finishedSlotIds.push(run.slot.id);
      continue;
    }
    const blockingReason = findBlockingReason(run.slot, cycle);
    if (!blockingReason && !run.hasStarted) {
      results.push(buildResult(run, { status: 'running', reason: null }, nowMs));
    }
    const hasStarted = run.hasStarted || !blockingReason;
    slotRun = { ...run, hasStarted, blockingReason, measuredPowerKW: cycle.measuredPowerKW ?? 0 };
  }

  const endedSlotIds = slots.filter(slot => toRange(slot).endMs <= nowMs).map(slot => slot.id);
  return {
    slotRun,
    finishedSlotIds: finishedSlotIds.filter(id => endedSlotIds.includes(id)),
    results,
  };
}
