import { forecastFutureSlots } from '@komora/backend/src/optimiser/planForecast.js';
import {
  createPlan,
  describeSuggestion,
  listReplaceableSlots,
} from '@komora/backend/src/optimiser/suggestion.js';
import { calculateLoadProfileKW, LOAD_PROFILE_PERIOD_MS } from '@komora/domain/history';
import { listPlannedWindows } from '@komora/domain/outageWindows';
import {
  getScheduleRange,
  listOverlappingSlots,
  toUserSlot,
  trimOptimiserSlot,
  validateScheduleMode,
  validateSlot,
  validateSlotEditable,
} from '@komora/domain/slots';
import { buildTariffPrices, DAY_AHEAD_ZONE } from '@komora/domain/tariffs';
import { addDays, getLocalDate, HOUR_MS, KYIV_TIME_ZONE } from '@komora/domain/time';

import { listFakePrices } from '../../fake-sources/fakePrices.js';
import { getTelemetry } from '../fakeBattery.js';
import { listHistoryPoints } from '../fakeHistory.js';
import { advanceSlots, buildSlot, buildSlotFixtures } from '../fakeSlots.js';
import { createHttpError, rejectViolation, serializeSite } from '../guards.js';
import { getSiteOutages } from './outageFeature.js';

const TARIFF_RATES = {
  fixed: { day: 4.32 },
  twoZone: { night: 2.16, day: 4.32 },
  threeZone: { night: 1.728, day: 4.32, peak: 6.48 },
};

function listPrices({ state, clock }, zone) {
  if (zone !== DAY_AHEAD_ZONE) {
    return buildTariffPrices(
      zone,
      TARIFF_RATES[zone],
      getScheduleRange(clock.now(), KYIV_TIME_ZONE),
    );
  }
  const today = getLocalDate(clock.now(), KYIV_TIME_ZONE);
  const dates = state.areTomorrowPricesPublished ? [today, addDays(today, 1)] : [today];
  return dates.flatMap(listFakePrices).map(price => ({ zone, ...price }));
}

function listSlots({ state, clock }, site) {
  const { startMs } = getScheduleRange(clock.now(), site.timezone);
  return state.slots
    .filter(({ siteId, end }) => siteId === site.id && Date.parse(end) > startMs)
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
}

function replaceSlots({ state }, removedSlots, addedSlots = []) {
  const removedIds = removedSlots.map(({ id }) => id);
  state.slots = [...state.slots.filter(({ id }) => !removedIds.includes(id)), ...addedSlots];
}

function saveUserSlot(context, site, fields) {
  const nowMs = context.clock.now();
  const slots = listSlots(context, site);
  const slot = buildSlot(toUserSlot({ ...fields, siteId: site.id }));
  const violation = validateSlot(slot, { site, slots, nowMs });
  rejectViolation(violation, violation?.code === 'SLOT_OVERLAP' ? 409 : 422);
  const overriddenSlots = listOverlappingSlots(slot, slots, 'optimiser');
  const remainders = overriddenSlots.flatMap(({ id, ...optimiserSlot }) =>
    Object.values(trimOptimiserSlot(optimiserSlot, slot, nowMs))
      .filter(Boolean)
      .map(part => buildSlot({ ...optimiserSlot, ...part })),
  );
  replaceSlots(context, [slot, ...overriddenSlots], [slot, ...remainders]);
  const forecastSlots = forecastFutureSlots(getPlanInputs(context, site));
  replaceSlots(context, forecastSlots, forecastSlots);
  return slot;
}

function getEditableSlot(context, { site, params }) {
  const slot = listSlots(context, site).find(({ id }) => id === params.slotId);
  if (!slot) {
    throw createHttpError(404, 'NOT_FOUND');
  }
  rejectViolation(validateSlotEditable(slot, context.clock.now()), 409);
  return slot;
}

