export function fetchAccount(api) {
  return api.get('/me');
}
