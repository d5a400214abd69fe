import { randomUUID } from 'node:crypto';
import { insertSession } from '../../src/repositories/deviceSessionRepository.js';
import { insertUser } from '../../src/repositories/userRepository.js';
import { signAccessToken } from '../../src/services/accessTokenService.js';
import { createUser } from '../../src/services/accountService.js';
import { createGatewayKey } from '../../src/services/gatewayKeyService.js';
import { setMemberRole } from '../../src/services/memberService.js';
import { createSite } from '../../src/services/siteService.js';

function buildIdentity(name) {
  const login = `user-${randomUUID()}`;
  return { login, email: `${login}@example.com`, name };
}

/** Signs `user` in on one more device. `getToken` returns a token that is valid at any clock time. */
export async function createTestSession(context, user) {
  const session = { userId: user.id, refreshTokenHash: randomUUID() };
  const sessionId = await insertSession(context.pool, {
    ...session,
    deviceName: 'Test phone',
    familyHash: randomUUID(),
    nowMs: context.clock.now(),
  });
  return {
    ...user,
    sessionId,
    getToken: () => signAccessToken(context, { ...session, sessionId }),
  };
}

/** Creates a signed-in user without a password, as a member of `site` if that is given. */
export async function createTestUser(context, { site, role = 'owner', name = 'User' } = {}) {
  const user = await insertUser(context.pool, {
    ...buildIdentity(name),
    passwordHash: '',
    nowMs: context.clock.now(),
  });
  if (site) {
    await setMemberRole(context, { siteId: site.id, userId: user.id, role });
  }
  return createTestSession(context, user);
}

/** Creates a site with a signed-in owner and a gateway key. `fields` are those of the API's Site. */
export async function createTestSite(context, fields) {
  const site = await createSite(context, {
    name: 'Home',
    capacityKWh: 10,
    maxPowerKW: 5,
    ...fields,
  });
  const owner = await createTestUser(context, { site, name: 'Owner' });
  const { id, key } = await createGatewayKey(context, { siteId: site.id });
  return { site, owner, gateway: { id, getToken: () => key } };
}

/** Creates a user who can sign in; the result includes the `password`. */
export async function createTestAccount(context, { password = 'test-password' } = {}) {
  return { ...(await createUser(context, { ...buildIdentity('User'), password })), password };
}
