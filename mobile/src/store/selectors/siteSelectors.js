import { selectedSiteIdResource, sitesResource } from '../resources/siteResources';

const NO_SITES = [];

export function selectSites(state) {
  return sitesResource.selectData(state) ?? NO_SITES;
}

/** Returns the site that the user chose, else the first one; null for an account without sites. */
export function selectSite(state) {
  const sites = selectSites(state);
  const selectedSiteId = selectedSiteIdResource.selectData(state);
  return sites.find(site => site.id === selectedSiteId) ?? sites[0] ?? null;
}
