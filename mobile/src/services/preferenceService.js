export function fetchPrefs(api) {
  return api.get('/me/prefs');
}

export function savePrefs(api, changes) {
  return api.patch('/me/prefs', changes);
}
