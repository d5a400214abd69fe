import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { waitUntil } from '@komora/backend/__tests__/support/concurrency.js';
import { startChargingStack, startFaultStack } from './support/faultStack.js';
import { CHARGE_COMMAND, STOP_COMMAND } from './support/ownerClient.js';

const DISCHARGE_COMMAND = { ...CHARGE_COMMAND, type: 'discharge' };
const FAULTS = { hangs: { hanging: true }, 'answers after 5 s': { responseDelayMs: 5000 } };

// These tests mostly wait for Modbus timeouts.
describe('a failing Modbus link', { concurrency: true }, () => {
  for (const [faultName, link] of Object.entries(FAULTS)) {
    it(`that ${faultName} during a manual charge`, async t => {
      const { app, simulator, runningAction, getDirection } = await startChargingStack(t);
      simulator.setLink(link);
      simulator.setState({ socPct: 89.99 });

      await t.test('a command is rejected with DEVICE_UNREACHABLE', async () => {
        assert.equal((await app.runCommand(DISCHARGE_COMMAND)).reason, 'DEVICE_UNREACHABLE');
      });

      await t.test('the inverter stops at socMax by itself', async () => {
        await waitUntil(() => getDirection() === 'idle');
        assert.equal(simulator.getState().socPct, 90);
      });

      simulator.setLink({ hanging: false, responseDelayMs: 0 });

      await t.test('telemetry resumes, and the rejected command has not run', async () => {
        const telemetry = await app.waitForTelemetry(({ socPct }) => socPct === 90);
        assert.deepEqual({ ...telemetry.runningAction, suspendedReason: null }, runningAction);
      });

      await t.test('commands are confirmed again', async () => {
        assert.equal((await app.runCommand(STOP_COMMAND)).status, 'confirmed');
      });
    });
  }
});

it('a command that expires while slow Modbus reads are under way is never written', async t => {
  const { app, simulator, uplink } = await startFaultStack(t);
  const expectedWriteCount = simulator.writeLog.length;
  simulator.setLink({ responseDelayMs: 300 });
  const command = await app.postCommand(CHARGE_COMMAND, 1500);
  assert.equal(
    (await waitUntil(() => uplink.findCommandResult(command))).reason,
    'COMMAND_EXPIRED',
  );
  assert.equal(simulator.writeLog.length, expectedWriteCount);
});
