import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { openTestApp } from '../support/openTestApp.js';

const VOLTAGE_PATTERN = /^\d+\.\d V$/;

describe('acceptance check 1: Dashboard values', () => {
  it('shows SOC, voltage, current, temperature and the online badge', async testContext => {
    const app = await openTestApp(testContext);
    await app.waitForText('Online');

    const screenText = await app.page.locator('body').innerText();
    for (const pattern of [/72%/, /\d+\.\d V/, /\+\d+\.\d A/, /\d+\.\d °C/]) {
      assert.match(screenText, pattern);
    }
  });

  it('changes the values within 10 s', async testContext => {
    const app = await openTestApp(testContext);
    const firstVoltage = await app.getByText(VOLTAGE_PATTERN).innerText();

    await app.runScenario('set-soc', { socPct: 40 });
    await app.advanceClock(10_000);
    await app.waitForText('40%');

    assert.notEqual(await app.getByText(VOLTAGE_PATTERN).innerText(), firstVoltage);
  });
});
