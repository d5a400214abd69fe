import { selectedSiteIdResource, sitesResource } from '../resources/siteResources';
import { selectSites } from '../selectors/siteSelectors';

export function switchSite(siteId) {
  return selectedSiteIdResource.setData(undefined, siteId);
}

/** Merges `changes` into the stored site that has `changes.id`. */
export function updateStoredSite(changes) {
  return (dispatch, getState) => {
    const sites = selectSites(getState()).map(site =>
      site.id === changes.id ? { ...site, ...changes } : site,
    );
    dispatch(sitesResource.setData(undefined, sites));
  };
}

/** Hides the site's control actions after a 403, until `GET /sites` reports its role again. */
export function revokeSiteControl(siteId) {
  return updateStoredSite({ id: siteId, role: 'viewer' });
}
