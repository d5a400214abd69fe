import { rollUpTelemetry } from '@komora/backend/src/services/rollupService.js';
import { getLatestTelemetry, storeSamples } from '@komora/backend/src/services/telemetryService.js';

import { createBatteryState } from '../simulator/batteryModel.js';
import { simulateHistory } from '../simulator/simulateHistory.js';
import { DEV_SITES } from './devSites.js';

/** Fills the time since the site's latest sample, at most 30 days. */
async function seedSiteHistory(context, [siteKey, site]) {
  const latest = await getLatestTelemetry(context, { siteId: site.id });
  const samples = simulateHistory({
    site,
    endMs: context.clock.now() - 1,
    finalState: createBatteryState(DEV_SITES[siteKey].simulator.state),
  });
  await storeSamples(context, {
    siteId: site.id,
    samples: samples.filter(sample => latest.ts === null || sample.ts > latest.ts),
  });
}

export const historySeed = {
  async seedData(context, { sites }) {
    await Promise.all(Object.entries(sites).map(siteEntry => seedSiteHistory(context, siteEntry)));
    await rollUpTelemetry(context);
  },
};
