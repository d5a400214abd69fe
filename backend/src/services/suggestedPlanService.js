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
import { getGatewayOutages } from './siteOutageService.js';
import { getSite } from './siteService.js';
import { getLatestTelemetry } from './telemetryService.js';

async function loadPlanInputs(context, site) {
  const { pool, clock, config } = context;
  const nowMs = clock.now();
  return {
    site,
    telemetry: await getLatestTelemetry(context, { siteId: site.id }),
    prices: await listPrices(context, { zone: site.priceZone }),
    slots: await slotRepository.listSlots(pool, { siteId: site.id, endsAfterMs: nowMs }),
    outages: await getGatewayOutages(context, { site }),
    wearCostUahPerKWh: config.batteryWearCostUahPerKWh,
    nowMs,
  };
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
      const slotIds = listReplaceableSlots({ ...inputs, slots }).map(({ id }) => id);
      await slotRepository.deleteSlots(db, { siteId, slotIds });
      if (plan.shortenedSlot) {
        await slotRepository.updateSlotEnd(db, plan.shortenedSlot);
      }
      for (const slot of plan.slots) {
        await slotRepository.insertSlot(db, { ...slot, siteId, origin: 'optimiser' });
      }
      await bumpGatewayConfig(db, [siteId]);
    }
    return suggestion.status === 'ready';
  });
}

/** Returns the API's Suggestion. The solver never runs here: a stale plan is left to the job. */
export async function getSuggestion(context, { siteId }) {
  const inputs = await loadPlanInputs(context, await getSite(context, { siteId }));
  const plan = await planRepository.findSuggestedPlan(context.pool, { siteId });
  const suggestion = describeSuggestion(plan, inputs);
  if (suggestion.status === 'pending') {
    await enqueueReplan(context.pool, siteId);
  }
  return suggestion;
}

export async function acceptPlan(context, { siteId, planId }) {
  const inputs = await loadPlanInputs(context, await getSite(context, { siteId }));
  assertNoViolation(validateScheduleMode(inputs.telemetry.mode));
  const plan = await planRepository.findSuggestedPlan(context.pool, { siteId });
  if (plan?.id !== planId || !(await applyPlan(context.pool, plan, inputs))) {
    await enqueueReplan(context.pool, siteId);
    throw new RequestError(409, 'PLAN_STALE', `Plan ${planId} is stale and is being recalculated`);
  }
}

/** Recalculates the site's plan if it is stale, and accepts it if the site does so automatically. */
export async function replanSite(context, { siteId }) {
  const site = await findSite(context.pool, { siteId });
  const inputs = site && (await loadPlanInputs(context, site));
  if (!inputs || findUnavailableReason(inputs)) {
    return;
  }
  // A current plan keeps its id, because a user may be about to accept it.
  const storedPlan = await planRepository.findSuggestedPlan(context.pool, { siteId });
  const plan = isPlanCurrent(storedPlan, inputs) ? storedPlan : await createPlan(inputs);
  if (site.autoAcceptPlan && !validateScheduleMode(inputs.telemetry.mode)) {
    // A change during the solve has queued another job, whose plan this one must not overwrite.
    await applyPlan(context.pool, plan, await loadPlanInputs(context, site));
  }
  await planRepository.saveSuggestedPlan(context.pool, { siteId, plan });
}

/** Moves the horizon of automatic plans forward and corrects them for the measured SOC. */
export function replanAutomaticSites({ pool }) {
  return planRepository.enqueueAutomaticReplans(pool);
}
