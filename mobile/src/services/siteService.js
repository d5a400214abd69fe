export function fetchSites(api) {
  return api.get('/sites');
}

export function fetchSiteSummaries(api) {
  return api.get('/site-summaries');
}

export function fetchTelemetry(api, siteId) {
  return api.get(`/sites/${siteId}/telemetry`);
}
