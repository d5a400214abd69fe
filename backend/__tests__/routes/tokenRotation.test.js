import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import jwt from 'jsonwebtoken';
import { ACCESS_TOKEN_LIFETIME_MS } from '../../src/services/accessTokenService.js';
import { SESSION_IDLE_TIMEOUT_MS } from '../../src/services/deviceSessionService.js';
import { createTestAccount } from '../support/builders.js';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { startTestBackend } from '../support/testBackend.js';

const { context, clock, request, stop } = await startTestBackend();
const { login, password } = await createTestAccount(context);
after(stop);

async function signIn() {
  return (await request.post('/auth/login').send({ login, password }).expect(200)).body;
}

function postRefresh({ refreshToken }) {
  return request.post('/auth/refresh').send({ refreshToken });
}

async function refreshTokens(tokens) {
  return (await postRefresh(tokens).expect(200)).body;
}

function postLogout({ refreshToken }) {
  return request.post('/auth/logout').send({ refreshToken });
}

function getAccount({ accessToken }) {
  return request.get('/me').auth(accessToken, { type: 'bearer' });
}

describe('access token', () => {
  it('expires after 15 minutes', async () => {
    const tokens = await signIn();

    clock.advance(ACCESS_TOKEN_LIFETIME_MS);

    await getAccount(tokens).expect(401);
  });

  it('is refused with the signature of another key', async () => {
    const claims = jwt.decode((await signIn()).accessToken);

    await getAccount({ accessToken: jwt.sign(claims, 'another-key') }).expect(401);
  });

  it('is refused without a signature', async () => {
    const claims = jwt.decode((await signIn()).accessToken);

    await getAccount({ accessToken: jwt.sign(claims, null, { algorithm: 'none' }) }).expect(401);
  });

  it('cannot serve as a refresh token', async () => {
    await postRefresh({ refreshToken: (await signIn()).accessToken }).expect(401);
  });
});

describe('POST /auth/refresh', () => {
  it('replaces an expired access token', async () => {
    const tokens = await signIn();
    clock.advance(ACCESS_TOKEN_LIFETIME_MS);

    await getAccount(await refreshTokens(tokens)).expect(200);
  });

  it('rotates the refresh token', async () => {
    const tokens = await signIn();

    assert.notEqual((await refreshTokens(tokens)).refreshToken, tokens.refreshToken);
  });

  it('stores no part of a refresh token', async () => {
    const first = await signIn();
    const second = await refreshTokens(first);

    const storedText = JSON.stringify((await context.pool.query('TABLE sessions')).rows);

    const secrets = [first, second].flatMap(tokens => tokens.refreshToken.split('.'));
    assert.deepEqual(
      secrets.filter(secret => storedText.includes(secret)),
      [],
    );
  });

  it('refuses a session that was idle for more than 90 days', async () => {
    const tokens = await signIn();

    clock.advance(SESSION_IDLE_TIMEOUT_MS + 1);

    await postRefresh(tokens).expect(401);
  });

  it('restarts the idle timeout', async () => {
    const first = await signIn();
    clock.advance(SESSION_IDLE_TIMEOUT_MS);
    const second = await refreshTokens(first);

    clock.advance(SESSION_IDLE_TIMEOUT_MS);

    await postRefresh(second).expect(200);
  });
});

describe('lost refresh reply', () => {
  it('allows any number of repeats over any time', async () => {
    const tokens = await signIn();
    for (let repeatIndex = 0; repeatIndex < 15; repeatIndex += 1) {
      await refreshTokens(tokens);
      clock.advance(ACCESS_TOKEN_LIFETIME_MS);
    }

    await postRefresh(await refreshTokens(tokens)).expect(200);
  });

  it('keeps the reply to a retry valid when the original request arrives after it', async () => {
    const tokens = await signIn();
    const retryReply = await refreshTokens(tokens);

    await refreshTokens(tokens);

    await postRefresh(retryReply).expect(200);
  });

  it('answers concurrent repeats', async () => {
    const tokens = await signIn();

    assert.deepEqual(countStatuses(await runConcurrently(5, () => postRefresh(tokens))), {
      200: 5,
    });
  });
});

describe('refresh token reuse', () => {
  it('revokes the session once the next refresh token was used', async () => {
    const first = await signIn();
    const third = await refreshTokens(await refreshTokens(first));

    await postRefresh(first).expect(401);

    await postRefresh(third).expect(401);
  });

  it('revokes the session once the next access token was used', async () => {
    const first = await signIn();
    const second = await refreshTokens(first);
    await getAccount(second).expect(200);

    await postRefresh(first).expect(401);

    await getAccount(second).expect(401);
  });

  it('revokes the session when two holders use different replies to one token', async () => {
    const tokens = await signIn();
    const firstReply = await refreshTokens(tokens);
    const secondReply = await refreshTokens(tokens);
    await getAccount(firstReply).expect(200);

    await postRefresh(secondReply).expect(401);

    await getAccount(firstReply).expect(401);
  });

  it('leaves the other devices signed in', async () => {
    const otherDeviceTokens = await signIn();
    const first = await signIn();
    await refreshTokens(await refreshTokens(first));

    await postRefresh(first).expect(401);

    await getAccount(otherDeviceTokens).expect(200);
  });
});

describe('POST /auth/logout', () => {
  it('revokes the access token at once', async () => {
    const tokens = await signIn();

    await postLogout(tokens).expect(204);

    await getAccount(tokens).expect(401);
  });

  it('revokes tokens that were issued after the presented one', async () => {
    const first = await signIn();
    const third = await refreshTokens(await refreshTokens(first));

    await postLogout(first).expect(204);

    await postRefresh(third).expect(401);
  });

  it('succeeds for an unknown token', async () => {
    await postLogout({ refreshToken: 'unknown' }).expect(204);
  });
});
