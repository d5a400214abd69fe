export function fetchHistory(api, { siteId, range }) {
  return api.get(`/sites/${siteId}/history`, { params: { range } });
}

export function fetchDailyEnergy(api, { siteId, dayCount }) {
  return api.get(`/sites/${siteId}/energy`, { params: { days: dayCount } });
}
