import {
  assessOutageCoverage,
  estimateBackupTimeMs,
  predictLowSocMs,
} from '@komora/domain/outageCoverage';
import { isPushEnabled } from '@komora/domain/preferences';
import { MINUTE_MS } from '@komora/domain/time';
import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import isDeepEqual from 'fast-deep-equal';
import { prefsResource } from '../resources/alarmResources';
import { loadProfileResource, siteOutagesResource } from '../resources/outageResources';
import { slotsResource } from '../resources/scheduleResources';
import { selectSite, selectSites } from './siteSelectors';
import { selectTelemetry } from './telemetrySelectors';

// Each site costs one request in every background fetch.
const MAX_REMINDER_SITE_COUNT = 10;

// Estimates are rounded so that they neither suggest precision nor change with every sample.
const ESTIMATE_STEP_MS = 5 * MINUTE_MS;
const BACKUP_TIME_STEP_MS = 10 * MINUTE_MS;

/** Keeps the previous result while the new one is equal, although telemetry changes every 10 s. */
const createStableSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: isDeepEqual },
});

function roundUpEstimate(durationMs) {
  return Math.ceil(durationMs / ESTIMATE_STEP_MS) * ESTIMATE_STEP_MS;
}

export function roundCoverage(coverage) {
  return { ...coverage, shortfallMs: roundUpEstimate(coverage.shortfallMs) };
}

function selectSiteData(resource) {
  return state => resource.selectData(state, selectSite(state)?.id);
}

/** Returns the `inputs` of the domain's coverage rules for the selected site. */
export const selectForecastInputs = createStableSelector(
  [
    selectSite,
    selectTelemetry,
    selectSiteData(loadProfileResource),
    selectSiteData(siteOutagesResource),
    selectSiteData(slotsResource),
  ],
  (site, telemetry, loadProfile, outages, slots) => ({
    site,
    telemetry,
    loadProfileKW: loadProfile?.loadProfileKW,
    outages: outages ?? { windows: [] },
    slots,
  }),
);

export const selectBackupTimeMs = createStableSelector([selectForecastInputs], inputs => {
  const backupTimeMs = estimateBackupTimeMs(inputs);
  return backupTimeMs && backupTimeMs - (backupTimeMs % BACKUP_TIME_STEP_MS);
});

export const selectOutageCoverages = createStableSelector([selectForecastInputs], inputs =>
  assessOutageCoverage(inputs).map(roundCoverage),
);

/** Returns `{site, thresholdPct, lowAtMs}` if the selected site's charge is expected to run low. */
export const selectLowSocEstimate = createStableSelector(
  [selectForecastInputs, prefsResource.selectData],
  (inputs, prefs) => {
    const { site } = inputs;
    if (!site || !prefs || !isPushEnabled(prefs, { siteId: site.id, source: 'soc' })) {
      return null;
    }
    const thresholdPct = prefs.lowSocThreshold;
    const lowAtMs = predictLowSocMs(thresholdPct, inputs);
    return lowAtMs && { site, thresholdPct, lowAtMs: roundUpEstimate(lowAtMs) };
  },
);

/** Lists the sites whose outages the user is reminded of, the selected site first. */
export const selectReminderSites = createStableSelector(
  [selectSite, selectSites, prefsResource.selectData],
  (selectedSite, sites, prefs) =>
    [...new Set([selectedSite, ...sites])]
      .filter(site => site?.regionId)
      .filter(site => prefs && isPushEnabled(prefs, { siteId: site.id, source: 'outage' }))
      .slice(0, MAX_REMINDER_SITE_COUNT),
);
