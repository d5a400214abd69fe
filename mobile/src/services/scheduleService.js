export function fetchPrices(api, { zone }) {
  return api.get('/prices', { params: { zone } });
}

export function fetchSlots(api, { siteId }) {
  return api.get(`/sites/${siteId}/slots`);
}

export function postSlot(api, { siteId, fields }) {
  return api.post(`/sites/${siteId}/slots`, fields);
}

export function patchSlot(api, { siteId, slotId, fields }) {
  return api.patch(`/sites/${siteId}/slots/${slotId}`, fields);
}

export function deleteSlot(api, { siteId, slotId }) {
  return api.delete(`/sites/${siteId}/slots/${slotId}`);
}

export function fetchSuggestion(api, { siteId }) {
  return api.get(`/sites/${siteId}/suggested-plan`);
}

export function postPlanAcceptance(api, { siteId, planId }) {
  return api.post(`/sites/${siteId}/suggested-plan/accept`, { planId });
}

export function patchPlanSettings(api, { siteId, settings }) {
  return api.patch(`/sites/${siteId}/plan-settings`, settings);
}
