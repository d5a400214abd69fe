import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { createAlarmClient } from '../support/alarms.js';
import { createTestSite } from '../support/builders.js';
import { buildCommand } from '../support/commands.js';
import { startTestBackend } from '../support/testBackend.js';

const backend = await startTestBackend();
const { context, request, requestAs, stop } = backend;
const { site, owner, gateway } = await createTestSite(context);
const commandsPath = `/sites/${site.id}/commands`;
after(stop);

function postCommand(overrides) {
  return requestAs(owner).post(commandsPath).send(buildCommand(overrides));
}

function postAlarmParams(params) {
  const alarms = [createAlarmClient(backend).buildEpisode({ params })];
  return requestAs(gateway).post('/gateway/alarms').send({ alarms });
}

describe('invalid input', () => {
  const cases = [
    ['a missing field', 'password', () => request.post('/auth/login').send({ login: 'a' })],
    [
      'a NUL character',
      'login',
      () => request.post('/auth/login').send({ login: 'a\0', password: 'b' }),
    ],
    ['a lone surrogate', 'mode', () => postCommand({ mode: '\ud800' })],
    ['a leap second', 'expiresAt', () => postCommand({ expiresAt: '2026-12-31T23:59:60Z' })],
    ['a NUL character in a key', 'alarms.0.params.a\0', () => postAlarmParams({ 'a\0': 1 })],
    ['deep nesting', 'alarms.0.params.a.0.0.0.0.0', () => postAlarmParams({ a: [[[[[1]]]]] })],
    ['oversized alarm params', 'alarms.0.params', () => postAlarmParams({ a: 'x'.repeat(2048) })],
    ['malformed JSON', 'body', () => request.post('/auth/login').type('json').send('{"login":')],
    ['a missing body', 'login', () => request.post('/auth/login').type('json')],
    ['a number given as text', 'powerKW', () => postCommand({ powerKW: '3' })],
    ['a misspelled field', 'powerKw', () => postCommand({ powerKw: 3 })],
    ['an impossible date', 'expiresAt', () => postCommand({ expiresAt: '2026-02-30T00:00:00Z' })],
    ['a malformed id', 'siteId', () => requestAs(owner).get('/sites/1/commands')],
    ['an oversized page', 'limit', () => requestAs(owner).get(`${commandsPath}?limit=101`)],
    ['an unknown query parameter', 'page', () => requestAs(owner).get(`${commandsPath}?page=2`)],
  ];

  for (const [description, expectedField, sendRequest] of cases) {
    it(`names the field for ${description}`, async () => {
      const { body } = await sendRequest().expect(400);

      assert.deepEqual(body.error.details, { field: expectedField });
    });
  }

  it('names the field that violates a command rule', async () => {
    const { body } = await postCommand({ durationMin: 300 }).expect(422);

    assert.match(body.error.message, /^durationMin violates/);
  });

  it('says that a misspelled field is unknown', async () => {
    const { body } = await postCommand({ powerKw: 3 });

    assert.equal(body.error.message, 'powerKw is not a known field');
  });

  it('answers 415 for a form body', async () => {
    await request.post('/auth/login').type('form').send({ login: 'a', password: 'b' }).expect(415);
  });
});

describe('body size', () => {
  it('is limited to 32 KiB for users', async () => {
    const { body } = await postCommand({ mode: 'x'.repeat(32 * 1024) }).expect(413);

    assert.deepEqual(body.error.details, { limitBytes: 32768 });
  });

  it('is limited to 1 MiB for gateways', async () => {
    const { body } = await requestAs(gateway)
      .post('/gateway/telemetry')
      .send({ samples: 'x'.repeat(1024 * 1024) })
      .expect(413);

    assert.deepEqual(body.error.details, { limitBytes: 1048576 });
  });

  it('is measured after decompression', async () => {
    const compressedBody = gzipSync(JSON.stringify({ login: 'x'.repeat(100_000) }));

    await request
      .post('/auth/login')
      .type('json')
      .set('Content-Encoding', 'gzip')
      .serialize(() => compressedBody)
      .send({})
      .expect(413);
  });
});

describe('unknown routes', () => {
  it('answers 404 for an unknown path', async () => {
    assert.equal((await requestAs(owner).get('/unknown').expect(404)).body.error.code, 'NOT_FOUND');
  });

  it('answers 405 for an unknown method', async () => {
    await requestAs(owner).delete('/sites').expect(405);
  });

  it('does not redirect a trailing slash', async () => {
    await requestAs(owner).get('/sites/').expect(200);
  });

  it('does not admit a user to a gateway path written in upper case', async () => {
    await requestAs(owner).get('/GATEWAY/config').expect(401);
  });
});
