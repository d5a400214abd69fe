import { refreshOutageSources } from '@komora/backend/src/services/outageRefreshService.js';
import { updateOutageSettings } from '@komora/backend/src/services/siteOutageService.js';
import { startFakeOutageSources } from '../fake-sources/startFakeOutageSources.js';

// The clinic has no region, to show the picker's empty state.
const SETTINGS_BY_SITE_KEY = {
  home: { regionId: 'kyiv', outageGroup: '3.1', chargeBeforeOutages: true },
  bakery: { regionId: 'kharkiv', outageGroup: '2.2' },
};

export const outageSeed = {
  async startSources({ clock }) {
    const sources = await startFakeOutageSources({ clock });
    const scenarios = sources.scenarios.map(scenario => ({
      ...scenario,
      run({ context, body }) {
        scenario.run(body);
        return refreshOutageSources(context);
      },
    }));
    return { ...sources, scenarios };
  },

  async seedData(context, { sites }) {
    await refreshOutageSources(context);
    for (const [siteKey, changes] of Object.entries(SETTINGS_BY_SITE_KEY)) {
      if (sites[siteKey]?.regionId === null) {
        await updateOutageSettings(context, { siteId: sites[siteKey].id, changes });
      }
    }
  },
};
