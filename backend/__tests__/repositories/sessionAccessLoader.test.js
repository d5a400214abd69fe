import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { createTestSite, createTestUser } from '../support/builders.js';
import { startTestBackend } from '../support/testBackend.js';

const { context, stop } = await startTestBackend();
const { site, owner } = await createTestSite(context);
const viewer = await createTestUser(context, { site, role: 'viewer' });
const nonMember = await createTestUser(context);
after(stop);

function loadAccess(callers) {
  return Promise.all(
    callers.map(({ sessionId }) =>
      context.sessionAccessLoader.load({ sessionId, siteId: site.id }),
    ),
  );
}

describe('sessionAccessLoader', () => {
  it('gives each caller in a batch its own result', async () => {
    const revokedSession = { sessionId: randomUUID() };

    const results = await loadAccess([revokedSession, viewer, nonMember, owner, viewer]);

    assert.deepEqual(
      results.map(access => access?.role),
      [undefined, 'viewer', null, 'owner', 'viewer'],
    );
  });

  it('runs one query for simultaneous callers', async t => {
    const query = t.mock.method(context.pool, 'query');

    await loadAccess([owner, viewer, nonMember]);

    assert.equal(query.mock.callCount(), 1);
  });
});
