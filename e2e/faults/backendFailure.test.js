import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { waitUntil } from '@komora/backend/__tests__/support/concurrency.js';
import { withServerClient } from '@komora/backend/__tests__/support/testDatabase.js';
import { startChargingStack, startFaultStack } from './support/faultStack.js';
import { CHARGE_COMMAND, STOP_COMMAND } from './support/ownerClient.js';
import { backend, context, database } from './support/sharedBackend.js';

function cutDatabaseConnections() {
  return withServerClient(async client => {
    await client.query(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS false`);
    await client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
      [database.name],
    );
  });
}

function allowDatabaseConnections() {
  return withServerClient(client =>
    client.query(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS true`),
  );
}

const FAULTS = {
  'a killed backend': {
    startFault: () => backend.kill(),
    endFault: () => backend.restart(),
  },
  'cut database connections': {
    startFault: cutDatabaseConnections,
    endFault: allowDatabaseConnections,
  },
  'a cut uplink': {
    startFault: ({ uplink }) => uplink.setLinkState('cut'),
    endFault: ({ uplink }) => uplink.setLinkState('open'),
  },
};

async function listStoredSamples({ site }) {
  const { rows } = await context.pool.query(
    'SELECT ts, soc_pct AS "socPct" FROM telemetry_samples WHERE site_id = $1',
    [site.id],
  );
  return rows;
}

/** Sets the SOC and waits until the gateway has reacted to a reading of it. */
async function setSocAndWait({ simulator, getDirection }, socPct, expectedDirection) {
  simulator.setState({ socPct });
  return waitUntil(() => getDirection() === expectedDirection);
}

// The steps share one stack, because starting real processes takes longer than any step.
for (const [faultName, { startFault, endFault }] of Object.entries(FAULTS)) {
  it(`a manual charge during ${faultName}`, async t => {
    // Victron has no maximum SOC setting, so only the gateway can stop the charge.
    const stack = await startChargingStack(t, { driver: 'victron-gx' });
    const { app, simulator, uplink } = stack;
    simulator.setState({ cellSpreadC: 10 });
    const acknowledgedAlarm = await waitUntil(() => uplink.listAcknowledged('alarms')[0]);
    await startFault(stack);

    await t.test('stops at socMax', async () => {
      assert.ok(await setSocAndWait(stack, 90, 'idle'));
    });

    await setSocAndWait(stack, 60, 'charge');
    const writeCount = simulator.countPersistentWrites();
    simulator.setState({ gridOnline: false });
    await waitUntil(() => simulator.countPersistentWrites() > writeCount);
    await endFault(stack);
    await app.waitForTelemetry();

    await t.test('loses no acknowledged sample', async () => {
      const acknowledgedSamples = uplink.listAcknowledged('samples');
      const storedTimes = (await listStoredSamples(stack)).map(sample => sample.ts);
      assert.deepEqual(
        acknowledgedSamples.filter(({ ts }) => !storedTimes.includes(ts)),
        [],
      );
    });

    await t.test('loses no acknowledged alarm', async () => {
      const alarms = await app.waitForAlarms(acknowledgedAlarm.code);
      assert.deepEqual(
        alarms.map(alarm => alarm.id),
        [acknowledgedAlarm.id],
      );
    });

    await t.test('delivers the samples read during the fault', async () => {
      const hasSampleAtSocMax = async () =>
        (await listStoredSamples(stack)).some(({ socPct }) => Math.round(socPct) === 90);
      assert.ok(await waitUntil(hasSampleAtSocMax));
    });

    await t.test('delivers an alarm raised during the fault once', async () => {
      assert.equal((await app.waitForAlarms('GRID_LOST')).length, 1);
    });

    await t.test('can be stopped by a command afterwards', async () => {
      assert.equal((await app.runCommand(STOP_COMMAND)).status, 'confirmed');
    });
  });
}

describe('an uplink that delays or loses replies', () => {
  it('cannot start a command after its expiresAt', async t => {
    const { app, simulator, uplink } = await startFaultStack(t);
    const expectedWriteCount = simulator.writeLog.length;
    uplink.setLinkState('stalled');
    const command = await app.postCommand(CHARGE_COMMAND, 1500);
    assert.equal((await app.waitForResolution(command)).status, 'timedOut');

    uplink.setLinkState('open');
    assert.equal(
      (await waitUntil(() => uplink.findCommandResult(command))).reason,
      'COMMAND_EXPIRED',
    );
    assert.equal(simulator.writeLog.length, expectedWriteCount);
  });

  it('does not duplicate an alarm that is sent again', async t => {
    const { app, simulator, uplink } = await startFaultStack(t);
    uplink.setLinkState('losingReplies');
    simulator.setState({ bmsFault: true });
    await app.waitForAlarms('BMS_FAULT');

    uplink.setLinkState('open');
    await waitUntil(() => uplink.listAcknowledged('alarms').length > 0);
    assert.equal((await app.waitForAlarms('BMS_FAULT')).length, 1);
  });
});

it('the gateway refuses a backend whose certificate it does not trust', async t => {
  const { uplink } = await startFaultStack(t);
  assert.equal(await uplink.replaceCertificate(), false);
});
