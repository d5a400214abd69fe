import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createAlarmClient } from '../support/alarms.js';
import { createTestSite, createTestUser } from '../support/builders.js';
import { startTestBackend } from '../support/testBackend.js';

const backend = await startTestBackend();
const { context, requestAs } = backend;
const { getBody, savePrefs } = createAlarmClient(backend);
after(backend.stop);

async function listEnabledToggles(user) {
  const prefs = await getBody(user, '/me/prefs');
  return Object.keys(prefs).filter(key => prefs[key] === true);
}

describe('GET /me/prefs', () => {
  it("includes the caller's userId", async () => {
    const user = await createTestUser(context);

    assert.equal((await getBody(user, '/me/prefs')).userId, user.id);
  });

  it('starts an owner with every toggle on', async () => {
    const { owner } = await createTestSite(context);

    assert.deepEqual(await listEnabledToggles(owner), ['alarms', 'outage', 'schedule', 'lowSoc']);
  });

  it('starts an operator with equipment alarms only', async () => {
    const { site } = await createTestSite(context);
    const operator = await createTestUser(context, { site, role: 'operator' });

    assert.deepEqual(await listEnabledToggles(operator), ['alarms']);
  });
});

describe('PATCH /me/prefs', () => {
  it('keeps concurrent changes to different keys', async () => {
    const user = await createTestUser(context);

    await Promise.all([savePrefs(user, { schedule: false }), savePrefs(user, { outage: false })]);

    assert.deepEqual(await listEnabledToggles(user), ['alarms', 'lowSoc']);
  });

  it('keeps mutedSiteIds when another key changes', async () => {
    const { site, owner } = await createTestSite(context);
    await savePrefs(owner, { mutedSiteIds: [site.id] });

    const { body } = await savePrefs(owner, { lowSocThreshold: 35 });

    assert.deepEqual(body.mutedSiteIds, [site.id]);
  });

  it('stores a site id that is repeated in upper case once', async () => {
    const { site, owner } = await createTestSite(context);

    const { body } = await savePrefs(owner, { mutedSiteIds: [site.id.toUpperCase(), site.id] });

    assert.deepEqual(body.mutedSiteIds, [site.id]);
  });

  for (const [field, value] of [
    ['lowSocThreshold', 9],
    ['lowSocThreshold', 51],
    ['lowSocThreshold', 20.5],
    ['outageLeadMin', 20],
    ['schedule', 'off'],
    ['unknownKey', true],
  ]) {
    it(`rejects ${field} = ${value} and names the field`, async () => {
      const user = await createTestUser(context);

      const { body } = await requestAs(user)
        .patch('/me/prefs')
        .send({ [field]: value })
        .expect(400);

      assert.equal(body.error.details.field, field);
    });
  }
});
