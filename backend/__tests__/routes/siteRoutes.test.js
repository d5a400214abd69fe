import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { DEFAULT_TEMPERATURE_THRESHOLDS } from '@komora/domain/temperature';
import { listMembers, setMemberRole } from '../../src/services/memberService.js';
import { createTestSite, createTestUser } from '../support/builders.js';
import { startTestBackend } from '../support/testBackend.js';

const { context, requestAs, stop } = await startTestBackend();
after(stop);

describe('GET /sites', () => {
  it("lists only the caller's sites, with the caller's role", async () => {
    const { site } = await createTestSite(context);
    await createTestSite(context);
    const viewer = await createTestUser(context, { site, role: 'viewer' });

    const { body } = await requestAs(viewer).get('/sites').expect(200);

    assert.deepEqual(body, [{ ...site, role: 'viewer' }]);
  });

  it('returns an empty list for an account without sites', async () => {
    const user = await createTestUser(context);

    await requestAs(user).get('/sites').expect(200, []);
  });

  it("merges temperature overrides into the chemistry's defaults", async () => {
    const highWarning = { trigger: 35, clear: 32 };
    const { owner } = await createTestSite(context, {
      chemistry: 'nmc',
      temperatureThresholdOverrides: { highWarning },
    });

    const { body } = await requestAs(owner).get('/sites').expect(200);

    assert.deepEqual(body[0].temperatureThresholds, {
      ...DEFAULT_TEMPERATURE_THRESHOLDS.nmc,
      highWarning,
    });
  });
});

describe('GET /sites/{siteId}/members', () => {
  it('orders members by role', async () => {
    const { site, owner } = await createTestSite(context);
    await createTestUser(context, { site, role: 'viewer' });
    await createTestUser(context, { site, role: 'operator' });

    const { body } = await requestAs(owner).get(`/sites/${site.id}/members`).expect(200);

    assert.deepEqual(
      body.map(member => member.role),
      ['owner', 'operator', 'viewer'],
    );
  });

  it('applies a role change to the next request', async () => {
    const { site, owner } = await createTestSite(context);
    const agent = requestAs(owner);
    await agent.get(`/sites/${site.id}/members`).expect(200);

    await setMemberRole(context, { siteId: site.id, userId: owner.id, role: 'viewer' });

    await agent.get(`/sites/${site.id}/members`).expect(403);
  });
});

describe('DELETE /sites/{siteId}/members/{userId}', () => {
  it('hides the site from the removed member', async () => {
    const { site, owner } = await createTestSite(context);
    const operator = await createTestUser(context, { site, role: 'operator' });

    await requestAs(owner).delete(`/sites/${site.id}/members/${operator.id}`).expect(204);

    await requestAs(operator).get('/sites').expect(200, []);
  });

  it('answers 404 for a user who is not a member', async () => {
    const { site, owner } = await createTestSite(context);
    const otherUser = await createTestUser(context);

    await requestAs(owner).delete(`/sites/${site.id}/members/${otherUser.id}`).expect(404);
  });

  it('refuses to remove the only owner', async () => {
    const { site, owner } = await createTestSite(context);

    const { body } = await requestAs(owner)
      .delete(`/sites/${site.id}/members/${owner.id}`)
      .expect(409);

    assert.equal(body.error.code, 'LAST_OWNER');
  });

  it('keeps one of two owners who remove each other concurrently', async () => {
    const { site, owner } = await createTestSite(context);
    const secondOwner = await createTestUser(context, { site });

    await Promise.all([
      requestAs(owner).delete(`/sites/${site.id}/members/${secondOwner.id}`),
      requestAs(secondOwner).delete(`/sites/${site.id}/members/${owner.id}`),
    ]);

    assert.equal((await listMembers(context, { siteId: site.id })).length, 1);
  });
});
