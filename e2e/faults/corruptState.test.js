import assert from 'node:assert/strict';
import { truncateSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { startChargingStack } from './support/faultStack.js';
import { STOP_COMMAND } from './support/ownerClient.js';

async function restartWithCorruptFiles({ gateway, stateDirectory }, fileNames) {
  await gateway.kill();
  fileNames.forEach(fileName => truncateSync(path.join(stateDirectory, fileName), 100));
  await gateway.restart();
}

it('a corrupt state file does not interrupt a manual charge', async t => {
  const stack = await startChargingStack(t);
  await restartWithCorruptFiles(stack, ['state.json']);
  assert.deepEqual((await stack.app.waitForTelemetry()).runningAction, stack.runningAction);
});

it('with the backup copy corrupt too', async t => {
  const stack = await startChargingStack(t);
  await restartWithCorruptFiles(stack, ['state.json', 'state.backup.json']);

  await t.test('the charge, whose limits are lost, stops', () => {
    assert.equal(stack.getDirection(), 'idle');
  });

  await t.test('the owner gets one alarm', async () => {
    assert.equal((await stack.app.waitForAlarms('GATEWAY_STATE_RESET')).length, 1);
  });

  await t.test('commands are confirmed again', async () => {
    assert.equal((await stack.app.runCommand(STOP_COMMAND)).status, 'confirmed');
  });
});
