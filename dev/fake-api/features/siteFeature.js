import { SITE_OFFLINE_AFTER_MS } from '@komora/domain/telemetry';
import { MINUTE_MS, toIsoString } from '@komora/domain/time';

import { advanceSites, getTelemetry } from '../fakeBattery.js';
import { addSite, USER_IDS } from '../fixtures.js';
import { listUserSites, serializeSite } from '../guards.js';

const FLEET_SITE_COUNT = 50;
const FLEET_SITE_KINDS = ['Pharmacy', 'Coffee shop', 'Apartment', 'Workshop', 'Cottage'];

function addFleetSites({ state, clock }) {
  for (let index = state.sites.length; index < FLEET_SITE_COUNT; index += 1) {
    addSite(state, {
      nowMs: clock.now(),
      site: { name: `${FLEET_SITE_KINDS[index % FLEET_SITE_KINDS.length]} ${index + 1}` },
      battery: {
        socPct: 25 + ((index * 17) % 65),
        online: index % 13 !== 0,
        gridOnline: index % 6 !== 0,
      },
    });
  }
}

/** Gives the account without sites one whose gateway has never reported. */
function addNewSite({ state, clock }) {
  const members = [{ userId: USER_IDS.noSites, role: 'owner' }];
  addSite(state, { nowMs: clock.now(), site: { name: 'Cottage' }, members });
  const site = state.sites.at(-1);
  const nullFields = Object.keys(getTelemetry(state, site)).map(fieldName => [fieldName, null]);
  state.batteries[site.id].telemetryOverrides = {
    ...Object.fromEntries(nullFields),
    siteId: site.id,
    online: false,
    temperatureConditions: [],
  };
  state.samplesBySite[site.id] = [];
}

/** Builds a scenario that merges `getChanges(nowMs, body)` into the site's battery. */
function buildBatteryScenario(id, label, getChanges) {
  return {
    id,
    label,
    group: 'Battery',
    run({ state, clock }, { site, body }) {
      Object.assign(state.batteries[site.id], getChanges(clock.now(), body));
    },
  };
}

export const siteFeature = {
  advanceState: advanceSites,
  addRoutes(router, { state }) {
    router.get('/sites', ({ user }, response) => {
      response.json(listUserSites(state, user.id).map(site => serializeSite(site, user.id)));
    });
    router.get('/sites/:siteId/telemetry', (request, response) => {
      response.json(getTelemetry(state, request.site));
    });
  },
  scenarios: [
    buildBatteryScenario('low-soc', 'Drop SOC to 18 %', () => ({ socPct: 18 })),
    buildBatteryScenario('set-soc', 'Set SOC to 50 %', (_nowMs, { socPct = 50 }) => ({ socPct })),
    buildBatteryScenario('grid-outage', 'Grid outage', nowMs => ({
      gridOnline: false,
      gridChangedAt: toIsoString(nowMs),
    })),
    buildBatteryScenario('grid-restored', 'Grid restored', nowMs => ({
      gridOnline: true,
      gridChangedAt: toIsoString(nowMs),
    })),
    buildBatteryScenario('stale-telemetry', 'Telemetry 3 minutes old', nowMs => ({
      telemetryOverrides: { ts: toIsoString(nowMs - 3 * MINUTE_MS) },
    })),
    buildBatteryScenario('site-offline', 'Site offline', nowMs => ({
      online: false,
      updatedAtMs: nowMs - SITE_OFFLINE_AFTER_MS - MINUTE_MS,
    })),
    buildBatteryScenario('site-online', 'Site online', nowMs => ({
      online: true,
      updatedAtMs: nowMs,
      telemetryOverrides: {},
    })),
    buildBatteryScenario('monitoring-only', 'Monitoring only', () => ({
      controlState: 'monitoringOnly',
      runningAction: null,
    })),
    { id: 'fifty-sites', label: 'Operator has 50 sites', group: 'Access', run: addFleetSites },
    { id: 'new-site', label: 'Add a site to the empty account', group: 'Access', run: addNewSite },
  ],
};
