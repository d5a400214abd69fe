import { randomUUID } from 'node:crypto';

import { toIsoString } from '@komora/domain/time';

import { createHttpError, serializeUser } from '../guards.js';

function rotateTokens(session, clock) {
  const tokens = { accessToken: `access-${randomUUID()}`, refreshToken: `refresh-${randomUUID()}` };
  Object.assign(session, tokens, { lastUsedAt: toIsoString(clock.now()) });
  return tokens;
}

/** Adds the routes that need no access token. */
export function addSignInRoutes(router, { state, clock }) {
  router.post('/auth/login', ({ body }, response) => {
    const login = body.login.trim().toLowerCase();
    const user = state.users.find(candidate => [candidate.login, candidate.email].includes(login));
    if (!user || user.password !== body.password) {
      throw createHttpError(401, 'INVALID_CREDENTIALS');
    }
    const session = {
      id: randomUUID(),
      userId: user.id,
      deviceName: body.deviceName ?? null,
      createdAt: toIsoString(clock.now()),
    };
    state.sessions.push(session);
    response.json(rotateTokens(session, clock));
  });

  router.post('/auth/refresh', ({ body }, response) => {
    const session = state.sessions.find(({ refreshToken }) => refreshToken === body.refreshToken);
    if (!session) {
      throw createHttpError(401, 'UNAUTHENTICATED');
    }
    response.json(rotateTokens(session, clock));
  });

  router.post('/auth/logout', ({ body }, response) => {
    state.sessions = state.sessions.filter(session => session.refreshToken !== body.refreshToken);
    response.sendStatus(204);
  });
}

export const sessionFeature = {
  addRoutes(router) {
    router.get('/me', (request, response) => response.json(serializeUser(request.user)));
  },
  scenarios: [
    {
      id: 'access-token-expired',
      label: '401 until the token is refreshed',
      group: 'Access',
      run({ state }) {
        for (const session of state.sessions) {
          session.accessToken = `access-${randomUUID()}`;
        }
      },
    },
    {
      id: 'session-revoked',
      label: '401, and the refresh is refused',
      group: 'Access',
      run({ state }) {
        state.sessions = [];
      },
    },
  ],
};
