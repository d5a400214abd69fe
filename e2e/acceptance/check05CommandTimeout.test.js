import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { openTestApp } from '../support/openTestApp.js';

async function sendDelayedIdle(testContext) {
  const app = await openTestApp(testContext);
  await app.runScenario('command-delay');
  await app.openTab('control');
  await app.getByRole('radio', 'Idle').click();
  await app.pressButton('Stay idle for 30 min');
  await app.pressButton('Keep idle');
  await app.waitForText('Pending confirmation');
  return app;
}

describe('acceptance check 5: command timeout', () => {
  it('offers Retry after 20 s', async testContext => {
    const app = await sendDelayedIdle(testContext);
    await app.advanceClock(20_000);
    await app.waitForText('The system did not confirm');
    assert.ok(await app.getByRole('button', 'Retry').isEnabled());
  });

  it('stays responsive while the command is pending', async testContext => {
    const app = await sendDelayedIdle(testContext);
    await app.getByRole('radio', 'Discharge').click();
    assert.ok(await app.getByRole('radio', 'Discharge').isChecked());
  });
});
