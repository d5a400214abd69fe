import {
  getScheduleRange,
  isSlotActive,
  listOverlappingSlots,
  toUserSlot,
  trimOptimiserSlot,
  validateScheduleMode,
  validateSlot,
  validateSlotEditable,
} from '@komora/domain/slots';
import { withTransaction } from '../db/transaction.js';
import { assertNoViolation, createNotFoundError } from '../errors.js';
import { bumpGatewayConfig } from '../repositories/gatewayConfigRepository.js';
import { enqueueReplan } from '../repositories/jobRepository.js';
import { lockSite } from '../repositories/siteRepository.js';
import * as slotRepository from '../repositories/slotRepository.js';
import { getSite } from './siteService.js';
import { loadForecastInputs, refreshExpectedFlows } from './slotForecastService.js';

const FIELD_BY_VIOLATION_CODE = {
  POWER_RANGE: 'powerKW',
  DURATION_RANGE: 'end - start',
  SLOT_IN_PAST: 'start',
  SLOT_TOO_FAR_AHEAD: 'start',
};

/** Returns the slots that end today or later. */
export async function listSlots(context, { siteId }) {
  const { timezone } = await getSite(context, { siteId });
  const endsAfterMs = getScheduleRange(context.clock.now(), timezone).startMs;
  return slotRepository.listSlots(context.pool, { siteId, endsAfterMs });
}

/** Returns the `slots` section of the gateway's configuration. */
export async function listGatewaySlots({ pool, clock }, { siteId }) {
  const slots = await slotRepository.listSlots(pool, { siteId, endsAfterMs: clock.now() });
  return slots.filter(isSlotActive).map(({ id, start, end, action, powerKW, origin }) => ({
    id,
    start,
    end,
    action,
    powerKW,
    origin,
  }));
}

/**
 * Runs `applyChange(db, {site, nowMs})` under the site's lock, then informs gateway and optimiser.
 * Returns the slot that `applyChange` returns.
 */
async function changeSlots(context, siteId, applyChange) {
  const inputs = await loadForecastInputs(context, { siteId });
  assertNoViolation(validateScheduleMode(inputs.telemetry.mode));
  return withTransaction(context.pool, async db => {
    await lockSite(db, { siteId });
    const slot = await applyChange(db, { site: inputs.site, nowMs: context.clock.now() });
    const forecastSlots = await refreshExpectedFlows(db, inputs);
    await bumpGatewayConfig(db, [siteId]);
    await enqueueReplan(db, siteId);
    return forecastSlots.find(({ id }) => id === slot.id) ?? slot;
  });
}

async function overrideOptimiserSlot(db, { optimiserSlot, userSlot, nowMs }) {
  const { id: slotId, ...fields } = optimiserSlot;
  const { before, after } = trimOptimiserSlot(optimiserSlot, userSlot, nowMs);
  if (before) {
    await slotRepository.updateSlotEnd(db, { slotId, end: before.end });
  } else {
    await slotRepository.deleteSlots(db, { siteId: fields.siteId, slotIds: [slotId] });
  }
  if (after) {
    await slotRepository.insertSlot(db, { ...fields, ...after });
  }
}

async function insertUserSlot(db, fields, { site, nowMs }) {
  const userSlot = toUserSlot({ ...fields, siteId: site.id });
  const slots = await slotRepository.listSlots(db, { siteId: site.id, endsAfterMs: nowMs });
  const violation = validateSlot(userSlot, { site, slots, nowMs });
  const status = violation?.code === 'SLOT_OVERLAP' ? 409 : 422;
  assertNoViolation(violation, status, FIELD_BY_VIOLATION_CODE[violation?.code]);
  for (const optimiserSlot of listOverlappingSlots(userSlot, slots, 'optimiser')) {
    await overrideOptimiserSlot(db, { optimiserSlot, userSlot, nowMs });
  }
  return slotRepository.insertSlot(db, userSlot);
}

async function deleteEditableSlot(db, slotId, { site, nowMs }) {
  const [slot] = await slotRepository.deleteSlots(db, { siteId: site.id, slotIds: [slotId] });
  if (!slot) {
    throw createNotFoundError(`Slot ${slotId}`);
  }
  // A violation rolls the deletion back.
  assertNoViolation(validateSlotEditable(slot, nowMs), 409);
  return slot;
}

export function createSlot(context, { siteId, fields }) {
  return changeSlots(context, siteId, (db, scope) => insertUserSlot(db, fields, scope));
}

/** Replaces the slot with a user slot of the same id. */
export function updateSlot(context, { siteId, slotId, changes }) {
  return changeSlots(context, siteId, async (db, scope) => {
    const slot = await deleteEditableSlot(db, slotId, scope);
    return insertUserSlot(db, { ...slot, ...changes }, scope);
  });
}

export function deleteSlot(context, { siteId, slotId }) {
  return changeSlots(context, siteId, (db, scope) => deleteEditableSlot(db, slotId, scope));
}
