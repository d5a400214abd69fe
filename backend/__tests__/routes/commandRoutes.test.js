import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { COMMAND_TIMEOUT_MS } from '@komora/domain/commands';
import { HOUR_MS, toIsoString } from '@komora/domain/time';
import { createTestSite } from '../support/builders.js';
import { buildCommand, createOnlineSite } from '../support/commands.js';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { startTestBackend } from '../support/testBackend.js';

const { context, clock, requestAs, stop } = await startTestBackend();
after(stop);

function postCommand({ site, owner }, command = buildCommand()) {
  return requestAs(owner).post(`/sites/${site.id}/commands`).send(command);
}

async function listCommands({ site, owner }, query = {}) {
  return (await requestAs(owner).get(`/sites/${site.id}/commands`).query(query).expect(200)).body;
}

async function createPendingCommand(overrides) {
  const home = await createOnlineSite(context);
  const command = buildCommand(overrides);
  await postCommand(home, command).expect(202);
  return {
    home,
    command,
    getCommand: async () => (await requestAs(home.owner).get(`/commands/${command.id}`)).body,
    postResult: result =>
      requestAs(home.gateway)
        .post(`/gateway/commands/${command.id}/result`)
        .send(result)
        .expect(204),
  };
}

describe('POST /sites/{siteId}/commands', () => {
  it('creates a pending command that expires in 20 s', async () => {
    const home = await createOnlineSite(context);
    const command = buildCommand();

    await postCommand(home, command).expect(202, {
      ...command,
      siteId: home.site.id,
      mode: null,
      socMin: null,
      socMax: null,
      status: 'pending',
      reason: null,
      reasonParams: null,
      createdAt: toIsoString(clock.now()),
      createdBy: { id: home.owner.id, name: 'Owner' },
      expiresAt: toIsoString(clock.now() + 20000),
      resolvedAt: null,
      confirmedLate: false,
    });
  });

  it('drops parameters that the type does not use', async () => {
    const { getCommand } = await createPendingCommand({ type: 'idle', powerKW: 3 });

    assert.equal((await getCommand()).powerKW, null);
  });

  it('keeps an earlier expiresAt', async () => {
    const expiresAt = toIsoString(clock.now() + 5000);
    const { getCommand } = await createPendingCommand({ expiresAt });

    assert.equal((await getCommand()).expiresAt, expiresAt);
  });

  it('caps a later expiresAt', async () => {
    const { getCommand } = await createPendingCommand({
      expiresAt: toIsoString(clock.now() + HOUR_MS),
    });

    assert.equal((await getCommand()).expiresAt, toIsoString(clock.now() + COMMAND_TIMEOUT_MS));
  });

  const refusalCases = [
    { expectedCode: 'POWER_RANGE', command: { powerKW: 5.1 } },
    { expectedCode: 'DURATION_RANGE', command: { durationMin: undefined } },
    { expectedCode: 'MODE_UNKNOWN', command: { type: 'setMode', mode: 'turbo' } },
    { expectedCode: 'SOC_LIMIT_GAP', command: { type: 'setLimits', socMin: 85, socMax: 90 } },
    { expectedCode: 'COMMAND_EXPIRED', command: { expiresAt: '2020-01-01T00:00:00Z' } },
    { expectedCode: 'SOC_AT_MAXIMUM', sample: { socPct: 90, socMax: 90 } },
    { expectedCode: 'TEMPERATURE_TOO_LOW', sample: { tempC: -1 } },
    { expectedCode: 'GRID_OFFLINE', sample: { gridOnline: false } },
    { expectedCode: 'MONITORING_ONLY', sample: { controlState: 'monitoringOnly' } },
  ];

  for (const { expectedCode, command, sample } of refusalCases) {
    it(`refuses with ${expectedCode} and stores nothing`, async () => {
      const home = await createOnlineSite(context, sample);

      const { body } = await postCommand(home, buildCommand(command)).expect(422);

      assert.equal(body.error.code, expectedCode);
      assert.deepEqual((await listCommands(home)).items, []);
    });
  }

  it('refuses a command for a site that never reported', async () => {
    const { body } = await postCommand(await createTestSite(context)).expect(422);

    assert.equal(body.error.code, 'SITE_OFFLINE');
  });
});

