import { HOUR_MS, toRange } from '@komora/domain/time';
import { MAX_READING_GAP_MS } from '../duration.js';
import { findCurrentSlot } from './actionRequest.js';
import { buildSlotResult, findFinalResult } from './slotResult.js';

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

function addBlockedTime(blockedMsByReason, reason, durationMs) {
  return { ...blockedMsByReason, [reason]: (blockedMsByReason[reason] ?? 0) + durationMs };
}

/** Accounts for the time since the previous cycle, in the condition recorded by that cycle. */
function advanceRun(run, nowMs) {
  const { slot, blockingReason, measuredPowerKW } = run;
  const elapsedMs = Math.max(0, Math.min(nowMs, toRange(slot).endMs) - run.updatedAtMs);
  const observedMs = Math.min(elapsedMs, MAX_READING_GAP_MS);
  let { energyKWh, blockedMsByReason } = run;
  blockedMsByReason = addBlockedTime(blockedMsByReason, 'GATEWAY_OFFLINE', elapsedMs - observedMs);
  if (blockingReason) {
    blockedMsByReason = addBlockedTime(blockedMsByReason, blockingReason, observedMs);
  } else {
    // Solar surplus can charge the battery during a discharge slot; that is not the slot's energy.
    const powerKW = Math.max(0, slot.action === 'charge' ? measuredPowerKW : -measuredPowerKW);
    energyKWh += (powerKW * observedMs) / HOUR_MS;
  }
  return { ...run, updatedAtMs: nowMs, energyKWh, blockedMsByReason };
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
 * to report. `cycle` is `{nowMs, slots, mode, selection, temperature, controlFailure,
 * measuredPowerKW}`.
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
      results.push(buildSlotResult(run, { status: 'running', reason: null }, nowMs));
    }
    const hasStarted = run.hasStarted || !blockingReason;
    slotRun = { ...run, hasStarted, blockingReason, measuredPowerKW: cycle.measuredPowerKW ?? 0 };
  }

  return {
    slotRun,
    finishedSlotIds: finishedSlotIds.filter(id => slots.some(slot => slot.id === id)),
    results,
  };
}
