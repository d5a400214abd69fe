import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { COMMAND_TIMEOUT_MS } from '@komora/domain/commands';
import { HOUR_MS } from '@komora/domain/time';
import { getGatewayTopic } from '../../src/repositories/gatewayConfigRepository.js';
import { revokeGatewayKey, rotateGatewayKey } from '../../src/services/gatewayKeyService.js';
import { updateSite } from '../../src/services/siteService.js';
import { createTestSite } from '../support/builders.js';
import { buildCommand, createOnlineSite, openGatewayPoll } from '../support/commands.js';
import { runConcurrently, waitUntil } from '../support/concurrency.js';
import { startTestBackend, startTestReplica } from '../support/testBackend.js';

const backend = await startTestBackend();
const { context, clock, request, requestAs } = backend;
const replicaWithoutWait = await startTestReplica({
  ...context,
  config: { ...context.config, gatewayPollTimeoutMs: 0 },
});
after(async () => {
  await replicaWithoutWait.stop();
  await backend.stop();
});

async function postCommand({ site, owner }) {
  const { body } = await replicaWithoutWait
    .requestAs(owner)
    .post(`/sites/${site.id}/commands`)
    .send(buildCommand())
    .expect(202);
  return body;
}

async function getUpdates({ gateway }, configVersion = 1) {
  const agent = replicaWithoutWait.requestAs(gateway);
  return (await agent.get('/gateway/updates').query({ configVersion }).expect(200)).body;
}

describe('GET /gateway/updates', () => {
  it('answers with no command and no config after the timeout', async () => {
    const { command, config } = await getUpdates(await createTestSite(context));

    assert.deepEqual([command, config], [null, null]);
  });

  it('sends the config to a gateway that has none', async () => {
    const home = await createTestSite(context);

    assert.equal((await getUpdates(home, 0)).config.site.id, home.site.id);
  });

  it('sends a site change to a waiting gateway', async () => {
    const home = await createTestSite(context);
    const { response } = await openGatewayPoll(backend, home);

    await updateSite(context, { siteId: home.site.id, changes: { maxPowerKW: 8 } });

    assert.equal((await response).body.config.site.maxPowerKW, 8);
  });

  it('delivers a command to a gateway whose config waits behind a backlog', async t => {
    const { queueConfigBuild } = context;
    const home = await createOnlineSite(context);
    const testEnd = new Promise(resolve => t.after(() => resolve()));
    runConcurrently(10, () => queueConfigBuild(() => testEnd));
    const { response } = await openGatewayPoll(backend, home);
    const backlogCount = queueConfigBuild.pendingCount;
    await updateSite(context, { siteId: home.site.id, changes: { maxPowerKW: 8 } });
    await waitUntil(() => queueConfigBuild.pendingCount > backlogCount);

    const { id } = await postCommand(home);

    assert.equal((await response).body.command.id, id);
  });

  it('delivers a command that was posted to another replica', async () => {
    const home = await createOnlineSite(context);
    const { response } = await openGatewayPoll(backend, home);

    const command = await postCommand(home);

    assert.deepEqual((await response).body.command, { ...command, remainingMs: 20000 });
  });

  it('delivers a pending command again with its remaining lifetime', async () => {
    const home = await createOnlineSite(context);
    await postCommand(home);
    await getUpdates(home);

    clock.advance(15000);

    assert.equal((await getUpdates(home)).command.remainingMs, 5000);
  });

  it('never delivers a timed-out command', async () => {
    const home = await createOnlineSite(context);
    await postCommand(home);

    clock.advance(COMMAND_TIMEOUT_MS);

    assert.equal((await getUpdates(home)).command, null);
  });

  it('does not deliver a resolved command', async () => {
    const home = await createOnlineSite(context);
    const { id } = await postCommand(home);

    await requestAs(home.gateway)
      .post(`/gateway/commands/${id}/result`)
      .send({ status: 'confirmed' });

    assert.equal((await getUpdates(home)).command, null);
  });

  it("does not deliver another site's command", async () => {
    await postCommand(await createOnlineSite(context));

    assert.equal((await getUpdates(await createTestSite(context))).command, null);
  });

  it('serves other requests while more polls wait than the pool has connections', async () => {
    await runConcurrently(context.config.databasePoolSize + 1, async () =>
      openGatewayPoll(backend, await createTestSite(context)),
    );

    await request.get('/health/ready').expect(200);
  });

  it('unsubscribes when the gateway disconnects', async () => {
    const { site, gateway } = await createTestSite(context);
    const countSubscribers = () => context.notifier.countSubscribers(getGatewayTopic(site.id));
    const poll = requestAs(gateway).get('/gateway/updates?configVersion=1');
    poll.end(() => {});
    await waitUntil(countSubscribers);

    poll.abort();

    await assert.doesNotReject(waitUntil(() => countSubscribers() === 0));
  });
});

describe('gateway keys', () => {
  it('are stored only as hashes', async () => {
    const { gateway } = await createTestSite(context);

    const { rows } = await context.pool.query('TABLE gateway_keys');

    assert.ok(!JSON.stringify(rows).includes(gateway.getToken().slice(4)));
  });

  it('stay valid during the overlap of a rotation', async () => {
    const { site, gateway } = await createTestSite(context);
    await rotateGatewayKey(context, { siteId: site.id, overlapMs: HOUR_MS });

    clock.advance(HOUR_MS - 1);

    await requestAs(gateway).get('/gateway/config').expect(200);
  });

  it('are replaced by the new key after the overlap', async () => {
    const { site, gateway } = await createTestSite(context);
    const { key } = await rotateGatewayKey(context, { siteId: site.id, overlapMs: HOUR_MS });

    clock.advance(HOUR_MS);

    await requestAs(gateway).get('/gateway/config').expect(401);
    await request.get('/gateway/config').auth(key, { type: 'bearer' }).expect(200);
  });

  it('lose an open long poll when revoked', async () => {
    const home = await createTestSite(context);
    const { response } = await openGatewayPoll(backend, home);

    await revokeGatewayKey(context, { gatewayKeyId: home.gateway.id });

    assert.equal((await response).status, 401);
  });
});
