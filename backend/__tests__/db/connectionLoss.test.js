import assert from 'node:assert/strict';
import { after, afterEach, describe, it } from 'node:test';
import { createLogger } from '../../src/logger.js';
import { createCommand } from '../../src/services/commandService.js';
import { buildCommand, createOnlineSite, openGatewayPoll } from '../support/commands.js';
import { waitUntil } from '../support/concurrency.js';
import { startTestBackend } from '../support/testBackend.js';
import { withServerClient } from '../support/testDatabase.js';

const backend = await startTestBackend({ logger: createLogger('silent') });
const { context, database, request, requestAs } = backend;
after(backend.stop);

async function cutConnections() {
  await withServerClient(async client => {
    await client.query(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS false`);
    await client.query(
      'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
      [database.name],
    );
  });
  await waitUntil(() => context.pool.totalCount === 0);
}

function allowConnections() {
  return withServerClient(client =>
    client.query(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS true`),
  );
}

describe('while the database is unavailable', () => {
  afterEach(allowConnections);

  it('answers a user with 503, which does not sign the app out', async () => {
    const { owner } = await createOnlineSite(context);

    await cutConnections();

    await requestAs(owner).get('/sites').expect(503);
  });

  it('answers a token refresh with 503', async () => {
    await cutConnections();

    await request.post('/auth/refresh').send({ refreshToken: 'any' }).expect(503);
  });

  it('is live but not ready', async () => {
    await cutConnections();

    await request.get('/health/live').expect(200);
    await request.get('/health/ready').expect(503);
  });
});

describe('after the database returns', () => {
  it('serves the next request', async () => {
    await cutConnections();
    await allowConnections();

    await request.get('/health/ready').expect(200);
  });

  it('delivers a command that was created before LISTEN reconnected', async () => {
    const home = await createOnlineSite(context);
    const { response } = await openGatewayPoll(backend, home);
    await cutConnections();
    await allowConnections();

    const { command } = await createCommand(context, {
      siteId: home.site.id,
      userId: home.owner.id,
      request: buildCommand(),
    });

    assert.equal((await response).body.command.id, command.id);
  });
});
