export function fetchAccount(api) {
  return api.get('/me');
}

export function fetchDevices(api) {
  return api.get('/me/devices');
}

export function deleteDevice(api, deviceId) {
  return api.delete(`/me/devices/${deviceId}`);
}

export function updatePassword(api, { currentPassword, newPassword }) {
  return api.post('/me/password', { currentPassword, newPassword });
}

export function createDeletionRequest(api, password) {
  return api.post('/me/deletion-request', { password });
}

export function deleteDeletionRequest(api) {
  return api.delete('/me/deletion-request');
}

export function fetchMembers(api, siteId) {
  return api.get(`/sites/${siteId}/members`);
}

export function deleteMember(api, { siteId, userId }) {
  return api.delete(`/sites/${siteId}/members/${userId}`);
}
