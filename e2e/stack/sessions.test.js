import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { startStack } from '@komora/dev/stack/startStack.js';
import { TEST_LOGINS } from '@komora/dev/testLogins.js';
import { openTestApp } from '../support/openTestApp.js';

/** Lets the backend handle the request, then fails it in the app. */
async function dropReply(route) {
  await route.fetch();
  await route.abort();
}

/** Answers 401 to every telemetry request that carries the app's current access token. */
function expireAccessToken(page) {
  let expiredHeader = null;
  return page.route('**/telemetry', route => {
    const { authorization } = route.request().headers();
    expiredHeader ??= authorization;
    return authorization === expiredHeader ? route.fulfill({ status: 401 }) : route.continue();
  });
}

describe('sessions between the app and the real backend', () => {
  let stack;

  before(async () => {
    stack = await startStack({ env: { LOG_LEVEL: 'silent' } });
  });
  after(() => stack.stop());

  async function openDashboard(testContext) {
    const { apiUrl, scenarioUrl } = stack;
    const app = await openTestApp(testContext, { apiUrl, scenarioUrl });
    await app.waitForText('Online');
    return app;
  }

  async function signInOtherPhone(deviceName) {
    const { login, password } = TEST_LOGINS.owner;
    const response = await fetch(`${stack.apiUrl}/auth/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ login, password, deviceName }),
    });
    return { Authorization: `Bearer ${(await response.json()).accessToken}` };
  }

  it('refuses the next request of a phone that was signed out in Settings', async testContext => {
    const headers = await signInOtherPhone('Lost phone');
    const app = await openDashboard(testContext);

    await app.openSettings();
    await app.pressButton('Signed-in devices');
    await app.pressButton('Sign out Lost phone');
    await app.pressButton('Sign it out');
    await app.getByText('Lost phone').waitFor({ state: 'hidden' });

    assert.equal((await fetch(`${stack.apiUrl}/sites`, { headers })).status, 401);
  });

  it('repeats a refresh whose reply was lost', async testContext => {
    const { page, restartApp } = await openDashboard(testContext);
    await page.route('**/auth/refresh', dropReply, { times: 1 });
    const repeatedRefresh = page.waitForResponse('**/auth/refresh');

    await expireAccessToken(page);
    await restartApp();

    assert.equal((await repeatedRefresh).status(), 200);
  });
});
