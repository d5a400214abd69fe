import { DURATION_RANGE_MIN, validateActionParameters } from './commands.js';
import {
  MINUTE_MS,
  addDays,
  getDayRange,
  getLocalDate,
  getOverlapMs,
  toIsoString,
  toRange,
} from './time.js';

export const QUARTER_HOUR_MS = 15 * MINUTE_MS;
export const MIN_SLOT_DURATION_MS = DURATION_RANGE_MIN.min * MINUTE_MS;
export const MAX_SLOT_DURATION_MS = DURATION_RANGE_MIN.max * MINUTE_MS;

const MAX_DAYS_AHEAD = 7;

export function ceilToQuarterHour(instantMs) {
  return Math.ceil(instantMs / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
}

/** Returns the range from the start of today to the end of the day `daysAhead` days later. */
export function getScheduleRange(nowMs, timeZone, daysAhead = 1) {
  const today = getLocalDate(nowMs, timeZone);
  return {
    startMs: getDayRange(today, timeZone).startMs,
    endMs: getDayRange(addDays(today, daysAhead), timeZone).endMs,
  };
}

export function isSlotActive({ status }) {
  return status === 'planned' || status === 'running';
}

/** Returns the slot that runs now or starts next, or null. `slots` are in order of start. */
export function findNextSlot(slots, nowMs) {
  return slots.find(slot => isSlotActive(slot) && Date.parse(slot.end) > nowMs) ?? null;
}

/** Returns the active slots of `origin`, other than `slot` itself, that share time with it. */
export function listOverlappingSlots(slot, slots, origin) {
  return slots.filter(
    otherSlot =>
      otherSlot.id !== slot.id &&
      otherSlot.origin === origin &&
      isSlotActive(otherSlot) &&
      getOverlapMs(toRange(otherSlot), toRange(slot)) > 0,
  );
}

/** Returns `fields` as a planned user slot. An idle slot has no power. */
export function toUserSlot(fields) {
  const powerKW = fields.action === 'idle' ? 0 : fields.powerKW;
  return {
    ...fields,
    powerKW,
    origin: 'user',
    status: 'planned',
    planReason: null,
    expectedFlows: null,
  };
}

export function validateScheduleMode(mode) {
  return mode === 'arbitrage' ? null : { code: 'ARBITRAGE_REQUIRED', params: {} };
}

/** Checks that a stored slot can still be edited or deleted. */
export function validateSlotEditable(slot, nowMs) {
  const hasStarted = slot.status !== 'planned' || Date.parse(slot.start) <= nowMs;
  return hasStarted ? { code: 'SLOT_STARTED', params: {} } : null;
}

function validateSlotStart(startMs, { site, nowMs }) {
  if (startMs <= nowMs) {
    return { code: 'SLOT_IN_PAST', params: {} };
  }
  if (startMs >= getScheduleRange(nowMs, site.timezone, MAX_DAYS_AHEAD).endMs) {
    return { code: 'SLOT_TOO_FAR_AHEAD', params: { maxDaysAhead: MAX_DAYS_AHEAD } };
  }
  return null;
}

function validateSlotOverlap(slot, slots) {
  const [userSlot] = listOverlappingSlots(slot, slots, 'user');
  if (!userSlot) {
    return null;
  }
  const { start, end, action } = userSlot;
  return { code: 'SLOT_OVERLAP', params: { start, end, action } };
}

/**
 * Returns the first rule that a new or edited user slot violates, or null. Optimiser slots in
 * `slots` do not count as overlaps, because the user slot overrides them.
 */
export function validateSlot(slot, { site, slots, nowMs }) {
  const { startMs, endMs } = toRange(slot);
  return (
    validateActionParameters({ ...slot, durationMin: (endMs - startMs) / MINUTE_MS }, site) ??
    validateSlotStart(startMs, { site, nowMs }) ??
    validateSlotOverlap(slot, slots)
  );
}

/**
 * Returns the parts of `optimiserSlot` before and after `userSlot` as `{start, end}`, each null if
 * it is shorter than a slot may be. A slot that has started keeps its first part at any length.
 */
export function trimOptimiserSlot(optimiserSlot, userSlot, nowMs) {
  const { startMs, endMs } = toRange(optimiserSlot);
  const userRange = toRange(userSlot);
  const toPart = (partStartMs, partEndMs) =>
    partStartMs <= nowMs || partEndMs - partStartMs >= MIN_SLOT_DURATION_MS
      ? { start: toIsoString(partStartMs), end: toIsoString(partEndMs) }
      : null;
  return { before: toPart(startMs, userRange.startMs), after: toPart(userRange.endMs, endMs) };
}
