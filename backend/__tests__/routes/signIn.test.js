import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { MINUTE_MS } from '@komora/domain/time';
import { findPasswordHash } from '../../src/repositories/userRepository.js';
import { ATTEMPT_LIMITS, consumeAttempt } from '../../src/services/attemptLimitService.js';
import { MAX_SESSIONS_PER_USER } from '../../src/services/deviceSessionService.js';
import { createTestAccount, createTestSession } from '../support/builders.js';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { startTestBackend, startTestReplica } from '../support/testBackend.js';

const { context, clock, request, requestAs, stop } = await startTestBackend({
  env: { TRUSTED_PROXY_COUNT: '1' },
});
after(stop);

function postLogin({ login, password }, client = request) {
  return client.post('/auth/login').send({ login, password });
}

function failSignIns(login, count = ATTEMPT_LIMITS.account.attemptCount) {
  return runConcurrently(count, () => postLogin({ login, password: 'wrong' }));
}

function consumeAddressAttempts(key, count = ATTEMPT_LIMITS.address.attemptCount) {
  return runConcurrently(count, () =>
    consumeAttempt(context, { limit: ATTEMPT_LIMITS.address, key }),
  );
}

describe('POST /auth/login', () => {
  it('returns an access token for the account', async () => {
    const account = await createTestAccount(context);

    const { body: tokens } = await postLogin(account).expect(200);

    const { body: user } = await request.get('/me').auth(tokens.accessToken, { type: 'bearer' });
    assert.equal(user.id, account.id);
  });

  for (const field of ['login', 'email']) {
    it(`accepts the ${field} in upper case with surrounding spaces`, async () => {
      const account = await createTestAccount(context);

      await postLogin({ ...account, login: `\u00a0${account[field].toUpperCase()} ` }).expect(200);
    });
  }

  it('accepts the password in another Unicode normalization form', async () => {
    const account = await createTestAccount(context, { password: 'український-пароль' });

    await postLogin({ ...account, password: account.password.normalize('NFD') }).expect(200);
  });

  it('answers an unknown account like a wrong password', async () => {
    const { login } = await createTestAccount(context);

    const { body: expectedBody } = await postLogin({ login, password: 'wrong' }).expect(401);

    await postLogin({ login: 'unknown', password: 'wrong' }).expect(401, expectedBody);
  });

  it('treats SQL in the login as text', async () => {
    const { password } = await createTestAccount(context);

    await postLogin({ login: "' OR true --", password }).expect(401);
  });

  it('stores the password as an Argon2id hash', async () => {
    const { id: userId } = await createTestAccount(context);

    assert.match(
      await findPasswordHash(context.pool, { userId }),
      /^\$argon2id\$v=19\$m=19456,t=2/,
    );
  });

  it('revokes the least recently used session above the session limit', async () => {
    const account = await createTestAccount(context);
    const oldestSession = await createTestSession(context, account);
    clock.advance(MINUTE_MS);
    await runConcurrently(MAX_SESSIONS_PER_USER - 1, () => createTestSession(context, account));

    await postLogin(account).expect(200);

    await requestAs(oldestSession).get('/me').expect(401);
  });
});

describe('sign-in limit per account', () => {
  it('checks only 10 of 15 concurrent passwords', async () => {
    const { login } = await createTestAccount(context);

    assert.deepEqual(countStatuses(await failSignIns(login, 15)), { 401: 10, 429: 5 });
  });

  it('limits an unknown account in the same way', async () => {
    assert.deepEqual(countStatuses(await failSignIns('nobody', 15)), { 401: 10, 429: 5 });
  });

  it('restarts the count after a successful sign-in', async () => {
    const account = await createTestAccount(context);
    await failSignIns(account.login, 9);
    await postLogin(account).expect(200);

    await postLogin(account).expect(200);
  });

  describe('once reached', async () => {
    const account = await createTestAccount(context);
    await failSignIns(account.login);

    it('refuses the correct password and states the wait', async () => {
      const { body, headers } = await postLogin(account).expect(429);

      assert.equal(body.error.details.retryAfterSeconds, Number(headers['retry-after']));
    });

    it('applies to the email of the account too', async () => {
      await postLogin({ ...account, login: account.email }).expect(429);
    });

    it('applies on another replica', async t => {
      const replica = await startTestReplica(context);
      t.after(replica.stop);

      await postLogin(account, replica.request).expect(429);
    });

    it('ends after 15 minutes', async t => {
      // rate-limiter-flexible reads the system clock.
      t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 15 * MINUTE_MS });

      await postLogin(account).expect(200);
    });
  });
});

describe('sign-in limit per address', async () => {
  const account = await createTestAccount(context);
  await consumeAddressAttempts('192.0.2.1');

  it('refuses every account from that address', async () => {
    await postLogin(account).set('X-Forwarded-For', '192.0.2.1').expect(429);
  });

  it('admits another address', async () => {
    await postLogin(account).set('X-Forwarded-For', '192.0.2.2').expect(200);
  });

  it('ignores addresses that the client put before the one from the proxy', async () => {
    await postLogin(account).set('X-Forwarded-For', '192.0.2.3, 192.0.2.1').expect(429);
  });

  it('counts an IPv6 /64 as one address', async () => {
    await consumeAddressAttempts('2001:db8:0:1::/64');

    await postLogin(account).set('X-Forwarded-For', '2001:db8:0:1::abcd').expect(429);
  });

  it('does not count successful sign-ins', async () => {
    await consumeAddressAttempts('192.0.2.4', ATTEMPT_LIMITS.address.attemptCount - 1);
    await postLogin(account).set('X-Forwarded-For', '192.0.2.4').expect(200);

    await postLogin(account).set('X-Forwarded-For', '192.0.2.4').expect(200);
  });
});
