import assert from 'node:assert/strict';
import { it } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@komora/domain/time';
import { startChargingStack } from './support/faultStack.js';
import { STOP_COMMAND } from './support/ownerClient.js';

for (const offsetHours of [-3, 3]) {
  it(`the gateway's clock steps by ${offsetHours} h during a manual charge`, async t => {
    const { app, gateway, runningAction, setGatewayClockOffset } = await startChargingStack(t);
    setGatewayClockOffset(offsetHours * HOUR_MS);

    await t.test('samples keep the true time', async () => {
      const { ts } = await app.waitForTelemetry();
      assert.ok(Math.abs(Date.parse(ts) - Date.now()) < MINUTE_MS);
    });

    await t.test('the charge keeps its deadline', async () => {
      assert.deepEqual((await app.waitForTelemetry()).runningAction, runningAction);
    });

    await t.test('the charge keeps its deadline after a restart on the wrong clock', async () => {
      await gateway.kill();
      await gateway.restart();
      assert.deepEqual((await app.waitForTelemetry()).runningAction, runningAction);
    });

    await t.test('a new command is not taken for an expired one', async () => {
      assert.equal((await app.runCommand(STOP_COMMAND)).status, 'confirmed');
    });
  });
}
