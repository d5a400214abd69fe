import { ApiError } from './ApiError';
import { createTransport } from './createTransport';

const PUBLIC_PATH_PREFIX = '/auth/';

/**
 * Creates the app's only HTTP client. Each method resolves to the response body and rejects with
 * an ApiError.
 */
export function createApi({ platform, tokenStore, onSessionExpired, ...connectionListeners }) {
  const sendRequest = createTransport(platform, connectionListeners);
  const pendingRefreshes = new Map();

  function assertSessionCurrent(generation) {
    if (!tokenStore.getSession() || tokenStore.getGeneration() !== generation) {
      throw new ApiError({ kind: 'cancelled' });
    }
  }

  /** Discards the outcome when the session has ended meanwhile, so that it refills nothing. */
  async function sendInSession(request, generation) {
    try {
      return await sendRequest(request);
    } finally {
      assertSessionCurrent(generation);
    }
  }

  async function rotateTokens(refreshToken, generation) {
    const request = { method: 'post', url: '/auth/refresh', data: { refreshToken } };
    const tokens = await sendInSession(request, generation);
    await tokenStore.updateSession(tokens).catch(platform.crashReporter.captureError);
  }

  /** Concurrent callers share one request, because a refresh token is valid once. */
  function refreshTokens(rejectedAccessToken, generation) {
    const { accessToken, refreshToken } = tokenStore.getSession();
    if (accessToken === rejectedAccessToken && !pendingRefreshes.has(generation)) {
      pendingRefreshes.set(
        generation,
        rotateTokens(refreshToken, generation).finally(() => pendingRefreshes.delete(generation)),
      );
    }
    return pendingRefreshes.get(generation);
  }

  async function sendWithToken(request, generation, { canRefresh }) {
    assertSessionCurrent(generation);
    const { accessToken } = tokenStore.getSession();
    const headers = { Authorization: `Bearer ${accessToken}` };
    try {
      return await sendInSession({ ...request, headers }, generation);
    } catch (error) {
      if (error.status !== 401 || !canRefresh) {
        throw error;
      }
      assertSessionCurrent(generation);
      await refreshTokens(accessToken, generation);
      return sendWithToken(request, generation, { canRefresh: false });
    }
  }

  async function executeRequest(request) {
    if (request.url.startsWith(PUBLIC_PATH_PREFIX)) {
      return sendRequest(request);
    }
    const generation = tokenStore.getGeneration();
    try {
      return await sendWithToken(request, generation, { canRefresh: true });
    } catch (error) {
      // Either the refresh or the request repeated after it was refused.
      if (error.status === 401 && tokenStore.getGeneration() === generation) {
        onSessionExpired();
      }
      throw error;
    }
  }

  return {
    get: (url, { params, signal, isLongPoll } = {}) =>
      executeRequest({ method: 'get', url, params, signal, isLongPoll }),
    post: (url, data) => executeRequest({ method: 'post', url, data }),
    put: (url, data) => executeRequest({ method: 'put', url, data }),
    patch: (url, data) => executeRequest({ method: 'patch', url, data }),
    delete: url => executeRequest({ method: 'delete', url }),
  };
}
