import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { DAY_MS, toIsoString } from '@komora/domain/time';
import { enqueueJob } from '../../src/repositories/jobRepository.js';
import { findSite } from '../../src/repositories/siteRepository.js';
import { findUserByLogin } from '../../src/services/accountService.js';
import { pruneSessions, SESSION_IDLE_TIMEOUT_MS } from '../../src/services/deviceSessionService.js';
import { setMemberRole } from '../../src/services/memberService.js';
import { createSite } from '../../src/services/siteService.js';
import { storeSamples } from '../../src/services/telemetryService.js';
import { createTestAccount, createTestSession, createTestUser } from '../support/builders.js';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { buildSample } from '../support/samples.js';
import { startTestBackend } from '../support/testBackend.js';

const NEW_PASSWORD = 'new-test-password';

const { context, clock, request, requestAs, runQueuedJobs, stop } = await startTestBackend();
after(stop);

async function createSignedInAccount() {
  return createTestSession(context, await createTestAccount(context));
}

describe('/me/devices', () => {
  it('lists the calling device first', async () => {
    const user = await createTestUser(context);
    clock.advance(1);
    const otherDevice = await createTestSession(context, user);

    const { body } = await requestAs(user).get('/me/devices').expect(200);

    assert.deepEqual(
      body.map(({ id, current }) => [id, current]),
      [
        [user.sessionId, true],
        [otherDevice.sessionId, false],
      ],
    );
  });

  it('shows the device name given at sign-in', async () => {
    const user = await createSignedInAccount();
    const { login, password } = user;
    await request.post('/auth/login').send({ login, password, deviceName: ' Pixel 8 ' });

    const { body } = await requestAs(user).get('/me/devices').expect(200);

    assert.equal(body[1].deviceName, 'Pixel 8');
  });

  it('drops a device that was idle for more than 90 days', async () => {
    const idleDevice = await createTestUser(context);
    clock.advance(SESSION_IDLE_TIMEOUT_MS + 1);
    const user = await createTestSession(context, idleDevice);

    await pruneSessions(context);

    assert.equal((await requestAs(user).get('/me/devices')).body.length, 1);
  });

  it('refuses the next request of a revoked device', async () => {
    const user = await createTestUser(context);
    const otherDevice = await createTestSession(context, user);

    await requestAs(user).delete(`/me/devices/${otherDevice.sessionId}`).expect(204);

    await requestAs(otherDevice).get('/me').expect(401);
  });
});

describe('POST /me/password', () => {
  function postPassword(user, overrides) {
    return requestAs(user)
      .post('/me/password')
      .send({ currentPassword: user.password, newPassword: NEW_PASSWORD, ...overrides });
  }

  it('replaces the password', async () => {
    const user = await createSignedInAccount();
    const { login, password } = user;

    await postPassword(user).expect(204);

    await request.post('/auth/login').send({ login, password }).expect(401);
    await request.post('/auth/login').send({ login, password: NEW_PASSWORD }).expect(200);
  });

  it('signs out only the other devices', async () => {
    const user = await createSignedInAccount();
    const otherDevice = await createTestSession(context, user);

    await postPassword(user).expect(204);

    await requestAs(otherDevice).get('/me').expect(401);
    await requestAs(user).get('/me').expect(200);
  });

  it('answers a wrong current password with 422', async () => {
    const { body } = await postPassword(await createSignedInAccount(), {
      currentPassword: 'wrong',
    }).expect(422);

    assert.equal(body.error.code, 'PASSWORD_INCORRECT');
  });

  it('states the length range for a short new password', async () => {
    const { body } = await postPassword(await createSignedInAccount(), {
      newPassword: '123456789',
    }).expect(422);

    assert.deepEqual(body.error.details, { min: 10, max: 128 });
  });

  it('limits guesses of the current password', async () => {
    const user = await createSignedInAccount();

    const responses = await runConcurrently(11, () =>
      postPassword(user, { currentPassword: 'wrong' }),
    );

    assert.deepEqual(countStatuses(responses), { 422: 10, 429: 1 });
  });
});

describe('account deletion', () => {
  function postDeletionRequest(user, password = user.password) {
    return requestAs(user).post('/me/deletion-request').send({ password });
  }

  async function createAccountPendingDeletion() {
    const user = await createSignedInAccount();
    const site = await createSite(context, { name: 'Home', capacityKWh: 10, maxPowerKW: 5 });
    await setMemberRole(context, { siteId: site.id, userId: user.id, role: 'owner' });
    const { body } = await postDeletionRequest(user).expect(200);
    return { user, site, scheduledFor: body.deletionScheduledFor };
  }

  async function runErasureAfter(delayMs) {
    clock.advance(delayMs);
    await enqueueJob(context.pool, 'eraseDueAccounts');
    await runQueuedJobs();
  }

  it('requires the password', async () => {
    await postDeletionRequest(await createSignedInAccount(), 'wrong').expect(422);
  });

  it('shows a date 14 days ahead in GET /me', async () => {
    const { user } = await createAccountPendingDeletion();

    const { body } = await requestAs(user).get('/me').expect(200);

    assert.equal(body.deletionScheduledFor, toIsoString(clock.now() + 14 * DAY_MS));
  });

  it('keeps the date when the request is repeated', async () => {
    const { user, scheduledFor } = await createAccountPendingDeletion();
    clock.advance(DAY_MS);

    assert.equal((await postDeletionRequest(user)).body.deletionScheduledFor, scheduledFor);
  });

  it('keeps the account until the date', async () => {
    const { user } = await createAccountPendingDeletion();

    await runErasureAfter(14 * DAY_MS - 1);

    await requestAs(user).get('/me').expect(200);
  });

  it('keeps the account after a cancellation', async () => {
    const { user } = await createAccountPendingDeletion();
    await requestAs(user).delete('/me/deletion-request').expect(200);

    await runErasureAfter(14 * DAY_MS);

    await requestAs(user).get('/me').expect(200);
  });

  it('erases the account on the date', async () => {
    const { user } = await createAccountPendingDeletion();

    await runErasureAfter(14 * DAY_MS);

    assert.equal(await findUserByLogin(context, user), null);
  });

  it('erases a site that has no other member', async () => {
    const { site } = await createAccountPendingDeletion();

    await runErasureAfter(14 * DAY_MS);

    assert.equal(await findSite(context.pool, { siteId: site.id }), null);
  });

  it('erases the samples of an erased site', async () => {
    const { site } = await createAccountPendingDeletion();
    await storeSamples(context, { siteId: site.id, samples: [buildSample(clock.now())] });

    await runErasureAfter(14 * DAY_MS);

    assert.deepEqual((await context.pool.query('TABLE telemetry_samples')).rows, []);
  });

  it('keeps a site that has another member', async () => {
    const { site } = await createAccountPendingDeletion();
    await createTestUser(context, { site, role: 'viewer' });

    await runErasureAfter(14 * DAY_MS);

    assert.deepEqual(await findSite(context.pool, { siteId: site.id }), site);
  });
});
