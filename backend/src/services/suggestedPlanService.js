import { validateScheduleMode } from '@komora/domain/slots';
import { withTransaction } from '../db/transaction.js';
import { RequestError, assertNoViolation } from '../errors.js';
import {
  createPlan,
  describeSuggestion,
  findUnavailableReason,
  isPlanCurrent,
  listReplaceableSlots,
} from '../optimiser/suggestion.js';
import { bumpGatewayConfig } from '../repositories/gatewayConfigRepository.js';
import { enqueueReplan } from '../repositories/jobRepository.js';
import { findSite, lockSite } from '../repositories/siteRepository.js';
import * as slotRepository from '../repositories/slotRepository.js';
import * as planRepository from '../repositories/suggestedPlanRepository.js';
import { listPrices } from './priceService.js';
import { loadForecastInputs, refreshExpectedFlows } from './slotForecastService.js';

async function loadPlanInputs(context, { siteId }) {
  const inputs = await loadForecastInputs(context, { siteId });
  return {
    ...inputs,
    prices: await listPrices(context, { zone: inputs.site.priceZone }),
    slots: await slotRepository.listSlots(context.pool, { siteId, endsAfterMs: inputs.nowMs }),
    wearCostUahPerKWh: context.config.batteryWearCostUahPerKWh,
  };
}

async function replaceOptimiserSlots(db, plan, inputs) {
  const siteId = inputs.site.id;
  const slotIds = listReplaceableSlots(inputs).map(({ id }) => id);
  await slotRepository.deleteSlots(db, { siteId, slotIds });
  if (plan.shortenedSlot) {
    await slotRepository.updateSlotEnd(db, plan.shortenedSlot);
  }
  // These slots keep the flows of the plan, so the schedule shows the saving that was accepted.
  for (const { expectedFlows, ...slot } of plan.slots) {
    const { id } = await slotRepository.insertSlot(db, { ...slot, siteId, origin: 'optimiser' });
    await slotRepository.updateExpectedFlows(db, { id, expectedFlows });
  }
  await refreshExpectedFlows(db, inputs, { origin: 'user' });
  await bumpGatewayConfig(db, [siteId]);
}

/** Puts the slots of `plan` into the schedule. Returns false, changing nothing, if it is stale. */
function applyPlan(pool, plan, inputs) {
  const siteId = inputs.site.id;
  return withTransaction(pool, async db => {
    await lockSite(db, { siteId });
    // A user may have changed a slot since `inputs` were read.
    const slots = await slotRepository.listSlots(db, { siteId, endsAfterMs: inputs.nowMs });
    const suggestion = describeSuggestion(plan, { ...inputs, slots });
    if (suggestion.plan?.isAccepted === false) {
      await replaceOptimiserSlots(db, plan, { ...inputs, slots });
    }
    return suggestion.status === 'ready';
  });
}

/** Returns the API's Suggestion. The solver never runs here: a stale plan is left to the job. */
export async function getSuggestion(context, { siteId }) {
  const inputs = await loadPlanInputs(context, { siteId });
  const plan = await planRepository.findSuggestedPlan(context.pool, { siteId });
  const suggestion = describeSuggestion(plan, inputs);
  if (suggestion.status === 'pending') {
    await enqueueReplan(context.pool, siteId);
  }
  return suggestion;
}

export async function acceptPlan(context, { siteId, planId }) {
  const inputs = await loadPlanInputs(context, { siteId });
  assertNoViolation(validateScheduleMode(inputs.telemetry.mode));
  const plan = await planRepository.findSuggestedPlan(context.pool, { siteId });
  if (plan?.id !== planId.toLowerCase() || !(await applyPlan(context.pool, plan, inputs))) {
    await enqueueReplan(context.pool, siteId);
    throw new RequestError(409, 'PLAN_STALE', `Plan ${planId} is stale and is being recalculated`);
  }
}

/** Returns a new plan. What made the old one stale has also outdated the slots' expected energy. */
async function recalculatePlan(pool, inputs) {
  await withTransaction(pool, async db => {
    await lockSite(db, { siteId: inputs.site.id });
    await refreshExpectedFlows(db, inputs);
  });
  return createPlan(inputs);
}

function canAcceptAutomatically({ site, telemetry }) {
  return site.autoAcceptPlan && !validateScheduleMode(telemetry.mode);
}

/** Recalculates the site's plan if it is stale, and accepts it if the site does so automatically. */
export async function replanSite(context, { siteId }) {
  const { pool } = context;
  const inputs = (await findSite(pool, { siteId })) && (await loadPlanInputs(context, { siteId }));
  if (!inputs || findUnavailableReason(inputs)) {
    return;
  }
  // A current plan keeps its id, because a user may be about to accept it.
  const storedPlan = await planRepository.findSuggestedPlan(pool, { siteId });
  const plan = isPlanCurrent(storedPlan, inputs) ? storedPlan : await recalculatePlan(pool, inputs);
  if (canAcceptAutomatically(inputs)) {
    // A change during the solve has queued another job, whose plan this one must not overwrite.
    await applyPlan(pool, plan, await loadPlanInputs(context, { siteId }));
  }
  await planRepository.saveSuggestedPlan(pool, { siteId, plan });
}

/** Moves the horizon of automatic plans forward and corrects them for the measured SOC. */
export function replanAutomaticSites({ pool }) {
  return planRepository.enqueueAutomaticReplans(pool);
}
