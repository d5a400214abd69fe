export function fetchRegions(api) {
  return api.get('/regions');
}

export function fetchSiteOutages(api, siteId) {
  return api.get(`/sites/${siteId}/outages`);
}

export function fetchLoadProfile(api, siteId) {
  return api.get(`/sites/${siteId}/load-profile`);
}

export function patchOutageSettings(api, { siteId, settings }) {
  return api.patch(`/sites/${siteId}/outage-settings`, settings);
}

export function postMarkedWindow(api, { siteId, window }) {
  return api.post(`/sites/${siteId}/outage-windows`, window);
}

export function deleteMarkedWindow(api, { siteId, windowId }) {
  return api.delete(`/sites/${siteId}/outage-windows/${windowId}`);
}
