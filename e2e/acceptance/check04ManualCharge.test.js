import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOME_SITE_ID } from '@komora/dev/fake-api/fixtures.js';
import { TEST_LOGINS } from '@komora/dev/testLogins.js';
import { openTestApp } from '../support/openTestApp.js';

describe('acceptance check 4: manual charge confirmed', () => {
  it('goes from pending to confirmed and shows the mode Manual', async testContext => {
    const app = await openTestApp(testContext, { login: null });
    Object.assign(app.fakeApi.state.batteries[HOME_SITE_ID], {
      socPct: 50,
      socMin: 10,
      socMax: 90,
    });
    await app.signIn(TEST_LOGINS.owner);
    await app.openTab('control');

    await app.pressButton('Charge for 30 min');
    await app.waitForText('Charge at 3.0 kW?');
    await Promise.all([
      app.page.getByText('Pending confirmation').waitFor(),
      app.pressButton('Start charging'),
    ]);
    await app.waitForText('Confirmed by the system');
    await app.waitForText('30 min left, then Arbitrage');

    assert.ok(await app.getByRole('radio', 'Manual').isChecked());
  });
});
