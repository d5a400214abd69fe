import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { enableLock, LOCK_OPTIONS, resumeAfterMinutes } from '../support/lockSteps.js';
import { openTestApp } from '../support/openTestApp.js';

async function openAppWithLock(testContext, nextOutcome) {
  const app = await openTestApp(testContext, LOCK_OPTIONS);
  await enableLock(app);
  await app.callFake('biometrics', 'setOutcome', nextOutcome);
  return app;
}

describe('Acceptance check 10: biometric lock', () => {
  it('prompts after 6 minutes in the background', async testContext => {
    const app = await openAppWithLock(testContext, 'cancelled');
    const previousPromptCount = await app.callFake('biometrics', 'getPromptCount');

    await resumeAfterMinutes(app, 6);
    await app.waitForText('Use device passcode');

    assert.equal(await app.callFake('biometrics', 'getPromptCount'), previousPromptCount + 1);
  });

  it('leads to Sign-in after three failures', async testContext => {
    const app = await openAppWithLock(testContext, 'failed');

    await resumeAfterMinutes(app, 6);
    await app.waitForText('2 attempts left');
    await app.pressButton('Try again');
    await app.waitForText('1 attempt left');
    await app.pressButton('Try again');
    await app.waitForText('Too many failed attempts');

    assert.ok(await app.getByRole('button', 'Sign in').isVisible());
  });
});
