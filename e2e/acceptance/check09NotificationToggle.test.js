import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { openTestApp } from '../support/openTestApp.js';

function waitForPrefsReply({ page }, method) {
  return page.waitForResponse(
    response => response.url().endsWith('/me/prefs') && response.request().method() === method,
  );
}

describe('acceptance check 9: notification toggle', () => {
  it('is still off after one tap and a restart', async testContext => {
    const app = await openTestApp(testContext);
    await app.openSettings();
    const enabledToggle = app.getByRole('switch', 'Schedule results', { checked: true });

    await Promise.all([waitForPrefsReply(app, 'PATCH'), enabledToggle.click()]);
    const [reply] = await Promise.all([waitForPrefsReply(app, 'GET'), app.restartApp()]);
    await app.openSettings();

    assert.equal((await reply.json()).schedule, false);
    assert.equal(await app.getByRole('switch', 'Schedule results').isChecked(), false);
  });
});
