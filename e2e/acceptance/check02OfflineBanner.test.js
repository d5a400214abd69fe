import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { openTestApp } from '../support/openTestApp.js';

async function reopenInAirplaneMode(testContext) {
  const app = await openTestApp(testContext);
  await app.waitForText('Online');
  await app.setAirplaneMode(true);
  await app.restartApp();
  return app;
}

describe('acceptance check 2: offline banner', () => {
  it('shows cached values with their time', async testContext => {
    const app = await reopenInAirplaneMode(testContext);
    await app.waitForText('No connection · cached at 13:20');
    assert.ok(await app.getByText('72%').isVisible());
  });

  it('disables the Control buttons', async testContext => {
    const app = await reopenInAirplaneMode(testContext);
    await app.openTab('control');
    await app.waitForText('Connect to control the system');

    assert.ok(await app.getByRole('button', 'Charge for').isDisabled());
    assert.ok(await app.getByRole('radio', 'Backup reserve').isDisabled());
  });
});
