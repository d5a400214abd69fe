import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { routers } from '../../src/routes/routers.js';
import { ACCESS_TOKEN_LIFETIME_MS } from '../../src/services/accessTokenService.js';
import { revokeDevice } from '../../src/services/deviceSessionService.js';
import { createGatewayKey, revokeGatewayKey } from '../../src/services/gatewayKeyService.js';
import { createTestSession, createTestSite, createTestUser } from '../support/builders.js';
import { createOnlineSite } from '../support/commands.js';
import { operations, sendExample } from '../support/openApiOperations.js';
import { createSiteResources } from '../support/siteResources.js';
import { startTestBackend } from '../support/testBackend.js';

const ADMITTED = 'admitted';
const MEMBERS = { viewer: ADMITTED, operator: ADMITTED, owner: ADMITTED };

// Every caller that a rule does not list must get 401.
const OUTCOMES_BY_RULE = {
  user: { ...MEMBERS, otherOwner: ADMITTED },
  siteMember: { ...MEMBERS, otherOwner: 404 },
  siteController: { ...MEMBERS, otherOwner: 404, viewer: 403 },
  siteOwner: { ...MEMBERS, otherOwner: 404, viewer: 403, operator: 403 },
  gateway: { gateway: ADMITTED, otherGateway: ADMITTED },
};

// These operations name a resource but no site, so their services decide who may access it.
const OUTCOMES_BY_RESOURCE_OPERATION = {
  'DELETE /me/devices/{deviceId}': { owner: ADMITTED, operator: 404, viewer: 404, otherOwner: 404 },
  'GET /commands/{commandId}': OUTCOMES_BY_RULE.siteMember,
  'GET /alarms/{alarmId}': OUTCOMES_BY_RULE.siteMember,
  'POST /alarms/{alarmId}/ack': OUTCOMES_BY_RULE.siteController,
  'POST /gateway/commands/{commandId}/result': { gateway: ADMITTED, otherGateway: 404 },
};

const { context, clock, request, requestAs, stop } = await startTestBackend();
after(stop);

const protectedOperations = operations.filter(({ accessRule }) => accessRule !== 'public');

function createArbitrageSite() {
  return createOnlineSite(context, { mode: 'arbitrage' });
}

async function createRevokedSession({ owner }) {
  const session = await createTestSession(context, owner);
  await revokeDevice(context, { userId: owner.id, deviceId: session.sessionId });
  return session;
}

function createExpiredSession({ owner }) {
  const earlierClock = { now: () => clock.now() - ACCESS_TOKEN_LIFETIME_MS };
  return createTestSession({ ...context, clock: earlierClock }, owner);
}

async function createRevokedGateway({ site }) {
  const { id, key } = await createGatewayKey(context, { siteId: site.id });
  await revokeGatewayKey(context, { gatewayKeyId: id });
  return { getToken: () => key };
}

const CALLER_FACTORIES = {
  anonymous: () => null,
  expiredOwner: createExpiredSession,
  revokedOwner: createRevokedSession,
  revokedGateway: createRevokedGateway,
  otherOwner: async () => (await createArbitrageSite()).owner,
  otherGateway: async () => (await createArbitrageSite()).gateway,
  viewer: ({ site }) => createTestUser(context, { site, role: 'viewer' }),
  operator: ({ site }) => createTestUser(context, { site, role: 'operator' }),
  owner: ({ owner }) => owner,
  gateway: ({ gateway }) => gateway,
};

function getExpectedOutcomes({ title, path, accessRule }) {
  const isResourceOperation = path.includes('{') && !accessRule?.startsWith('site');
  const outcomes = isResourceOperation
    ? OUTCOMES_BY_RESOURCE_OPERATION[title]
    : OUTCOMES_BY_RULE[accessRule];
  assert.ok(outcomes, `${title} has no access rule`);
  return Object.fromEntries(
    Object.keys(CALLER_FACTORIES).map(name => [name, outcomes[name] ?? 401]),
  );
}

/** A conflict or a rule violation shows that the request passed authorization. */
function toOutcome({ status }) {
  return status < 300 || status === 409 || status === 422 ? ADMITTED : status;
}

/** Sends the example request to a new site, since an admitted request may delete its resource. */
async function sendAs(callerName, operation) {
  const home = await createArbitrageSite();
  const resourceIds = await createSiteResources(context, home);
  const caller = await CALLER_FACTORIES[callerName](home);
  const response = await sendExample(caller ? requestAs(caller) : request, operation, resourceIds);
  return { callerName, response, siteId: home.site.id };
}

describe('openapi.yaml', () => {
  it('lists exactly the routes that the backend serves', () => {
    const routeTitles = routers
      .flatMap(router => router.stack)
      .flatMap(({ route }) =>
        Object.keys(route.methods).map(method => `${method.toUpperCase()} ${route.path}`),
      )
      .map(title => title.replace(/:(\w+)/g, '{$1}'));

    assert.deepEqual(routeTitles.sort(), operations.map(({ title }) => title).sort());
  });

  it('makes only sign-in and health checks public', () => {
    const publicOperations = operations.filter(({ accessRule }) => accessRule === 'public');

    assert.deepEqual(
      publicOperations.map(({ path }) => path),
      ['/health/live', '/health/ready', '/auth/login', '/auth/refresh', '/auth/logout'],
    );
  });

  it('lets a viewer write nothing to a site', () => {
    const viewerOperations = operations.filter(({ accessRule }) => accessRule === 'siteMember');

    assert.deepEqual(
      viewerOperations.filter(({ method }) => method !== 'get'),
      [],
    );
  });
});

for (const operation of protectedOperations) {
  describe(operation.title, () => {
    let results;

    before(async () => {
      results = await Promise.all(
        Object.keys(CALLER_FACTORIES).map(name => sendAs(name, operation)),
      );
    });

    it('admits only the callers of its rule', () => {
      const outcomes = results.map(({ callerName, response }) => [callerName, toOutcome(response)]);

      assert.deepEqual(Object.fromEntries(outcomes), getExpectedOutcomes(operation));
    });

    it("shows another site's owner and gateway nothing of the site", () => {
      for (const { callerName, response, siteId } of results) {
        assert.ok(!(callerName.startsWith('other') && response.text.includes(siteId)), callerName);
      }
    });

    it('refuses a revoked session before it validates the request', async () => {
      const agent = requestAs(await createRevokedSession(await createTestSite(context)));
      const url = operation.path.replace(/{\w+}/g, 'invalid-id');

      await agent[operation.method](`${url}?unknown=1`).type('json').send('{').expect(401);
    });

    it('forbids caching of every response', () => {
      const cacheHeaders = new Set(results.map(({ response }) => response.get('Cache-Control')));

      assert.deepEqual([...cacheHeaders], ['no-store']);
    });

    if (/{siteId}.*{/.test(operation.path)) {
      it("answers 404 for the resource under the caller's own site", async () => {
        const resourceIds = await createSiteResources(context, await createArbitrageSite());
        const { site, owner } = await createArbitrageSite();

        await sendExample(requestAs(owner), operation, { ...resourceIds, siteId: site.id }).expect(
          404,
        );
      });
    }
  });
}
