export function postCommand(api, { siteId, command }) {
  return api.post(`/sites/${siteId}/commands`, command);
}

export function fetchCommand(api, commandId) {
  return api.get(`/commands/${commandId}`);
}

export function fetchCommandPage(api, { siteId, cursor }) {
  return api.get(`/sites/${siteId}/commands`, { params: { cursor } });
}
