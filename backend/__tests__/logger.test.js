import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { createLogger } from '../src/logger.js';
import { setMemberRole } from '../src/services/memberService.js';
import { createTestAccount, createTestSite } from './support/builders.js';
import { buildSample } from './support/samples.js';
import { startTestBackend } from './support/testBackend.js';

const MARKER_PASSWORD = 'marker-password';
const MARKER_TOKEN = 'marker-token';
const MARKER_READINGS = { socPct: 73.25, voltageV: 61.75, tempC: 67.5 };

const logLines = [];
const logger = createLogger('debug', { write: line => logLines.push(line) });
const { context, clock, request, requestAs, stop } = await startTestBackend({ logger });
const { site, gateway } = await createTestSite(context);
after(stop);

/** Sends accepted, refused and malformed credentials, and returns the tokens that were issued. */
async function sendCredentials() {
  const {
    id: userId,
    login,
    password,
  } = await createTestAccount(context, { password: MARKER_PASSWORD });
  await setMemberRole(context, { siteId: site.id, userId, role: 'viewer' });
  await request.post('/auth/login').send({ login: password, password }).expect(401);
  await request.post('/auth/login').type('json').send(`{"password":${password}}`).expect(400);
  await request.get(`/me?token=${MARKER_TOKEN}`).auth(MARKER_TOKEN, { type: 'bearer' }).expect(401);

  const { body: first } = await request.post('/auth/login').send({ login, password }).expect(200);
  const { refreshToken } = first;
  const { body: second } = await request.post('/auth/refresh').send({ refreshToken }).expect(200);
  await request
    .get(`/sites/${site.id}/telemetry`)
    .auth(second.accessToken, { type: 'bearer' })
    .expect(200);
  await request.post('/auth/refresh').send({ refreshToken }).expect(401);
  return [first, second].flatMap(Object.values);
}

/** Uploads the readings twice; the second upload fails with an error that quotes the row. */
async function sendReadings() {
  const upload = { samples: [buildSample(clock.now(), MARKER_READINGS)] };
  await requestAs(gateway).post('/gateway/telemetry').send(upload).expect(204);
  await context.pool.query('ALTER TABLE telemetry_samples ADD CHECK (soc_pct < 0) NOT VALID');
  await requestAs(gateway).post('/gateway/telemetry').send(upload).expect(500);
}

function findLoggedValues(values) {
  return values.filter(value => logLines.some(line => line.includes(value)));
}

describe('the log at debug level', () => {
  let issuedTokens;

  before(async () => {
    await sendReadings();
    issuedTokens = await sendCredentials();
  });

  it('holds no part of a token or a gateway key', () => {
    const tokenParts = issuedTokens.flatMap(token => token.split('.'));

    assert.deepEqual(findLoggedValues([MARKER_TOKEN, gateway.getToken(), ...tokenParts]), []);
  });

  it('holds no password', () => {
    assert.deepEqual(findLoggedValues([MARKER_PASSWORD]), []);
  });

  it('holds no reading', () => {
    assert.deepEqual(findLoggedValues(Object.values(MARKER_READINGS)), []);
  });

  it('names the operation and the site of a request', () => {
    const { operation, siteId } = logLines.map(JSON.parse).find(entry => entry.status === 204);

    assert.deepEqual({ operation, siteId }, { operation: 'uploadSamples', siteId: site.id });
  });

  it('names the cause of a failure', () => {
    const { error } = logLines.map(JSON.parse).find(entry => entry.error);

    assert.match(error.message, /violates check constraint/);
  });
});