describe('one pending command per site', () => {
  it('leaves one of fifty concurrent commands pending', async () => {
    const home = await createOnlineSite(context);

    const responses = await runConcurrently(50, () => postCommand(home));

    assert.deepEqual(countStatuses(responses), { 202: 1, 409: 49 });
    assert.deepEqual(countStatuses((await listCommands(home)).items), { pending: 1 });
  });

  it('accepts the next command after a result', async () => {
    const { home, postResult } = await createPendingCommand();
    await postResult({ status: 'confirmed' });

    await postCommand(home).expect(202);
  });

  it('accepts the next command after a timeout', async () => {
    const { home } = await createPendingCommand();
    clock.advance(COMMAND_TIMEOUT_MS);

    await postCommand(home).expect(202);
  });
});

describe('repeated command id', () => {
  it('creates one command from fifty concurrent repeats', async () => {
    const home = await createOnlineSite(context);
    const command = buildCommand();

    const responses = await runConcurrently(50, () => postCommand(home, command));

    assert.deepEqual(countStatuses(responses), { 200: 49, 202: 1 });
  });

  it('returns a confirmed command without running it again', async () => {
    const { home, command, postResult } = await createPendingCommand();
    await postResult({ status: 'confirmed' });

    assert.equal((await postCommand(home, command).expect(200)).body.status, 'confirmed');
  });

  it('does not revive a timed-out command', async () => {
    const { home, command } = await createPendingCommand();
    clock.advance(COMMAND_TIMEOUT_MS);

    assert.equal((await postCommand(home, command).expect(200)).body.status, 'timedOut');
  });

  it('ignores the letter case of the id', async () => {
    const { home, command } = await createPendingCommand();

    await postCommand(home, { ...command, id: command.id.toUpperCase() }).expect(200);
  });

  it('is refused with other parameters', async () => {
    const { home, command } = await createPendingCommand();

    const { body } = await postCommand(home, { ...command, powerKW: 1 }).expect(409);

    assert.equal(body.error.code, 'COMMAND_ID_CONFLICT');
  });

  it("does not return another site's command", async () => {
    const { command } = await createPendingCommand();

    await postCommand(await createOnlineSite(context), command).expect(409);
  });
});

describe('command result', () => {
  const rejection = { status: 'rejected', reason: 'SOC_AT_MAXIMUM', reasonParams: { socMax: 90 } };

  it('stores the reason of a rejection', async () => {
    const { getCommand, postResult } = await createPendingCommand();

    await postResult(rejection);

    const { status, reason, reasonParams } = await getCommand();
    assert.deepEqual({ status, reason, reasonParams }, rejection);
  });

  it('keeps the first result', async () => {
    const { getCommand, postResult } = await createPendingCommand();
    await postResult({ status: 'confirmed' });

    await postResult(rejection);

    assert.equal((await getCommand()).status, 'confirmed');
  });

  it('marks a confirmation after the deadline as late', async () => {
    const { getCommand, postResult } = await createPendingCommand();
    clock.advance(COMMAND_TIMEOUT_MS);

    await postResult({ status: 'confirmed' });

    const { status, confirmedLate } = await getCommand();
    assert.deepEqual({ status, confirmedLate }, { status: 'confirmed', confirmedLate: true });
  });

  it('stays timed out after a late rejection', async () => {
    const { getCommand, postResult } = await createPendingCommand();
    clock.advance(COMMAND_TIMEOUT_MS);

    await postResult({ status: 'rejected', reason: 'COMMAND_EXPIRED' });

    assert.equal((await getCommand()).status, 'timedOut');
  });

  it('enqueues a replan when new limits are confirmed', async () => {
    const { home, postResult } = await createPendingCommand({
      type: 'setLimits',
      socMin: 30,
      socMax: 80,
    });

    await postResult({ status: 'confirmed' });

    const { rows } = await context.pool.query('SELECT key FROM graphile_worker.jobs');
    assert.deepEqual(rows, [{ key: `replanSite:${home.site.id}` }]);
  });
});

describe('GET /sites/{siteId}/commands', () => {
  it('pages newest first', async () => {
    const { home, command: olderCommand, postResult } = await createPendingCommand();
    await postResult({ status: 'confirmed' });
    const { body: newerCommand } = await postCommand(home);

    const firstPage = await listCommands(home, { limit: 1 });
    const lastPage = await listCommands(home, { limit: 1, cursor: firstPage.nextCursor });

    assert.deepEqual(
      [firstPage.items[0].id, lastPage.items[0].id, lastPage.nextCursor],
      [newerCommand.id, olderCommand.id, null],
    );
  });

  it('refuses a cursor from another site', async () => {
    const { site, owner } = await createOnlineSite(context);
    const { body: otherCommand } = await postCommand(await createOnlineSite(context));

    const { body } = await requestAs(owner)
      .get(`/sites/${site.id}/commands?cursor=${otherCommand.id}`)
      .expect(400);

    assert.deepEqual(body.error.details, { field: 'cursor' });
  });
});
