import { randomUUID } from 'node:crypto';

import { ACCOUNT_DELETION_PERIOD_DAYS, validatePassword } from '@komora/domain/account';
import { DAY_MS, HOUR_MS, toIsoString } from '@komora/domain/time';

import { createHttpError, getRole, rejectViolation, serializeUser } from '../guards.js';

const OTHER_DEVICES = [
  { deviceName: 'iPhone, iOS 18.6', idleMs: 3 * HOUR_MS },
  { deviceName: 'Samsung SM-A546E', idleMs: 12 * DAY_MS },
];

function assertPasswordMatches(user, password) {
  if (user.password !== password) {
    throw createHttpError(422, 'PASSWORD_INCORRECT');
  }
}

function requireOwner({ role }, _response, next) {
  next(role === 'owner' ? undefined : createHttpError(403, 'FORBIDDEN'));
}

function addDeviceRoutes(router, { state }) {
  const listSessions = user => state.sessions.filter(({ userId }) => userId === user.id);

  router.get('/me/devices', ({ user, session }, response) => {
    const devices = listSessions(user).map(({ id, deviceName, createdAt, lastUsedAt }) => ({
      id,
      deviceName,
      createdAt,
      lastUsedAt,
      current: id === session.id,
    }));
    response.json(devices.sort((first, second) => second.current - first.current));
  });

  router.delete('/me/devices/:deviceId', ({ user, params }, response) => {
    if (!listSessions(user).some(({ id }) => id === params.deviceId)) {
      throw createHttpError(404, 'NOT_FOUND');
    }
    state.sessions = state.sessions.filter(({ id }) => id !== params.deviceId);
    response.sendStatus(204);
  });
}

function addAccountRoutes(router, { state, clock }) {
  router.post('/me/password', ({ user, session, body }, response) => {
    rejectViolation(validatePassword(body.newPassword));
    assertPasswordMatches(user, body.currentPassword);
    user.password = body.newPassword;
    state.sessions = state.sessions.filter(other => other.userId !== user.id || other === session);
    response.sendStatus(204);
  });

  router.post('/me/deletion-request', ({ user, body }, response) => {
    assertPasswordMatches(user, body.password);
    user.deletionScheduledFor ??= toIsoString(clock.now() + ACCOUNT_DELETION_PERIOD_DAYS * DAY_MS);
    response.json(serializeUser(user));
  });

  router.delete('/me/deletion-request', ({ user }, response) => {
    user.deletionScheduledFor = null;
    response.json(serializeUser(user));
  });
}

function addMemberRoutes(router, { state }) {
  router.get('/sites/:siteId/members', requireOwner, ({ site }, response) => {
    const members = ['owner', 'operator', 'viewer'].flatMap(role =>
      state.users
        .filter(user => getRole(site, user.id) === role)
        .map(({ id, name, email }) => ({ userId: id, name, email, role })),
    );
    response.json(members);
  });

  router.delete('/sites/:siteId/members/:userId', requireOwner, ({ site, params }, response) => {
    const remainingMembers = site.members.filter(({ userId }) => userId !== params.userId);
    if (remainingMembers.length === site.members.length) {
      throw createHttpError(404, 'NOT_FOUND');
    }
    if (!remainingMembers.some(({ role }) => role === 'owner')) {
      throw createHttpError(409, 'LAST_OWNER');
    }
    site.members = remainingMembers;
    response.sendStatus(204);
  });
}

function signInOtherDevices({ state, clock }) {
  const sessions = state.users.flatMap(user =>
    OTHER_DEVICES.map(({ deviceName, idleMs }) => ({
      id: randomUUID(),
      userId: user.id,
      deviceName,
      accessToken: randomUUID(),
      refreshToken: randomUUID(),
      createdAt: toIsoString(clock.now() - 30 * DAY_MS),
      lastUsedAt: toIsoString(clock.now() - idleMs),
    })),
  );
  state.sessions.push(...sessions);
}

export const accessFeature = {
  addRoutes(router, context) {
    addDeviceRoutes(router, context);
    addAccountRoutes(router, context);
    addMemberRoutes(router, context);
  },
  scenarios: [
    {
      id: 'other-devices',
      label: 'Two more phones sign in',
      group: 'Access',
      run: signInOtherDevices,
    },
  ],
};
