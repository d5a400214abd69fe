import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { startStack } from '@komora/dev/stack/startStack.js';
import { openTemperature, selectRange, tapChart } from '../support/historyActions.js';
import { openTestApp } from '../support/openTestApp.js';

describe('Temperature on the real backend and gateway', () => {
  let stack;
  before(async () => {
    stack = await startStack({ seedFeatures: ['history'], env: { LOG_LEVEL: 'silent' } });
  });
  after(() => stack.stop());

  async function openScreen(testContext) {
    const { apiUrl, scenarioUrl } = stack;
    const app = await openTestApp(testContext, { apiUrl, scenarioUrl });
    await openTemperature(app);
    return app;
  }

  it('reads out a bucket of the seeded month', async t => {
    const app = await openScreen(t);
    await selectRange(app, '30d');

    await tapChart(app, 'temperature.chartLabel', 0.2);

    await app.getByRole('button', 'Show the whole period').waitFor();
    const readout = await app
      .getByRole('slider', 'Temperature chart')
      .getAttribute('aria-valuetext');
    assert.match(readout, /Average \d\d\.\d °C/);
  });

  it('shows that an overheated battery has paused charging', async t => {
    const app = await openScreen(t);

    await app.runScenario('overheating');

    await app.waitForText(/Charging from the grid is paused until the battery cools to 40/);
  });
});