function getPlanInputs(context, site) {
  const { state } = context;
  const nowMs = context.clock.now();
  const { windows, emergencyUntil } = getSiteOutages(context, site);
  const period = { startMs: nowMs - LOAD_PROFILE_PERIOD_MS, bucketMs: HOUR_MS };
  const loadProfileKW = calculateLoadProfileKW(
    listHistoryPoints(state, site, period),
    site.timezone,
  );
  return {
    site,
    telemetry: getTelemetry(state, site),
    prices: listPrices(context, site.priceZone),
    slots: listSlots(context, site),
    outages: { windows: listPlannedWindows(windows), emergencyUntil, loadProfileKW },
    wearCostUahPerKWh: 1,
    nowMs,
  };
}

function addRoutes(router, context) {
  const { state } = context;
  function requireArbitrage({ site }, _response, next) {
    rejectViolation(validateScheduleMode(getTelemetry(state, site).mode));
    next();
  }

  router.get('/prices', ({ query }, response) => response.json(listPrices(context, query.zone)));
  router.get('/sites/:siteId/slots', ({ site }, response) =>
    response.json(listSlots(context, site)),
  );
  router.post('/sites/:siteId/slots', requireArbitrage, ({ site, body }, response) => {
    response.status(201).json(saveUserSlot(context, site, body));
  });
  router.patch('/sites/:siteId/slots/:slotId', requireArbitrage, (request, response) => {
    const fields = { ...getEditableSlot(context, request), ...request.body };
    response.json(saveUserSlot(context, request.site, fields));
  });
  router.delete('/sites/:siteId/slots/:slotId', requireArbitrage, (request, response) => {
    replaceSlots(context, [getEditableSlot(context, request)]);
    response.sendStatus(204);
  });

  // There is no worker here, so the real optimiser runs inside the request.
  router.get('/sites/:siteId/suggested-plan', async ({ site }, response) => {
    const inputs = getPlanInputs(context, site);
    if (describeSuggestion(state.planBySiteId[site.id], inputs).status === 'pending') {
      state.planBySiteId[site.id] = await createPlan(inputs);
    }
    response.json(describeSuggestion(state.planBySiteId[site.id], inputs));
  });
  router.post(
    '/sites/:siteId/suggested-plan/accept',
    requireArbitrage,
    ({ site, body }, response) => {
      const inputs = getPlanInputs(context, site);
      const { plan } = describeSuggestion(state.planBySiteId[site.id], inputs);
      if (plan?.id !== body.planId) {
        throw createHttpError(409, 'PLAN_STALE');
      }
      const { slotId, end } = state.planBySiteId[site.id].shortenedSlot ?? {};
      state.slots = state.slots.map(slot => (slot.id === slotId ? { ...slot, end } : slot));
      const plannedSlots = plan.slots.map(slot => buildSlot({ ...slot, siteId: site.id }));
      replaceSlots(context, listReplaceableSlots(inputs), plannedSlots);
      response.json(listSlots(context, site));
    },
  );
  router.patch('/sites/:siteId/plan-settings', ({ site, user, body }, response) => {
    response.json(serializeSite(Object.assign(site, body), user.id));
  });
}

function failFinishedSlots({ state }) {
  const [firstSlot = {}, secondSlot = {}] = state.slots.filter(({ status }) => status === 'done');
  Object.assign(firstSlot, { status: 'failed', energyKWh: 1.2, message: 'DEVICE_UNREACHABLE' });
  Object.assign(secondSlot, { status: 'skipped', energyKWh: 0, message: 'GRID_OFFLINE' });
}

export const scheduleFeature = {
  buildState({ state, clock }) {
    const [homeSite] = state.sites;
    const { runningAction } = state.batteries[homeSite.id];
    return {
      slots: buildSlotFixtures(homeSite, { runningAction, nowMs: clock.now() }),
      planBySiteId: {},
      areTomorrowPricesPublished: true,
    };
  },
  advanceState: advanceSlots,
  addRoutes,
  scenarios: [
    {
      id: 'prices-unpublished',
      label: "Withhold tomorrow's prices",
      run: ({ state }) => Object.assign(state, { areTomorrowPricesPublished: false }),
    },
    { id: 'slots-empty', label: 'Remove all slots', run: ({ state }) => state.slots.splice(0) },
    { id: 'slots-failed', label: 'Fail and skip finished slots', run: failFinishedSlots },
  ].map(scenario => ({ ...scenario, group: 'Schedule' })),
};
