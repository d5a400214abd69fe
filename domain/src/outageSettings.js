/**
 * Checks a choice of `region` (the API's Region, undefined if its id is unknown) and `group`. A
 * region without a connected source has no groups, and `group` must be null.
 */
export function validateOutageGroup(region, group) {
  if (!region) {
    return { code: 'REGION_UNKNOWN', params: {} };
  }
  const isValid = region.groups.length > 0 ? region.groups.includes(group) : group === null;
  return isValid ? null : { code: 'OUTAGE_GROUP_UNKNOWN', params: { group } };
}

/** Checks that the owner may mark windows: a region is chosen and has no connected source. */
export function validateMarkingAllowed(region) {
  if (!region) {
    return { code: 'REGION_NOT_CHOSEN', params: {} };
  }
  return region.sourceConnected ? { code: 'OUTAGE_SOURCE_CONNECTED', params: {} } : null;
}
