import { randomUUID } from 'node:crypto';

import { buildDay } from '@komora/backend/src/clients/outages/scheduleDays.js';
import { findRegion, REGIONS } from '@komora/backend/src/config/regions.js';
import {
  serializeGroupOutages,
  serializeRegion,
  serializeSiteOutages,
} from '@komora/backend/src/services/outageSerializers.js';
import { validateMarkingAllowed, validateOutageGroup } from '@komora/domain/outageSettings';
import { OUTAGE_DATA_STALE_AFTER_MS, validateMarkedWindow } from '@komora/domain/outageWindows';
import { HOUR_MS, MINUTE_MS, toIsoString } from '@komora/domain/time';

import {
  buildOutageScenarioState,
  listFakeDays,
  OUTAGE_SCENARIOS,
} from '../../fake-sources/fakeOutageSchedule.js';
import { createHttpError, rejectViolation, serializeSite } from '../guards.js';

const FETCH_PERIOD_MS = 5 * MINUTE_MS;

/** Failing sources are backdated, so the scenario shows the stale warning without a wait. */
function getFetchedAtMs({ blockedSinceMs }, nowMs) {
  return blockedSinceMs
    ? blockedSinceMs - OUTAGE_DATA_STALE_AFTER_MS - HOUR_MS
    : nowMs - (nowMs % FETCH_PERIOD_MS);
}

function getGroupSchedule({ state, clock }, { regionId, group }) {
  const nowMs = clock.now();
  const region = findRegion(regionId);
  if (!region?.source) {
    return { region, group, snapshot: null, days: [], nowMs };
  }
  const fakeDays = listFakeDays(state.outageScenario, { regionId, nowMs });
  const snapshot = {
    groups: fakeDays[0].rows.map(row => row.group),
    notice: null,
    fetchedAt: toIsoString(getFetchedAtMs(state.outageScenario, nowMs)),
  };
  const days = fakeDays.flatMap(({ date, status, rows }) =>
    rows
      .filter(row => row.group === group)
      .map(row => buildDay({ ...row, date, status: status === 'scheduled' ? null : status })),
  );
  return { region, group, snapshot, days, nowMs };
}

function listRegions(context) {
  return REGIONS.map(region =>
    serializeRegion(region, getGroupSchedule(context, { regionId: region.id }).snapshot),
  );
}

export function getSiteOutages(context, site) {
  const { outageScenario, markedWindowsBySiteId, groupConfirmedSiteIds } = context.state;
  return serializeSiteOutages({
    ...getGroupSchedule(context, { regionId: site.regionId, group: site.outageGroup }),
    markedWindows: markedWindowsBySiteId[site.id] ?? [],
    isGroupUnconfirmed: outageScenario.isRenumbered && !groupConfirmedSiteIds.includes(site.id),
  });
}

function addScheduleRoutes(router, context) {
  router.get('/regions', (_request, response) => response.json(listRegions(context)));
  router.get('/outages', ({ query: { region, group } }, response) => {
    const schedule = getGroupSchedule(context, { regionId: region, group });
    if (!schedule.region || schedule.snapshot?.groups.includes(group) === false) {
      throw createHttpError(404, 'NOT_FOUND');
    }
    response.json(serializeGroupOutages(schedule));
  });
  router.get('/sites/:siteId/outages', ({ site }, response) => {
    response.json(getSiteOutages(context, site));
  });
  router.patch('/sites/:siteId/outage-settings', ({ site, user, body }, response) => {
    if (body.regionId) {
      const region = listRegions(context).find(({ id }) => id === body.regionId);
      rejectViolation(validateOutageGroup(region, body.outageGroup));
      context.state.groupConfirmedSiteIds.push(site.id);
    }
    response.json(serializeSite(Object.assign(site, body), user.id));
  });
}

function addMarkedWindowRoutes(router, context) {
  router.post('/sites/:siteId/outage-windows', ({ site, body }, response) => {
    const { region, markedWindows } = getSiteOutages(context, site);
    const nowMs = context.clock.now();
    rejectViolation(validateMarkingAllowed(region), 409);
    rejectViolation(validateMarkedWindow(body, { markedWindows, timezone: site.timezone, nowMs }));
    const window = { id: randomUUID(), start: body.start, end: body.end };
    context.state.markedWindowsBySiteId[site.id] = [...markedWindows, window].sort(
      (first, second) => first.start.localeCompare(second.start),
    );
    response.status(201).json(window);
  });
  router.delete('/sites/:siteId/outage-windows/:windowId', ({ site, params }, response) => {
    const { markedWindows } = getSiteOutages(context, site);
    if (!markedWindows.some(({ id }) => id === params.windowId)) {
      throw createHttpError(404, 'NOT_FOUND');
    }
    context.state.markedWindowsBySiteId[site.id] = markedWindows.filter(
      ({ id }) => id !== params.windowId,
    );
    response.sendStatus(204);
  });
}

export const outageFeature = {
  buildState: ({ clock }) => ({
    outageScenario: buildOutageScenarioState(clock.now()),
    markedWindowsBySiteId: {},
    groupConfirmedSiteIds: [],
  }),
  addRoutes(router, context) {
    addScheduleRoutes(router, context);
    addMarkedWindowRoutes(router, context);
  },
  scenarios: [
    ...OUTAGE_SCENARIOS.map(({ getChanges, ...scenario }) => ({
      ...scenario,
      run({ state, clock }, { body }) {
        const changes = getChanges(clock.now(), body);
        Object.assign(state.outageScenario, changes);
        if (changes.isRenumbered) {
          state.groupConfirmedSiteIds = [];
        }
      },
    })),
    {
      id: 'outage-no-region',
      label: 'No region chosen',
      group: 'Outages',
      run: (_context, { site }) => Object.assign(site, { regionId: null, outageGroup: null }),
    },
  ],
};
