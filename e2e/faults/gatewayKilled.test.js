import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { waitUntil } from '@komora/backend/__tests__/support/concurrency.js';
import { bumpGatewayConfig } from '@komora/backend/src/repositories/gatewayConfigRepository.js';
import { MINUTE_MS } from '@komora/domain/time';
import { startChargingStack, startFaultStack } from './support/faultStack.js';
import { CHARGE_COMMAND } from './support/ownerClient.js';
import { context } from './support/sharedBackend.js';

/** Kills the gateway after its first register write and before the reply to that write. */
async function killDuringCommand({ app, gateway, simulator }, lifetimeMs) {
  const initialWriteCount = simulator.writeLog.length;
  simulator.setLink({ responseDelayMs: 30 });
  const command = await app.postCommand(CHARGE_COMMAND, lifetimeMs);
  await waitUntil(() => simulator.writeLog.length > initialWriteCount);
  await gateway.kill();
  simulator.setLink({ responseDelayMs: 0 });
  return command;
}

describe('a gateway killed in the middle of a command', () => {
  it('completes the command if it restarts before expiresAt', async t => {
    const stack = await startFaultStack(t);
    const command = await killDuringCommand(stack);
    await stack.gateway.restart();
    assert.equal((await stack.app.waitForResolution(command)).status, 'confirmed');
    assert.equal(stack.getDirection(), 'charge');
  });

  it('undoes the partial write if it restarts after expiresAt', async t => {
    const stack = await startFaultStack(t);
    const command = await killDuringCommand(stack, 3000);
    assert.equal((await stack.app.waitForResolution(command)).status, 'timedOut');
    await stack.gateway.restart();
    assert.equal((await stack.app.waitForTelemetry()).mode, 'selfConsumption');
    assert.equal(stack.getDirection(), 'discharge');
  });
});

describe('during a manual charge', () => {
  it('a killed gateway continues it with the same deadline after a restart', async t => {
    const { app, gateway, runningAction } = await startChargingStack(t);
    await gateway.kill();
    await gateway.restart();
    assert.deepEqual((await app.waitForTelemetry()).runningAction, runningAction);
  });

  it('SIGTERM ends the charge before the gateway exits', async t => {
    const { gateway, getDirection } = await startChargingStack(t);
    assert.equal(await gateway.kill('SIGTERM'), 0);
    assert.notEqual(getDirection(), 'charge');
  });
});

/** Inserts the slot directly, because the API accepts only slots that start in the future. */
async function startChargeSlot({ app, site }) {
  await app.runCommand({ type: 'setMode', mode: 'arbitrage' });
  await context.pool.query(
    `INSERT INTO slots (site_id, starts_at, ends_at, action, power_kw, origin)
     VALUES ($1, now(), now() + interval '15 minutes', 'charge', 3, 'user')`,
    [site.id],
  );
  await bumpGatewayConfig(context.pool, [site.id]);
  return app.waitForTelemetry(({ powerKW }) => powerKW > 0);
}

async function findFinishedSlot({ site }) {
  const { rows } = await context.pool.query(
    `SELECT status, result_code AS reason FROM slots
     WHERE site_id = $1 AND status NOT IN ('planned', 'running')`,
    [site.id],
  );
  return rows[0];
}

describe('a gateway killed in the middle of a slot, without internet', () => {
  async function killDuringSlot(t) {
    const stack = await startFaultStack(t, { driver: 'victron-gx' });
    await startChargeSlot(stack);
    stack.uplink.setLinkState('cut');
    await stack.gateway.kill();
    return stack;
  }

  function reconnectAndWaitForResult(stack) {
    stack.uplink.setLinkState('open');
    return waitUntil(() => findFinishedSlot(stack));
  }

  it('and restarted within the slot', async t => {
    const stack = await killDuringSlot(t);
    await stack.gateway.restart();

    await t.test('continues the slot', () => {
      assert.equal(stack.getDirection(), 'charge');
    });

    await t.test('still stops at the temperature limit', async () => {
      stack.simulator.setState({ tempC: 47 });
      assert.ok(await waitUntil(() => stack.getDirection() === 'idle'));
    });

    await t.test('reports the overheating after reconnection', async () => {
      const slot = await reconnectAndWaitForResult(stack);
      assert.deepEqual(slot, { status: 'failed', reason: 'TEMPERATURE_TOO_HIGH' });
    });
  });

  it('and restarted after the slot', async t => {
    const stack = await killDuringSlot(t);
    stack.setGatewayClockOffset(16 * MINUTE_MS);
    await stack.gateway.restart();

    await t.test('does not resume the slot', () => {
      assert.equal(stack.getDirection(), 'idle');
    });

    await t.test('reports the interruption after reconnection', async () => {
      const slot = await reconnectAndWaitForResult(stack);
      assert.deepEqual(slot, { status: 'failed', reason: 'GATEWAY_OFFLINE' });
    });
  });
});
