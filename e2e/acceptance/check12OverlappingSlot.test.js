import assert from 'node:assert/strict';
import { it } from 'node:test';
import { openTestApp } from '../support/openTestApp.js';

it('check 12: a 03:00–05:00 slot over a 02:00–04:00 charge is refused', async testContext => {
  const app = await openTestApp(testContext);
  await app.openTab('schedule');
  await app.getByRole('radio', 'Tomorrow').click();
  await app.waitForText('02:00–\u206004:00');

  await app.pressButton('Add slot');
  await app.pressButton('Starts');
  await app.getByRole('radio', '03', { exact: true }).click();
  await app.pressButton('Ends');
  await app.getByRole('radio', '05', { exact: true }).click();

  await app.waitForText('Overlaps your 02:00–\u206004:00 charge');
  assert.ok(await app.getByRole('button', 'Save slot').isDisabled());
});
