import { isDeepStrictEqual } from 'node:util';
import { DEFAULT_TEMPERATURE_THRESHOLDS } from '@komora/domain/temperature';
import { getSite, updateSite } from './siteService.js';

async function saveOverrides(context, siteId, temperatureThresholdOverrides) {
  const site = await updateSite(context, { siteId, changes: { temperatureThresholdOverrides } });
  return site.temperatureThresholds;
}

/** Sets the levels of one condition and returns all of the site's thresholds. */
export async function setTemperatureThreshold(context, { siteId, condition, trigger, clear }) {
  const site = await getSite(context, { siteId });
  const thresholds = { ...site.temperatureThresholds, [condition]: { trigger, clear } };
  const defaults = DEFAULT_TEMPERATURE_THRESHOLDS[site.chemistry];
  const overrides = Object.entries(thresholds).filter(
    ([name, levels]) => !isDeepStrictEqual(levels, defaults[name]),
  );
  return saveOverrides(context, siteId, Object.fromEntries(overrides));
}

/** Restores and returns the defaults of the site's chemistry. */
export function resetTemperatureThresholds(context, { siteId }) {
  return saveOverrides(context, siteId, {});
}
