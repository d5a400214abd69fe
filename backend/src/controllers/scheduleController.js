import * as priceService from '../services/priceService.js';
import { updateSite } from '../services/siteService.js';
import { storeSlotResults } from '../services/slotResultService.js';
import * as slotService from '../services/slotService.js';
import { acceptPlan, getSuggestion } from '../services/suggestedPlanService.js';

export async function listPrices(req, res) {
  res.json(await priceService.listPrices(req.context, { zone: req.query.zone }));
}

export async function listSlots(req, res) {
  res.json(await slotService.listSlots(req.context, { siteId: req.auth.siteId }));
}

export async function createSlot({ context, auth: { siteId }, body }, res) {
  res.status(201).json(await slotService.createSlot(context, { siteId, fields: body }));
}

export async function updateSlot({ context, auth: { siteId }, params: { slotId }, body }, res) {
  res.json(await slotService.updateSlot(context, { siteId, slotId, changes: body }));
}

export async function deleteSlot({ context, auth: { siteId }, params: { slotId } }, res) {
  await slotService.deleteSlot(context, { siteId, slotId });
  res.status(204).end();
}

export async function getSuggestedPlan(req, res) {
  res.json(await getSuggestion(req.context, { siteId: req.auth.siteId }));
}

export async function acceptSuggestedPlan({ context, auth: { siteId }, body }, res) {
  await acceptPlan(context, { siteId, planId: body.planId });
  res.json(await slotService.listSlots(context, { siteId }));
}

export async function updatePlanSettings({ context, auth: { siteId, role }, body }, res) {
  res.json({ ...(await updateSite(context, { siteId, changes: body })), role });
}

export async function uploadSlotResults({ context, auth: { siteId }, body }, res) {
  await storeSlotResults(context, { siteId, results: body.results });
  res.status(204).end();
}
