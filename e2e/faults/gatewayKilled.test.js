import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { waitUntil } from '@komora/backend/__tests__/support/concurrency.js';
import { startChargingStack, startFaultStack } from './support/faultStack.js';
import { CHARGE_COMMAND } from './support/ownerClient.js';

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
