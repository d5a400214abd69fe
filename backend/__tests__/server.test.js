import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import supertest from 'supertest';
import { startProcess } from './support/backendProcess.js';
import { createTestSite } from './support/builders.js';
import { openGatewayPoll } from './support/commands.js';
import { getScriptPath, runScript } from './support/runScript.js';
import { startTestBackend, TEST_ENVIRONMENT } from './support/testBackend.js';
import { createEmptyDatabase } from './support/testDatabase.js';

const database = await createEmptyDatabase();
const env = {
  ...TEST_ENVIRONMENT,
  DATABASE_URL: database.url,
  METRICS_PORT: '0',
  LOG_LEVEL: 'info',
};
const server = await startProcess(getScriptPath('server.js'), env);
after(async () => {
  await server.stop();
  await database.drop();
});

describe('startup', { concurrency: true }, () => {
  it('migrates an empty database', async () => {
    await supertest(server.url).post('/auth/login').send({ login: 'a', password: 'b' }).expect(401);
  });

  const failureCases = [
    ['a missing variable', { ACCESS_TOKEN_SECRET: '' }, /ACCESS_TOKEN_SECRET must be set/],
    ['an unknown database', { DATABASE_URL: `${database.url}_x` }, /cannot connect.*DATABASE_URL/],
  ];

  for (const [description, overrides, expectedMessage] of failureCases) {
    it(`fails with the name of the variable for ${description}`, async () => {
      const { exitCode, stderr } = await runScript('server.js', { env: { ...env, ...overrides } });

      assert.equal(exitCode, 1);
      assert.match(stderr, expectedMessage);
    });
  }
});

describe('metrics', () => {
  it('count requests by operation and status', async () => {
    await supertest(server.url).get('/health/live');

    await supertest(server.metricsUrl)
      .get('/metrics')
      .expect(/komora_http_request_duration_seconds_count{operation="getLiveness",status="200"} 1/);
  });

  it('are not served on the API port', async () => {
    await supertest(server.url).get('/metrics').expect(401);
  });
});

describe('shutdown', () => {
  it('exits with code 0 on SIGTERM', async () => {
    const replica = await startProcess(getScriptPath('server.js'), env);

    assert.equal(await replica.stop(), 0);
  });

  it('answers an open long poll', async () => {
    const backend = await startTestBackend();
    const { response } = await openGatewayPoll(backend, await createTestSite(backend.context));

    await backend.stop();

    assert.equal((await response).status, 200);
  });
});
