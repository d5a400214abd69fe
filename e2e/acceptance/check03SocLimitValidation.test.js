import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { openTestApp } from '../support/openTestApp.js';

describe('acceptance check 3: SOC limit validation', () => {
  it('blocks saving a minimum of 85 with a maximum of 90', async testContext => {
    const app = await openTestApp(testContext);
    await app.openTab('control');

    await app.setSlider('Minimum', { value: 85, min: 5, max: 100 });

    await app.waitForText('Max must exceed min by 10');
    assert.ok(await app.getByRole('button', 'Save limits').isDisabled());
  });
});
