export function requestTokens(api, { login, password, deviceName }) {
  return api.post('/auth/login', { login, password, deviceName });
}

export function revokeRefreshToken(api, refreshToken) {
  return api.post('/auth/logout', { refreshToken });
}
