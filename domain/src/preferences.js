export const LOW_SOC_THRESHOLD_RANGE = { min: 10, max: 50 };

/** The notification toggle that governs each alarm source. */
export const TOGGLE_BY_SOURCE = {
  bms: 'alarms',
  pcs: 'alarms',
  schedule: 'schedule',
  outage: 'outage',
  soc: 'lowSoc',
};

/**
 * Returns the defaults merged with the values that the user has saved. Operators start with
 * equipment alarms only, since one outage reaches all their sites at once.
 */
export function resolvePrefs(overrides, { isOperator }) {
  return {
    alarms: true,
    outage: !isOperator,
    schedule: !isOperator,
    lowSoc: !isOperator,
    lowSocThreshold: 20,
    outageLeadMin: 30,
    locale: 'en',
    mutedSiteIds: [],
    ...overrides,
  };
}

export function isPushEnabled(prefs, { siteId, source }) {
  return prefs[TOGGLE_BY_SOURCE[source]] && !prefs.mutedSiteIds.includes(siteId);
}
