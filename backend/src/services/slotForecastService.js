import { canForecastSoc, forecastFutureSlots } from '../optimiser/planForecast.js';
import * as slotRepository from '../repositories/slotRepository.js';
import { getGatewayOutages } from './siteOutageService.js';
import { getSite } from './siteService.js';
import { getLatestTelemetry } from './telemetryService.js';

export async function loadForecastInputs(context, { siteId }) {
  const site = await getSite(context, { siteId });
  return {
    site,
    telemetry: await getLatestTelemetry(context, { siteId }),
    outages: await getGatewayOutages(context, { site }),
    nowMs: context.clock.now(),
  };
}

/**
 * Stores the `expectedFlows` of the site's slots that have not begun: all, or those of `origin`.
 * Returns these slots. The transaction of `db` must hold the site's lock.
 */
export async function refreshExpectedFlows(db, inputs, { origin } = {}) {
  const { site, telemetry, nowMs } = inputs;
  if (!canForecastSoc(telemetry)) {
    return [];
  }
  const slots = await slotRepository.listSlots(db, { siteId: site.id, endsAfterMs: nowMs });
  const forecastSlots = forecastFutureSlots({ ...inputs, slots }).filter(
    slot => !origin || slot.origin === origin,
  );
  for (const slot of forecastSlots) {
    await slotRepository.updateExpectedFlows(db, slot);
  }
  return forecastSlots;
}
